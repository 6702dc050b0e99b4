import { CompiledQuery, type Insertable } from 'kysely';
import { splitIntoChunks } from '../domain/collections';
import type { Database } from './openDatabase';
import type { Tables } from './tables';

// These build their SQL directly: Kysely's query tree costs more than the insert on large batches.
// All rows of one call must have the same keys.

const ROWS_PER_STATEMENT = 50;

type TableName = keyof Tables;
type Row<Table extends TableName> = Insertable<Tables[Table]>;

async function executeInserts(
  database: Database,
  insertClause: string,
  rows: readonly object[],
  conflictClause = '',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const parameters: unknown[] = [];
    for (const row of chunk) {
      for (const column of columns) parameters.push((row as Record<string, unknown>)[column]);
    }
    const values = chunk.map(() => placeholders).join();
    const statement = `${insertClause} ("${columns.join('","')}") VALUES ${values} ${conflictClause}`;
    await database.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}

export function insertRows<Table extends TableName>(
  database: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  return executeInserts(database, `INSERT INTO ${table}`, rows);
}

/** Inserts each row, replacing a stored row that has the same primary key. */
export function replaceRows<Table extends TableName>(
  database: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  return executeInserts(database, `INSERT OR REPLACE INTO ${table}`, rows);
}

/** Adds every column outside `keyColumns` to the stored row with that key, or inserts the row. */
export function incrementRows<Table extends TableName>(
  database: Database,
  table: Table,
  keyColumns: readonly (keyof Row<Table> & string)[],
  increments: readonly Row<Table>[],
): Promise<void> {
  const rows: readonly Record<string, unknown>[] = increments;
  const sumColumns = Object.keys(rows[0] ?? {}).filter(
    column => !keyColumns.some(keyColumn => keyColumn === column),
  );

  const mergedRows = new Map<string, Record<string, unknown>>();
  for (const row of rows) {
    const key = keyColumns.map(column => row[column]).join();
    const mergedRow = mergedRows.get(key);
    if (!mergedRow) {
      mergedRows.set(key, { ...row });
      continue;
    }
    for (const column of sumColumns) {
      mergedRow[column] = Number(mergedRow[column]) + Number(row[column]);
    }
  }

  const assignments = sumColumns.map(column => `${column} = ${column} + excluded.${column}`);
  const conflictClause = `ON CONFLICT DO UPDATE SET ${assignments.join()}`;
  return executeInserts(database, `INSERT INTO ${table}`, [...mergedRows.values()], conflictClause);
}
