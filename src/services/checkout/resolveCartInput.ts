import type { CartAddition, CartInput } from '../../domain/cart';
import { createProductLine, type DraftLine } from '../../domain/draftLines';
import { DomainError } from '../../domain/errors';
import { MAX_BARCODE_LENGTH } from '../../domain/limits';
import type { ShopSettings } from '../../domain/masterRecords';
import {
  fitLabelAmount,
  getLabelQuantity,
  parseScaleLabel,
  type ScaleLabel,
} from '../../domain/scaleLabel';
import type { Ledger } from '../ledger';
import { findMembersByCardNumber, type MemberCard } from '../members/memberQueries';
import { findProductsByBarcode, type BarcodeMatch } from '../products/findProductsByBarcode';
import { getProduct } from '../products/getProducts';
import { findScaleProducts } from './findScaleProducts';

export type CartResolution =
  /** The cashier chooses when there are several matches, or several members. */
  | { kind: 'products'; matches: BarcodeMatch[]; label: ScaleLabel | null }
  | { kind: 'members'; members: MemberCard[] }
  | { kind: 'unknown'; barcode: string; label: ScaleLabel | null };

async function findCardHolders(ledger: Ledger, cardNumber: string): Promise<MemberCard[]> {
  const members = await findMembersByCardNumber(ledger, cardNumber);
  const activeMembers = members.filter(member => !member.isArchived);
  if (members[0] && activeMembers.length === 0) {
    throw new DomainError('checkout.cardArchived', { name: members[0].name });
  }
  return activeMembers;
}

/** A code is tried as a product's barcode, then as a member's card, then as a scale label. */
export async function resolveCartInput(
  ledger: Ledger,
  input: CartInput,
  scaleLabelLayout: string | null,
): Promise<CartResolution> {
  if (input.kind === 'product') {
    const product = await getProduct(ledger, input.productId);
    return { kind: 'products', matches: [{ product, pack: null }], label: null };
  }

  const { barcode } = input;
  if (barcode.length > MAX_BARCODE_LENGTH) throw new DomainError('checkout.notBarcode');
  const matches = await findProductsByBarcode(ledger, barcode);
  if (matches.length > 0) return { kind: 'products', matches, label: null };

  const members = await findCardHolders(ledger, barcode);
  if (members.length > 0) return { kind: 'members', members };

  const label = scaleLabelLayout === null ? null : parseScaleLabel(barcode, scaleLabelLayout);
  const products = label ? await findScaleProducts(ledger, label.itemCode) : [];
  if (products.length === 0) return { kind: 'unknown', barcode, label };
  return { kind: 'products', matches: products.map(product => ({ product, pack: null })), label };
}

function applyScaleLabel(line: DraftLine, label: ScaleLabel): DraftLine {
  if (label.kind === 'weight')
    return { ...line, quantity: getLabelQuantity(label.grams, line.unit) };
  return { ...line, ...fitLabelAmount(label.amount, line.unitPrice), priceSource: 'override' };
}

/** Checkout sells at retail prices. */
export function createCartAddition(
  { product, pack }: BarcodeMatch,
  label: ScaleLabel | null,
  settings: ShopSettings,
): CartAddition {
  const line = createProductLine(product, pack, { side: 'sale', priceLevelId: null, settings });
  return label
    ? { line: applyScaleLabel(line, label), isWeighed: true }
    : { line, isWeighed: false };
}
