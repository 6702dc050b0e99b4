import { useTranslation } from 'react-i18next';
import { AppText, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Payment } from './usePayment';

export function useAmountDueLabel({ total, amountDue }: Payment): string {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  return amountDue === total
    ? t('payment.amountDue')
    : t('payment.amountLeft', { amount: formatMoney(total) });
}

export function AmountDue({ payment, isCompact }: { payment: Payment; isCompact: boolean }) {
  const { formatMoney } = useFormatters();
  const label = useAmountDueLabel(payment);
  const Stack = isCompact ? Row : Column;
  return (
    <Stack gap="none" align="center" justify="space-between" accessible>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText variant={isCompact ? 'figure' : 'hero'} numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(payment.amountDue)}
      </AppText>
    </Stack>
  );
}
