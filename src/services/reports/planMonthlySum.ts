import { addMonths, lastDayOfMonth, startOfMonth } from 'date-fns';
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
export interface MonthlySumPlan {
  firstMonth: string;
  /** Exclusive. It equals `firstMonth` when no month is read. */
  endMonth: string;
  corrections: DayCorrection[];
}

function getNearestMonthStart(date: BusinessDate): BusinessDate {
  const localDate = toLocalDate(date);
  const monthOffset = localDate.getDate() > MIDDLE_DAY_OF_MONTH ? 1 : 0;
  return toBusinessDate(addMonths(startOfMonth(localDate), monthOffset));
}

/** The days from `start` up to `end`, which count negatively when `end` comes first. */
function listCorrections(start: BusinessDate, end: BusinessDate): DayCorrection[] {
  if (start === end) return [];
  return start < end
    ? [{ range: { from: start, to: shiftBusinessDate(end, -1) }, sign: 1 }]
    : [{ range: { from: end, to: shiftBusinessDate(start, -1) }, sign: -1 }];
}

/** Rounds each end of `range` to the nearest month, so at most 15 days of detail correct it. */
export function splitIntoMonths(range: DateRange): MonthlySumPlan {
  const end = shiftBusinessDate(range.to, 1);
  const [roundedStart, roundedEnd] = [getNearestMonthStart(range.from), getNearestMonthStart(end)];
  const corrections = [
    ...listCorrections(range.from, roundedStart),
    ...listCorrections(roundedEnd, end),
  ];
  const firstMonth = getMonth(roundedStart);
  if (countDays(range) <= sumBy(corrections, correction => countDays(correction.range))) {
    return { firstMonth, endMonth: firstMonth, corrections: [{ range, sign: 1 }] };
  }
  return { firstMonth, endMonth: getMonth(roundedEnd), corrections };
}

/** A range that ends today needs no correction, as long as no document is dated later. */
export async function planMonthlySum(
  { database }: Ledger,
  range: DateRange,
): Promise<MonthlySumPlan> {
  const laterDay = await database
    .selectFrom('dailyTotals')
    .select('businessDate')
    .where('businessDate', '>', range.to)
    .limit(1)
    .executeTakeFirst();
  if (laterDay) return splitIntoMonths(range);
  return splitIntoMonths({ ...range, to: toBusinessDate(lastDayOfMonth(toLocalDate(range.to))) });
}
