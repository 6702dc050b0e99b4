import { sumBy } from '../../domain/arithmetic';
import { getMonth } from '../../domain/businessDate';
import { groupBy } from '../../domain/collections';
import { getQuarterOfMonth, getYearOfMonth, MONTHS_PER_QUARTER } from '../../domain/rollupPeriods';
import type { BusinessDate } from '../../domain/units';
import { listMonths } from './planRangeSum';

export type RollupUnit = 'month' | 'quarter' | 'year';

/** One period of a product rollup, added or subtracted. */
export interface RollupTerm {
  unit: RollupUnit;
  period: string;
  sign: 1 | -1;
}

/** Rows per period, relative to a month, in a catalogue of 20,000 products. */
const RELATIVE_ROW_COUNTS: Record<RollupUnit, number> = { month: 1, quarter: 2, year: 3 };

function mergeIntoQuarters(months: readonly string[], sign: 1 | -1): RollupTerm[] {
  return [...groupBy(months, getQuarterOfMonth)].flatMap(
    ([quarter, quarterMonths]): RollupTerm[] =>
      quarterMonths.length === MONTHS_PER_QUARTER
        ? [{ unit: 'quarter', period: quarter, sign }]
        : quarterMonths.map(month => ({ unit: 'month', period: month, sign })),
  );
}

function estimateRowCount(terms: readonly RollupTerm[]): number {
  return sumBy(terms, term => RELATIVE_ROW_COUNTS[term.unit]);
}

/**
 * Returns terms that add up to `months`. Each year's share is read either directly or as the whole
 * year less its other months, whichever takes fewer rows. No document is dated after `lastDate`.
 */
export function planRollupTerms(months: readonly string[], lastDate: BusinessDate): RollupTerm[] {
  return [...groupBy(months, getYearOfMonth)].flatMap(([year, includedMonths]) => {
    const excludedMonths = listMonths(`${year}-01-01`, `${year}-12-31`).filter(
      month => !includedMonths.includes(month) && month <= getMonth(lastDate),
    );
    const directTerms = mergeIntoQuarters(includedMonths, 1);
    const yearTerms: RollupTerm[] = [
      { unit: 'year', period: year, sign: 1 },
      ...mergeIntoQuarters(excludedMonths, -1),
    ];
    return estimateRowCount(yearTerms) < estimateRowCount(directTerms) ? yearTerms : directTerms;
  });
}
