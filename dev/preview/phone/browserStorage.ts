import { clear, createStore, del, entries, get, set, type UseStore } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/platform/storageServices';
import type { FileStore } from '../../fakes/fakeFiles';

/** The IndexedDB stores that stand in for one phone's disk. */
export interface BrowserStorage {
  values: UseStore;
  files: UseStore;
  databases: UseStore;
}

export function openBrowserStorage(name: string): BrowserStorage {
  const openStore = (storeName: string) => createStore(`${name} ${storeName}`, storeName);
  return {
    values: openStore('values'),
    files: openStore('files'),
    databases: openStore('databases'),
  };
}

export async function clearBrowserStorage(storage: BrowserStorage): Promise<void> {
  await Promise.all(Object.values(storage).map(clear));
}

export function createKeyValueStorage(store: UseStore): KeyValueStorage {
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
  };
}

/** Holds every file in memory, because `FileService.getUri` is synchronous. */
export async function loadFileStore(store: UseStore): Promise<FileStore> {
  const files = new Map(await entries<string, Uint8Array>(store));
  return {
    get: path => files.get(path),
    keys: () => files.keys(),
    set(path, bytes) {
      files.set(path, bytes);
      void set(path, bytes, store);
    },
    delete(path) {
      files.delete(path);
      void del(path, store);
    },
  };
}
