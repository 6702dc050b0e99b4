import { sql, type RawBuilder } from 'kysely';
import type { Product } from '../../domain/masterRecords';
import type { Money, Quantity } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { planMonthlySum } from './planMonthlySum';
import { ALL_ROWS, isInScope, isInStore, limitToPage, SALES_SIGN } from './reportScope';
import type { ReportScope, RowPage } from './reportScope';

export interface ReportedProduct extends Pick<Product, 'name' | 'unit' | 'imageFileName'> {
  productId: string;
}

/** A synced document can precede its product, whose name is then still empty. */
export const PRODUCT_COLUMNS = sql`
  productId, coalesce(name, '') AS name, coalesce(unit, '') AS unit, imageFileName`;

interface ProductSums {
  soldQuantity: Quantity;
  netSales: Money;
  costOfGoods: Money;
  uncostedSales: Money;
  quantityIn: Quantity;
  quantityOut: Quantity;
}

type ProductRow<Column extends keyof ProductSums> = ReportedProduct & Pick<ProductSums, Column>;

export type ProductSales = ProductRow<'soldQuantity' | 'netSales'>;
export type ProductProfit = ProductRow<'netSales' | 'costOfGoods' | 'uncostedSales'> & {
  grossProfit: Money;
};
export type ProductMovement = ProductRow<'quantityIn' | 'quantityOut'>;

/** What one row of `stockEntries` adds to each column of `monthlyProductTotals`. */
const ENTRY_EXPRESSIONS: Record<keyof ProductSums, RawBuilder<unknown>> = {
  soldQuantity: sql`${SALES_SIGN} * abs(quantityChange)`,
  netSales: sql`${SALES_SIGN} * netAmount`,
  costOfGoods: sql`costOfGoods`,
  uncostedSales: sql`${SALES_SIGN} * netAmount * (averageCost IS NULL)`,
  quantityIn: sql`max(quantityChange, 0)`,
  quantityOut: sql`max(-quantityChange, 0)`,
};

/** Lists the products for which any of `columns` is not zero, by descending `rank`. */
async function listProductSums<Column extends keyof ProductSums>(
  ledger: Ledger,
  { range, storeId }: ReportScope,
  page: RowPage,
  { columns, rank }: { columns: Column[]; rank: RawBuilder<unknown> },
): Promise<ProductRow<Column>[]> {
  requirePermission(ledger, 'reports');
  const { firstMonth, endMonth, corrections } = await planMonthlySum(ledger, range);
  const columnList = sql.join(columns.map(column => sql.ref(column)));
  const sums = sql.join(columns.map(column => sql`sum(${sql.ref(column)}) AS ${sql.ref(column)}`));
  const isNotZero = sql.join(
    columns.map(column => sql`${sql.ref(column)} <> 0`),
    sql` OR `,
  );

  const months = sql`
    SELECT productId, ${sums} FROM monthlyProductTotals
    WHERE month >= ${firstMonth} AND month < ${endMonth} AND ${isInStore(storeId)}
    GROUP BY productId`;
  const days = corrections.map(
    ({ range: dayRange, sign }) => sql`
      SELECT productId, ${sql.join(columns.map(column => sql`${sign} * ${ENTRY_EXPRESSIONS[column]}`))}
      FROM stockEntries WHERE ${isInScope({ range: dayRange, storeId })}`,
  );
  const { rows } = await sql<ProductRow<Column>>`
    SELECT ${PRODUCT_COLUMNS}, ${columnList} FROM (
      SELECT * FROM (
        SELECT productId, ${sums} FROM (${sql.join([months, ...days], sql` UNION ALL `)})
        GROUP BY productId
      )
      WHERE ${isNotZero} ORDER BY ${rank} DESC, productId ${limitToPage(page)}
    )
    LEFT JOIN products ON products.id = productId
    ORDER BY ${rank} DESC, productId
  `.execute(ledger.database);
  return rows;
}

export function listSalesByProduct(
  ledger: Ledger,
  scope: ReportScope,
  page = ALL_ROWS,
): Promise<ProductSales[]> {
  return listProductSums(ledger, scope, page, {
    columns: ['soldQuantity', 'netSales'],
    rank: sql`netSales`,
  });
}

export async function listProfitByProduct(
  ledger: Ledger,
  scope: ReportScope,
  page = ALL_ROWS,
): Promise<ProductProfit[]> {
  const rows = await listProductSums(ledger, scope, page, {
    columns: ['netSales', 'costOfGoods', 'uncostedSales'],
    rank: sql`netSales - costOfGoods`,
  });
  return rows.map(row => ({ ...row, grossProfit: row.netSales - row.costOfGoods }));
}

/** Every movement counts: trade, counts, write-offs and transfers between stores. */
export function listStockMovements(
  ledger: Ledger,
  scope: ReportScope,
  page = ALL_ROWS,
): Promise<ProductMovement[]> {
  return listProductSums(ledger, scope, page, {
    columns: ['quantityIn', 'quantityOut'],
    rank: sql`quantityIn + quantityOut`,
  });
}
