import { sumBy } from './arithmetic';
import type { Money, Quantity, Timestamp } from './units';

export interface CountedLine {
  productId: string;
  quantity: Quantity;
  countedLedgerTime: Timestamp;
}

export interface CountDifference {
  /** Counted less expected. */
  difference: Quantity;
  /** Null while the product's cost is unknown. */
  valueChange: Money | null;
}

export interface StocktakeSummary {
  matchCount: number;
  shortCount: number;
  extraCount: number;
  valueChange: Money;
}

export function summarizeCount(lines: readonly CountDifference[]): StocktakeSummary {
  return {
    matchCount: lines.filter(line => line.difference === 0).length,
    shortCount: lines.filter(line => line.difference < 0).length,
    extraCount: lines.filter(line => line.difference > 0).length,
    valueChange: sumBy(lines, line => line.valueChange ?? 0),
  };
}
