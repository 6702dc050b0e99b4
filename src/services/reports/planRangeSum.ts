import { addMonths, eachMonthOfInterval, lastDayOfMonth, startOfMonth } from 'date-fns';
import { sumBy } from '../../domain/arithmetic';
import {
  getMonth,
  shiftBusinessDate,
  toBusinessDate,
  toLocalDate,
  type DateRange,
} from '../../domain/businessDate';
import { countDays } from '../../domain/reportPeriods';
import type { BusinessDate } from '../../domain/units';
import type { Ledger } from '../ledger';

const MIDDLE_DAY_OF_MONTH = 16;

export interface DayCorrection {
  range: DateRange;
  sign: 1 | -1;
}

/** A sum over a date range, as whole months of a rollup plus or minus some days of detail. */
export interface RangeSumPlan {
  months: string[];
  dayCorrections: DayCorrection[];
}

function getNearestMonthStart(date: BusinessDate): BusinessDate {
  const localDate = toLocalDate(date);
  const monthOffset = localDate.getDate() > MIDDLE_DAY_OF_MONTH ? 1 : 0;
  return toBusinessDate(addMonths(startOfMonth(localDate), monthOffset));
}

export function listMonths(from: BusinessDate, to: BusinessDate): string[] {
  if (from > to) return [];
  const monthStarts = eachMonthOfInterval({ start: toLocalDate(from), end: toLocalDate(to) });
  return monthStarts.map(monthStart => getMonth(toBusinessDate(monthStart)));
}

/** The days from `start` up to `end`, which count negatively when `end` comes first. */
function listCorrections(start: BusinessDate, end: BusinessDate): DayCorrection[] {
  if (start === end) return [];
  return start < end
    ? [{ range: { from: start, to: shiftBusinessDate(end, -1) }, sign: 1 }]
    : [{ range: { from: end, to: shiftBusinessDate(start, -1) }, sign: -1 }];
}

/**
 * Rounds each end of `range` to the nearest month, so that at most 15 days correct it. No document
 * is dated after `lastDate`, so a range that reaches it takes the rest of its month uncorrected.
 */
export function planRangeSum(range: DateRange, lastDate: BusinessDate): RangeSumPlan {
  const to = range.to < lastDate ? range.to : toBusinessDate(lastDayOfMonth(toLocalDate(range.to)));
  const end = shiftBusinessDate(to, 1);
  const [roundedStart, roundedEnd] = [getNearestMonthStart(range.from), getNearestMonthStart(end)];
  const dayCorrections = [
    ...listCorrections(range.from, roundedStart),
    ...listCorrections(roundedEnd, end),
  ];
  if (countDays(range) <= sumBy(dayCorrections, correction => countDays(correction.range))) {
    return { months: [], dayCorrections: [{ range, sign: 1 }] };
  }
  return { months: listMonths(roundedStart, shiftBusinessDate(roundedEnd, -1)), dayCorrections };
}

/** The latest date that has a document, or the empty string before the first one. */
export async function getLastDocumentDate({ database }: Ledger): Promise<BusinessDate> {
  const lastDay = await database
    .selectFrom('dailyTotals')
    .select('businessDate')
    .orderBy('businessDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastDay?.businessDate ?? '';
}
