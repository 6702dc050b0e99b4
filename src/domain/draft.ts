import { listDistinct } from './collections';
import type { DocumentPayment, TradeDocumentType } from './documents';
import { getPurchasesSign } from './documentTypes';
import type { DraftLine, PricingContext } from './draftLines';
import { createId } from './ids';
import { CASH_ACCOUNT_ID, type PartyKind } from './masterRecords';
import { resizePayments } from './payments';
import { calculateTotals, NO_DISCOUNT, type Discount } from './totals';
import type { BusinessDate, Money, Timestamp } from './units';

/** A trade document that has not been posted. It has no number and no effect on the ledger. */
export interface Draft {
  /** Becomes the document's id, so that posting twice stores one document. */
  id: string;
  type: TradeDocumentType;
  storeId: string;
  /** Null means the day on which the draft is posted. */
  businessDate: BusinessDate | null;
  partyId: string | null;
  partyName: string | null;
  memberId: string | null;
  lines: DraftLine[];
  discount: Discount;
  isTaxInclusive: boolean;
  /** Null means paid in full, whatever the total becomes. */
  paidAmount: Money | null;
  /** Takes the part of the amount paid that `splitPayments` leave. Null is stored value. */
  fundAccountId: string | null;
  /** The other payments of a corrected document that was paid in several ways. */
  splitPayments: DocumentPayment[];
  note: string;
  referenceDocumentId: string | null;
  replacedDocumentId: string | null;
  updatedAt: Timestamp;
}

export interface DraftTotals {
  subtotal: Money;
  discount: Money;
  tax: Money;
  total: Money;
  paid: Money;
  unpaid: Money;
}

export function buildDraft(
  fields: Pick<Draft, 'type' | 'storeId' | 'isTaxInclusive' | 'updatedAt'> & Partial<Draft>,
): Draft {
  return {
    id: createId(),
    businessDate: null,
    partyId: null,
    partyName: null,
    memberId: null,
    lines: [],
    discount: NO_DISCOUNT,
    paidAmount: null,
    fundAccountId: CASH_ACCOUNT_ID,
    splitPayments: [],
    note: '',
    referenceDocumentId: null,
    replacedDocumentId: null,
    ...fields,
  };
}

export function getPricingSide(type: TradeDocumentType): PricingContext['side'] {
  return getPurchasesSign(type) === 0 ? 'sale' : 'purchase';
}

export function getPartyKind(type: TradeDocumentType): PartyKind {
  return getPricingSide(type) === 'sale' ? 'customer' : 'supplier';
}

export function isDraftEmpty(draft: Draft): boolean {
  return draft.lines.length === 0 && draft.note === '';
}

export function listLineProductIds(lines: readonly { productId: string | null }[]): string[] {
  return listDistinct(lines.map(line => line.productId));
}

/** `paid` never exceeds the total, which can fall after the amount paid was typed. */
export function calculateDraftTotals(draft: Draft): DraftTotals {
  // `calculateTotals` copies each line, so a long draft passes only the fields that it reads.
  const pricedLines = draft.lines.map(({ quantity, unitPrice, taxRate }) => ({
    quantity,
    unitPrice,
    taxRate,
  }));
  const { lines, ...amounts } = calculateTotals(pricedLines, draft.discount, draft.isTaxInclusive);
  if (draft.type === 'order') return { ...amounts, paid: 0, unpaid: 0 };
  const paid = Math.min(draft.paidAmount ?? amounts.total, amounts.total);
  return { ...amounts, paid, unpaid: amounts.total - paid };
}

/** Spreads `paid` over the split payments in order, then the draft's own account. */
export function getDraftPayments(draft: Draft, paid: Money): DocumentPayment[] {
  const ownPayment = { fundAccountId: draft.fundAccountId, amount: 0 };
  return resizePayments([...draft.splitPayments, ownPayment], paid);
}
