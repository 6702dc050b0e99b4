import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { del, get, set, type UseStore } from 'idb-keyval';
import type { SqlConnection } from '../../../src/database/sqlConnection';
import type { DatabaseService } from '../../../src/platform/storageServices';
import { createWasmConnection } from '../../database/createWasmConnection';
import { deserializeDatabase } from '../../database/deserializeDatabase';

const sqlitePromise = initializeSqlite();

/**
 * Each database runs in memory and is copied whole to `store`. With `saveOn: 'commit'`, a write
 * resolves only after that copy, so a reload loses nothing that the app has reported as saved.
 * `saveOn: 'close'` suits seeding, which makes thousands of commits.
 */
export function createBrowserDatabases(
  store: UseStore,
  { saveOn }: { saveOn: 'commit' | 'close' },
): DatabaseService {
  async function open(fileName: string): Promise<SqlConnection> {
    const sqlite = await sqlitePromise;
    const database = deserializeDatabase(sqlite, await get<Uint8Array>(fileName, store));
    const connection = createWasmConnection(sqlite, database);
    let savedChangeCount = 0;

    async function saveCommittedChanges(): Promise<void> {
      const changeCount = database.changes(true);
      const isInTransaction = sqlite.capi.sqlite3_get_autocommit(database) === 0;
      if (isInTransaction || changeCount === savedChangeCount) return;
      await set(fileName, sqlite.capi.sqlite3_js_db_export(database), store);
      savedChangeCount = changeCount;
    }

    return {
      async execute(sql, parameters) {
        const rows = await connection.execute(sql, parameters);
        if (saveOn === 'commit') await saveCommittedChanges();
        return rows;
      },
      async close() {
        await saveCommittedChanges();
        await connection.close();
      },
    };
  }

  return {
    open,
    remove: fileName => del(fileName, store),
    async setAside(fileName) {
      await set(`${fileName}.${Date.now()}`, await get(fileName, store), store);
      await del(fileName, store);
    },
  };
}
