import { openMemoryConnection } from '../../dev/database/openMemoryConnection';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeDatabaseService } from '../../dev/fakes/fakeStorage';
import { getLocalValue, setLocalValue } from '../database/localValues';
import { storeSelected } from './activeStoreSlice';
import { openShop } from './openShop';

test.each([
  { ending: 'close', expected: { value: 1, storeId: 'branch', hasImage: true } },
  { ending: 'erase', expected: { value: null, storeId: null, hasImage: false } },
] as const)('after $ending, the reopened shop holds $expected', async ({ ending, expected }) => {
  const { services } = createFakeServices({
    databases: createFakeDatabaseService(openMemoryConnection),
  });
  const options = {
    storage: services.keyValueStorage,
    shouldDiscardUnreadableState: false,
    onWriteError: jest.fn(),
  };
  const imagePath = services.files.getImagePath('shop', 'picture.png');
  const shop = await openShop('shop', services, options);
  await setLocalValue(shop.database, 'key', 1);
  shop.store.dispatch(storeSelected('branch'));
  await services.files.writeText(imagePath, 'content');

  await shop[ending]();

  const reopened = await openShop('shop', services, options);
  expect({
    value: await getLocalValue(reopened.database, 'key'),
    storeId: reopened.store.getState().activeStore.storeId,
    hasImage: await services.files.exists(imagePath),
  }).toEqual(expected);
  await reopened.close();
});
