import { insertRows } from '../../database/bulkWrite';
import { toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import { indexBy } from '../../domain/collections';
import type { DocumentEvent, LedgerDocument } from '../../domain/documents';
import { runInTransaction, type Ledger } from '../ledger';
import { updateDocumentProjections } from '../projections/updateDocumentProjections';
import { getDocuments } from './getDocuments';
import { advanceLedgerClock } from './ledgerClock';

export interface DocumentBatch {
  documents: readonly LedgerDocument[];
  events: readonly DocumentEvent[];
}

async function excludeStored<Item extends { id: string }>(
  database: Database,
  table: 'documents' | 'documentEvents',
  items: readonly Item[],
): Promise<Item[]> {
  if (items.length === 0) return [];
  const itemsById = indexBy(items, item => item.id);
  const storedRows = await database
    .selectFrom(table)
    .select('id')
    .where('id', 'in', toSqlList([...itemsById.keys()]))
    .execute();
  for (const { id } of storedRows) itemsById.delete(id);
  return [...itemsById.values()];
}

async function insertDocuments(
  database: Database,
  documents: readonly LedgerDocument[],
): Promise<void> {
  const rows = documents.map(({ lines, payments, ...header }) => ({
    header,
    lines: lines.map((line, lineIndex) => ({ documentId: header.id, lineIndex, ...line })),
    payments: payments.map((payment, paymentIndex) => ({
      documentId: header.id,
      paymentIndex,
      ...payment,
    })),
  }));
  await insertRows(
    database,
    'documents',
    rows.map(row => row.header),
  );
  await insertRows(
    database,
    'documentLines',
    rows.flatMap(row => row.lines),
  );
  await insertRows(
    database,
    'documentPayments',
    rows.flatMap(row => row.payments),
  );
}

/**
 * Inserts the documents and events that the device lacks, updates the projections and returns what
 * was new. It validates and queues nothing: posted, pulled and restored documents all pass here.
 */
export function storeDocuments(ledger: Ledger, batch: DocumentBatch): Promise<DocumentBatch> {
  return runInTransaction(ledger, async transaction => {
    const { database } = transaction;
    const documents = await excludeStored(database, 'documents', batch.documents);
    const events = await excludeStored(database, 'documentEvents', batch.events);
    if (documents.length + events.length === 0) return { documents, events };

    await insertDocuments(database, documents);
    await insertRows(database, 'documentEvents', events);
    const latestTime = documents.reduce((latest, item) => Math.max(latest, item.ledgerTime), 0);
    await advanceLedgerClock(database, latestTime);

    const eventDocumentIds = events.map(event => event.documentId);
    await updateDocumentProjections(transaction, { inserted: documents, eventDocumentIds });
    return { documents, events };
  });
}

/** Removes documents and events as if they had never been stored, for a discarded change. */
export function deleteDocuments(
  ledger: Ledger,
  { documentIds, eventIds }: { documentIds: readonly string[]; eventIds: readonly string[] },
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const { database } = transaction;
    const deleted = await getDocuments(transaction, documentIds);
    await database.deleteFrom('documents').where('id', 'in', toSqlList(documentIds)).execute();
    const events = await database
      .deleteFrom('documentEvents')
      .where('id', 'in', toSqlList(eventIds))
      .returning('documentId')
      .execute();
    const eventDocumentIds = events.map(event => event.documentId);
    await updateDocumentProjections(transaction, { deleted, eventDocumentIds });
  });
}
