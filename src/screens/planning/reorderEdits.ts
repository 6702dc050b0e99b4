import type { Quantity } from '../../domain/units';
import type { ReorderGroup, ReorderItem } from '../../services/planning/getReorderList';

/** The quantities that the user has changed, by product id. Zero leaves a product out. */
export type QuantityEdits = Readonly<Record<string, Quantity>>;

export interface OrderLine {
  item: ReorderItem;
  quantity: Quantity;
}

export interface SupplierOrder {
  supplier: ReorderGroup['supplier'];
  lines: OrderLine[];
}

export function getOrderQuantity(item: ReorderItem, edits: QuantityEdits): Quantity {
  return edits[item.id] ?? item.suggestedQuantity;
}

export function buildSupplierOrder(
  { supplier, items }: ReorderGroup,
  edits: QuantityEdits,
): SupplierOrder {
  const lines = items.map(item => ({ item, quantity: getOrderQuantity(item, edits) }));
  return { supplier, lines: lines.filter(line => line.quantity > 0) };
}
