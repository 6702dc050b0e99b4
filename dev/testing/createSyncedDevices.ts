import { createShop, findOrCreateAccount, issueTokens, PAID_PLAN } from '../api/fakeAccounts';
import { FakeApiServer } from '../api/FakeApiServer';
import { createFakeFileService } from '../fakes/fakeFiles';
import { createFakeKeyValueStorage, createFakeTokenStorage } from '../fakes/fakeStorage';
import { createApiClient } from '../../src/api/createApiClient';
import type { Ledger } from '../../src/services/ledger';
import { createBatchSizer } from '../../src/sync/createBatchSizer';
import { pullChanges } from '../../src/sync/pullChanges';
import { pushChanges } from '../../src/sync/pushChanges';
import { syncLedger } from '../../src/sync/syncLedger';
import { createTestLedger } from './createTestLedger';

export const SYNC_EMAIL = 'sam@example.com';

/** `httpAdapter` is a mock that passes requests to `server`, so a test can make one fail. */
export async function connectDevice(server: FakeApiServer, ledger: Ledger, address = SYNC_EMAIL) {
  const tokenStorage = createFakeTokenStorage(createFakeKeyValueStorage());
  await tokenStorage.setTokens(issueTokens(server, address));
  const httpAdapter = jest.fn(server.adapter);
  const api = createApiClient({
    apiUrl: '',
    tokenStorage,
    httpAdapter,
    onSessionExpired: jest.fn(),
  });
  const context = { ledger, api, batchSizer: createBatchSizer() };
  return {
    ledger,
    api,
    httpAdapter,
    files: createFakeFileService(new Map()),
    sync: () => syncLedger(context),
    push: () => pushChanges(context),
    pull: (batchSize?: number) =>
      pullChanges({ ...context, batchSizer: createBatchSizer(batchSize) }),
  };
}

export function createPaidShop(server: FakeApiServer): void {
  const shop = createShop(findOrCreateAccount(server, SYNC_EMAIL), {
    name: 'Test Shop',
    address: null,
    currency: 'USD',
    storeName: 'Main store',
  });
  Object.assign(shop, PAID_PLAN);
}

/** Two devices of one shop, each with an empty outbox and nothing left to pull. */
export async function createSyncedDevices() {
  const server = new FakeApiServer();
  createPaidShop(server);
  const first = await connectDevice(server, await createTestLedger());
  const second = await connectDevice(server, await createTestLedger({ seriesCode: 'B' }));
  for (const device of [first, second]) await device.push();
  for (const device of [first, second]) await device.pull();
  return { server, first, second };
}
