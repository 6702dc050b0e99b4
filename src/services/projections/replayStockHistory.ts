import type { ProductStock, StockLevel } from '../../database/projectionTables';
import { sumBy, sumValues } from '../../domain/arithmetic';
import { DEFAULT_STORE_ID } from '../../domain/masterRecords';
import { getStockAlertKind } from '../../domain/stockAlerts';
import {
  foldStockLedger,
  getStockValue,
  getUnitCost,
  type StockEntry,
  type StockMovement,
  type StockState,
} from '../../domain/stockLedger';
import type { Timestamp } from '../../domain/units';
import type { StockHistory } from './loadStockHistories';

type Opening = Pick<ProductStock, 'openingStoreId' | 'openingQuantity' | 'startingCost'>;

export interface StockReplay {
  stock: ProductStock;
  /** Empty when the product has neither a record nor a movement. */
  levels: StockLevel[];
  entries: StockEntry[];
}

function getOpening(history: StockHistory, movements: readonly StockMovement[]): Opening {
  const { product } = history;
  const firstPurchase =
    history.earlierFirstPurchase ?? movements.find(movement => movement.type === 'purchase');
  const firstPurchaseCost = firstPurchase && getUnitCost(firstPurchase);
  return {
    openingStoreId: product?.openingStoreId ?? DEFAULT_STORE_ID,
    openingQuantity: product && !product.isDeleted ? product.openingQuantity : 0,
    startingCost: product?.openingUnitCost ?? firstPurchaseCost ?? product?.purchasePrice ?? null,
  };
}

/** True when the entries before `movements` were folded from an opening that no longer holds. */
export function isFullReplayRequired(
  history: StockHistory,
  movements: readonly StockMovement[],
): boolean {
  const { stock, levels, laterEntries } = history;
  if (!stock || sumBy(levels, level => level.entryCount) === laterEntries.length) return false;
  const opening = getOpening(history, movements);
  return (
    opening.openingStoreId !== stock.openingStoreId ||
    opening.openingQuantity !== stock.openingQuantity ||
    opening.startingCost !== stock.startingCost
  );
}

/** Winds the stored levels back to the start of the replay. */
function getInitialState(history: StockHistory, opening: Opening): StockState {
  const storeQuantities = new Map(history.levels.map(level => [level.storeId, level.quantity]));
  function addQuantity(storeId: string, quantity: number): void {
    storeQuantities.set(storeId, (storeQuantities.get(storeId) ?? 0) + quantity);
  }
  for (const entry of history.laterEntries) addQuantity(entry.storeId, -entry.quantityChange);
  if (history.stock) addQuantity(history.stock.openingStoreId, -history.stock.openingQuantity);
  addQuantity(opening.openingStoreId, opening.openingQuantity);
  return { storeQuantities, averageCost: history.earlierAverageCost ?? opening.startingCost };
}

function countStoreEntries(entries: readonly StockMovement[], storeId: string): number {
  return sumBy(entries, entry => Number(entry.storeId === storeId));
}

/** Folds `movements`, which are in ledger order and replace `history.laterEntries`. */
export function replayStockHistory(
  history: StockHistory,
  movements: readonly StockMovement[],
  currentTime: Timestamp,
): StockReplay {
  const { productId, product } = history;
  const opening = getOpening(history, movements);
  const { entries, state } = foldStockLedger(getInitialState(history, opening), movements);
  const isAlertable = product !== undefined && !product.isArchived && !product.isDeleted;

  const levels = [...state.storeQuantities].map(([storeId, quantity]): StockLevel => {
    const stored = history.levels.find(level => level.storeId === storeId);
    const entryCount =
      (stored?.entryCount ?? 0) -
      countStoreEntries(history.laterEntries, storeId) +
      countStoreEntries(entries, storeId);
    const alertKind = isAlertable ? getStockAlertKind(product, quantity) : null;
    const isUnchanged = stored?.alertKind === alertKind && stored.quantity === quantity;
    const alertRaisedAt = alertKind && (isUnchanged ? stored.alertRaisedAt : currentTime);
    return { productId, storeId, quantity, entryCount, alertKind, alertRaisedAt };
  });

  const { averageCost } = state;
  const quantity = sumValues([...state.storeQuantities.values()]);
  const stockValue = getStockValue(quantity, averageCost);
  const defaultStoreId = product ? opening.openingStoreId : null;
  return {
    stock: { productId, quantity, averageCost, stockValue, ...opening },
    levels: levels.filter(level => level.entryCount > 0 || level.storeId === defaultStoreId),
    entries,
  };
}
