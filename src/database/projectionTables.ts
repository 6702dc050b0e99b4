import type { OrderStatus } from '../domain/documents';
import type { PartyKind } from '../domain/masterRecords';
import type { StockAlertKind } from '../domain/stockAlerts';
import type { StockEntry, UnitCost } from '../domain/stockLedger';
import type { BusinessDate, Money, Quantity, Rate, Timestamp } from '../domain/units';

export type DocumentConflictKind = 'fulfilledTwice' | 'correctedTwice' | 'returnedTwice';

interface EntryPosition {
  businessDate: BusinessDate;
  ledgerTime: Timestamp;
  documentId: string;
}

export interface ProductStock {
  productId: string;
  /** Over all stores. */
  quantity: Quantity;
  averageCost: UnitCost | null;
  stockValue: Money;
  // The state from which the stored ledger was folded. A change replays the whole ledger.
  openingStoreId: string;
  openingQuantity: Quantity;
  startingCost: UnitCost | null;
}

/** A product has a level in its opening store, and in each store where it has moved. */
export interface StockLevel {
  productId: string;
  storeId: string;
  quantity: Quantity;
  entryCount: number;
  alertKind: StockAlertKind | null;
  /** When the alert was raised, or the quantity last changed while it stood. */
  alertRaisedAt: Timestamp | null;
}

/** A charge that is not yet settled in full. */
export interface OpenItem {
  /** The document's id, or the party's own id for its opening balance. */
  id: string;
  partyId: string;
  businessDate: BusinessDate;
  outstanding: Money;
}

export interface ProductSums {
  soldQuantity: Quantity;
  netSales: Money;
  costOfGoods: Money;
  uncostedSales: Money;
  quantityIn: Quantity;
  quantityOut: Quantity;
}

/** Sums for reports. Amounts are net of tax and returns. A row may remain with only zeros. */
export interface RollupTables {
  dailyTotals: {
    businessDate: BusinessDate;
    storeId: string;
    saleCount: number;
    returnCount: number;
    netSales: Money;
    netPurchases: Money;
    expenses: Money;
    income: Money;
    cashDifference: Money;
    costOfGoods: Money;
    /** The part of `netSales` whose cost is unknown. */
    uncostedSales: Money;
    stockLoss: Money;
  };
  monthlyProductTotals: ProductSums & { month: string; productId: string; storeId: string };
  /** In a large catalogue most products sell about once a month, so months alone save little. */
  quarterlyProductTotals: ProductSums & { quarter: string; productId: string; storeId: string };
  yearlyProductTotals: ProductSums & { year: string; productId: string; storeId: string };
  monthlyPartyTotals: {
    month: string;
    /** Empty for walk-in customers. */
    partyId: string;
    storeId: string;
    saleCount: number;
    netSales: Money;
  };
  dailyTaxTotals: {
    businessDate: BusinessDate;
    storeId: string;
    side: 'sales' | 'purchases';
    taxRate: Rate;
    netAmount: Money;
    taxAmount: Money;
  };
}

/** Derived from master data and non-void documents. Only services/projections writes these. */
export interface ProjectionTables extends RollupTables {
  voidDocuments: { documentId: string };
  orderStates: { documentId: string; status: OrderStatus };
  /** Keyed by the order or original that two offline devices both acted on. */
  documentConflicts: { documentId: string; kind: DocumentConflictKind };
  /** The normalized free text of the documents that have any. */
  documentTexts: { documentId: string; searchText: string };
  duplicateBarcodes: { barcodeKey: string };
  stockEntries: StockEntry;
  productStocks: ProductStock;
  stockLevels: StockLevel;
  partyEntries: EntryPosition & {
    partyId: string;
    amount: Money;
    referenceDocumentId: string | null;
  };
  /** `balance` includes the opening balance. `kind` is null until the party's record arrives. */
  partyBalances: { partyId: string; kind: PartyKind | null; entryTotal: Money; balance: Money };
  openItems: OpenItem;
  fundEntries: EntryPosition & { fundAccountId: string; amount: Money };
  /** An account's balance is its opening balance plus `entryTotal`. */
  fundTotals: { fundAccountId: string; entryTotal: Money };
  memberBalances: { memberId: string; storedValue: Money; points: number };
}

export const PROJECTION_TABLE_NAMES = [
  'voidDocuments',
  'orderStates',
  'documentConflicts',
  'documentTexts',
  'duplicateBarcodes',
  'stockEntries',
  'productStocks',
  'stockLevels',
  'partyEntries',
  'partyBalances',
  'openItems',
  'fundEntries',
  'fundTotals',
  'memberBalances',
  'dailyTotals',
  'monthlyProductTotals',
  'quarterlyProductTotals',
  'yearlyProductTotals',
  'monthlyPartyTotals',
  'dailyTaxTotals',
] as const satisfies readonly (keyof ProjectionTables)[];
