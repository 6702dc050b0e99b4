import type { DocumentType } from './documents';
import type { BusinessDate } from './units';

type Sign = -1 | 0 | 1;

interface DocumentTypeRule {
  numberPrefix: string;
  /** Direction of stock in the document's store. A stocktake sets it instead. */
  stockSign: Sign;
  /** Direction of the payments, seen from the shop's fund accounts. */
  fundSign: Sign;
  /** 1 when the total makes the party owe the shop, −1 when it makes the shop owe the party. */
  chargeSign: Sign;
}

export const DOCUMENT_TYPE_RULES: Record<DocumentType, DocumentTypeRule> = {
  sale: { numberPrefix: 'SO', stockSign: -1, fundSign: 1, chargeSign: 1 },
  purchase: { numberPrefix: 'PO', stockSign: 1, fundSign: -1, chargeSign: -1 },
  saleReturn: { numberPrefix: 'SR', stockSign: 1, fundSign: -1, chargeSign: -1 },
  purchaseReturn: { numberPrefix: 'PR', stockSign: -1, fundSign: 1, chargeSign: 1 },
  order: { numberPrefix: 'OR', stockSign: 0, fundSign: 0, chargeSign: 0 },
  stocktake: { numberPrefix: 'ST', stockSign: 0, fundSign: 0, chargeSign: 0 },
  stockTransfer: { numberPrefix: 'TS', stockSign: -1, fundSign: 0, chargeSign: 0 },
  writeOff: { numberPrefix: 'WO', stockSign: -1, fundSign: 0, chargeSign: 0 },
  receipt: { numberPrefix: 'RC', stockSign: 0, fundSign: 1, chargeSign: 0 },
  payment: { numberPrefix: 'PY', stockSign: 0, fundSign: -1, chargeSign: 0 },
  expense: { numberPrefix: 'EX', stockSign: 0, fundSign: -1, chargeSign: 0 },
  income: { numberPrefix: 'IN', stockSign: 0, fundSign: 1, chargeSign: 0 },
  transfer: { numberPrefix: 'TR', stockSign: 0, fundSign: -1, chargeSign: 0 },
  topUp: { numberPrefix: 'TU', stockSign: 0, fundSign: 1, chargeSign: 0 },
  cashCount: { numberPrefix: 'CC', stockSign: 0, fundSign: 1, chargeSign: 0 },
};

/** Posting or seeing these requires the `funds` permission. */
export const FUNDS_DOCUMENT_TYPES: readonly DocumentType[] = [
  'expense',
  'income',
  'transfer',
  'cashCount',
];

export function isReturnType(type: DocumentType): boolean {
  return type === 'saleReturn' || type === 'purchaseReturn';
}

/** 1 for a sale, −1 for a sale return, otherwise 0. */
export function getSalesSign(type: DocumentType): Sign {
  if (type === 'sale') return 1;
  return type === 'saleReturn' ? -1 : 0;
}

/** 1 for a purchase, −1 for a purchase return, otherwise 0. */
export function getPurchasesSign(type: DocumentType): Sign {
  if (type === 'purchase') return 1;
  return type === 'purchaseReturn' ? -1 : 0;
}

/** Everything before the sequence number. The shop's first device has an empty `seriesCode`. */
export function getNumberPrefix(
  type: DocumentType,
  businessDate: BusinessDate,
  seriesCode: string,
): string {
  return `${DOCUMENT_TYPE_RULES[type].numberPrefix}-${businessDate.replace(/-/g, '')}-${seriesCode}`;
}

export function formatDocumentNumber(numberPrefix: string, sequenceNumber: number): string {
  return numberPrefix + String(sequenceNumber).padStart(3, '0');
}
