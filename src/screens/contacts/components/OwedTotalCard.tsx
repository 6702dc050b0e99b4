import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components';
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
    <RowGroup>
      <ListRow
        leading={
          <IconTile
            icon={kind === 'customer' ? 'arrow-down-outline' : 'arrow-up-outline'}
            tone="warning"
          />
        }
        title={t(`${kind}.owedTotal`)}
        subtitle={t(`${kind}.count`, { count: data.partyCount })}
        value={formatMoney(data.total)}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </RowGroup>
  );
}
