import { sumValues } from './arithmetic';
import type { DocumentType } from './documents';
import { getPurchasesSign } from './documentTypes';
import { QUANTITY_SCALE } from './units';
import type { BusinessDate, Money, Quantity, Timestamp } from './units';

/** Hundredths per base unit. The one figure that is not an integer; it is never rounded. */
export type UnitCost = number;

export interface StockMovement {
  productId: string;
  ledgerTime: Timestamp;
  documentId: string;
  lineIndex: number;
  storeId: string;
  businessDate: BusinessDate;
  type: DocumentType;
  /** Signed, in base units. On a stocktake it is the counted quantity. */
  quantity: Quantity;
  /** The line's amount after discount, without tax. */
  netAmount: Money;
}

export interface StockEntry extends StockMovement {
  quantityChange: Quantity;
  /** The store's stock after the movement. */
  storeQuantity: Quantity;
  /** The average after the movement; null while the cost is unknown. */
  averageCost: UnitCost | null;
  valueChange: Money;
  costOfGoods: Money;
  /** Value lost by a count or write-off; negative when a count finds more. */
  stockLoss: Money;
}

export interface StockState {
  storeQuantities: ReadonlyMap<string, Quantity>;
  averageCost: UnitCost | null;
}

/** Lifts an exact half that floating point put just below it, such as 50.499999999999993. */
const HALF_TOLERANCE_FACTOR = 1 + 8 * Number.EPSILON;

export function getStockValue(quantity: Quantity, averageCost: UnitCost | null): Money {
  const value = (quantity * (averageCost ?? 0)) / QUANTITY_SCALE;
  return Math.sign(value) * Math.round(Math.abs(value) * HALF_TOLERANCE_FACTOR) || 0;
}

export function getUnitCost(purchase: Pick<StockMovement, 'netAmount' | 'quantity'>): UnitCost {
  return (purchase.netAmount * QUANTITY_SCALE) / purchase.quantity;
}

function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** The same order as the primary key of the stored ledger. */
export function compareMovements(first: StockMovement, second: StockMovement): number {
  return (
    first.ledgerTime - second.ledgerTime ||
    compareText(first.documentId, second.documentId) ||
    first.lineIndex - second.lineIndex ||
    compareText(first.storeId, second.storeId)
  );
}

function getAverageAfterPurchase(
  quantity: Quantity,
  averageCost: UnitCost | null,
  purchase: StockMovement,
): UnitCost {
  if (quantity <= 0 || averageCost === null) return getUnitCost(purchase);
  const totalCost = quantity * averageCost + purchase.netAmount * QUANTITY_SCALE;
  return totalCost / (quantity + purchase.quantity);
}

/** Applies one product's `movements`, which must be in ledger order, to `initialState`. */
export function foldStockLedger(
  initialState: StockState,
  movements: readonly StockMovement[],
): { entries: StockEntry[]; state: StockState } {
  const storeQuantities = new Map(initialState.storeQuantities);
  let totalQuantity = sumValues([...storeQuantities.values()]);
  let { averageCost } = initialState;

  const entries = movements.map((movement): StockEntry => {
    const { type, storeId, quantity, netAmount } = movement;
    const previousValue = getStockValue(totalQuantity, averageCost);
    const previousQuantity = storeQuantities.get(storeId) ?? 0;
    const quantityChange = type === 'stocktake' ? quantity - previousQuantity : quantity;

    if (type === 'purchase') {
      averageCost = getAverageAfterPurchase(totalQuantity, averageCost, movement);
    }
    totalQuantity += quantityChange;
    storeQuantities.set(storeId, previousQuantity + quantityChange);

    const value = getStockValue(totalQuantity, averageCost);
    const consumedValue = previousValue + getPurchasesSign(type) * netAmount - value;
    const isLoss = type === 'stocktake' || type === 'writeOff';
    // The fields are listed because a spread that gains keys is many times slower.
    return {
      productId: movement.productId,
      ledgerTime: movement.ledgerTime,
      documentId: movement.documentId,
      lineIndex: movement.lineIndex,
      storeId,
      businessDate: movement.businessDate,
      type,
      quantity,
      netAmount,
      quantityChange,
      storeQuantity: previousQuantity + quantityChange,
      averageCost,
      valueChange: value - previousValue,
      // The two legs of a transfer cancel out.
      costOfGoods: isLoss || type === 'stockTransfer' ? 0 : consumedValue,
      stockLoss: isLoss ? consumedValue : 0,
    };
  });
  return { entries, state: { storeQuantities, averageCost } };
}
