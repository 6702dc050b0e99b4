import { toSqlList } from '../database/expressions';
import { FUNDS_DOCUMENT_TYPES } from '../domain/documentTypes';
import { deleteDocuments } from '../services/documents/storeDocuments';
import type { Ledger } from '../services/ledger';

/** Removes the documents that need the funds permission. What is still in the outbox stays. */
export async function deleteWithheldDocuments(transaction: Ledger): Promise<void> {
  const { database } = transaction;
  const selectQueuedIds = (column: 'documentId' | 'eventId') =>
    database.selectFrom('outbox').select(column).where(column, 'is not', null);

  const documents = await database
    .selectFrom('documents')
    .select('id')
    .where('type', 'in', FUNDS_DOCUMENT_TYPES)
    .where('id', 'not in', selectQueuedIds('documentId'))
    .execute();
  const documentIds = documents.map(({ id }) => id);
  const events = await database
    .selectFrom('documentEvents')
    .select('id')
    .where('documentId', 'in', toSqlList(documentIds))
    .where('id', 'not in', selectQueuedIds('eventId'))
    .execute();
  await deleteDocuments(transaction, { documentIds, eventIds: events.map(({ id }) => id) });
}
