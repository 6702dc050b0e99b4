import { toSqlList } from '../../database/expressions';
import type { MasterTableName } from '../../domain/masterRecords';
import type { Timestamp } from '../../domain/units';
import type { Ledger } from '../ledger';
import type { MasterRow } from './readLedgerPages';

/** By record id, then field name. A field that is absent has its record's `updatedAt`. */
export type FieldEditTimes = Record<string, Record<string, Timestamp>>;

/** Reads the times from the outbox, which holds every edit that has not been synced. */
export async function getFieldEditTimes(
  { database }: Ledger,
  table: MasterTableName,
  records: readonly MasterRow[],
): Promise<FieldEditTimes> {
  const edits = await database
    .selectFrom('outbox')
    .select(['recordId', 'fields', 'editedAt'])
    .where('recordId', 'in', toSqlList(records.map(record => record.id)))
    .where('tableName', '=', table)
    .orderBy('sequence')
    .$narrowType<{ recordId: string; fields: string; editedAt: number }>()
    .execute();
  const updateTimes = new Map(records.map(record => [record.id, record.updatedAt]));
  const editTimes: FieldEditTimes = {};
  for (const { recordId, fields, editedAt } of edits) {
    // Most records have one edit, which `updatedAt` describes.
    if (!editTimes[recordId] && editedAt === updateTimes.get(recordId)) continue;
    const timesByField = (editTimes[recordId] ??= {});
    for (const name of Object.keys(JSON.parse(fields))) timesByField[name] = editedAt;
  }
  return editTimes;
}

export function getFieldEditTime(
  editTimes: FieldEditTimes,
  record: MasterRow,
  fieldName: string,
): Timestamp {
  return editTimes[record.id]?.[fieldName] ?? record.updatedAt;
}
