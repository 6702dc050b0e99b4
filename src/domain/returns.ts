import { scaleAndRound, sumBy } from './arithmetic';
import { groupBy } from './collections';
import type { DocumentLine, DocumentPayment, LedgerDocument } from './documents';
import { DomainError } from './errors';
import { CASH_ACCOUNT_ID } from './masterRecords';
import { getGrossAmount, sumLineAmounts, type Totals } from './totals';
import type { Money, Quantity } from './units';

export interface ReturnedLine {
  originalLineIndex: number;
  quantity: Quantity;
}

export interface ReturnBasis {
  original: LedgerDocument;
  /** The original's returns that are not void, oldest first. */
  earlierReturns: LedgerDocument[];
  /** What is still owed on the original. */
  outstanding: Money;
}

function groupEarlierLines({ earlierReturns }: ReturnBasis): Map<number | null, DocumentLine[]> {
  const earlierLines = earlierReturns.flatMap(document => document.lines);
  return groupBy(earlierLines, line => line.originalLineIndex);
}

/** Returns, for each line of the original, the quantity that has not yet been returned. */
export function getReturnableQuantities(basis: ReturnBasis): Quantity[] {
  const earlierLinesByIndex = groupEarlierLines(basis);
  return basis.original.lines.map((line, index) => {
    const earlierLines = earlierLinesByIndex.get(index) ?? [];
    return Math.max(0, line.quantity - sumBy(earlierLines, earlier => earlier.quantity));
  });
}

/** Each amount is the cumulative share less the earlier returns, so the parts sum to the whole. */
function calculateReturnLine(
  line: DocumentLine,
  earlierLines: readonly DocumentLine[],
  { originalLineIndex, quantity }: ReturnedLine,
  isTaxInclusive: boolean,
): DocumentLine {
  const cumulativeQuantity = quantity + sumBy(earlierLines, earlier => earlier.quantity);
  if (cumulativeQuantity > line.quantity) {
    throw new DomainError('ledger.returnExceedsOriginal', { name: line.name });
  }

  function getRemainingShare(getAmount: (source: DocumentLine) => Money): Money {
    const cumulativeShare = scaleAndRound(getAmount(line), cumulativeQuantity, line.quantity);
    return Math.max(0, cumulativeShare - sumBy(earlierLines, getAmount));
  }
  const getRefund = (source: DocumentLine): Money => getGrossAmount(source, isTaxInclusive);
  const refund = getRemainingShare(getRefund);
  const discountShare = getRemainingShare(source => source.discountShare);

  // Tax follows the refund rather than the quantity, so that it never exceeds the refund.
  const cumulativeRefund = refund + sumBy(earlierLines, getRefund);
  const cumulativeTax = scaleAndRound(line.taxAmount, cumulativeRefund, getRefund(line) || 1);
  const earlierTax = sumBy(earlierLines, earlier => earlier.taxAmount);
  const taxAmount = Math.min(refund, Math.max(0, cumulativeTax - earlierTax));

  const lineTotal = refund + discountShare - (isTaxInclusive ? 0 : taxAmount);
  return { ...line, quantity, lineTotal, discountShare, taxAmount, originalLineIndex };
}

export function calculateReturnTotals(
  basis: ReturnBasis,
  returnedLines: readonly ReturnedLine[],
): Totals<DocumentLine> {
  const { lines: originalLines, isTaxInclusive } = basis.original;
  const earlierLinesByIndex = groupEarlierLines(basis);
  const lines = returnedLines.map(returnedLine => {
    const index = returnedLine.originalLineIndex;
    const originalLine = originalLines[index];
    if (!originalLine) throw new Error(`originalLineIndex ${index} is out of range`);

    const earlierLines = earlierLinesByIndex.get(index) ?? [];
    const line = calculateReturnLine(originalLine, earlierLines, returnedLine, isTaxInclusive);
    earlierLinesByIndex.set(index, [...earlierLines, line]);
    return line;
  });
  return sumLineAmounts(lines, isTaxInclusive);
}

/**
 * The default refund: clear what is still owed, then repay the way it was paid, stored value first.
 * A part that a later receipt or payment settled is repaid in cash.
 */
export function planRefund(basis: ReturnBasis, returnTotal: Money): DocumentPayment[] {
  const earlierRefunds = basis.earlierReturns.flatMap(document => document.payments);
  const sumForAccount = (payments: DocumentPayment[], accountId: string | null): Money =>
    sumBy(payments, payment => (payment.fundAccountId === accountId ? payment.amount : 0));

  const accountIds = new Set([null, ...basis.original.payments.map(item => item.fundAccountId)]);
  const refunds = new Map<string | null, Money>();
  let remainingAmount = Math.max(0, returnTotal - basis.outstanding);
  for (const accountId of accountIds) {
    const refundableAmount =
      sumForAccount(basis.original.payments, accountId) - sumForAccount(earlierRefunds, accountId);
    const amount = Math.min(remainingAmount, Math.max(0, refundableAmount));
    refunds.set(accountId, amount);
    remainingAmount -= amount;
  }
  refunds.set(CASH_ACCOUNT_ID, (refunds.get(CASH_ACCOUNT_ID) ?? 0) + remainingAmount);

  return [...refunds]
    .map(([fundAccountId, amount]) => ({ fundAccountId, amount }))
    .filter(payment => payment.amount > 0);
}
