import type { Cart } from '../../domain/cart';
import type { LedgerDocument } from '../../domain/documents';
import { settleTenders, type Tender } from '../../domain/tenders';
import { calculateTotals, type Discount } from '../../domain/totals';
import type { Money } from '../../domain/units';
import { getDocuments } from '../documents/getDocuments';
import { postDocument } from '../documents/postDocument';
import type { Ledger } from '../ledger';
import { findLinkedCustomer } from '../members/findLinkedCustomer';
import { getRecord } from '../records/getRecords';

export interface CartSaleInput {
  cart: Cart;
  /** Completes the tenders that the cart already holds. */
  finalTender: Tender;
  // The terms that the customer was shown.
  discount: Discount;
  isTaxInclusive: boolean;
}

export async function postCartSale(
  ledger: Ledger,
  { cart, finalTender, discount, isTaxInclusive }: CartSaleInput,
): Promise<{ sale: LedgerDocument; change: Money }> {
  const { id, lines, memberId } = cart;
  const { total } = calculateTotals(lines, discount, isTaxInclusive);
  const { payments, cashAmount, change } = settleTenders(total, [...cart.tenders, finalTender]);
  const member = memberId === null ? null : await getRecord(ledger, 'members', memberId);
  const customer = await findLinkedCustomer(ledger, member?.partyId ?? null);
  const sale = await postDocument(ledger, {
    id,
    type: 'sale',
    source: 'pos',
    lines,
    memberId,
    partyId: customer?.id,
    discount,
    isTaxInclusive,
    payments,
    cashAmount,
  });
  return { sale, change };
}

/** Returns the cart's sale if the app stopped between posting it and emptying the cart. */
export async function findPostedSale(
  ledger: Ledger,
  cartId: string,
): Promise<LedgerDocument | null> {
  const [sale] = await getDocuments(ledger, [cartId]);
  return sale ?? null;
}
