import { sql } from 'kysely';
import { getMonth, shiftBusinessDate } from '../../domain/businessDate';
import { indexBy } from '../../domain/collections';
import { getToday, type Ledger } from '../ledger';
import { getProducts } from '../products/getProducts';
import { listProducts } from '../products/listProducts';
import type { StockedProduct } from '../products/productQueries';

const BEST_SELLER_COUNT = 24;
const RECENT_DAY_COUNT = 30;

/** Returns product ids by recent units sold in the actor's store. */
export async function rankBestSellers(ledger: Ledger): Promise<string[]> {
  const rows = await ledger.database
    .selectFrom('monthlyProductTotals')
    .select('productId')
    .where('month', '>=', getMonth(shiftBusinessDate(getToday(ledger), -RECENT_DAY_COUNT)))
    .where('storeId', '=', ledger.actor.storeId)
    .groupBy('productId')
    .having(sql`sum(soldQuantity)`, '>', 0)
    .orderBy(sql`sum(soldQuantity)`, 'desc')
    .limit(BEST_SELLER_COUNT)
    .execute();
  return rows.map(row => row.productId);
}

/** Returns the active products among `rankedIds`. A short list is filled up by name. */
export async function listBestSellers(
  ledger: Ledger,
  rankedIds: readonly string[],
): Promise<StockedProduct[]> {
  const rankedProducts = await getProducts(ledger, rankedIds);
  const products = [
    ...rankedProducts.filter(product => !product.isDeleted && !product.isArchived),
    ...(await listProducts(ledger, {}, 0, BEST_SELLER_COUNT)),
  ];
  return [...indexBy(products, product => product.id).values()].slice(0, BEST_SELLER_COUNT);
}
