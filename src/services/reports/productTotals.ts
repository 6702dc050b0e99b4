import { sql, type RawBuilder } from 'kysely';
import { toSqlList } from '../../database/expressions';
import type { ProductSums, RollupTables } from '../../database/projectionTables';
import { groupBy } from '../../domain/collections';
import type { Product } from '../../domain/masterRecords';
import type { Money } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { getLastDocumentDate, planRangeSum } from './planRangeSum';
import { planRollupTerms, type RollupUnit } from './planRollupTerms';
import { ALL_ROWS, isInScope, isInStore, limitToPage, SALES_SIGN } from './reportScope';
import type { ReportScope, RowPage } from './reportScope';

export interface ReportedProduct extends Pick<Product, 'name' | 'unit' | 'imageFileName'> {
  productId: string;
}

/** A synced document can precede its product, whose name is then still empty. */
export const PRODUCT_COLUMNS = sql`
  productId, coalesce(name, '') AS name, coalesce(unit, '') AS unit, imageFileName`;

type ProductRow<Column extends keyof ProductSums> = ReportedProduct & Pick<ProductSums, Column>;

export type ProductSales = ProductRow<'soldQuantity' | 'netSales'>;
export type ProductProfit = ProductRow<'netSales' | 'costOfGoods' | 'uncostedSales'> & {
  grossProfit: Money;
};
export type ProductMovement = ProductRow<'quantityIn' | 'quantityOut'>;

/** Each table's period column is named after its unit. */
const ROLLUP_TABLES: Record<RollupUnit, keyof RollupTables> = {
  month: 'monthlyProductTotals',
  quarter: 'quarterlyProductTotals',
  year: 'yearlyProductTotals',
};

/** What one row of `stockEntries` adds to each column of the product rollups. */
const ENTRY_EXPRESSIONS: Record<keyof ProductSums, RawBuilder<unknown>> = {
  soldQuantity: sql`${SALES_SIGN} * abs(quantityChange)`,
  netSales: sql`${SALES_SIGN} * netAmount`,
  costOfGoods: sql`costOfGoods`,
  uncostedSales: sql`${SALES_SIGN} * netAmount * (averageCost IS NULL)`,
  quantityIn: sql`max(quantityChange, 0)`,
  quantityOut: sql`max(-quantityChange, 0)`,
};

/** Returns queries whose rows (productId, ...columns) add up to the sums over `scope`. */
async function selectParts(
  ledger: Ledger,
  { range, storeId }: ReportScope,
  columns: (keyof ProductSums)[],
): Promise<RawBuilder<unknown>[]> {
  const lastDate = await getLastDocumentDate(ledger);
  const { months, dayCorrections } = planRangeSum(range, lastDate);

  const selectSigned = (
    sign: number,
    getValue: (column: keyof ProductSums) => RawBuilder<unknown>,
  ) =>
    sql`SELECT productId, ${sql.join(columns.map(column => sql`${sign} * ${getValue(column)} AS ${sql.ref(column)}`))}`;
  // One query per table and sign, since SQLite allows only 500 in a UNION.
  const termsByUnit = groupBy(planRollupTerms(months, lastDate), term => term.unit);
  const rollupParts = [...termsByUnit].flatMap(([unit, unitTerms]) =>
    [...groupBy(unitTerms, term => term.sign)].map(
      ([sign, terms]) => sql`${selectSigned(sign, sql.ref)} FROM ${sql.table(ROLLUP_TABLES[unit])}
        WHERE ${sql.ref(unit)} IN ${toSqlList(terms.map(term => term.period))}
          AND ${isInStore(storeId)}`,
    ),
  );
  const entryParts = dayCorrections.map(
    ({ range: dayRange, sign }) => sql`${selectSigned(sign, column => ENTRY_EXPRESSIONS[column])}
      FROM stockEntries WHERE ${isInScope({ range: dayRange, storeId })}`,
  );
  return [...rollupParts, ...entryParts];
}

/** Lists the products for which any of `columns` is not zero, by descending `rank`. */
async function listProductSums<Column extends keyof ProductSums>(
  ledger: Ledger,
  scope: ReportScope,
  page: RowPage,
  { columns, rank }: { columns: Column[]; rank: RawBuilder<unknown> },
): Promise<ProductRow<Column>[]> {
  requirePermission(ledger, 'reports');
  const parts = await selectParts(ledger, scope, columns);
  const references = columns.map(column => sql.ref(column));
  const sums = references.map(column => sql`sum(${column}) AS ${column}`);
  const isNotZero = sql.join(
    references.map(column => sql`${column} <> 0`),
    sql` OR `,
  );

  const { rows } = await sql<ProductRow<Column>>`
    SELECT ${PRODUCT_COLUMNS}, ${sql.join(references)} FROM (
      SELECT * FROM (
        SELECT productId, ${sql.join(sums)} FROM (${sql.join(parts, sql` UNION ALL `)})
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
