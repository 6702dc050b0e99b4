import { sumBy } from '../../domain/arithmetic';
import type { LedgerDocument } from '../../domain/documents';
import { getDiscountAmount, NO_DISCOUNT } from '../../domain/totals';
import type { DocumentInput, TradeInput } from './documentInput';

function hasSameFigures(document: LedgerDocument, input: TradeInput): boolean {
  const { lines, payments, partyId = null, discount = NO_DISCOUNT } = input;
  return (
    partyId === document.partyId &&
    getDiscountAmount(discount, document.subtotal) === document.discount &&
    (input.type === 'order' || sumBy(payments, ({ amount }) => amount) === document.paid) &&
    lines.length === document.lines.length &&
    lines.every(({ productId, quantity, unitPrice }, index) => {
      const posted = document.lines[index];
      const isSameProduct = productId === null || productId === posted?.productId;
      return isSameProduct && quantity === posted?.quantity && unitPrice === posted.unitPrice;
    })
  );
}

/** False when `input` is a draft or cart whose figures were edited after it became `document`. */
export function isPostedFrom(document: LedgerDocument, input: DocumentInput): boolean {
  return 'lines' in input && 'payments' in input ? hasSameFigures(document, input) : true;
}
