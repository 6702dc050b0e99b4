import { createSyncedDevices } from '../../dev/testing/createSyncedDevices';
import { createProduct } from '../../dev/testing/factories';
import { createImageSync } from './createImageSync';

const FILE_NAME = '00000000-0000-7000-8000-0000000000bb.png';
const BYTES = new Uint8Array([0x89, 0x50, 0x4e, 0x47, 13, 10, 13, 10, 0, 255]);

async function createDevicesWithPicture() {
  const { server, first, second } = await createSyncedDevices();
  const path = first.files.getImagePath('shop', FILE_NAME);
  await first.files.writeBytes(path, BYTES);
  await createProduct(first.ledger, { imageFileName: FILE_NAME });
  await first.push();
  await second.pull();
  return {
    first,
    syncFirst: createImageSync({ ...first, shopId: 'shop' }),
    syncSecond: createImageSync({ ...second, shopId: 'shop' }),
    readSecondCopy: () => second.files.readBytes(path),
    countRequests: () => server.requests.filter(({ url }) => url.startsWith('/images/')).length,
  };
}

afterEach(() => jest.restoreAllMocks());

test('a picture reaches the other device unchanged', async () => {
  const { syncFirst, syncSecond, readSecondCopy } = await createDevicesWithPicture();

  await syncFirst();
  await syncSecond();

  expect(await readSecondCopy()).toEqual(BYTES);
});

test('a picture is transferred once', async () => {
  const { syncFirst, syncSecond, countRequests } = await createDevicesWithPicture();

  for (const syncImages of [syncFirst, syncSecond, syncFirst, syncSecond]) await syncImages();

  expect(countRequests()).toBe(2);
});

test('a picture that is not uploaded yet is fetched after a delay', async () => {
  const { syncFirst, syncSecond, readSecondCopy } = await createDevicesWithPicture();
  await expect(syncSecond()).rejects.toMatchObject({ code: 'sync.imagesPending' });
  await syncFirst();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2_000);
  await syncSecond();

  expect(await readSecondCopy()).toEqual(BYTES);
});

test('isPublishedOnly keeps the picture of an unlisted product on the device', async () => {
  const { first, countRequests } = await createDevicesWithPicture();

  await createImageSync({ ...first, shopId: 'shop', isPublishedOnly: true })();

  expect(countRequests()).toBe(0);
});
