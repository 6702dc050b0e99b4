import { MAX_QUANTITY } from './limits';
import { QUANTITY_SCALE, type Quantity } from './units';

/** A product with no safe maximum is reordered for this many days of sales. */
export const COVER_DAY_COUNT = 30;

export interface StockPosition {
  quantity: Quantity;
  safeMin: Quantity | null;
  safeMax: Quantity | null;
  /** Sales less returns over the sales window. */
  soldQuantity: Quantity;
}

export interface ReorderPeriod {
  /** The length of the sales window. */
  salesDayCount: number;
  /** How far ahead to look. */
  horizonDayCount: number;
}

export interface ReorderSuggestion {
  /** Whole days until the stock is gone. Null when there is stock and it is not selling. */
  remainingDayCount: number | null;
  /** In whole base units. */
  suggestedQuantity: Quantity;
}

/**
 * Returns null unless the stock is below its safe minimum (zero when unset), or will be within the
 * horizon. Negative stock counts as none: it stands for deliveries that were never recorded.
 */
export function suggestReorder(
  position: StockPosition,
  { salesDayCount, horizonDayCount }: ReorderPeriod,
): ReorderSuggestion | null {
  const quantity = Math.max(0, position.quantity);
  const soldQuantity = Math.max(0, position.soldQuantity);
  const safeMin = position.safeMin ?? 0;
  const forecastSales = (dayCount: number): number => (soldQuantity * dayCount) / salesDayCount;
  if (quantity - forecastSales(horizonDayCount) >= safeMin) return null;

  const targetQuantity = position.safeMax ?? safeMin + forecastSales(COVER_DAY_COUNT);
  // A whole number of units must reach a computed target, but never pass the safe maximum.
  const round = position.safeMax === null ? Math.ceil : Math.floor;
  const unitCount = round(
    Math.min(targetQuantity - quantity, MAX_QUANTITY - QUANTITY_SCALE) / QUANTITY_SCALE,
  );
  if (unitCount <= 0) return null;

  const suggestedQuantity = unitCount * QUANTITY_SCALE;
  if (quantity === 0) return { remainingDayCount: 0, suggestedQuantity };
  if (soldQuantity === 0) return { remainingDayCount: null, suggestedQuantity };
  return {
    remainingDayCount: Math.floor((quantity * salesDayCount) / soldQuantity),
    suggestedQuantity,
  };
}
