import { type Database, openDatabase } from '../database/openDatabase';
import type { PlatformServices } from '../platform/platformServices';
import { type PersistenceOptions, startPersistence } from './persistence';
import { type AppStore, createShopStore } from './store';

/** Everything that this device holds for one shop. */
export interface OpenShop {
  database: Database;
  store: AppStore;
  close(): Promise<void>;
  /** Closes the shop, and deletes its database, working state and pictures. */
  erase(): Promise<void>;
}

export function getDatabaseFileName(shopId: string): string {
  return `shop-${shopId}.sqlite`;
}

export async function openShop(
  shopId: string,
  { databases, files }: Pick<PlatformServices, 'databases' | 'files'>,
  persistenceOptions: PersistenceOptions,
): Promise<OpenShop> {
  const store = await createShopStore(shopId, persistenceOptions);
  const database = await openDatabase(await databases.open(getDatabaseFileName(shopId)));
  const stopPersistence = await startPersistence(store);

  let closing: Promise<void> | undefined;

  function close(): Promise<void> {
    closing ??= stopPersistence().then(() => database.destroy());
    return closing;
  }

  async function erase(): Promise<void> {
    await close();
    await databases.remove(getDatabaseFileName(shopId));
    await stopPersistence({ shouldPurge: true });
    await files.remove(files.getImageDirectory(shopId));
  }

  return { database, store, close, erase };
}
