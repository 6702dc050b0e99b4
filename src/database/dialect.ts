import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlRow, SqlValue } from './sqlConnection';

/** SQLite has no boolean type: a column or alias named `isSomething` holds 0 or 1. */
const BOOLEAN_COLUMN_PATTERN = /^is[A-Z]/;

function encodeParameter(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

function decodeBooleans(rows: SqlRow[]): SqlRow[] {
  const columns = Object.keys(rows[0] ?? {}).filter(name => BOOLEAN_COLUMN_PATTERN.test(name));
  for (const column of columns) {
    for (const row of rows) row[column] = row[column] === null ? null : row[column] === 1;
  }
  return rows;
}

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlConnection.execute(query.sql, query.parameters.map(encodeParameter));
      return { rows: decodeBooleans(rows) as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by SqlConnection');
    },
  };

  async function executeSql(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  // One mutex covers every statement, so none can join another caller's open transaction.
  let lockQueue = Promise.resolve();
  let releaseLock = (): void => {};

  return {
    async init() {},
    acquireConnection() {
      return new Promise(resolveConnection => {
        lockQueue = lockQueue.then(
          () =>
            new Promise(resolveLock => {
              releaseLock = resolveLock;
              resolveConnection(connection);
            }),
        );
      });
    },
    async releaseConnection() {
      releaseLock();
    },
    beginTransaction: () => executeSql('BEGIN IMMEDIATE'),
    commitTransaction: () => executeSql('COMMIT'),
    async rollbackTransaction() {
      try {
        await executeSql('ROLLBACK');
      } catch (error) {
        // SQLite rolls back by itself on a full disk. The caller must see that original error.
        if (!String(error).includes('no transaction is active')) throw error;
      }
    },
    async destroy() {
      await lockQueue;
      await sqlConnection.close();
    },
  };
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new TransactionalDdlAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
