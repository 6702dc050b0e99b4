import { getBarcodeKey } from '../../domain/barcode';
import type { Product } from '../../domain/masterRecords';
import type { Ledger } from '../ledger';

/** Takes the product's barcode, or returns the name of the active product that already has it. */
export type BarcodeClaim = (product: Product, storedProduct: Product | undefined) => string | null;

export async function createBarcodeClaim(
  { database }: Ledger,
  storedProducts: readonly Product[],
): Promise<BarcodeClaim> {
  const packs = await database
    .selectFrom('packs')
    .innerJoin('products', 'products.id', 'packs.productId')
    .select(['packs.barcode', 'products.name', 'products.isArchived'])
    .where('packs.isDeleted', '=', false)
    .where('products.isDeleted', '=', false)
    .execute();
  const ownerNames = new Map<string, string>();
  for (const { barcode, name, isArchived } of [...storedProducts, ...packs]) {
    if (barcode !== null && !isArchived) ownerNames.set(getBarcodeKey(barcode), name);
  }

  return ({ barcode, name, isArchived }, storedProduct) => {
    if (barcode === null || isArchived) return null;
    const key = getBarcodeKey(barcode);
    // A barcode that the product already has is not checked, so a synced duplicate stays as it is.
    const storedBarcode = storedProduct?.isArchived ? null : storedProduct?.barcode;
    if (storedBarcode && getBarcodeKey(storedBarcode) === key) return null;
    const ownerName = ownerNames.get(key);
    if (ownerName === undefined) ownerNames.set(key, name);
    return ownerName ?? null;
  };
}
