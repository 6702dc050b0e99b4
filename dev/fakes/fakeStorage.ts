import type { SqlConnection } from '../../src/database/sqlConnection';
import type {
  AuthTokens,
  DatabaseService,
  KeyValueStorage,
  TokenStorage,
} from '../../src/platform/storageServices';

const TOKENS_KEY = 'fakeKeychain';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    async getTokens() {
      const json = await storage.getItem(TOKENS_KEY);
      return json === null ? null : (JSON.parse(json) as AuthTokens);
    },
    setTokens: tokens => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItem(TOKENS_KEY),
  };
}

/** Keeps each in-memory database open after `close`, so that reopening finds its rows like a file. */
export function createFakeDatabaseService(
  openConnection: (fileName: string) => Promise<SqlConnection>,
): DatabaseService {
  const connections = new Map<string, SqlConnection>();

  async function remove(fileName: string) {
    await connections.get(fileName)?.close();
    connections.delete(fileName);
  }

  return {
    async open(fileName) {
      const connection = connections.get(fileName) ?? (await openConnection(fileName));
      connections.set(fileName, connection);
      return {
        execute: (sql, parameters) => connection.execute(sql, parameters),
        close: async () => undefined,
      };
    },
    remove,
    setAside: remove,
  };
}
