import { useTranslation } from 'react-i18next';
import { Row, StatCard } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { PartyKind } from '../../../domain/masterRecords';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getOwedTotal } from '../../../services/parties/partyQueries';

/** Draws nothing while no party of `kind` has a positive balance. */
export function OwedTotalCard({ kind, onPress }: { kind: PartyKind; onPress?: () => void }) {
  const { t } = useTranslation('contacts');
  const { formatMoney } = useFormatters();
  const { data } = useLedgerQuery(['owedTotal', kind], ledger => getOwedTotal(ledger, kind), {
    shouldKeepPreviousData: true,
  });
  if (!data || data.partyCount === 0) return null;
  return (
    <Row>
      <StatCard
        variant="wide"
        label={`${t(`${kind}.owedTotal`)} · ${t(`${kind}.count`, { count: data.partyCount })}`}
        value={formatMoney(data.total)}
        onPress={onPress}
      />
    </Row>
  );
}
