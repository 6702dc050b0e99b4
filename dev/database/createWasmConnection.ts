import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlRow, SqlValue } from '../../src/database/sqlConnection';

const MAX_CACHED_STATEMENTS = 300;

/** Adapts a sqlite-wasm database for the tests, the benchmarks and the browser preview. */
export function createWasmConnection(database: Database): SqlConnection {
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
    if (parameters.length > 0) statement.bind(parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push({ ...statement.get({}) });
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
