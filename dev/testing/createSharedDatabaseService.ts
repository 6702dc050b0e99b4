import { openMemoryConnection } from '../database/openMemoryConnection';
import { createFakeDatabaseService } from '../fakes/fakeStorage';
import type { SqlConnection } from '../../src/database/sqlConnection';
import type { DatabaseService } from '../../src/platform/storageServices';

/**
 * In-memory databases that a test and the app under test may use at the same time. Their handles
 * share one SQLite connection, so each waits for the other's transaction, as it would on a file.
 */
export function createSharedDatabaseService(): DatabaseService {
  const databases = createFakeDatabaseService(openMemoryConnection);
  let transaction: { owner: SqlConnection; ended: Promise<void>; end: () => void } | null = null;

  function beginTransaction(owner: SqlConnection): void {
    let end = () => {};
    const ended = new Promise<void>(resolve => (end = resolve));
    transaction = { owner, ended, end };
  }

  function endTransaction(): void {
    transaction?.end();
    transaction = null;
  }

  return {
    ...databases,
    async open(fileName) {
      const connection = await databases.open(fileName);
      return {
        close: connection.close,
        async execute(sql, parameters) {
          while (transaction !== null && transaction.owner !== connection) await transaction.ended;
          if (sql.startsWith('BEGIN')) beginTransaction(connection);
          const rows = connection.execute(sql, parameters);
          if (sql === 'COMMIT' || sql === 'ROLLBACK') endTransaction();
          return rows;
        },
      };
    },
  };
}
