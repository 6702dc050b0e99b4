import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlRow, SqlValue } from '../../src/database/sqlConnection';
import { bindParameters, readRow } from './wasmValues';

const MAX_CACHED_STATEMENTS = 300;

/** Adapts a sqlite-wasm database for the tests, the benchmarks and the browser preview. */
export function createWasmConnection(sqlite: Sqlite3Static, database: Database): SqlConnection {
  const statements = new Map<string, PreparedStatement>();

  function finalizeStatements(): void {
    statements.forEach(statement => statement.finalize());
    statements.clear();
  }

  function getStatement(sql: string): PreparedStatement {
    let statement = statements.get(sql);
    if (statement === undefined) {
      if (statements.size >= MAX_CACHED_STATEMENTS) finalizeStatements();
      statement = database.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  }

  function readRows(statement: PreparedStatement, parameters: readonly SqlValue[]): SqlRow[] {
    const pointer = Number(statement.pointer);
    bindParameters(sqlite, pointer, parameters);
    const rows: SqlRow[] = [];
    let columnNames: string[] | undefined;
    while (statement.step()) {
      columnNames ??= statement.getColumnNames();
      rows.push(readRow(sqlite, pointer, columnNames));
    }
    statement.reset();
    return rows;
  }

  return {
    async execute(sql, parameters) {
      const statement = getStatement(sql);
      try {
        return readRows(statement, parameters);
      } catch (error) {
        // A failed statement reports its error again on reset, so it leaves the cache.
        statements.delete(sql);
        statement.finalize();
        throw error;
      }
    },
    async close() {
      finalizeStatements();
      database.close();
    },
  };
}
