import { sql } from 'kysely';
import { matchesSearch } from '../../database/expressions';
import type { Ledger } from '../ledger';
import { selectStockedProducts, type StockedProduct } from './productQueries';

const DEFAULT_PAGE_SIZE = 40;

const SORT_ORDERS = {
  name: sql`products.normalizedName, products.id`,
  lowestStock: sql`coalesce(stockLevels.quantity, 0), products.normalizedName, products.id`,
  highestStock: sql`coalesce(stockLevels.quantity, 0) DESC, products.normalizedName, products.id`,
  highestPrice: sql`products.retailPrice DESC, products.normalizedName, products.id`,
  // Ids are UUIDv7, which sort by creation time.
  newest: sql`products.id DESC`,
};

export type ProductSort = keyof typeof SORT_ORDERS;

export const PRODUCT_SORTS = Object.keys(SORT_ORDERS) as ProductSort[];

export interface ProductFilter {
  /** Fragments of the name, barcode or item code, in any order. */
  query?: string;
  categoryId?: string;
  hasAlert?: boolean;
  isArchived?: boolean;
  sort?: ProductSort;
  /** The store whose stock is returned. Defaults to the actor's. */
  storeId?: string;
}

export function listProducts(
  ledger: Ledger,
  filter: ProductFilter,
  offset = 0,
  limit = DEFAULT_PAGE_SIZE,
): Promise<StockedProduct[]> {
  const { query = '', categoryId, hasAlert = false, isArchived = false, sort = 'name' } = filter;
  let products = selectStockedProducts(ledger, filter.storeId)
    .where('products.isDeleted', '=', false)
    .where('products.isArchived', '=', isArchived)
    .where(matchesSearch('products.searchText', query));
  if (categoryId) products = products.where('products.categoryId', '=', categoryId);
  if (hasAlert) products = products.where('stockLevels.alertKind', 'is not', null);
  return products.orderBy(SORT_ORDERS[sort]).limit(limit).offset(offset).execute();
}
