import { BarChart, HeadlineCard, type BadgeProps, type Statistic } from '../../../components';
import type { ReportPeriod } from '../../../domain/reportPeriods';
import type { BusinessDate, Rate } from '../../../domain/units';
import type { Trend, TrendMeasure } from '../../../services/reports/getTrend';
import type { ReportScope } from '../../../services/reports/reportScope';
import { useReportContext } from '../useReportContext';

interface TrendCardProps {
  trend: Trend;
  measure: TrendMeasure;
  scope: ReportScope;
  period: ReportPeriod | null;
}

export function TrendCard({ trend, measure, scope, period }: TrendCardProps) {
  const { t, formatCount, formatDate, formatDateRange, formatMoney, formatRate, openFigure } =
    useReportContext(scope);
  const { totals, margin, change, chartUnit, bars } = trend;

  function describeMeasure(type: TrendMeasure): Statistic {
    const label = t(`figures.${type}`);
    return { label, value: formatMoney(totals[type]), onPress: () => openFigure({ type }, label) };
  }

  function describeChange(rate: Rate): BadgeProps {
    const text = `${rate < 0 ? '↓' : '↑'} ${formatRate(Math.abs(rate))}`;
    const label = t(`changes.${period ?? 'custom'}`, { change: text });
    return { label, tone: rate < 0 ? 'neutral' : 'success' };
  }

  function getBarLabel(date: BusinessDate): string {
    return chartUnit === 'year' ? date.slice(0, 4) : formatDate(date, chartUnit);
  }

  const headline = describeMeasure(measure);
  return (
    <HeadlineCard
      {...headline}
      isNegative={totals[measure] < 0}
      badge={change ? describeChange(change) : undefined}
      statistics={[
        describeMeasure(measure === 'netSales' ? 'grossProfit' : 'netSales'),
        { label: t('figures.margin'), value: margin === null ? '–' : formatRate(margin) },
        { label: t('figures.saleCount'), value: formatCount(totals.saleCount) },
      ]}
    >
      {bars.some(bar => bar.amount !== 0) && (
        <BarChart
          bars={bars.map(({ range, amount }) => ({
            label: getBarLabel(range.from),
            value: amount,
            accessibilityLabel: `${formatDateRange(range)}: ${formatMoney(amount)}`,
          }))}
          onBarPress={index => openFigure({ type: measure }, headline.label, bars[index]?.range)}
        />
      )}
    </HeadlineCard>
  );
}
