import { sumBy } from '../../domain/arithmetic';
import { shiftBusinessDate, type DateRange } from '../../domain/businessDate';
import {
  getGrossMargin,
  getRelativeChange,
  getPreviousRange,
  splitForChart,
} from '../../domain/reportPeriods';
import type { ChartUnit, ReportPeriod } from '../../domain/reportPeriods';
import type { Money, Rate } from '../../domain/units';
import type { Ledger } from '../ledger';
import { getPeriodTotals, listTotalsByDay, type PeriodTotals } from './periodTotals';
import type { ReportScope } from './reportScope';

const SINGLE_DAY_CHART_LENGTH = 7;

export type TrendMeasure = 'netSales' | 'grossProfit';

export interface Trend {
  totals: PeriodTotals;
  /** Gross profit over net sales; null without sales. */
  margin: Rate | null;
  /** The measure's change on the previous range; null unless that range's was positive. */
  change: Rate | null;
  chartUnit: ChartUnit;
  bars: { range: DateRange; amount: Money }[];
}

/** A single day is drawn as the last bar of its week. */
function getChartRange({ from, to }: DateRange): DateRange {
  return { from: from === to ? shiftBusinessDate(to, 1 - SINGLE_DAY_CHART_LENGTH) : from, to };
}

export async function getTrend(
  ledger: Ledger,
  scope: ReportScope,
  period: ReportPeriod | null,
  measure: TrendMeasure,
): Promise<Trend> {
  const totals = await getPeriodTotals(ledger, scope);
  const previousRange = getPreviousRange(scope.range, period);
  const previous = await getPeriodTotals(ledger, { ...scope, range: previousRange });

  const chartRange = getChartRange(scope.range);
  const days = await listTotalsByDay(ledger, { ...scope, range: chartRange });
  const { unit, ranges } = splitForChart(chartRange);
  const bars = ranges.map(range => {
    const barDays = days.filter(
      day => day.businessDate >= range.from && day.businessDate <= range.to,
    );
    return { range, amount: sumBy(barDays, day => day[measure]) };
  });

  return {
    totals,
    margin: getGrossMargin(totals.grossProfit, totals.netSales),
    change: getRelativeChange(totals[measure], previous[measure]),
    chartUnit: unit,
    bars,
  };
}
