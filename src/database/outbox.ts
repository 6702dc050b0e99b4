import { createId } from '../domain/ids';
import type { MasterTableName } from '../domain/masterRecords';
import type { Timestamp } from '../domain/units';
import { insertRows } from './bulkWrite';
import type { Database } from './openDatabase';

export type OutboxChange =
  | {
      kind: 'record';
      tableName: MasterTableName;
      recordId: string;
      fields: object;
      editedAt: Timestamp;
    }
  | { kind: 'document'; documentId: string }
  | { kind: 'event'; eventId: string }
  | { kind: 'correction'; documentId: string; eventId: string };

/** `transaction` must be the one that writes the changes, so that both commit or neither does. */
export function appendToOutbox(
  transaction: Database,
  changes: readonly OutboxChange[],
  queuedAt: Timestamp,
): Promise<void> {
  const rows = changes.map(change => ({
    id: createId(),
    queuedAt,
    tableName: null,
    recordId: null,
    editedAt: null,
    documentId: null,
    eventId: null,
    ...change,
    fields: change.kind === 'record' ? JSON.stringify(change.fields) : null,
  }));
  return insertRows(transaction, 'outbox', rows);
}
