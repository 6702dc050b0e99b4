import { HeadlineCard, Notice, QueryState, SummaryRow } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getPeriodTotals } from '../../../services/reports/periodTotals';
import { getClosingStockValue, getStockSummary } from '../../../services/reports/stockValueReport';
import { BreakdownSection } from '../components/BreakdownSection';
import { useReportContext } from '../useReportContext';
import type { ReportTabProps } from './tabProps';

const VALUE_MOVEMENTS = ['netPurchases', 'costOfGoods', 'stockLoss'] as const;

export function StockTab({ scope }: ReportTabProps) {
  const { t, formatDate, formatMoney, getCountValues, navigation, openFigure, todayRange } =
    useReportContext(scope);
  // Cost is averaged over all stores, so one store has no past value of its own.
  const hasClosingValue = scope.range.to < todayRange.to && scope.storeId === null;
  const query = useLedgerQuery(['stockReport', scope, hasClosingValue], async ledger => ({
    stock: await getStockSummary(ledger, scope),
    totals: await getPeriodTotals(ledger, scope),
    closingValue: hasClosingValue ? await getClosingStockValue(ledger, scope.range.to) : null,
  }));
  return (
    <QueryState query={query}>
      {({ stock, totals, closingValue }) => (
        <>
          <HeadlineCard
            label={t('figures.stockValueToday')}
            value={formatMoney(stock.stockValue)}
            isNegative={stock.stockValue < 0}
            caption={t('rows.stockedProductCount', getCountValues(stock.stockedProductCount))}
            onPress={() => navigation.push('ReportBreakdown', { name: 'stockValue', scope })}
            statistics={VALUE_MOVEMENTS.map(type => ({
              label: t(`figures.${type}`),
              value: formatMoney(totals[type]),
              onPress: () => openFigure({ type }, t(`figures.${type}`)),
            }))}
          >
            {closingValue !== null && (
              <SummaryRow
                label={t('figures.stockValueOn', { date: formatDate(scope.range.to) })}
                value={formatMoney(closingValue)}
              />
            )}
          </HeadlineCard>
          {stock.uncostedProductCount > 0 && (
            <Notice
              tone="warning"
              message={t('notices.uncostedStock', getCountValues(stock.uncostedProductCount))}
            />
          )}
          <BreakdownSection name="stockMovement" scope={scope} rowCount={5} />
          <BreakdownSection name="stockValue" scope={scope} title={t('sections.highestValue')} />
        </>
      )}
    </QueryState>
  );
}
