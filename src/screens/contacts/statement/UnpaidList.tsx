import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DateRange } from '../../../domain/businessDate';
import type { LedgerCursor } from '../../../domain/runningTotal';
import { useLedgerPages } from '../../../hooks/useLedgerPages';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { listUnpaidItems, type UnpaidItem } from '../../../services/parties/statementEntries';
import { UnpaidRow } from './UnpaidRow';

interface UnpaidListProps {
  party: PartySummary;
  /** Null is all dates. */
  range: DateRange | null;
  header: ReactNode;
  footer: ReactNode;
}

export function UnpaidList({ party, range, header, footer }: UnpaidListProps) {
  const { t } = useTranslation('contacts');
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  const { query, entries } = useLedgerPages(
    ['unpaidItems', party.id, range],
    (ledger, cursor: LedgerCursor | null) => listUnpaidItems(ledger, party.id, range, cursor),
  );

  function openItem({ id, number }: UnpaidItem) {
    if (number === null) navigation.navigate('PartyForm', { kind: party.kind, partyId: party.id });
    else navigation.navigate('DocumentDetail', { documentId: id });
  }

  return (
    <CardList
      items={entries}
      query={query}
      getKey={item => item.id}
      renderItem={item => (
        <UnpaidRow
          item={item}
          valueCaption={t('statement.runningTotal', { amount: formatMoney(item.runningTotal) })}
          onPress={() => openItem(item)}
        />
      )}
      header={header}
      footer={
        <>
          {entries?.length === 0 && (
            <Notice
              tone={party.balance > 0 ? 'neutral' : 'success'}
              message={t(
                party.balance > 0 ? 'statement.nothingUnpaidInRange' : 'statement.nothingUnpaid',
              )}
            />
          )}
          {footer}
        </>
      }
    />
  );
}
