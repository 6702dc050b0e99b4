import { appendToOutbox, type OutboxChange } from '../../database/outbox';
import type { VersionedRecord } from '../../database/tables';
import { indexBy } from '../../domain/collections';
import type { MasterRecordsByTable, MasterTableName } from '../../domain/masterRecords';
import type { Timestamp } from '../../domain/units';
import { runInTransaction, type Ledger } from '../ledger';
import { removeDerivedColumns } from './derivedColumns';
import { getRecord, getRecords } from './getRecords';
import { storeRecords } from './storeRecords';

function getChangedFields(record: object, storedRecord: object | undefined): object {
  const storedFields = new Map(Object.entries(storedRecord ?? {}));
  const changedFields = Object.entries(removeDerivedColumns(record)).filter(
    ([name, value]) => name !== 'id' && name !== 'updatedAt' && value !== storedFields.get(name),
  );
  return Object.fromEntries(changedFields);
}

/**
 * Creates or edits records on this device and queues their changed fields. The caller validates
 * them and checks permissions. Each id may occur once in `records`.
 */
export function saveRecords<Table extends MasterTableName>(
  ledger: Ledger,
  table: Table,
  records: readonly MasterRecordsByTable[Table][],
  editTime: Timestamp = ledger.getCurrentTime(),
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const recordIds = records.map(record => record.id);
    const storedRecords = indexBy(await getRecords(transaction, table, recordIds), ({ id }) => id);
    const changedRecords: VersionedRecord<Table>[] = [];
    const changes: OutboxChange[] = [];

    for (const record of records) {
      const storedRecord = storedRecords.get(record.id);
      const fields = getChangedFields(record, storedRecord);
      if (Object.keys(fields).length === 0) continue;

      // An edit is later than the version that it edited, even when this clock is slow.
      const editedAt = storedRecord ? Math.max(editTime, storedRecord.updatedAt + 1) : editTime;
      changedRecords.push({ ...record, updatedAt: editedAt });
      changes.push({ kind: 'record', tableName: table, recordId: record.id, fields, editedAt });
    }
    await storeRecords(transaction, table, changedRecords);
    await appendToOutbox(transaction.database, changes, ledger.getCurrentTime());
  });
}

/** Edits only the given fields, so that a change synced while a form was open survives. */
export function updateRecord<Table extends MasterTableName>(
  ledger: Ledger,
  table: Table,
  id: string,
  changes: Partial<MasterRecordsByTable[Table]>,
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const record = await getRecord(transaction, table, id);
    await saveRecords(transaction, table, [{ ...record, ...changes, id }]);
  });
}
