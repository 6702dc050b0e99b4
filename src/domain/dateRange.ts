import {
  endOfMonth,
  endOfYear,
  startOfMonth,
  startOfYear,
  subDays,
  subMonths,
  subYears,
} from 'date-fns';
import { toBusinessDate, toLocalDate, type DateRange } from './businessDate';
import type { BusinessDate } from './units';

const PRESET_BOUNDS = {
  today: today => [today, today],
  yesterday: today => [subDays(today, 1), subDays(today, 1)],
  last7Days: today => [subDays(today, 6), today],
  last30Days: today => [subDays(today, 29), today],
  thisMonth: today => [startOfMonth(today), today],
  lastMonth: today => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  thisYear: today => [startOfYear(today), today],
  lastYear: today => [startOfYear(subYears(today, 1)), endOfYear(subYears(today, 1))],
} satisfies Record<string, (today: Date) => [Date, Date]>;

export type DateRangePreset = keyof typeof PRESET_BOUNDS;

export const DATE_RANGE_PRESETS = Object.keys(PRESET_BOUNDS) as DateRangePreset[];

export function getPresetRange(preset: DateRangePreset, today: BusinessDate): DateRange {
  const [from, to] = PRESET_BOUNDS[preset](toLocalDate(today));
  return { from: toBusinessDate(from), to: toBusinessDate(to) };
}
