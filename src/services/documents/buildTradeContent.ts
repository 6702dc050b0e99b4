import type { LedgerDocument } from '../../domain/documents';
import {
  validateAmount,
  validateLineCount,
  validateLineQuantity,
} from '../../domain/documentValidation';
import { DomainError } from '../../domain/errors';
import { resolveTaxRate } from '../../domain/pricing';
import { calculateTotals, getDiscountAmount, NO_DISCOUNT } from '../../domain/totals';
import { QUANTITY_SCALE } from '../../domain/units';
import type { Ledger } from '../ledger';
import { getShopSettings } from '../shop/shopSettings';
import type { DocumentContent, TradeInput } from './documentInput';
import { requireOpenOrder } from './orderEvents';
import { resolveLineProducts } from './resolveLineProducts';

export async function buildTradeContent(
  ledger: Ledger,
  input: TradeInput,
  replaced: LedgerDocument | null,
): Promise<DocumentContent> {
  const { type, discount = NO_DISCOUNT } = input;
  validateLineCount(input.lines.length);
  const orderId = (type === 'sale' && input.referenceDocumentId) || null;
  // A correction keeps its order, even one that another device has since cancelled or fulfilled.
  if (orderId !== null && orderId !== replaced?.referenceDocumentId)
    await requireOpenOrder(ledger, orderId);

  const settings = await getShopSettings(ledger);
  const resolvedLines = await resolveLineProducts(ledger, type, input.lines);
  const lines = resolvedLines.map(({ line, product }) => ({
    productId: product.id,
    name: product.name,
    unit: line.unit,
    packFactor: line.packFactor ?? QUANTITY_SCALE,
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    taxRate: line.taxRate ?? resolveTaxRate(settings, product.taxRate),
    countedLedgerTime: null,
    originalLineIndex: null,
  }));
  for (const line of lines) {
    validateLineQuantity(line);
    validateAmount(line.unitPrice);
  }

  const { isTaxInclusive = settings.isTaxInclusive } = input;
  const totals = calculateTotals(lines, discount, isTaxInclusive);
  const requestedDiscount = getDiscountAmount(discount, totals.subtotal);
  validateAmount(requestedDiscount);
  if (requestedDiscount > totals.subtotal) {
    throw new DomainError('ledger.discountExceedsSubtotal', { amount: totals.subtotal });
  }

  return {
    ...totals,
    isTaxInclusive,
    payments: type === 'order' ? [] : input.payments.filter(payment => payment.amount !== 0),
    partyId: input.partyId ?? null,
    memberId: input.memberId ?? null,
    cashAmount: input.cashAmount ?? null,
    referenceDocumentId: orderId,
  };
}
