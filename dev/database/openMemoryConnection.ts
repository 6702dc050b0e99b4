import type sqlite3InitModule from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../src/database/sqlConnection';
import { createWasmConnection } from './createWasmConnection';

// Node's own loader is required because Jest's module registry cannot load this ES module.
const requireFromProject = process.getBuiltinModule('module').createRequire(`${process.cwd()}/`);
const initializeSqlite: typeof sqlite3InitModule =
  requireFromProject('@sqlite.org/sqlite-wasm').default;

let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined;

/** Opens an empty in-memory SQLite database in Node. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  sqlitePromise ??= initializeSqlite();
  const sqlite = await sqlitePromise;
  return createWasmConnection(sqlite, new sqlite.oo1.DB(':memory:'));
}
