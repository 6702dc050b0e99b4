import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, type ListSection } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerInfiniteQuery, useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { usePermission } from '../../../hooks/usePermission';
import { getDailySales } from '../../../services/documentQueries/documentCounts';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';
import { listDocuments } from '../../../services/documentQueries/listDocuments';
import type {
  DocumentCursor,
  DocumentFilter,
} from '../../../services/documentQueries/listDocuments';
import { DocumentRow } from './DocumentRow';

export type ListFrameProps = Pick<
  ComponentProps<typeof CardList>,
  'empty' | 'isFiltered' | 'hasFab' | 'header'
>;

interface DocumentListProps extends ListFrameProps {
  filter: DocumentFilter;
  /** Adds each day's sales to its header, for a user who may see totals. */
  hasDailySales?: boolean;
}

const getDocumentKey = (summary: DocumentSummary) => summary.id;

/** A paged list of documents under day headers. */
export function DocumentList({ filter, hasDailySales = false, ...frameProps }: DocumentListProps) {
  const { t } = useTranslation('documents');
  const { formatRelativeDate, formatMoney } = useFormatters();
  const isShowingSales = usePermission('reports') && hasDailySales;
  const query = useLedgerInfiniteQuery(
    ['documents', filter],
    (ledger, cursor: DocumentCursor | null) => listDocuments(ledger, filter, cursor),
    { initialCursor: null, getNextCursor: page => page.nextCursor, shouldKeepPreviousData: true },
  );
  const documents = useMemo(() => query.data?.pages.flatMap(page => page.documents), [query.data]);

  const from = documents?.at(-1)?.businessDate ?? '';
  const to = documents?.[0]?.businessDate ?? '';
  const { data: salesByDate } = useLedgerQuery(
    ['dailySales', from, to],
    ledger => getDailySales(ledger, { from, to }),
    { isEnabled: isShowingSales, shouldKeepPreviousData: true },
  );

  function getSection({ businessDate }: DocumentSummary): ListSection {
    const sales = isShowingSales ? salesByDate?.[businessDate] : undefined;
    return {
      title: formatRelativeDate(businessDate),
      detail: sales ? t('list.daySales', { amount: formatMoney(sales) }) : undefined,
    };
  }

  return (
    <CardList
      {...frameProps}
      items={documents}
      query={query}
      getKey={getDocumentKey}
      getSection={getSection}
      renderItem={summary => <DocumentRow summary={summary} isUnderDayHeader />}
    />
  );
}
