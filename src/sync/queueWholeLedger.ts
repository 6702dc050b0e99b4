import { sql } from 'kysely';
import { appendToOutbox } from '../database/outbox';
import type { MasterTableName } from '../domain/masterRecords';
import { hasPermission } from '../domain/permissions';
import { readRecordPage } from '../services/backup/readLedgerPages';
import { MASTER_TABLE_NAMES } from '../services/backup/rowSchemas';
import type { Ledger } from '../services/ledger';
import { getOutboxSummary } from './outboxSummary';

async function queueTable(transaction: Ledger, tableName: MasterTableName): Promise<void> {
  let records = await readRecordPage(transaction, tableName, []);
  while (records.length > 0) {
    const changes = records.map(({ id: recordId, updatedAt: editedAt, ...fields }) => ({
      kind: 'record' as const,
      tableName,
      recordId,
      fields,
      editedAt,
    }));
    await appendToOutbox(transaction.database, changes, transaction.getCurrentTime());
    records = await readRecordPage(transaction, tableName, records);
  }
}

async function queueRecords(transaction: Ledger): Promise<void> {
  const { database, actor } = transaction;
  const { lastSequence } = await getOutboxSummary(transaction);
  for (const tableName of MASTER_TABLE_NAMES) {
    // Without the permission, the device holds the accounts but not their opening balances.
    if (tableName !== 'fundAccounts' || hasPermission(actor, 'funds'))
      await queueTable(transaction, tableName);
  }

  // Edits that were already queued move to the end, since the server needs their records first.
  const columns = sql`id, kind, queuedAt, tableName, recordId, fields, editedAt, rejectionCode`;
  const isEarlierEdit = sql`kind = 'record' AND sequence <= ${lastSequence ?? 0}`;
  await sql`
    INSERT INTO outbox (${columns})
    SELECT ${columns} FROM outbox WHERE ${isEarlierEdit} ORDER BY sequence
  `.execute(database);
  await sql`DELETE FROM outbox WHERE ${isEarlierEdit}`.execute(database);
}

/** No document or event may be in two entries, since discarding one entry deletes its rows. */
async function queueDocuments({ database, getCurrentTime }: Ledger): Promise<void> {
  const queuedDocumentIds = sql`(SELECT documentId FROM outbox WHERE documentId IS NOT NULL)`;
  const queuedEventIds = sql`(SELECT eventId FROM outbox WHERE eventId IS NOT NULL)`;

  // A replacement travels with its void, or the server could accept it alone and count both.
  await sql`
    INSERT INTO outbox (id, kind, queuedAt, documentId, eventId)
    SELECT min(document.id), 'correction', ${getCurrentTime()}, min(document.id), min(event.id)
    FROM documentEvents AS event
    JOIN documents AS document ON document.replacedDocumentId = event.documentId
    WHERE event.type = 'void'
      AND document.id NOT IN ${queuedDocumentIds} AND event.id NOT IN ${queuedEventIds}
    GROUP BY event.documentId
  `.execute(database);
  await sql`
    INSERT INTO outbox (id, kind, queuedAt, eventId)
    SELECT id, 'event', ${getCurrentTime()}, id FROM documentEvents WHERE id NOT IN ${queuedEventIds}
  `.execute(database);
  await sql`
    INSERT INTO outbox (id, kind, queuedAt, documentId)
    SELECT id, 'document', ${getCurrentTime()}, id FROM documents
    WHERE id NOT IN ${queuedDocumentIds}
    ORDER BY businessDate, ledgerTime
  `.execute(database);
}

/** Queues all that the ledger holds. The server skips what it already has. */
export async function queueWholeLedger(transaction: Ledger): Promise<void> {
  await queueRecords(transaction);
  await queueDocuments(transaction);
}
