import { appendToOutbox, type OutboxChange } from '../../database/outbox';
import { groupBy, indexBy } from '../../domain/collections';
import type { MasterTableName } from '../../domain/masterRecords';
import type { Timestamp } from '../../domain/units';
import type { Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { storeRecords } from '../records/storeRecords';
import { type FieldEditTimes, getFieldEditTime, getFieldEditTimes } from './fieldEditTimes';
import type { MasterRow } from './readLedgerPages';

/** Time 0 marks a default value, which the server never lets replace another. */
const EARLIEST_EDIT_TIME = 1;

interface RecordsEntry {
  table: MasterTableName;
  rows: readonly MasterRow[];
  editTimes: FieldEditTimes;
}

interface FieldEdit {
  name: string;
  value: unknown;
  editedAt: Timestamp;
}

function listFieldEdits(
  record: MasterRow,
  editTimes: FieldEditTimes,
  earliestTime: Timestamp,
): FieldEdit[] {
  const { id, updatedAt, ...fields } = record;
  return Object.entries(fields).map(([name, value]) => ({
    name,
    value,
    editedAt: Math.max(getFieldEditTime(editTimes, record, name), earliestTime),
  }));
}

function isNewerEdit(
  { name, value, editedAt }: FieldEdit,
  storedRecord: MasterRow,
  storedEditTimes: FieldEditTimes,
): boolean {
  const isRemoval = name === 'isDeleted' && value === true;
  return (
    !isRemoval &&
    value !== storedRecord[name as keyof MasterRow] &&
    getFieldEditTime(storedEditTimes, storedRecord, name) < editedAt
  );
}

function toFields(edits: readonly FieldEdit[]): object {
  return Object.fromEntries(edits.map(({ name, value }) => [name, value]));
}

/** One change for each edit time, oldest first, so that no field is queued as later than it is. */
function groupByEditTime(edits: readonly FieldEdit[], isCreation: boolean) {
  return (
    [...groupBy(edits, edit => edit.editedAt)]
      .sort(([firstTime], [secondTime]) => firstTime - secondTime)
      // The server creates a record only from a change that has all its fields.
      .map(([editedAt, group], index) => ({
        editedAt,
        fields: toFields(isCreation && index === 0 ? edits : group),
      }))
  );
}

/**
 * Adds the missing records and queues them. In a stored record the later edit of each field wins,
 * as in sync, except that nothing is deleted. With `shouldReplace`, the backup always wins.
 */
export async function restoreRecords(
  transaction: Ledger,
  { table, rows, editTimes }: RecordsEntry,
  { shouldReplace }: { shouldReplace: boolean },
): Promise<void> {
  const recordIds = rows.map(record => record.id);
  const storedRows = await getRecords(transaction, table, recordIds);
  const storedRecords = indexBy(storedRows, ({ id }) => id);
  const storedEditTimes = await getFieldEditTimes(transaction, table, storedRows);
  const changedRecords: MasterRow[] = [];
  const changes: OutboxChange[] = [];

  for (const record of rows) {
    const storedRecord = storedRecords.get(record.id);
    const storedTime = storedRecord?.updatedAt ?? 0;
    const earliestTime = shouldReplace ? storedTime + 1 : EARLIEST_EDIT_TIME;
    const edits = listFieldEdits(record, editTimes, earliestTime).filter(
      edit => !storedRecord || isNewerEdit(edit, storedRecord, storedEditTimes),
    );
    if (edits.length === 0) continue;

    const updatedAt = Math.max(storedTime, ...edits.map(edit => edit.editedAt));
    changedRecords.push({ ...(storedRecord ?? record), ...toFields(edits), updatedAt });
    for (const change of groupByEditTime(edits, !storedRecord)) {
      changes.push({ kind: 'record', tableName: table, recordId: record.id, ...change });
    }
  }
  await storeRecords(transaction, table, changedRecords);
  await appendToOutbox(transaction.database, changes, transaction.getCurrentTime());
}
