import type { DocumentLine, DocumentPayment, LedgerDocument } from './documents';
import { DomainError } from './errors';
import { resizePayments } from './payments';
import { calculateReturnTotals, getReturnableQuantities } from './returns';
import type { ReturnBasis, ReturnedLine } from './returns';

function isSameItem(first: DocumentLine, second: DocumentLine): boolean {
  return first.productId === second.productId && first.packFactor === second.packFactor;
}

function matchReturnedLines(basis: ReturnBasis, oldReturn: LedgerDocument): ReturnedLine[] {
  const returnableQuantities = getReturnableQuantities(basis);
  const candidates = basis.original.lines.map((line, index) => ({
    line,
    index,
    returnableQuantity: returnableQuantities[index] ?? 0,
  }));

  return oldReturn.lines.map(returned => {
    const { name, quantity, unitPrice } = returned;
    const matches = candidates.filter(
      ({ line, returnableQuantity }) =>
        isSameItem(line, returned) && returnableQuantity >= quantity,
    );
    const match = matches.find(({ line }) => line.unitPrice === unitPrice) ?? matches[0];
    if (!match) {
      throw new DomainError('ledger.returnedItemMissing', { name, number: oldReturn.number });
    }
    match.returnableQuantity -= quantity;
    return { originalLineIndex: match.index, quantity };
  });
}

/**
 * Restates `oldReturn` against the correction of its original, which is `basis.original`. The same
 * goods come back. The refund stays as it was, unless the new total no longer allows that amount.
 */
export function planReissuedReturn(
  basis: ReturnBasis,
  oldReturn: LedgerDocument,
): { returnedLines: ReturnedLine[]; payments: DocumentPayment[] } {
  const returnedLines = matchReturnedLines(basis, oldReturn);
  const { total } = calculateReturnTotals(basis, returnedLines);
  const refund = basis.original.partyId === null ? total : Math.min(oldReturn.paid, total);
  return { returnedLines, payments: resizePayments(oldReturn.payments, refund) };
}
