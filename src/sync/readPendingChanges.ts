import type { Selectable } from 'kysely';
import type { Schemas } from '../api/operationTypes';
import { toSqlList } from '../database/expressions';
import type { OutboxTable } from '../database/tables';
import { indexBy, listDistinct } from '../domain/collections';
import type { DocumentEvent, LedgerDocument } from '../domain/documents';
import { getDocuments } from '../services/documents/getDocuments';
import type { Ledger } from '../services/ledger';

/** Keeps a full batch under the server's 8 MiB, however long its documents are. */
const MAX_LINES_PER_CHANGE = 8;

export type Change = Schemas['PushRequest']['changes'][number];
type OutboxEntry = Selectable<OutboxTable>;

export interface PendingChange {
  sequence: number;
  change: Change;
}

async function readEntries({ database }: Ledger, batchSize: number): Promise<OutboxEntry[]> {
  const entries = await database
    .selectFrom('outbox')
    .selectAll()
    .select(({ selectFrom, fn }) =>
      selectFrom('documentLines')
        .select(fn.countAll<number>().as('count'))
        .whereRef('documentLines.documentId', '=', 'outbox.documentId')
        .as('lineCount'),
    )
    .where('rejectionCode', 'is', null)
    .orderBy('sequence')
    .limit(batchSize)
    .execute();

  let remainingLineCount = batchSize * MAX_LINES_PER_CHANGE;
  return entries.filter((entry, index) => {
    remainingLineCount -= entry.lineCount ?? 0;
    return index === 0 || remainingLineCount >= 0;
  });
}

function buildChange(entry: OutboxEntry, document?: LedgerDocument, event?: DocumentEvent): Change {
  const { id, kind, tableName, recordId, fields, editedAt } = entry;
  if (kind === 'document' && document) return { id, kind, document };
  if (kind === 'event' && event) return { id, kind, event };
  if (kind === 'correction' && document && event) return { id, kind, document, event };
  if (kind === 'record' && tableName && recordId && fields && editedAt !== null) {
    return { id, kind, table: tableName, recordId, fields: JSON.parse(fields), editedAt };
  }
  throw new Error(`Outbox entry sequence=${entry.sequence} kind=${kind} refers to a missing row`);
}

/** Returns the oldest changes that are neither acknowledged nor rejected, in order. */
export async function readPendingChanges(
  ledger: Ledger,
  batchSize: number,
): Promise<PendingChange[]> {
  const entries = await readEntries(ledger, batchSize);
  if (entries.length === 0) return [];

  const documents = await getDocuments(
    ledger,
    listDistinct(entries.map(entry => entry.documentId)),
  );
  const events = await ledger.database
    .selectFrom('documentEvents')
    .selectAll()
    .where('id', 'in', toSqlList(listDistinct(entries.map(entry => entry.eventId))))
    .execute();
  const documentsById = indexBy<LedgerDocument, string | null>(documents, ({ id }) => id);
  const eventsById = indexBy<DocumentEvent, string | null>(events, ({ id }) => id);

  return entries.map(entry => ({
    sequence: entry.sequence,
    change: buildChange(entry, documentsById.get(entry.documentId), eventsById.get(entry.eventId)),
  }));
}
