import { toSqlList } from '../../database/expressions';
import { indexBy } from '../../domain/collections';
import { DomainError } from '../../domain/errors';
import type { Ledger } from '../ledger';
import { addPacksAndPrices, selectStockedProducts, type SellableProduct } from './productQueries';

/** Returns the stored products in the order of `productIds`, archived and deleted ones included. */
export async function getProducts(
  ledger: Ledger,
  productIds: readonly string[],
  storeId?: string,
): Promise<SellableProduct[]> {
  if (productIds.length === 0) return [];
  const rows = await selectStockedProducts(ledger, storeId)
    .where('products.id', 'in', toSqlList(productIds))
    .execute();
  const productsById = indexBy(await addPacksAndPrices(ledger, rows), product => product.id);
  return productIds.flatMap(id => productsById.get(id) ?? []);
}

export async function getProduct(
  ledger: Ledger,
  productId: string,
  storeId?: string,
): Promise<SellableProduct> {
  const [product] = await getProducts(ledger, [productId], storeId);
  if (!product) throw new DomainError('notFound');
  return product;
}
