import { replaceRows } from './bulkWrite';
import type { Database } from './openDatabase';

/** Reads a JSON value of this installation that must commit together with the books. */
export async function getLocalValue<Value>(database: Database, key: string): Promise<Value | null> {
  const row = await database
    .selectFrom('localValues')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function setLocalValue(database: Database, key: string, value: unknown): Promise<void> {
  return replaceRows(database, 'localValues', [{ key, value: JSON.stringify(value) }]);
}
