import { sql } from 'kysely';
import { getMonth, shiftBusinessDate } from '../../domain/businessDate';
import { indexBy } from '../../domain/collections';
import { getToday, type Ledger } from '../ledger';
import { getProducts } from '../products/getProducts';
import { listProducts } from '../products/listProducts';
import type { StockedProduct } from '../products/productQueries';

const BEST_SELLER_COUNT = 24;
const RECENT_DAY_COUNT = 30;

/** Ranks by recent units sold in the actor's store. A new shop's grid is filled up by name. */
export async function listBestSellers(ledger: Ledger): Promise<StockedProduct[]> {
  const rankedRows = await ledger.database
    .selectFrom('monthlyProductTotals')
    .select('productId')
    .where('month', '>=', getMonth(shiftBusinessDate(getToday(ledger), -RECENT_DAY_COUNT)))
    .where('storeId', '=', ledger.actor.storeId)
    .groupBy('productId')
    .having(sql`sum(soldQuantity)`, '>', 0)
    .orderBy(sql`sum(soldQuantity)`, 'desc')
    .limit(BEST_SELLER_COUNT)
    .execute();
  const rankedProducts = await getProducts(
    ledger,
    rankedRows.map(row => row.productId),
  );
  const products = [
    ...rankedProducts.filter(product => !product.isDeleted && !product.isArchived),
    ...(await listProducts(ledger, {}, 0, BEST_SELLER_COUNT)),
  ];
  return [...indexBy(products, product => product.id).values()].slice(0, BEST_SELLER_COUNT);
}
