import { openDatabase } from '../../src/database/openDatabase';
import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import type { Permission } from '../../src/domain/permissions';
import { createActor } from '../../src/features/createActor';
import { createDeviceStore } from '../../src/features/deviceStore';
import { initializeShopLedger } from '../../src/features/initializeShopLedger';
import { getDatabaseFileName } from '../../src/features/openShop';
import { startPersistence } from '../../src/features/persistence';
import { hasShop, type Session, signedIn } from '../../src/features/sessionSlice';
import type { PlatformServices } from '../../src/platform/platformServices';
import type { Ledger } from '../../src/services/ledger';
import { createShop, findOrCreateAccount, issueTokens, PAID_PLAN } from './fakeAccounts';
import type { FakeApiServer } from './FakeApiServer';

export const SEEDED_EMAIL = 'alex@example.com';

export interface ShopSeedOptions {
  /** Defaults to `free` for an owner and `pro` for staff. */
  plan?: 'free' | 'pro';
  role?: 'owner' | 'staff';
  permissions?: Permission[];
  /** Fills the ledger. It always runs as the owner. */
  seed?: (ledger: Ledger, session: Session) => Promise<unknown>;
}

interface ShopSeedTarget {
  platformServices: PlatformServices;
  apiServer: FakeApiServer;
}

/** Leaves the device and the fake server as sign-in and shop set-up do. Call it before `App` mounts. */
export async function seedSignedInShop(
  options: ShopSeedTarget & ShopSeedOptions,
): Promise<Session> {
  const { platformServices, apiServer, role = 'owner', permissions = [], seed } = options;
  const { plan = role === 'staff' ? 'pro' : 'free' } = options;
  const account = findOrCreateAccount(apiServer, SEEDED_EMAIL);
  const shop = createShop(account, {
    name: 'Harbour Street Stores',
    address: '12 Harbour Street',
    currency: 'USD',
    storeName: 'Main store',
    ownerName: 'Alex Morgan',
  });
  if (plan === 'pro') Object.assign(shop, PAID_PLAN);
  if (!hasShop(account)) throw new Error('createShop left the account without a shop');

  const database = await openDatabase(
    await platformServices.databases.open(getDatabaseFileName(shop.id)),
  );
  const ledger: Ledger = { database, actor: createActor(account, null), getCurrentTime: Date.now };
  await initializeShopLedger(ledger, shop);
  await seed?.(ledger, account);
  await database.destroy();

  if (role === 'staff')
    account.membership = { role, permissions, isPrimaryOwner: false, storeId: DEFAULT_STORE_ID };
  await platformServices.tokenStorage.setTokens(issueTokens(apiServer, SEEDED_EMAIL));
  const deviceStore = await createDeviceStore({
    storage: platformServices.keyValueStorage,
    shouldDiscardUnreadableState: true,
    onWriteError: platformServices.crashReporter.recordError,
  });
  const stopPersistence = await startPersistence(deviceStore);
  // Redux freezes what it stores, and the server's copy must stay mutable.
  deviceStore.dispatch(signedIn(structuredClone(account)));
  await stopPersistence();
  return account;
}
