import { sql } from 'kysely';
import { toSqlList } from '../../database/expressions';
import { countDaysBetween, shiftBusinessDate } from '../../domain/businessDate';
import { groupBy, indexBy, listDistinct } from '../../domain/collections';
import type { Party, Product } from '../../domain/masterRecords';
import { suggestReorder, type ReorderSuggestion, type StockPosition } from '../../domain/reorder';
import type { BusinessDate } from '../../domain/units';
import { getToday, type Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';

const MAX_SALES_DAY_COUNT = 30;
const MIN_SALES_DAY_COUNT = 7;

type ProductPosition = StockPosition & Pick<Product, 'id' | 'name' | 'unit' | 'imageFileName'>;

export type ReorderItem = ProductPosition & ReorderSuggestion;

export interface ReorderGroup {
  /** Null for the products that were never bought from a named supplier. */
  supplier: Party | null;
  /** Most urgent first. */
  items: ReorderItem[];
}

export interface ReorderList {
  salesDayCount: number;
  /** In order of each group's most urgent product, with the supplierless group last. */
  groups: ReorderGroup[];
}

/** A store with less history is measured over the days that it has, so its sales are not diluted. */
async function getSalesDayCount({ database, actor }: Ledger, today: BusinessDate): Promise<number> {
  const firstDay = await database
    .selectFrom('dailyTotals')
    .select('businessDate')
    .where('storeId', '=', actor.storeId)
    .where('saleCount', '>', 0)
    .orderBy('businessDate')
    .limit(1)
    .executeTakeFirst();
  const dayCount = firstDay ? countDaysBetween(firstDay.businessDate, today) + 1 : 0;
  return Math.min(MAX_SALES_DAY_COUNT, Math.max(MIN_SALES_DAY_COUNT, dayCount));
}

/**
 * Reads the products that sold or are low, and could fall below their minimum; `suggestReorder`
 * decides. CROSS JOIN fixes the join order, so that the other products are not read.
 */
async function listCandidates(
  { database, actor }: Ledger,
  firstDate: BusinessDate,
  horizonRatio: number,
): Promise<ProductPosition[]> {
  const { rows } = await sql<ProductPosition>`
    WITH sales AS MATERIALIZED (
      SELECT productId, -sum(quantityChange) AS soldQuantity
      FROM stockEntries INDEXED BY stockEntriesByDate
      WHERE businessDate >= ${firstDate} AND storeId = ${actor.storeId}
        AND type IN ('sale', 'saleReturn')
      GROUP BY productId
    ), candidates AS (
      SELECT productId, max(0, soldQuantity) AS soldQuantity FROM sales
      UNION ALL
      SELECT productId, 0 FROM stockLevels
      WHERE alertKind = 'low' AND storeId = ${actor.storeId}
        AND productId NOT IN (SELECT productId FROM sales)
    )
    SELECT products.id, name, unit, imageFileName, safeMin, safeMax, quantity, soldQuantity
    FROM candidates
    CROSS JOIN stockLevels USING (productId)
    CROSS JOIN products ON products.id = candidates.productId
    WHERE storeId = ${actor.storeId} AND NOT isDeleted AND NOT isArchived
      AND quantity - soldQuantity * ${horizonRatio} <= coalesce(safeMin, 0)
    ORDER BY normalizedName
  `.execute(database);
  return rows;
}

/** Returns, by product id, the supplier on each product's latest purchase that names one. */
async function getLastSupplierIds(
  { database }: Ledger,
  productIds: readonly string[],
): Promise<Map<string, string | null>> {
  const { rows } = await sql<{ productId: string; supplierId: string | null }>`
    SELECT product.value AS productId, (
      SELECT documents.partyId
      FROM stockEntries AS entry INDEXED BY purchaseEntries
      JOIN documents ON documents.id = entry.documentId
      WHERE entry.productId = product.value AND entry.type = 'purchase'
        AND documents.partyId IS NOT NULL
      ORDER BY entry.ledgerTime DESC LIMIT 1
    ) AS supplierId
    FROM ${toSqlList(productIds)} AS product
  `.execute(database);
  return new Map(rows.map(row => [row.productId, row.supplierId]));
}

function compareUrgency(first: ReorderItem, second: ReorderItem): number {
  const never = Number.MAX_SAFE_INTEGER;
  return (first.remainingDayCount ?? never) - (second.remainingDayCount ?? never);
}

/** Lists what the actor's store runs short of within `horizonDayCount` days, by last supplier. */
export async function getReorderList(
  ledger: Ledger,
  horizonDayCount: number,
): Promise<ReorderList> {
  const today = getToday(ledger);
  const salesDayCount = await getSalesDayCount(ledger, today);
  const firstDate = shiftBusinessDate(today, 1 - salesDayCount);
  const candidates = await listCandidates(ledger, firstDate, horizonDayCount / salesDayCount);
  const items = candidates
    .flatMap(position => {
      const suggestion = suggestReorder(position, { salesDayCount, horizonDayCount });
      return suggestion ? [{ ...position, ...suggestion }] : [];
    })
    .sort(compareUrgency);

  const supplierIds = await getLastSupplierIds(
    ledger,
    items.map(item => item.id),
  );
  const suppliers = await getRecords(ledger, 'parties', listDistinct([...supplierIds.values()]));
  const activeSuppliers = indexBy(
    suppliers.filter(supplier => !supplier.isArchived && !supplier.isDeleted),
    supplier => supplier.id,
  );
  const itemsBySupplier = groupBy(
    items,
    item => activeSuppliers.get(supplierIds.get(item.id) ?? '') ?? null,
  );
  const groups = [...itemsBySupplier]
    .map(([supplier, groupItems]) => ({ supplier, items: groupItems }))
    .sort((first, second) => Number(first.supplier === null) - Number(second.supplier === null));
  return { salesDayCount, groups };
}
