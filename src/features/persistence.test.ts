import { createFakeKeyValueStorage } from '../../dev/fakes/fakeStorage';
import { storeSelected } from './activeStoreSlice';
import { type PersistenceOptions, startPersistence, StoredStateError } from './persistence';
import { createShopStore } from './store';

function buildOptions(): PersistenceOptions {
  return {
    storage: createFakeKeyValueStorage(),
    shouldDiscardUnreadableState: false,
    onWriteError: jest.fn(),
  };
}

async function saveSelectedStore(shopId: string, options: PersistenceOptions): Promise<void> {
  const store = await createShopStore(shopId, options);
  const stopPersistence = await startPersistence(store);
  store.dispatch(storeSelected('branch'));
  await stopPersistence();
}

async function loadSelectedStore(
  shopId: string,
  options: PersistenceOptions,
): Promise<string | null> {
  const store = await createShopStore(shopId, options);
  const stopPersistence = await startPersistence(store);
  await stopPersistence();
  return store.getState().activeStore.storeId;
}

test('a shop gets its own working state back', async () => {
  const options = buildOptions();
  await saveSelectedStore('first', options);

  expect(await loadSelectedStore('first', options)).toBe('branch');
});

test('another shop does not see it', async () => {
  const options = buildOptions();
  await saveSelectedStore('first', options);

  expect(await loadSelectedStore('second', options)).toBeNull();
});

test('a failed read is thrown and leaves the stored state intact', async () => {
  const options = buildOptions();
  await saveSelectedStore('first', options);
  jest.spyOn(options.storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

  await expect(loadSelectedStore('first', options)).rejects.toBeInstanceOf(StoredStateError);

  expect(await loadSelectedStore('first', options)).toBe('branch');
});

test('discarding unreadable state keeps the slices that can be read', async () => {
  const options = { ...buildOptions(), shouldDiscardUnreadableState: true };
  await saveSelectedStore('first', options);
  await options.storage.setItem('persist:shop:first:syncStatus', '{truncated');

  expect(await loadSelectedStore('first', options)).toBe('branch');
});

test('a failed write is reported', async () => {
  const options = buildOptions();
  const error = new Error('Disk full');
  jest.spyOn(options.storage, 'setItem').mockRejectedValue(error);
  // redux-persist also logs the failure outside production.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await saveSelectedStore('first', options);
  consoleError.mockRestore();

  expect(options.onWriteError).toHaveBeenCalledWith(error);
});
