import type { Selectable } from 'kysely';
import type { OutboxTable } from '../database/tables';
import type { DocumentEvent, DocumentType } from '../domain/documents';
import { DomainError } from '../domain/errors';
import type { MasterTableName } from '../domain/masterRecords';
import type { Timestamp } from '../domain/units';
import { deleteDocuments } from '../services/documents/storeDocuments';
import { type Ledger, runInTransaction } from '../services/ledger';
import { getRecords } from '../services/records/getRecords';
import { deleteRecords } from '../services/records/storeRecords';
import { updatePullPosition } from './pullPosition';
import { isRecordReferenced } from './referencedRecords';

type OutboxEntry = Selectable<OutboxTable>;

export const REJECTED_PAGE_SIZE = 30;

export type ChangeSubject =
  | { kind: 'record'; table: MasterTableName; name: string | null }
  | { kind: 'document' | DocumentEvent['type']; type: DocumentType | null; number: string | null };

export interface RejectedChange {
  sequence: number;
  queuedAt: Timestamp;
  rejectionCode: string;
  subject: ChangeSubject;
}

function selectRejectedEntries({ database }: Ledger) {
  return database
    .selectFrom('outbox')
    .selectAll()
    .where('rejectionCode', 'is not', null)
    .$narrowType<{ rejectionCode: string }>();
}

async function describeRecord(
  ledger: Ledger,
  table: MasterTableName,
  recordId: string,
): Promise<ChangeSubject> {
  const [record] = await getRecords(ledger, table, [recordId]);
  if (!record || 'name' in record) return { kind: 'record', table, name: record?.name ?? null };
  const [product] = await getRecords(ledger, 'products', [record.productId]);
  return { kind: 'record', table, name: product?.name ?? null };
}

async function describeEntry(
  ledger: Ledger,
  { tableName, recordId, documentId, eventId }: OutboxEntry,
): Promise<ChangeSubject> {
  if (tableName && recordId) return describeRecord(ledger, tableName, recordId);
  const { database } = ledger;
  const event = documentId
    ? undefined
    : await database
        .selectFrom('documentEvents')
        .select(['documentId', 'type'])
        .where('id', '=', eventId)
        .executeTakeFirst();
  const document = await database
    .selectFrom('documents')
    .select(['type', 'number'])
    .where('id', '=', event?.documentId ?? documentId)
    .executeTakeFirst();
  return {
    kind: event?.type ?? 'document',
    type: document?.type ?? null,
    number: document?.number ?? null,
  };
}

export async function listRejectedChanges(
  ledger: Ledger,
  afterSequence: number,
): Promise<RejectedChange[]> {
  const entries = await selectRejectedEntries(ledger)
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(REJECTED_PAGE_SIZE)
    .execute();
  return Promise.all(
    entries.map(async entry => ({
      sequence: entry.sequence,
      queuedAt: entry.queuedAt,
      rejectionCode: entry.rejectionCode,
      subject: await describeEntry(ledger, entry),
    })),
  );
}

/** Queues one rejected change again, or all of them. */
export async function retryRejectedChanges(
  { database }: Ledger,
  sequence: number | 'all',
): Promise<void> {
  const update = database
    .updateTable('outbox')
    .set({ rejectionCode: null })
    .where('rejectionCode', 'is not', null);
  await (sequence === 'all' ? update : update.where('sequence', '=', sequence)).execute();
}

/** A rejected edit was undone when the server answered with its record. A creation has no such answer. */
async function undoRecordChange(
  transaction: Ledger,
  { tableName, recordId, fields, editedAt, rejectionCode }: OutboxEntry,
): Promise<void> {
  // Default records, which are queued with time 0, exist on every device.
  if (!tableName || !recordId || !fields || editedAt === 0) return;
  const [record] = await getRecords(transaction, tableName, [recordId]);
  const changedFields: object = JSON.parse(fields);
  const isCreation =
    record &&
    Object.keys(record).every(
      name => name === 'id' || name === 'updatedAt' || name in changedFields,
    );
  // The documents have synced, and would be left with no product, contact, account or store.
  if (isCreation && (await isRecordReferenced(transaction, tableName, recordId)))
    throw new DomainError('sync.recordInUse');
  // A tombstone would turn the next save of this id into an edit of a record that the server lacks.
  if (isCreation) await deleteRecords(transaction, tableName, [recordId]);

  // Another device can have sent a record with the same id since, and the answer to an invalid
  // change may hold no record. In both cases only a full pull shows what the server has.
  const mayDifferFromServer = isCreation || rejectionCode === 'invalidChange';
  if (mayDifferFromServer) await updatePullPosition(transaction, { cursor: 0 });
}

/** Removes a rejected change from the outbox and from the ledger, which then matches the server. */
export function discardRejectedChange(ledger: Ledger, sequence: number): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const entry = await selectRejectedEntries(transaction)
      .where('sequence', '=', sequence)
      .executeTakeFirst();
    if (!entry) return;
    const { documentId, eventId } = entry;
    await transaction.database.deleteFrom('outbox').where('sequence', '=', sequence).execute();

    if (entry.kind === 'record') await undoRecordChange(transaction, entry);
    else
      await deleteDocuments(transaction, {
        documentIds: documentId ? [documentId] : [],
        eventIds: eventId ? [eventId] : [],
      });
  });
}
