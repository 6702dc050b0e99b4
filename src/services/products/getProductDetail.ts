import type { Store } from '../../domain/masterRecords';
import type { Money, Quantity } from '../../domain/units';
import type { Ledger } from '../ledger';
import { listStores } from '../shop/shopSettings';
import { getProduct } from './getProducts';
import { listPriceLevels, type PriceLevelSummary } from './priceLevels';
import type { SellableProduct } from './productQueries';
import { hasDocuments } from './productRules';

export interface ProductDetail {
  product: SellableProduct;
  hasDocuments: boolean;
  priceLevels: PriceLevelSummary[];
  storeStocks: { store: Store; quantity: Quantity }[];
  /** Over all stores. */
  totalQuantity: Quantity;
  /** Rounded for display; null while the cost is unknown. */
  averageCost: Money | null;
  stockValue: Money;
}

export async function getProductDetail(ledger: Ledger, productId: string): Promise<ProductDetail> {
  const { database } = ledger;
  const stock = await database
    .selectFrom('productStocks')
    .selectAll()
    .where('productId', '=', productId)
    .executeTakeFirst();
  const levels = await database
    .selectFrom('stockLevels')
    .selectAll()
    .where('productId', '=', productId)
    .execute();
  const stores = await listStores(ledger);
  const averageCost = stock?.averageCost ?? null;
  return {
    product: await getProduct(ledger, productId),
    hasDocuments: await hasDocuments(ledger, productId),
    priceLevels: await listPriceLevels(ledger),
    storeStocks: stores.map(store => ({
      store,
      quantity: levels.find(level => level.storeId === store.id)?.quantity ?? 0,
    })),
    totalQuantity: stock?.quantity ?? 0,
    averageCost: averageCost === null ? null : Math.round(averageCost),
    stockValue: stock?.stockValue ?? 0,
  };
}
