import { eachDayOfInterval, eachMonthOfInterval, eachYearOfInterval, subMonths } from 'date-fns';
import { scaleAndRound } from './arithmetic';
import {
  countDaysBetween,
  shiftBusinessDate,
  toBusinessDate,
  toLocalDate,
  type DateRange,
} from './businessDate';
import { getPresetRange, type DateRangePreset } from './dateRange';
import { RATE_SCALE, type BusinessDate, type Money, type Rate } from './units';

export const REPORT_PERIODS = ['day', 'week', 'month', 'year'] as const;

export type ReportPeriod = (typeof REPORT_PERIODS)[number];
export type ChartUnit = 'day' | 'month' | 'year';

const PRESETS_BY_PERIOD: Record<ReportPeriod, DateRangePreset> = {
  day: 'today',
  week: 'last7Days',
  month: 'thisMonth',
  year: 'thisYear',
};

const MAX_DAILY_CHART_DAYS = 45;
const MAX_MONTHLY_CHART_DAYS = 731;

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function getPeriodRange(period: ReportPeriod, today: BusinessDate): DateRange {
  return getPresetRange(PRESETS_BY_PERIOD[period], today);
}

/**
 * The range to compare with. A month or year in progress is compared with the same days of the one
 * before, and any other range with as many days directly before it.
 */
export function getPreviousRange(range: DateRange, period: ReportPeriod | null): DateRange {
  const shiftDate = (date: BusinessDate): BusinessDate =>
    period === 'month' || period === 'year'
      ? toBusinessDate(subMonths(toLocalDate(date), period === 'month' ? 1 : 12))
      : shiftBusinessDate(date, -countDays(range));
  return { from: shiftDate(range.from), to: shiftDate(range.to) };
}

/** To a tenth of a percent. Null unless `netSales` is positive. */
export function getGrossMargin(grossProfit: Money, netSales: Money): Rate | null {
  return netSales > 0 ? scaleAndRound(grossProfit, 1000, netSales) * (RATE_SCALE / 1000) : null;
}

/** To a whole percent. Null unless `previous` is positive. */
export function getRelativeChange(current: Money, previous: Money): Rate | null {
  return previous > 0
    ? scaleAndRound(current - previous, 100, previous) * (RATE_SCALE / 100)
    : null;
}

/** Splits `range` into the periods that a chart draws as bars. The outer two may be partial. */
export function splitForChart(range: DateRange): { unit: ChartUnit; ranges: DateRange[] } {
  const dayCount = countDays(range);
  const longUnit = dayCount <= MAX_MONTHLY_CHART_DAYS ? 'month' : 'year';
  const unit = dayCount <= MAX_DAILY_CHART_DAYS ? 'day' : longUnit;
  const listStarts = {
    day: eachDayOfInterval,
    month: eachMonthOfInterval,
    year: eachYearOfInterval,
  };
  const starts = listStarts[unit]({
    start: toLocalDate(range.from),
    end: toLocalDate(range.to),
  }).map(toBusinessDate);
  const ranges = starts.map((start, index) => {
    const nextStart = starts[index + 1];
    return {
      from: index === 0 ? range.from : start,
      to: nextStart === undefined ? range.to : shiftBusinessDate(nextStart, -1),
    };
  });
  return { unit, ranges };
}
