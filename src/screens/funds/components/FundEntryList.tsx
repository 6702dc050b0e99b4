import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList, IconTile, ListRow, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { LedgerCursor } from '../../../domain/runningTotal';
import type { WithRunningTotal } from '../../../domain/runningTotal';
import { useLedgerPages } from '../../../hooks/useLedgerPages';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import {
  listFundEntries,
  type FundEntry,
  type FundLedger,
} from '../../../services/funds/fundLedger';
import { APPEARANCE_BY_TYPE } from '../../documents/documentAppearance';

function FundEntryRow({ entry }: { entry: WithRunningTotal<FundEntry> }) {
  const { documentId, type, amount, description } = entry;
  const { t } = useTranslation(['funds', 'common']);
  const { formatMoney, formatSignedMoney } = useFormatters();
  const navigation = useRootNavigation();

  function getTitle(): string {
    if (description === null) return t(`common:documentTypes.${type}`);
    if (type !== 'transfer') return description;
    return t(amount < 0 ? 'ledger.transferTo' : 'ledger.transferFrom', { name: description });
  }

  return (
    <ListRow
      leading={<IconTile {...APPEARANCE_BY_TYPE[type]} />}
      title={getTitle()}
      subtitle={entry.number}
      value={formatSignedMoney(amount)}
      valueColor={amount > 0 ? 'success' : 'text'}
      valueCaption={formatMoney(entry.runningTotal)}
      onPress={() => navigation.navigate('DocumentDetail', { documentId })}
    />
  );
}

export function FundEntryList({
  fundLedger,
  header,
}: {
  fundLedger: FundLedger;
  header: ReactNode;
}) {
  const { account, range, broughtForward, closingBalance } = fundLedger;
  const { t } = useTranslation('funds');
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { query, entries } = useLedgerPages(
    ['fundEntries', account.id, range, closingBalance],
    (ledger, cursor: LedgerCursor | null) => listFundEntries(ledger, fundLedger, cursor),
  );
  const isComplete = entries !== undefined && entries.length > 0 && !query.hasNextPage;
  return (
    <CardList
      items={entries}
      query={query}
      getKey={entry => entry.documentId}
      getSection={entry => ({ title: formatRelativeDate(entry.businessDate) })}
      renderItem={entry => <FundEntryRow entry={entry} />}
      empty={{
        icon: 'swap-vertical-outline',
        title: t(range ? 'ledger.emptyRangeTitle' : 'ledger.emptyTitle'),
        message: t('ledger.emptyMessage'),
      }}
      header={header}
      footer={
        isComplete && (
          <Card>
            <SummaryRow
              label={t(range ? 'ledger.broughtForward' : 'openingBalance')}
              value={formatMoney(broughtForward)}
            />
          </Card>
        )
      }
    />
  );
}
