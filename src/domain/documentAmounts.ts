import type { DocumentHeader } from './documents';
import type { Money } from './units';

export interface Settlement {
  /** The part of the total that was not paid or refunded when the document was posted. */
  unpaid: Money;
  /** The part of `unpaid` that later receipts, payments, returns or credit have cleared. */
  settledLater: Money;
}

export function getSettlement(
  { total, paid }: Pick<DocumentHeader, 'total' | 'paid'>,
  outstanding: Money,
): Settlement {
  return { unpaid: total - paid, settledLater: total - paid - outstanding };
}

/** The balance that a cash count expected: the cash found less the difference posted. */
export function getExpectedCash({
  cashAmount,
  total,
}: Pick<DocumentHeader, 'cashAmount' | 'total'>): Money {
  return (cashAmount ?? 0) - total;
}
