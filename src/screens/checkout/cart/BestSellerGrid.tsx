import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, EmptyState, ListSkeleton, QueryState } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { spacing } from '../../../theme';
import { ProductImage } from '../../goods/components/ProductImage';
import { useBestSellers } from './useBestSellers';

export function BestSellerGrid({ onSelect }: { onSelect: (productId: string) => void }) {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const query = useBestSellers();
  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title={t('products.emptyTitle')}
        message={t('products.emptyMessage')}
      />
    );
  }
  return (
    <QueryState query={query} skeleton={<ListSkeleton />}>
      {products => (
        <View style={styles.grid}>
          {products.map(product => (
            <View key={product.id} style={styles.cell}>
              <Card gap="xs" onPress={() => onSelect(product.id)} style={styles.tile}>
                <ProductImage product={product} />
                <AppText
                  variant="captionStrong"
                  align="center"
                  numberOfLines={2}
                  style={styles.name}
                >
                  {product.name}
                </AppText>
                <AppText variant="caption" color="textMuted" align="center">
                  {product.retailPrice === null
                    ? t('products.noPrice')
                    : formatMoney(product.retailPrice)}
                </AppText>
              </Card>
            </View>
          ))}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  name: { flexGrow: 1, alignSelf: 'stretch' },
});
