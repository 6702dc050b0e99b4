import { type Database, openDatabase } from '../database/openDatabase';
import type { DatabaseService } from '../platform/storageServices';
import { type PersistenceOptions, startPersistence } from './persistence';
import { type AppStore, createShopStore } from './store';

/** Everything that this device holds for one shop. */
export interface OpenShop {
  database: Database;
  store: AppStore;
  close(): Promise<void>;
}

export function getDatabaseFileName(shopId: string): string {
  return `shop-${shopId}.sqlite`;
}

export async function openShop(
  shopId: string,
  databases: DatabaseService,
  persistenceOptions: PersistenceOptions,
): Promise<OpenShop> {
  const store = await createShopStore(shopId, persistenceOptions);
  const database = await openDatabase(await databases.open(getDatabaseFileName(shopId)));
  const stopPersistence = await startPersistence(store);

  return {
    database,
    store,
    async close() {
      await stopPersistence();
      await database.destroy();
    },
  };
}
