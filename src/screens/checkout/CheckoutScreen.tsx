import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen, SectionTitle } from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import type { DraftLine } from '../../domain/draftLines';
import { inputQueued, lastSaleDismissed } from '../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../features/store';
import type { RootScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { BestSellerGrid } from './cart/BestSellerGrid';
import { CartList } from './cart/CartList';
import { CartTotalBar } from './cart/CartTotalBar';
import { CheckoutSheet, type OpenSheet } from './cart/CheckoutSheet';
import { CartScanner } from './scanning/CartScanner';

/** Reads nothing that a scan changes: the scanner, the list and the total bar each read their own part. */
export function CheckoutScreen({ navigation }: RootScreenProps<'Checkout'>) {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasTwoPanes = useWindowDimensions().width >= sizes.maxContentWidth;
  const suspendedCount = useAppSelector(state => state.cart.suspended.length);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const editLine = useCallback((line: DraftLine) => setSheet({ kind: 'line', line }), []);
  const findMember = useCallback(() => setSheet({ kind: 'member' }), []);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(lastSaleDismissed())),
    [navigation, dispatch],
  );

  return (
    <Screen
      title={t('title')}
      subtitle={sheet ? t('scanner.paused') : t('scanner.ready')}
      status={sheet ? 'warning' : 'success'}
      onClose={navigation.goBack}
      actions={[
        {
          icon: 'pause-outline',
          label: t('suspended.title'),
          badgeCount: suspendedCount,
          onPress: () => setSheet({ kind: 'suspended' }),
        },
        !hasTwoPanes && {
          icon: 'grid-outline',
          label: t('products.bestSellers'),
          onPress: () => setSheet({ kind: 'bestSellers' }),
        },
        {
          icon: 'search-outline',
          label: t('products.search'),
          onPress: () => setSheet({ kind: 'search' }),
        },
      ]}
      layout="fullWidth"
      footer={<CartTotalBar onCharge={() => navigation.navigate('CheckoutPayment')} />}
    >
      <View style={styles.panes}>
        {hasTwoPanes && (
          <View style={[styles.pane, styles.productPane]}>
            <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.products}>
              <SectionTitle title={t('products.bestSellers')} />
              <BestSellerGrid
                onSelect={productId => dispatch(inputQueued({ kind: 'product', productId }))}
              />
            </ScrollView>
          </View>
        )}
        <View style={styles.pane}>
          <CartScanner isCovered={sheet !== null} />
          <CartList onEditLine={editLine} onFindMember={findMember} />
        </View>
      </View>
      {sheet && <CheckoutSheet sheet={sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  productPane: { borderRightWidth: 1, borderRightColor: colors.border },
  products: { gap: spacing.md, padding: spacing.lg },
}));
