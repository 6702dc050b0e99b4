import { insertRows, replaceRows } from '../../database/bulkWrite';
import { toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import { groupBy, indexBy } from '../../domain/collections';
import { getStockMovements } from '../../domain/documentEffects';
import { compareMovements, type StockEntry, type StockMovement } from '../../domain/stockLedger';
import type { Timestamp } from '../../domain/units';
import type { Ledger } from '../ledger';
import type { DocumentChanges } from './documentChanges';
import { loadStockHistories, type StockHistory } from './loadStockHistories';
import { isFullReplayRequired, replayStockHistory, type StockReplay } from './replayStockHistory';
import { updateStockRollups } from './rollups';

const BEFORE_ALL_ENTRIES = Number.MIN_SAFE_INTEGER;
const AFTER_ALL_ENTRIES = Number.MAX_SAFE_INTEGER;

const DERIVED_FIELDS = [
  'quantityChange',
  'storeQuantity',
  'averageCost',
  'valueChange',
  'costOfGoods',
  'stockLoss',
] as const;

function getEntryKey({ documentId, lineIndex, storeId }: StockMovement): string {
  return `${documentId} ${lineIndex} ${storeId}`;
}

/** Writes only the entries that differ from `storedEntries`. */
async function writeEntries(
  database: Database,
  storedEntries: readonly StockEntry[],
  entries: readonly StockEntry[],
): Promise<void> {
  const staleEntries = indexBy(storedEntries, getEntryKey);
  const added: StockEntry[] = [];
  const superseded: StockEntry[] = [];
  for (const entry of entries) {
    const key = getEntryKey(entry);
    const stored = staleEntries.get(key);
    staleEntries.delete(key);
    if (stored && DERIVED_FIELDS.every(field => stored[field] === entry[field])) continue;
    if (stored) superseded.push(stored);
    added.push(entry);
  }

  for (const { productId, ledgerTime, documentId } of staleEntries.values()) {
    await database
      .deleteFrom('stockEntries')
      .where(expression => expression.and({ productId, ledgerTime, documentId }))
      .execute();
  }
  await replaceRows(database, 'stockEntries', added);
  await updateStockRollups(database, { added, removed: [...superseded, ...staleEntries.values()] });
}

async function writeLevels(database: Database, replays: readonly StockReplay[]): Promise<void> {
  const productIds = toSqlList(replays.map(replay => replay.stock.productId));
  await database.deleteFrom('stockLevels').where('productId', 'in', productIds).execute();
  await database.deleteFrom('productStocks').where('productId', 'in', productIds).execute();

  const levels = replays.flatMap(replay => replay.levels);
  const stocks = replays.filter(replay => replay.levels.length > 0).map(replay => replay.stock);
  await insertRows(database, 'stockLevels', levels);
  await insertRows(database, 'productStocks', stocks);
}

/**
 * Replays each affected product's ledger from its earliest change. `editedProductIds` are products
 * whose opening stock, cost or safe range may have changed.
 */
export async function updateStockLedger(
  { database, getCurrentTime }: Ledger,
  changes: DocumentChanges,
  editedProductIds: readonly string[] = [],
): Promise<void> {
  const addedMovements = changes.added.flatMap(getStockMovements);
  const removedMovements = changes.removed.flatMap(getStockMovements);
  const startTimes = new Map<string, Timestamp>(
    editedProductIds.map(id => [id, AFTER_ALL_ENTRIES]),
  );
  for (const { productId, ledgerTime } of [...addedMovements, ...removedMovements]) {
    startTimes.set(productId, Math.min(ledgerTime, startTimes.get(productId) ?? ledgerTime));
  }
  if (startTimes.size === 0) return;

  const addedByProduct = groupBy(addedMovements, movement => movement.productId);
  const removedIds = new Set(changes.removed.map(document => document.id));
  function getMovements({ productId, laterEntries }: StockHistory): StockMovement[] {
    const keptEntries = laterEntries.filter(entry => !removedIds.has(entry.documentId));
    return [...keptEntries, ...(addedByProduct.get(productId) ?? [])].sort(compareMovements);
  }

  const histories: StockHistory[] = [];
  const fullReplayStarts = new Map<string, Timestamp>();
  for (const history of await loadStockHistories(database, startTimes)) {
    if (isFullReplayRequired(history, getMovements(history))) {
      fullReplayStarts.set(history.productId, BEFORE_ALL_ENTRIES);
    } else {
      histories.push(history);
    }
  }
  for (const history of await loadStockHistories(database, fullReplayStarts))
    histories.push(history);

  const currentTime = getCurrentTime();
  const replays = histories.map(item => replayStockHistory(item, getMovements(item), currentTime));
  await writeEntries(
    database,
    histories.flatMap(history => history.laterEntries),
    replays.flatMap(replay => replay.entries),
  );
  await writeLevels(database, replays);
}
