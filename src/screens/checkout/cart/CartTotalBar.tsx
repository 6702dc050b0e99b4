import { useTranslation } from 'react-i18next';
import { AppText, Icon, Row, Touchable } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getMemberDiscount } from '../../../domain/memberDiscount';
import { calculateTotals } from '../../../domain/totals';
import { useAppSelector } from '../../../features/store';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { radii, spacing } from '../../../theme';
import { useCartMember } from './useCartMember';

export function CartTotalBar({ onCharge }: { onCharge: () => void }) {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const { isTaxInclusive } = useShopSettings();
  const lines = useAppSelector(state => state.cart.current.lines);
  const { data: member = null } = useCartMember();
  const { subtotal, discount, tax, total } = calculateTotals(
    lines,
    getMemberDiscount(member),
    isTaxInclusive,
  );
  const chargeLabel = t('cart.charge', { amount: formatMoney(total) });

  return (
    <>
      {discount > 0 && (
        <Row accessible>
          <AppText variant="caption" color="textMuted" style={styles.flexible}>
            {t('cart.memberDiscount', { amount: formatMoney(subtotal) })}
          </AppText>
          <AppText variant="amount" color="success">
            {formatMoney(-discount)}
          </AppText>
        </Row>
      )}
      {tax > 0 && (
        <Row accessible>
          <AppText variant="caption" color="textMuted" style={styles.flexible}>
            {isTaxInclusive ? t('cart.taxIncluded') : t('common:fields.tax')}
          </AppText>
          <AppText variant="amount">{formatMoney(tax)}</AppText>
        </Row>
      )}
      <Touchable
        aria-label={chargeLabel}
        disabled={lines.length === 0}
        onPress={() => onCharge()}
        style={styles.button}
      >
        <Icon name="cart" size={20} color="onAccent" />
        <AppText variant="button" color="onAccent">
          {t('cart.itemCount', { count: lines.length })}
        </AppText>
        <AppText variant="title" color="onAccent" align="right" style={styles.flexible}>
          {chargeLabel}
        </AppText>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  flexible: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.buttonBackground,
  },
}));
