import { createShop, findOrCreateAccount } from '../api/fakeAccounts';
import { FakeApiServer } from '../api/FakeApiServer';
import { getFakeStorefront } from '../api/routes/storefrontRoutes';
import type { Schemas } from '../../src/api/operationTypes';
import { createId } from '../../src/domain/ids';
import type { Product } from '../../src/domain/masterRecords';
import type { Actor, Ledger } from '../../src/services/ledger';
import { connectDevice, SYNC_EMAIL } from './createSyncedDevices';
import { createTestLedger, TEST_TODAY } from './createTestLedger';
import { createProduct } from './factories';

type OnlineOrder = Schemas['OnlineOrderDetail'];

/** Published at 15.00 a box, with 10 in stock. */
export function createListedProduct(ledger: Ledger, fields: Partial<Product> = {}) {
  return createProduct(ledger, {
    name: 'Hex bolt M8',
    unit: 'box',
    retailPrice: 1500,
    openingQuantity: 10_000,
    isPublishedOnline: true,
    ...fields,
  });
}

/** Maria Santos orders 2 of `product` at 15.00. */
export function buildOnlineOrder(
  { id: productId, name, unit }: Product,
  fields: Partial<OnlineOrder> = {},
): OnlineOrder {
  return {
    id: createId(),
    number: 'OR-20250314-W001',
    status: 'pending',
    businessDate: TEST_TODAY,
    createdAt: 1_741_942_800_000,
    contactName: 'Maria Santos',
    contactPhone: '202 555 0142',
    note: '',
    isTaxInclusive: true,
    lines: [{ productId, name, unit, unitCount: 2, unitPrice: 1500, taxRate: 0 }],
    ...fields,
  };
}

/** A shop on the free plan with one device. Each device that is added has empty books. */
export async function createStorefrontShop() {
  const server = new FakeApiServer();
  const { id: shopId } = createShop(findOrCreateAccount(server, SYNC_EMAIL), {
    name: 'Test Shop',
    address: null,
    currency: 'USD',
    storeName: 'Main store',
  });
  async function addDevice(actor: Partial<Actor> = {}) {
    return { ...(await connectDevice(server, await createTestLedger(actor))), shopId };
  }
  const storefront = getFakeStorefront(server, shopId);
  return { server, storefront, addDevice, device: await addDevice() };
}
