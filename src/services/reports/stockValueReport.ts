import { sql, type RawBuilder } from 'kysely';
import { shiftBusinessDate } from '../../domain/businessDate';
import { QUANTITY_SCALE, type BusinessDate, type Money, type Quantity } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { getPeriodTotals } from './periodTotals';
import { getLastDocumentDate } from './planRangeSum';
import { PRODUCT_COLUMNS, type ReportedProduct } from './productTotals';
import { ALL_ROWS, limitToPage, type ReportScope } from './reportScope';

type StoreScope = Pick<ReportScope, 'storeId'>;

export interface StockSummary {
  stockedProductCount: number;
  /** Summed over products of every unit. */
  quantity: Quantity;
  stockValue: Money;
  /** Products that have stock but no known cost, and so add no value. */
  uncostedProductCount: number;
}

export interface ProductStockValue extends ReportedProduct {
  quantity: Quantity;
  /** Null while the cost is unknown. */
  stockValue: Money | null;
}

/** Cost is averaged over all stores, so one store's value is its quantity at that average. */
function selectStocks({ storeId }: StoreScope): RawBuilder<unknown> {
  if (storeId === null) return sql`productStocks`;
  return sql`(
    SELECT productId, level.quantity, averageCost,
      CAST(round(level.quantity * coalesce(averageCost, 0) / ${QUANTITY_SCALE}) AS INTEGER) AS stockValue
    FROM stockLevels AS level JOIN productStocks USING (productId) WHERE storeId = ${storeId}
  )`;
}

/** Today's stock, archived products included. */
export async function getStockSummary(ledger: Ledger, scope: StoreScope): Promise<StockSummary> {
  requirePermission(ledger, 'reports');
  return ledger.database
    .selectFrom(selectStocks(scope).as('stocks'))
    .select([
      sql<number>`coalesce(sum(quantity <> 0), 0)`.as('stockedProductCount'),
      sql<Quantity>`coalesce(sum(quantity), 0)`.as('quantity'),
      sql<Money>`coalesce(sum(stockValue), 0)`.as('stockValue'),
      sql<number>`coalesce(sum(averageCost IS NULL AND quantity <> 0), 0)`.as(
        'uncostedProductCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/**
 * The value of all stores' stock at the end of `date`, worked back from the current value. Opening
 * stock has no date, so it counts from the beginning.
 */
export async function getClosingStockValue(ledger: Ledger, date: BusinessDate): Promise<Money> {
  const { stockValue } = await getStockSummary(ledger, { storeId: null });
  const range = { from: shiftBusinessDate(date, 1), to: await getLastDocumentDate(ledger) };
  const later = await getPeriodTotals(ledger, { range, storeId: null });
  return stockValue - (later.netPurchases - later.costOfGoods - later.stockLoss);
}

/** Highest value first. */
export async function listStockValues(
  ledger: Ledger,
  scope: StoreScope,
  page = ALL_ROWS,
): Promise<ProductStockValue[]> {
  requirePermission(ledger, 'reports');
  const { rows } = await sql<ProductStockValue>`
    SELECT ${PRODUCT_COLUMNS}, quantity, iif(averageCost IS NULL, NULL, stockValue) AS stockValue
    FROM (
      SELECT productId, quantity, averageCost, stockValue FROM ${selectStocks(scope)}
      WHERE quantity <> 0 ORDER BY stockValue DESC, productId ${limitToPage(page)}
    ) AS stocks
    LEFT JOIN products ON products.id = productId
    ORDER BY stocks.stockValue DESC, productId
  `.execute(ledger.database);
  return rows;
}
