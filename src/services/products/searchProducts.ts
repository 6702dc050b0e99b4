import { indexBy } from '../../domain/collections';
import { isNumericBarcode } from '../../domain/isNumericBarcode';
import type { Ledger } from '../ledger';
import { findProductsByBarcode } from './findProductsByBarcode';
import { listProducts } from './listProducts';
import { addPacksAndPrices, type SellableProduct } from './productQueries';

const DEFAULT_RESULT_COUNT = 20;

/**
 * Returns the active products with exactly this barcode, if there are any, and otherwise those that
 * contain every fragment of `query`, by name. A blank query matches every product.
 */
export async function searchProducts(
  ledger: Ledger,
  query: string,
  { limit = DEFAULT_RESULT_COUNT, storeId }: { limit?: number; storeId?: string } = {},
): Promise<SellableProduct[]> {
  if (isNumericBarcode(query)) {
    const matches = await findProductsByBarcode(ledger, query, { storeId });
    const products = indexBy(
      matches.map(match => match.product),
      product => product.id,
    );
    if (products.size > 0) return [...products.values()];
  }
  return addPacksAndPrices(ledger, await listProducts(ledger, { query, storeId }, 0, limit));
}
