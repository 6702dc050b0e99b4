import { CardList, HeadlineCard, ListRow, Screen } from '../../components';
import { useLedgerPages } from '../../hooks/useLedgerPages';
import type { RootScreenProps } from '../../navigation/types';
import type { Figure } from '../../services/reports/figureSources';
import { listFigureEntries } from '../../services/reports/listFigureEntries';
import type { FigureCursor, FigureEntry } from '../../services/reports/listFigureEntries';
import { useDocumentLabels } from '../documents/useDocumentLabels';
import { useReportContext } from './useReportContext';
import { useScopeLabel } from './useScopeLabel';

/** A key of the `reports:figures` translations. */
function getLabelKey(figure: Figure) {
  switch (figure.type) {
    case 'customerSales':
    case 'productSales':
      return 'netSales';
    case 'productProfit':
      return 'grossProfit';
    case 'categoryExpenses':
      return 'expenses';
    case 'productMovement':
    case 'accountChange':
      return 'netChange';
    case 'tax':
      return `${figure.side}Tax` as const;
    default:
      return figure.type;
  }
}

/** The documents behind one figure of a report, with a running total. */
export function ReportFigureScreen({ navigation, route }: RootScreenProps<'ReportFigure'>) {
  const { figure, scope, title } = route.params;
  const { t, formatMoney, formatRelativeDate, formatSignedQuantity } = useReportContext(scope);
  const { getTitle } = useDocumentLabels();
  const { query, entries } = useLedgerPages(
    ['reportFigure', figure, scope],
    (ledger, cursor: FigureCursor | null) => listFigureEntries(ledger, figure, scope, cursor),
  );
  const total = entries?.[0]?.runningTotal;

  function formatAmount(amount: number): string {
    return figure.type === 'productMovement'
      ? formatSignedQuantity(amount, figure.unit)
      : formatMoney(amount);
  }

  function renderEntry({ document, amount, runningTotal }: FigureEntry) {
    return (
      <ListRow
        title={getTitle(document)}
        subtitle={document.number}
        value={formatAmount(amount)}
        valueCaption={t('runningTotal', { amount: formatAmount(runningTotal) })}
        onPress={() => navigation.push('DocumentDetail', { documentId: document.id })}
      />
    );
  }

  return (
    <Screen title={title} subtitle={useScopeLabel(scope)} layout="fill" onBack={navigation.goBack}>
      <CardList
        query={query}
        items={entries}
        getKey={entry => entry.document.id}
        getSection={({ document }) => ({ title: formatRelativeDate(document.businessDate) })}
        renderItem={renderEntry}
        header={
          total !== undefined && (
            <HeadlineCard label={t(`figures.${getLabelKey(figure)}`)} value={formatAmount(total)} />
          )
        }
        empty={{
          icon: 'documents-outline',
          title: t('empty.title'),
          message: t('empty.listMessage'),
        }}
      />
    </Screen>
  );
}
