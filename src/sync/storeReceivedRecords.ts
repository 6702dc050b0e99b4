import { toSqlList } from '../database/expressions';
import type { VersionedRecord } from '../database/tables';
import { indexBy } from '../domain/collections';
import type { MasterTableName } from '../domain/masterRecords';
import type { Ledger } from '../services/ledger';
import { getRecords } from '../services/records/getRecords';
import { storeRecords } from '../services/records/storeRecords';

export type RecordsByTable = { [Table in MasterTableName]: VersionedRecord<Table>[] };

async function applyPendingFields<Table extends MasterTableName>(
  { database }: Ledger,
  table: Table,
  records: readonly VersionedRecord<Table>[],
): Promise<VersionedRecord<Table>[]> {
  const recordsById = indexBy(records, record => record.id);
  const pendingEdits = await database
    .selectFrom('outbox')
    .select(['recordId', 'fields', 'editedAt'])
    .where('recordId', 'in', toSqlList([...recordsById.keys()]))
    .where('tableName', '=', table)
    .where('rejectionCode', 'is', null)
    // Default records are queued with time 0, and lose to anything that the server holds.
    .where('editedAt', '>', 0)
    .orderBy('sequence')
    .$narrowType<{ recordId: string; fields: string; editedAt: number }>()
    .execute();

  for (const { recordId, fields, editedAt } of pendingEdits) {
    const record = recordsById.get(recordId);
    if (record)
      recordsById.set(recordId, {
        ...record,
        ...JSON.parse(fields),
        updatedAt: Math.max(record.updatedAt, editedAt),
      });
  }
  return [...recordsById.values()];
}

export function hasFields(record: object | undefined, fields: object): boolean {
  const recordValues = new Map(Object.entries(record ?? {}));
  return Object.entries(fields).every(([name, value]) => recordValues.get(name) === value);
}

async function storeTable<Table extends MasterTableName>(
  transaction: Ledger,
  table: Table,
  received: RecordsByTable[Table],
): Promise<number> {
  if (received.length === 0) return 0;
  const records = await applyPendingFields(transaction, table, received);
  const storedRecords = indexBy(
    await getRecords(
      transaction,
      table,
      records.map(({ id }) => id),
    ),
    ({ id }) => id,
  );
  const changedRecords = records.filter(record => !hasFields(storedRecords.get(record.id), record));
  await storeRecords(transaction, table, changedRecords);
  return changedRecords.length;
}

/**
 * Stores the server's version of each record, under the fields that this device has yet to push.
 * Returns how many records changed.
 */
export async function storeReceivedRecords(
  transaction: Ledger,
  records: RecordsByTable,
): Promise<number> {
  let changedCount = 0;
  for (const table of Object.keys(records) as MasterTableName[]) {
    changedCount += await storeTable(transaction, table, records[table]);
  }
  return changedCount;
}
