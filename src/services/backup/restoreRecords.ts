import { toSqlList } from '../../database/expressions';
import { appendToOutbox, type OutboxChange } from '../../database/outbox';
import { indexBy } from '../../domain/collections';
import type { MasterTableName } from '../../domain/masterRecords';
import type { Timestamp } from '../../domain/units';
import type { Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { storeRecords } from '../records/storeRecords';
import type { MasterRow } from './readLedgerPages';

/** Time 0 marks a default value, which the server never lets replace another. */
const EARLIEST_EDIT_TIME = 1;

/** The time of each field's latest unsent edit, by `<record id>.<field name>`. */
async function getUnsentEditTimes(
  { database }: Ledger,
  table: MasterTableName,
  recordIds: readonly string[],
): Promise<Map<string, Timestamp>> {
  const edits = await database
    .selectFrom('outbox')
    .select(['recordId', 'fields', 'editedAt'])
    .where('recordId', 'in', toSqlList(recordIds))
    .where('tableName', '=', table)
    .orderBy('sequence')
    .$narrowType<{ fields: string; editedAt: number }>()
    .execute();
  const editTimes = new Map<string, Timestamp>();
  for (const { recordId, fields, editedAt } of edits) {
    for (const name of Object.keys(JSON.parse(fields)))
      editTimes.set(`${recordId}.${name}`, editedAt);
  }
  return editTimes;
}

/** The fields that differ from `storedRecord` and were edited there before `editedAt`. */
function pickNewerFields(
  fields: object,
  editedAt: Timestamp,
  storedRecord: MasterRow,
  unsentEditTimes: ReadonlyMap<string, Timestamp>,
): object {
  const storedValues = new Map(Object.entries(storedRecord));
  const newerFields = Object.entries(fields).filter(([name, value]) => {
    const isRemoval = name === 'isDeleted' && value === true;
    const editTime = unsentEditTimes.get(`${storedRecord.id}.${name}`) ?? storedRecord.updatedAt;
    return !isRemoval && value !== storedValues.get(name) && editTime < editedAt;
  });
  return Object.fromEntries(newerFields);
}

/**
 * Adds the missing records and queues them. In a stored record the later edit of each field wins,
 * as in sync, except that nothing is deleted. With `shouldReplace`, the backup always wins.
 */
export async function restoreRecords(
  transaction: Ledger,
  table: MasterTableName,
  records: readonly MasterRow[],
  { shouldReplace }: { shouldReplace: boolean },
): Promise<void> {
  const recordIds = records.map(record => record.id);
  const storedRecords = indexBy(await getRecords(transaction, table, recordIds), ({ id }) => id);
  const unsentEditTimes = await getUnsentEditTimes(transaction, table, [...storedRecords.keys()]);
  const changedRecords: MasterRow[] = [];
  const changes: OutboxChange[] = [];

  for (const record of records) {
    const { id, updatedAt, ...allFields } = record;
    const storedRecord = storedRecords.get(id);
    const storedTime = storedRecord?.updatedAt ?? 0;
    const editedAt = Math.max(updatedAt, shouldReplace ? storedTime + 1 : EARLIEST_EDIT_TIME);
    const fields = storedRecord
      ? pickNewerFields(allFields, editedAt, storedRecord, unsentEditTimes)
      : allFields;
    if (Object.keys(fields).length === 0) continue;

    const version = { updatedAt: Math.max(storedTime, editedAt) };
    changedRecords.push({ ...(storedRecord ?? record), ...fields, ...version });
    changes.push({ kind: 'record', tableName: table, recordId: id, fields, editedAt });
  }
  await storeRecords(transaction, table, changedRecords);
  await appendToOutbox(transaction.database, changes, transaction.getCurrentTime());
}
