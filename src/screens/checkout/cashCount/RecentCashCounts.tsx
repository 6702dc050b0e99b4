import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionTitle } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { listCashCounts } from '../../../services/cashCount/listCashCounts';
import { useCashLabels } from './useCashLabels';

const RECENT_COUNT_LIMIT = 5;

export function RecentCashCounts({ fundAccountId }: { fundAccountId: string }) {
  const { t } = useTranslation('checkout');
  const { formatMoney, formatDateTime } = useFormatters();
  const { describeDifference } = useCashLabels();
  const navigation = useRootNavigation();
  const { data: counts = [] } = useLedgerQuery(['cashCounts', fundAccountId], ledger =>
    listCashCounts(ledger, fundAccountId, RECENT_COUNT_LIMIT),
  );
  if (counts.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('cashCount.recent')} />
      <RowGroup>
        {counts.map(count => (
          <ListRow
            key={count.id}
            title={formatDateTime(count.createdAt)}
            subtitle={count.createdByName}
            value={formatMoney(count.cashAmount ?? 0)}
            badge={describeDifference(count.total)}
            onPress={() => navigation.navigate('CashCountSummary', { documentId: count.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
