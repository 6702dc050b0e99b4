import { getBarcodeKey } from '../../domain/barcode';
import { DomainError } from '../../domain/errors';
import type { Ledger } from '../ledger';
import { findProductsByBarcode } from './findProductsByBarcode';
import type { ProductDraft } from './productDraft';

/** Void documents count too, since they stay listed and name the product. */
export async function hasDocuments({ database }: Ledger, productId: string): Promise<boolean> {
  const line = await database
    .selectFrom('documentLines')
    .select('documentId')
    .where('productId', '=', productId)
    .limit(1)
    .executeTakeFirst();
  return line !== undefined;
}

export function listBarcodes({
  product,
  packs,
}: Pick<ProductDraft, 'product' | 'packs'>): string[] {
  return [product, ...packs].flatMap(({ barcode }) => barcode ?? []);
}

/** Returns the name of another active product that has `barcode`, or null. */
export async function findBarcodeOwnerName(
  ledger: Ledger,
  barcode: string,
  productId: string,
): Promise<string | null> {
  const matches = await findProductsByBarcode(ledger, barcode);
  return matches.find(match => match.product.id !== productId)?.product.name ?? null;
}

/** A barcode that the product already had is not checked, so that a synced duplicate stays editable. */
export async function checkBarcodes(
  ledger: Ledger,
  draft: ProductDraft,
  original: ProductDraft | null,
): Promise<void> {
  const originalKeys = original ? listBarcodes(original).map(getBarcodeKey) : [];
  const seenKeys = new Set<string>();
  for (const barcode of listBarcodes(draft)) {
    const key = getBarcodeKey(barcode);
    if (seenKeys.has(key)) throw new DomainError('goods.repeatedBarcode', { barcode });
    seenKeys.add(key);
    if (originalKeys.includes(key)) continue;
    const name = await findBarcodeOwnerName(ledger, barcode, draft.product.id);
    if (name !== null) throw new DomainError('goods.duplicateBarcode', { name, barcode });
  }
}
