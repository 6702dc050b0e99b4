import type { PartyKind } from './masterRecords';
import type { BusinessDate, Money, Quantity, Rate, Timestamp } from './units';

/** Types whose lines have prices. They share one line editor and one totals calculation. */
export type TradeDocumentType = 'sale' | 'purchase' | 'saleReturn' | 'purchaseReturn' | 'order';

/** Types whose lines have quantities only. All of their amounts are 0. */
export type StockDocumentType = 'stocktake' | 'stockTransfer' | 'writeOff';

/** Types with no lines, where `subtotal = total = paid` is the amount of the one payment. */
export type MoneyDocumentType =
  'receipt' | 'payment' | 'expense' | 'income' | 'transfer' | 'topUp' | 'cashCount';

export type DocumentType = TradeDocumentType | StockDocumentType | MoneyDocumentType;
export type DocumentSource = 'app' | 'pos' | 'online';
export type OrderStatus = 'pending' | 'accepted' | 'fulfilled' | 'cancelled';

export interface DocumentLine {
  productId: string;
  /** The product's name when the document was posted. */
  name: string;
  /** The product's unit, or the pack's name. */
  unit: string;
  /** Base units in one `unit`: 1000 unless the line is a pack. */
  packFactor: Quantity;
  /** In `unit`. On a stocktake it is the counted quantity, and may be 0. */
  quantity: Quantity;
  unitPrice: Money;
  lineTotal: Money;
  discountShare: Money;
  taxRate: Rate;
  taxAmount: Money;
  /** On a stocktake, the ledger time of the count. */
  countedLedgerTime: Timestamp | null;
  /** On a return with an original, the index of the line that it returns. */
  originalLineIndex: number | null;
}

export interface DocumentPayment {
  /** Null for a payment from, or a refund to, the stored value of the document's member. */
  fundAccountId: string | null;
  /** Positive; the document type gives the direction. A cash count's difference is signed. */
  amount: Money;
}

export interface Authorship {
  /** The device's clock, which screens show. */
  createdAt: Timestamp;
  /** A user id; null for an online order. */
  createdBy: string | null;
  createdByName: string;
}

/**
 * Invariants: `subtotal`, `discount` and `tax` are the sums over the lines, where there are lines;
 * `total = subtotal − discount + (isTaxInclusive ? 0 : tax)`; `paid` is the sum of the payments;
 * and `0 ≤ paid ≤ total`, except on a cash count.
 */
export interface DocumentHeader extends Authorship {
  id: string;
  type: DocumentType;
  number: string;
  source: DocumentSource;
  storeId: string;
  businessDate: BusinessDate;
  /** Orders the document among all others, whatever the device's clock says. */
  ledgerTime: Timestamp;
  partyId: string | null;
  /** Gives a receipt or payment its sign before the party's record has synced. */
  partyKind: PartyKind | null;
  memberId: string | null;
  subtotal: Money;
  discount: Money;
  tax: Money;
  isTaxInclusive: boolean;
  total: Money;
  paid: Money;
  /** Cash handed over on a sale, or cash found on a cash count. */
  cashAmount: Money | null;
  /** The destination store of a stock transfer, or the destination account of a transfer. */
  destinationId: string | null;
  /** A return's original, a sale's order, or the document that a receipt or payment settles. */
  referenceDocumentId: string | null;
  /** The document that this one corrects. */
  replacedDocumentId: string | null;
  /** The category of an expense or income, or the reason for a write-off. */
  category: string | null;
  /** Who placed an online order. */
  contactName: string | null;
  contactPhone: string | null;
  note: string;
}

/** Insert-only. The same shape is stored, synced and backed up. */
export interface LedgerDocument extends DocumentHeader {
  lines: DocumentLine[];
  payments: DocumentPayment[];
}

export interface DocumentEvent extends Authorship {
  id: string;
  documentId: string;
  type: 'void' | 'accept' | 'cancel';
  reason: string | null;
}
