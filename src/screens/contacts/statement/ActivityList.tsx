import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList, ListRow, Notice, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { LedgerCursor } from '../../../domain/runningTotal';
import type { WithRunningTotal } from '../../../domain/runningTotal';
import type { Money } from '../../../domain/units';
import { useLedgerPages } from '../../../hooks/useLedgerPages';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Statement } from '../../../services/parties/getStatement';
import {
  listStatementEntries,
  type StatementEntry,
} from '../../../services/parties/statementEntries';
import type { ColorName } from '../../../theme';
import { describeEntry } from './describeEntry';

function getAmountColor(amount: Money): ColorName {
  if (amount === 0) return 'textMuted';
  return amount < 0 ? 'success' : 'text';
}

function ActivityRow({ entry }: { entry: WithRunningTotal<StatementEntry> }) {
  const { t } = useTranslation(['contacts', 'common']);
  const formatters = useFormatters();
  const navigation = useRootNavigation();
  const { documentId, amount } = entry;
  return (
    <ListRow
      title={entry.number}
      subtitle={`${formatters.formatRelativeDate(entry.businessDate)} · ${describeEntry(entry, t, formatters)}`}
      value={formatters.formatSignedMoney(amount)}
      valueColor={getAmountColor(amount)}
      valueCaption={t('statement.runningTotal', {
        amount: formatters.formatMoney(entry.runningTotal),
      })}
      onPress={() => navigation.navigate('DocumentDetail', { documentId })}
    />
  );
}

interface ActivityListProps {
  statement: Statement;
  header: ReactNode;
  footer: ReactNode;
}

export function ActivityList({ statement, header, footer }: ActivityListProps) {
  const { party, range, broughtForward, closingBalance } = statement;
  const { t } = useTranslation('contacts');
  const { formatMoney, formatDate } = useFormatters();
  const { query, entries } = useLedgerPages(
    ['statementEntries', party.id, range, broughtForward],
    (ledger, cursor: LedgerCursor | null) => listStatementEntries(ledger, statement, cursor),
  );
  return (
    <CardList
      items={entries}
      query={query}
      getKey={entry => entry.documentId}
      renderItem={entry => <ActivityRow entry={entry} />}
      header={
        <>
          {header}
          <Card>
            <SummaryRow label={t('statement.broughtForward')} value={formatMoney(broughtForward)} />
          </Card>
        </>
      }
      footer={
        <>
          {entries?.length === 0 && <Notice tone="neutral" message={t('statement.noActivity')} />}
          {entries && entries.length > 0 && !query.hasNextPage && (
            <Card>
              <SummaryRow
                isTotal
                label={t('statement.balanceOn', { date: formatDate(range.to) })}
                value={formatMoney(closingBalance)}
              />
            </Card>
          )}
          {footer}
        </>
      }
    />
  );
}
