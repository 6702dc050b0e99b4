import type {
  DocumentPayment,
  DocumentSource,
  LedgerDocument,
  MoneyDocumentType,
  StockDocumentType,
  TradeDocumentType,
} from '../../domain/documents';
import type { ReturnedLine } from '../../domain/returns';
import type { Discount } from '../../domain/totals';
import type { BusinessDate, Money, Quantity, Rate, Timestamp } from '../../domain/units';

interface CommonInput {
  /** Made when the draft opens, so that posting it again changes nothing. */
  id: string;
  source?: DocumentSource;
  /** Defaults to the actor's store. */
  storeId?: string;
  /** Defaults to today. */
  businessDate?: BusinessDate;
  note?: string;
  /** Makes this a correction: that document is voided in the same transaction. */
  replacedDocumentId?: string | null;
}

export interface TradeLineInput {
  /** Null for a free-text line, which reuses the product of that name or creates one. */
  productId: string | null;
  name: string;
  unit: string;
  quantity: Quantity;
  unitPrice: Money;
  packFactor?: Quantity;
  /** The rate that the user was shown. Defaults to the product's current rate. */
  taxRate?: Rate;
  /** Given to the product that a free-text line creates. */
  barcode?: string | null;
}

export interface TradeInput extends CommonInput {
  type: TradeDocumentType;
  lines: readonly TradeLineInput[];
  payments: readonly DocumentPayment[];
  discount?: Discount;
  partyId?: string | null;
  memberId?: string | null;
  cashAmount?: Money | null;
  /** The order that a sale fulfils. */
  referenceDocumentId?: string | null;
  /** Defaults to the shop's setting. An order's or corrected document's own setting may differ. */
  isTaxInclusive?: boolean;
  /** The owner has seen the warning and sells past the customer's credit limit. */
  isCreditLimitOverridden?: boolean;
}

/** A return that starts from its original. A return without one is a `TradeInput`. */
export interface ReturnInput extends CommonInput {
  type: 'saleReturn' | 'purchaseReturn';
  referenceDocumentId: string;
  returnedLines: readonly ReturnedLine[];
  /** Defaults to `planRefund`. */
  payments?: readonly DocumentPayment[];
}

export interface StockInput extends CommonInput {
  type: StockDocumentType;
  /** Quantities are in base units. `countedLedgerTime` comes from `reserveLedgerTime`. */
  lines: readonly { productId: string; quantity: Quantity; countedLedgerTime?: Timestamp }[];
  destinationId?: string;
  category?: string;
}

export interface MoneyInput extends CommonInput {
  type: MoneyDocumentType;
  fundAccountId: string;
  /** On a cash count, the cash found; the difference from the balance is what is posted. */
  amount: Money;
  partyId?: string;
  memberId?: string;
  destinationId?: string;
  referenceDocumentId?: string | null;
  category?: string;
}

export type DocumentInput = TradeInput | ReturnInput | StockInput | MoneyInput;

/** The fields of a document that depend on its type. */
export type DocumentContent = Partial<LedgerDocument>;
