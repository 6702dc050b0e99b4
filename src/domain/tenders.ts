import { sumBy } from './arithmetic';
import { groupBy } from './collections';
import type { DocumentPayment } from './documents';
import type { Money } from './units';

export type PaymentMethod = 'cash' | 'storedValue' | 'other';

/** What the customer hands over by one method. Only cash may exceed what is due. */
export interface Tender extends DocumentPayment {
  method: PaymentMethod;
}

export type TenderOutcome =
  | { kind: 'settled'; change: Money }
  | { kind: 'short'; remainder: Money }
  | { kind: 'overpaid'; excess: Money };

export interface Settlement {
  payments: DocumentPayment[];
  /** Null when no cash was handed over. */
  cashAmount: Money | null;
  change: Money;
}

function sumAmounts(payments: readonly DocumentPayment[]): Money {
  return sumBy(payments, payment => payment.amount);
}

function sumByMethod(tenders: readonly Tender[], method: PaymentMethod): Money {
  return sumAmounts(tenders.filter(tender => tender.method === method));
}

export function getAmountDue(total: Money, tenders: readonly Tender[]): Money {
  return Math.max(total - sumAmounts(tenders), 0);
}

/** What is left on a card after the stored value among `tenders`. */
export function getUsableStoredValue(storedValue: Money, tenders: readonly Tender[]): Money {
  return Math.max(storedValue - sumByMethod(tenders, 'storedValue'), 0);
}

export function evaluateTenders(total: Money, tenders: readonly Tender[]): TenderOutcome {
  const surplus = sumAmounts(tenders) - total;
  if (surplus < 0) return { kind: 'short', remainder: -surplus };
  const excess = surplus - sumByMethod(tenders, 'cash');
  return excess > 0 ? { kind: 'overpaid', excess } : { kind: 'settled', change: surplus };
}

/** Returns one payment per account, with the change taken out of the cash. */
export function settleTenders(total: Money, tenders: readonly Tender[]): Settlement {
  const outcome = evaluateTenders(total, tenders);
  const change = outcome.kind === 'settled' ? outcome.change : 0;
  let unassignedChange = change;
  const keptAmounts = tenders.map(({ method, fundAccountId, amount }) => {
    const returnedAmount = method === 'cash' ? Math.min(amount, unassignedChange) : 0;
    unassignedChange -= returnedAmount;
    return { fundAccountId, amount: amount - returnedAmount };
  });
  const payments = [...groupBy(keptAmounts, payment => payment.fundAccountId)].map(
    ([fundAccountId, accountPayments]) => ({ fundAccountId, amount: sumAmounts(accountPayments) }),
  );
  return { payments, cashAmount: sumByMethod(tenders, 'cash') || null, change };
}
