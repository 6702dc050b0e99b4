import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/FormatContext';
import type { Money } from '../../../domain/units';
import type { CashCountReport, CashMovement } from '../../../services/cashCount/getCashSummary';

interface CashLabels {
  /** `Sale × 12` */
  getMovementLabel: (movement: CashMovement) => string;
  listDepositRows: (report: CashCountReport) => { label: string; value: string }[];
  describeDifference: (difference: Money) => {
    label: string;
    tone: 'success' | 'warning' | 'danger';
  };
}

export function useCashLabels(): CashLabels {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoney, formatCount } = useFormatters();
  return {
    getMovementLabel: ({ type, documentCount }) =>
      `${t(`common:documentTypes.${type}`)} × ${formatCount(documentCount)}`,
    listDepositRows({ deposit }) {
      if (!deposit) return [];
      return [
        {
          label: t('cashCount.deposit', { name: deposit.accountName }),
          value: formatMoney(deposit.amount),
        },
        { label: t('cashCount.nextFloat'), value: formatMoney(deposit.nextFloat) },
      ];
    },
    describeDifference(difference) {
      if (difference === 0) return { label: t('cashCount.balanced'), tone: 'success' };
      if (difference > 0)
        return { label: t('cashCount.over', { amount: formatMoney(difference) }), tone: 'warning' };
      return { label: t('cashCount.short', { amount: formatMoney(-difference) }), tone: 'danger' };
    },
  };
}
