import { buildProduct } from '../../domain/recordDefaults';
import type { Money } from '../../domain/units';
import { findProductsByName } from '../documents/resolveLineProducts';
import { runInTransaction, type Ledger } from '../ledger';
import { getProduct } from '../products/getProducts';
import type { SellableProduct } from '../products/productQueries';
import { saveRecords } from '../records/saveRecords';

export interface ScannedProductFields {
  barcode: string;
  name: string;
  unit: string;
  retailPrice: Money;
}

/**
 * Saves the product behind an unknown code at once, so that the next scan finds it. A product of
 * that name and unit that has no barcode takes the code instead, and keeps its own price.
 */
export function createScannedProduct(
  ledger: Ledger,
  fields: ScannedProductFields,
): Promise<SellableProduct> {
  return runInTransaction(ledger, async transaction => {
    const [namesakes = []] = (await findProductsByName(transaction, [fields.name])).values();
    const uncodedProduct = namesakes.find(
      ({ barcode, unit }) => barcode === null && unit === fields.unit,
    );
    const product = uncodedProduct
      ? { ...uncodedProduct, barcode: fields.barcode }
      : buildProduct({ ...fields, openingStoreId: ledger.actor.storeId });
    await saveRecords(transaction, 'products', [product]);
    return getProduct(transaction, product.id);
  });
}
