import { sql } from 'kysely';
import { matchesSearch, toSqlList } from '../../database/expressions';
import type { Ledger } from '../ledger';
import { findSearchCandidates } from './findSearchCandidates';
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

export async function listProducts(
  ledger: Ledger,
  filter: ProductFilter,
  offset = 0,
  limit = DEFAULT_PAGE_SIZE,
): Promise<StockedProduct[]> {
  const { query = '', categoryId, hasAlert = false, isArchived = false, sort = 'name' } = filter;
  const candidateIds = await findSearchCandidates(ledger, query);
  if (candidateIds?.length === 0) return [];

  // The + keeps SQLite off the name index, so that it reads only the candidates.
  const isDeleted = candidateIds ? sql`+products.isDeleted` : sql`products.isDeleted`;
  const products = selectStockedProducts(ledger, filter.storeId).orderBy(SORT_ORDERS[sort]);
  // Sorting ids alone avoids reading the whole row of each product outside the page.
  let pageIds = products
    .clearSelect()
    .select('products.id')
    .where(isDeleted, '=', false)
    .where('products.isArchived', '=', isArchived)
    .where(matchesSearch('products.searchText', query));
  if (candidateIds) pageIds = pageIds.where('products.id', 'in', toSqlList(candidateIds));
  if (categoryId) pageIds = pageIds.where('products.categoryId', '=', categoryId);
  if (hasAlert) pageIds = pageIds.where('stockLevels.alertKind', 'is not', null);
  return products.where('products.id', 'in', pageIds.limit(limit).offset(offset)).execute();
}
