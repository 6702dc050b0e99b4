import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/** Opens an in-memory database that holds the SQLite file `bytes`, or an empty one without it. */
export function deserializeDatabase(
  sqlite: Sqlite3Static,
  bytes?: Uint8Array,
  spareByteCount = 0,
): Database {
  const { capi, oo1, wasm } = sqlite;
  const database = new oo1.DB(':memory:');
  if (bytes === undefined) return database;

  const capacity = bytes.length + spareByteCount;
  const pointer = wasm.alloc(capacity);
  wasm.heap8u().set(bytes, pointer);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  return database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, capacity, flags),
  );
}
