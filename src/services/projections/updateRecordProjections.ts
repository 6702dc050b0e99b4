import { sql } from 'kysely';
import { toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import type { MasterTableName } from '../../domain/masterRecords';
import type { Ledger } from '../ledger';
import { updatePartyBalances } from './partyLedger';
import { updateStockLedger } from './stockLedger';

/** Rechecks the known duplicates and the barcodes of the changed products or packs. */
async function updateDuplicateBarcodes(
  database: Database,
  recordIds: readonly string[],
): Promise<void> {
  const ids = toSqlList(recordIds);
  const known = await database.deleteFrom('duplicateBarcodes').returning('barcodeKey').execute();
  await sql`
    WITH candidates (barcodeKey) AS (
      SELECT value FROM ${toSqlList(known.map(row => row.barcodeKey))}
      UNION SELECT barcodeKey FROM products WHERE id IN ${ids}
      UNION SELECT barcodeKey FROM packs WHERE id IN ${ids} OR productId IN ${ids}
    )
    INSERT INTO duplicateBarcodes (barcodeKey)
    SELECT barcodeKey FROM (
      SELECT barcodeKey FROM products INDEXED BY productsByBarcode
      WHERE barcodeKey IN candidates AND NOT isDeleted AND NOT isArchived
      UNION ALL
      SELECT packs.barcodeKey FROM packs CROSS JOIN products ON products.id = productId
      WHERE packs.barcodeKey IN candidates
        AND NOT packs.isDeleted AND NOT products.isDeleted AND NOT isArchived
    )
    GROUP BY barcodeKey HAVING count(*) > 1
  `.execute(database);
}

export async function updateRecordProjections(
  ledger: Ledger,
  table: MasterTableName,
  recordIds: readonly string[],
): Promise<void> {
  if (table === 'products') await updateStockLedger(ledger, { added: [], removed: [] }, recordIds);
  if (table === 'products' || table === 'packs') {
    await updateDuplicateBarcodes(ledger.database, recordIds);
  }
  if (table === 'parties') await updatePartyBalances(ledger.database, recordIds);
}
