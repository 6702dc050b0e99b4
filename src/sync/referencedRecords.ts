import { sql } from 'kysely';
import type { MasterTableName } from '../domain/masterRecords';
import { hasPermission } from '../domain/permissions';
import type { Ledger } from '../services/ledger';
import { updateRecord } from '../services/records/saveRecords';

const REFERENCES = [
  { table: 'products', referringTable: 'documentLines', column: 'productId' },
  { table: 'parties', referringTable: 'documents', column: 'partyId' },
  { table: 'members', referringTable: 'documents', column: 'memberId' },
  { table: 'fundAccounts', referringTable: 'fundEntries', column: 'fundAccountId' },
] as const;

/** A store is never deleted, so it needs no restoration. */
const STORE_REFERENCES = [
  { table: 'stores', referringTable: 'documents', column: 'storeId' },
  { table: 'stores', referringTable: 'documents', column: 'destinationId' },
] as const;

export async function isRecordReferenced(
  { database }: Ledger,
  tableName: MasterTableName,
  recordId: string,
): Promise<boolean> {
  for (const { table, referringTable, column } of [...REFERENCES, ...STORE_REFERENCES]) {
    if (table !== tableName) continue;
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(referringTable)} WHERE ${sql.ref(column)} = ${recordId} LIMIT 1
    `.execute(database);
    if (rows.length > 0) return true;
  }
  return false;
}

/**
 * One device can delete an unused record while another, offline, uses it on a document. Such a
 * record comes back archived, so that no stock, debt or money is hidden. Returns how many did.
 */
export async function restoreReferencedRecords(transaction: Ledger): Promise<number> {
  let restoredCount = 0;
  for (const { table, referringTable, column } of REFERENCES) {
    if (table === 'fundAccounts' && !hasPermission(transaction.actor, 'funds')) continue;
    // Skipping a record with a rejected change keeps a refused restoration from repeating forever.
    const { rows } = await sql<{ id: string }>`
      SELECT id FROM ${sql.table(table)} AS record
      WHERE isDeleted = 1
        AND EXISTS (SELECT 1 FROM ${sql.table(referringTable)} WHERE ${sql.ref(column)} = record.id)
        AND NOT EXISTS (SELECT 1 FROM outbox WHERE recordId = record.id AND rejectionCode IS NOT NULL)
    `.execute(transaction.database);
    for (const { id } of rows)
      await updateRecord(transaction, table, id, { isDeleted: false, isArchived: true });
    restoredCount += rows.length;
  }
  return restoredCount;
}
