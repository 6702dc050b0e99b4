import { useTranslation } from 'react-i18next';
import { AppText, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Payment } from './usePayment';

export function AmountDue({
  payment: { total, amountDue },
  isCompact,
}: {
  payment: Payment;
  isCompact: boolean;
}) {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const Stack = isCompact ? Row : Column;
  return (
    <Stack gap="none" align="center" justify="space-between" accessible>
      <AppText variant="label" color="textMuted">
        {amountDue === total
          ? t('payment.amountDue')
          : t('payment.amountLeft', { amount: formatMoney(total) })}
      </AppText>
      <AppText variant={isCompact ? 'figure' : 'hero'} numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amountDue)}
      </AppText>
    </Stack>
  );
}
