import { getBarcodeKey } from '../../domain/barcode';
import { indexBy } from '../../domain/collections';
import type { Pack } from '../../domain/masterRecords';
import type { Ledger } from '../ledger';
import { getProducts } from './getProducts';
import type { SellableProduct } from './productQueries';

export interface BarcodeMatch {
  product: SellableProduct;
  /** Set when the barcode is a pack's. */
  pack: Pack | null;
}

/** Several matches mean that two offline devices used the same barcode; the user must choose. */
export async function findProductsByBarcode(
  ledger: Ledger,
  barcode: string,
  { storeId }: { storeId?: string } = {},
): Promise<BarcodeMatch[]> {
  const { database } = ledger;
  const barcodeKey = getBarcodeKey(barcode);
  // Only the barcode is filtered in SQL, so that the planner cannot prefer the name index.
  const owners = await database
    .selectFrom('products')
    .select(['id', 'id as productId'])
    .where('barcodeKey', '=', barcodeKey)
    .unionAll(
      database.selectFrom('packs').select(['id', 'productId']).where('barcodeKey', '=', barcodeKey),
    )
    .execute();
  const products = await getProducts(
    ledger,
    owners.map(owner => owner.productId),
    storeId,
  );
  const productsById = indexBy(products, product => product.id);

  return owners.flatMap((owner): BarcodeMatch[] => {
    const product = productsById.get(owner.productId);
    if (!product || product.isDeleted || product.isArchived) return [];
    if (owner.id === product.id) return [{ product, pack: null }];
    return product.packs.filter(pack => pack.id === owner.id).map(pack => ({ product, pack }));
  });
}
