import { listItemCodeForms } from '../../domain/scaleLabel';
import type { Ledger } from '../ledger';
import { getProducts } from '../products/getProducts';
import type { SellableProduct } from '../products/productQueries';

/** Returns the active products whose item code or barcode is a scale's `itemCode`. */
export async function findScaleProducts(
  ledger: Ledger,
  itemCode: string,
): Promise<SellableProduct[]> {
  const forms = listItemCodeForms(itemCode);
  const rows = await ledger.database
    .selectFrom('products')
    .select('id')
    .where(where => where('sku', 'in', forms).or('barcodeKey', 'in', forms))
    .execute();
  const products = await getProducts(
    ledger,
    rows.map(row => row.id),
  );
  return products.filter(product => !product.isDeleted && !product.isArchived);
}
