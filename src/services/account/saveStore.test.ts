import { createId } from '../../domain/ids';
import { DEFAULT_STORE_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { listStores } from '../shop/shopSettings';
import { saveStore } from './saveStore';

test('saveStore refuses a store beyond the limit', async () => {
  const ledger = await createTestLedger();

  await expect(
    saveStore(ledger, { id: createId(), name: 'Depot', storeLimit: 1 }),
  ).rejects.toMatchObject({ code: 'account.storeLimit' });
});

test('saveStore renames the default store at the limit, and it stays the default', async () => {
  const ledger = await createTestLedger();

  await saveStore(ledger, { id: DEFAULT_STORE_ID, name: 'Quay', storeLimit: 1 });

  expect(await listStores(ledger)).toMatchObject([{ name: 'Quay', isDefault: true }]);
});

test("saveStore refuses another store's name in a different case", async () => {
  const ledger = await createTestLedger();

  await expect(
    saveStore(ledger, { id: createId(), name: 'MAIN store', storeLimit: 3 }),
  ).rejects.toMatchObject({ code: 'account.duplicateStore' });
});

test('saveStore needs the settings permission', async () => {
  const ledger = await createTestLedger({ role: 'staff' });

  await expect(
    saveStore(ledger, { id: createId(), name: 'Depot', storeLimit: 3 }),
  ).rejects.toMatchObject({ code: 'ledger.permissionDenied' });
});
