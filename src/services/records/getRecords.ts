import { toSqlList } from '../../database/expressions';
import type { VersionedRecord } from '../../database/tables';
import { DomainError } from '../../domain/errors';
import type { MasterTableName } from '../../domain/masterRecords';
import type { Ledger } from '../ledger';
import { removeDerivedColumns } from './derivedColumns';

/** Returns the stored records among `ids`, tombstones included. */
export async function getRecords<Table extends MasterTableName>(
  ledger: Ledger,
  table: Table,
  ids: readonly string[],
): Promise<VersionedRecord<Table>[]> {
  const rows = await ledger.database
    .selectFrom<MasterTableName>(table)
    .selectAll()
    .where('id', 'in', toSqlList(ids))
    .execute();
  return rows.map(row => removeDerivedColumns<Table>(row));
}

export async function getRecord<Table extends MasterTableName>(
  ledger: Ledger,
  table: Table,
  id: string,
): Promise<VersionedRecord<Table>> {
  const [record] = await getRecords(ledger, table, [id]);
  if (!record) throw new DomainError('ledger.recordNotFound');
  return record;
}
