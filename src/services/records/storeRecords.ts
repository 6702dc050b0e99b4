import type { Insertable } from 'kysely';
import { replaceRows } from '../../database/bulkWrite';
import { toSqlList } from '../../database/expressions';
import type { Tables, VersionedRecord } from '../../database/tables';
import type { MasterTableName } from '../../domain/masterRecords';
import { runInTransaction, type Ledger } from '../ledger';
import { updateRecordProjections } from '../projections/updateRecordProjections';
import { addDerivedColumns } from './derivedColumns';

/** Writes whole records and updates the projections. It queues nothing: pulled records use it too. */
export async function storeRecords<Table extends MasterTableName>(
  ledger: Ledger,
  table: Table,
  records: readonly VersionedRecord<Table>[],
): Promise<void> {
  if (records.length === 0) return;
  // A master table has no generated column, so its row type is also its insert type.
  const rows = records.map(record => addDerivedColumns(table, record) as Insertable<Tables[Table]>);
  const recordIds = records.map(record => record.id);
  await runInTransaction(ledger, async transaction => {
    await replaceRows(transaction.database, table, rows);
    await updateRecordProjections(transaction, table, recordIds);
  });
}

/** Removes records as if they had never been stored, for a discarded creation. */
export function deleteRecords(
  ledger: Ledger,
  table: MasterTableName,
  ids: readonly string[],
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    await transaction.database.deleteFrom(table).where('id', 'in', toSqlList(ids)).execute();
    await updateRecordProjections(transaction, table, ids);
  });
}
