import type { Product } from './masterRecords';
import type { Quantity } from './units';

export type StockAlertKind = 'low' | 'high';

/** The bounds are strict: with a minimum of 5, a quantity of 5 raises no alert. */
export function getStockAlertKind(
  { safeMin, safeMax }: Pick<Product, 'safeMin' | 'safeMax'>,
  quantity: Quantity,
): StockAlertKind | null {
  if (safeMin !== null && quantity < safeMin) return 'low';
  if (safeMax !== null && quantity > safeMax) return 'high';
  return null;
}
