import type { DocumentPayment } from './documents';
import { CASH_ACCOUNT_ID } from './masterRecords';
import type { Money } from './units';

/** Spreads `total` over `payments` in order. The last one, or Cash if there is none, takes the rest. */
export function resizePayments(
  payments: readonly DocumentPayment[],
  total: Money,
): DocumentPayment[] {
  if (payments.length === 0) return [{ fundAccountId: CASH_ACCOUNT_ID, amount: total }];
  let remainingAmount = total;
  return payments.map((payment, index) => {
    const isLast = index === payments.length - 1;
    const amount = isLast ? remainingAmount : Math.min(payment.amount, remainingAmount);
    remainingAmount -= amount;
    return { ...payment, amount };
  });
}
