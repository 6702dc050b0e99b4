import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { CashSummary } from '../../../services/cashCount/getCashSummary';
import { useCashLabels } from './useCashLabels';

interface CashSummaryCardProps {
  summary: CashSummary;
  onFloatPress?: () => void;
  /** Further rows, under the expected amount. */
  children?: ReactNode;
}

export function CashSummaryCard({ summary, onFloatPress, children }: CashSummaryCardProps) {
  const { t } = useTranslation('checkout');
  const { formatMoney, formatSignedMoney } = useFormatters();
  const { getMovementLabel } = useCashLabels();
  return (
    <Card>
      <SummaryRow
        label={t('cashCount.float')}
        value={formatMoney(summary.float)}
        onPress={onFloatPress}
      />
      {summary.movements.map(movement => (
        <SummaryRow
          key={movement.type}
          label={getMovementLabel(movement)}
          value={formatSignedMoney(movement.amount)}
        />
      ))}
      <Divider />
      <SummaryRow isTotal label={t('cashCount.expected')} value={formatMoney(summary.expected)} />
      {children}
    </Card>
  );
}
