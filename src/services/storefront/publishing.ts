import { sql } from 'kysely';
import { matchesSearch } from '../../database/expressions';
import { splitIntoChunks } from '../../domain/collections';
import type { Product } from '../../domain/masterRecords';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { saveRecords } from '../records/saveRecords';
import { IS_LISTED, IS_SOLD_OUT } from './listingChanges';

/** Small enough that a sale never waits long behind one transaction. */
const PRODUCTS_PER_TRANSACTION = 500;

export interface PublishingFilter {
  query?: string;
  categoryId?: string;
}

export interface PublishableProduct extends Pick<
  Product,
  'id' | 'name' | 'unit' | 'imageFileName' | 'retailPrice'
> {
  isListed: boolean;
  isSoldOut: boolean;
}

export interface PublishingCounts {
  productCount: number;
  /** Products with a retail price. */
  pricedCount: number;
  listedCount: number;
}

function selectProducts({ database }: Ledger, { query = '', categoryId }: PublishingFilter) {
  const products = database
    .selectFrom('products')
    .where('isDeleted', '=', false)
    .where('isArchived', '=', false)
    .where(matchesSearch('searchText', query));
  return categoryId ? products.where('categoryId', '=', categoryId) : products;
}

export function listPublishableProducts(
  ledger: Ledger,
  filter: PublishingFilter,
  offset: number,
  limit: number,
): Promise<PublishableProduct[]> {
  return selectProducts(ledger, filter)
    .select(['id', 'name', 'unit', 'imageFileName', 'retailPrice'])
    .select([IS_LISTED.as('isListed'), IS_SOLD_OUT.as('isSoldOut')])
    .orderBy('normalizedName')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
}

export function getPublishingCounts(
  ledger: Ledger,
  filter: PublishingFilter = {},
): Promise<PublishingCounts> {
  return selectProducts(ledger, filter)
    .select([
      sql<number>`count(*)`.as('productCount'),
      sql<number>`count(retailPrice)`.as('pricedCount'),
      sql<number>`count(*) FILTER (WHERE ${IS_LISTED})`.as('listedCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function setProductsPublished(
  ledger: Ledger,
  { productIds, isPublished }: { productIds: readonly string[]; isPublished: boolean },
): Promise<void> {
  requirePermission(ledger, 'settings');
  for (const ids of splitIntoChunks(productIds, PRODUCTS_PER_TRANSACTION)) {
    await runInTransaction(ledger, async transaction => {
      const products = await getRecords(transaction, 'products', ids);
      const changed = products.map(product => ({ ...product, isPublishedOnline: isPublished }));
      await saveRecords(transaction, 'products', changed);
    });
  }
}

/** Returns the ids that changed. A product without a retail price is never published. */
export async function setMatchingProductsPublished(
  ledger: Ledger,
  { filter, isPublished }: { filter: PublishingFilter; isPublished: boolean },
): Promise<string[]> {
  const products = await selectProducts(ledger, filter)
    .select('id')
    .where('isPublishedOnline', '=', !isPublished)
    .$if(isPublished, query => query.where('retailPrice', 'is not', null))
    .execute();
  const productIds = products.map(product => product.id);
  await setProductsPublished(ledger, { productIds, isPublished });
  return productIds;
}
