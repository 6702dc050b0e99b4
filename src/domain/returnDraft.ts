import { sumBy } from './arithmetic';
import type { DocumentPayment, LedgerDocument } from './documents';
import { calculateReturnTotals, getReturnableQuantities, planRefund } from './returns';
import type { ReturnBasis, ReturnedLine } from './returns';
import type { Money, Quantity } from './units';

/** How the part of a return that clears no debt is settled. */
export type RefundMethod =
  { kind: 'asPaid' } | { kind: 'account'; fundAccountId: string } | { kind: 'credit' };

export interface ReturnPlan {
  /** By original line index. */
  returnableQuantities: Quantity[];
  returnedLines: ReturnedLine[];
  total: Money;
  refunds: DocumentPayment[];
  /** The part that lowers the party's balance instead of being refunded. */
  creditedAmount: Money;
  /** False when the whole return only clears what is still owed on the original. */
  isRefundDue: boolean;
}

/** Returns the quantities of `returned`, by original line index. */
export function getReturnedQuantities(returned: LedgerDocument | null): Quantity[] {
  const quantities: Quantity[] = [];
  for (const { originalLineIndex: index, quantity } of returned?.lines ?? []) {
    if (index !== null) quantities[index] = (quantities[index] ?? 0) + quantity;
  }
  return quantities;
}

/** Returns the method that settled `returned`, or the default when there is no such return. */
export function getRefundMethod(returned: LedgerDocument | null): RefundMethod {
  const [refund, ...otherRefunds] = returned?.payments ?? [];
  if (returned?.partyId && !refund) return { kind: 'credit' };
  if (!refund?.fundAccountId || otherRefunds.length > 0) return { kind: 'asPaid' };
  return { kind: 'account', fundAccountId: refund.fundAccountId };
}

/** `quantities` are capped, since another device's return can arrive while they are chosen. */
export function planReturn(
  basis: ReturnBasis,
  quantities: readonly Quantity[],
  method: RefundMethod,
): ReturnPlan {
  const returnableQuantities = getReturnableQuantities(basis);
  const returnedLines = returnableQuantities
    .map((returnable, index) => ({
      originalLineIndex: index,
      quantity: Math.min(quantities[index] ?? 0, returnable),
    }))
    .filter(line => line.quantity > 0);
  const { total } = calculateReturnTotals(basis, returnedLines);

  const defaultRefunds = planRefund(basis, total);
  const dueAmount = sumBy(defaultRefunds, refund => refund.amount);
  const isRefundDue = dueAmount > 0;
  const plan = { returnableQuantities, returnedLines, total, isRefundDue };
  if (method.kind === 'credit' || !isRefundDue)
    return { ...plan, refunds: [], creditedAmount: total };

  const refunds =
    method.kind === 'account'
      ? [{ fundAccountId: method.fundAccountId, amount: dueAmount }]
      : defaultRefunds;
  return { ...plan, refunds, creditedAmount: total - dueAmount };
}
