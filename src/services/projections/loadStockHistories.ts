import { sql } from 'kysely';
import { toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import type { ProductStock, StockLevel } from '../../database/projectionTables';
import { groupBy, indexBy } from '../../domain/collections';
import type { Product } from '../../domain/masterRecords';
import type { StockEntry, UnitCost } from '../../domain/stockLedger';
import type { Money, Quantity, Timestamp } from '../../domain/units';

const PRODUCT_COLUMNS = [
  'id',
  'openingStoreId',
  'openingQuantity',
  'openingUnitCost',
  'purchasePrice',
  'safeMin',
  'safeMax',
  'isArchived',
  'isDeleted',
] as const;

/** What is needed to replay one product's ledger from a given time. */
export interface StockHistory {
  productId: string;
  /** Undefined while a synced document precedes its product. */
  product: Pick<Product, (typeof PRODUCT_COLUMNS)[number]> | undefined;
  stock: ProductStock | undefined;
  levels: StockLevel[];
  /** The stored entries from that time on. */
  laterEntries: StockEntry[];
  /** The average just before that time. */
  earlierAverageCost: UnitCost | null;
  /** The product's first purchase, if it is before that time. */
  earlierFirstPurchase: { netAmount: Money; quantity: Quantity } | undefined;
}

interface EarlierState {
  productId: string;
  averageCost: UnitCost | null;
  /** `[netAmount, quantity]` as JSON. */
  firstPurchase: string | null;
}

async function loadEarlierStates(database: Database, startsJson: string): Promise<EarlierState[]> {
  const { rows } = await sql<EarlierState>`
    SELECT start.key AS productId, (
      SELECT averageCost FROM stockEntries
      WHERE productId = start.key AND ledgerTime < start.value
      ORDER BY ledgerTime DESC, documentId DESC, lineIndex DESC, storeId DESC LIMIT 1
    ) AS averageCost, (
      SELECT json_array(netAmount, quantity) FROM stockEntries INDEXED BY purchaseEntries
      WHERE productId = start.key AND ledgerTime < start.value AND stockEntries.type = 'purchase'
      ORDER BY ledgerTime, documentId, lineIndex LIMIT 1
    ) AS firstPurchase
    FROM json_each(${startsJson}) AS start
  `.execute(database);
  return rows;
}

async function loadLaterEntries(database: Database, startsJson: string): Promise<StockEntry[]> {
  const { rows } = await sql<StockEntry>`
    SELECT entry.* FROM json_each(${startsJson}) AS start
    CROSS JOIN stockEntries AS entry ON productId = start.key AND ledgerTime >= start.value
  `.execute(database);
  return rows;
}

function parseFirstPurchase(json: string | null): StockHistory['earlierFirstPurchase'] {
  if (json === null) return undefined;
  const [netAmount, quantity] = JSON.parse(json) as [Money, Quantity];
  return { netAmount, quantity };
}

/** `startTimes` maps each product id to the ledger time from which it will be replayed. */
export async function loadStockHistories(
  database: Database,
  startTimes: ReadonlyMap<string, Timestamp>,
): Promise<StockHistory[]> {
  if (startTimes.size === 0) return [];
  const ids = toSqlList([...startTimes.keys()]);
  const startsJson = JSON.stringify(Object.fromEntries(startTimes));

  const products = indexBy(
    await database.selectFrom('products').select(PRODUCT_COLUMNS).where('id', 'in', ids).execute(),
    product => product.id,
  );
  const stocks = indexBy(
    await database.selectFrom('productStocks').selectAll().where('productId', 'in', ids).execute(),
    stock => stock.productId,
  );
  const levels = groupBy(
    await database.selectFrom('stockLevels').selectAll().where('productId', 'in', ids).execute(),
    level => level.productId,
  );
  const entries = groupBy(await loadLaterEntries(database, startsJson), entry => entry.productId);

  const earlierStates = await loadEarlierStates(database, startsJson);
  return earlierStates.map(({ productId, averageCost, firstPurchase }) => ({
    productId,
    product: products.get(productId),
    stock: stocks.get(productId),
    levels: levels.get(productId) ?? [],
    laterEntries: entries.get(productId) ?? [],
    earlierAverageCost: averageCost,
    earlierFirstPurchase: parseFirstPurchase(firstPurchase),
  }));
}
