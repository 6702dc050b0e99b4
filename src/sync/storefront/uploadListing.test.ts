import { AxiosError } from 'axios';
import { createId } from '../../domain/ids';
import type { Product } from '../../domain/masterRecords';
import { buildProduct } from '../../domain/recordDefaults';
import { saveCategory } from '../../services/products/categories';
import { saveRecords, updateRecord } from '../../services/records/saveRecords';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import {
  createListedProduct,
  createStorefrontShop,
} from '../../../dev/testing/storefrontFactories';
import { uploadListing } from './transfers';

async function createUploadedShop(fields: Partial<Product> = {}) {
  const shop = await createStorefrontShop();
  const { ledger } = shop.device;
  const product = await createListedProduct(ledger, fields);
  await uploadListing(shop.device);
  const editProduct = (changes: Partial<Product>) =>
    updateRecord(ledger, 'products', product.id, changes);
  return { ...shop, ledger, product, editProduct };
}

test('an entry holds no cost and no exact stock', async () => {
  const { storefront, product } = await createUploadedShop({ purchasePrice: 900 });

  expect(storefront.entriesById[product.id]).toEqual({
    id: product.id,
    name: 'Hex bolt M8',
    unit: 'box',
    price: 1500,
    taxRate: 0,
    categoryName: null,
    imageFileName: null,
    isSoldOut: false,
  });
});

test('a shop with nothing published sends nothing', async () => {
  const { server, device } = await createStorefrontShop();
  await createProduct(device.ledger);

  await uploadListing(device);

  expect(server.requests).toEqual([]);
});

test('only the changed product is uploaded', async () => {
  const { server, device, ledger, editProduct } = await createUploadedShop();
  await createListedProduct(ledger, { name: 'Washer' });
  await uploadListing(device);

  await editProduct({ retailPrice: 1750 });
  await uploadListing(device);

  expect(server.requests.at(-1)?.body).toMatchObject({
    entries: [{ name: 'Hex bolt M8', price: 1750 }],
    removedProductIds: [],
  });
});

test('a product whose price the back office cleared and restored is listed again', async () => {
  const { storefront, device, product, editProduct } = await createUploadedShop();
  storefront.entriesById = {};

  await editProduct({ retailPrice: null });
  await editProduct({ retailPrice: 1500 });
  await uploadListing(device);

  expect(storefront.entriesById[product.id]).toMatchObject({ price: 1500 });
});

test('a sale that leaves stock uploads nothing', async () => {
  const { device, ledger, product } = await createUploadedShop();

  await postTrade(ledger, [buildLine(product, 9000, 1500)]);

  expect(await uploadListing(device)).toBe(false);
});

test('selling the last unit marks the product sold out', async () => {
  const { storefront, device, ledger, product } = await createUploadedShop();

  await postTrade(ledger, [buildLine(product, 10_000, 1500)]);
  await uploadListing(device);

  expect(storefront.entriesById[product.id]?.isSoldOut).toBe(true);
});

test.each([
  { isPublishedOnline: false },
  { isArchived: true },
  { isDeleted: true },
  { retailPrice: null },
])('a product with %j leaves the listing', async changes => {
  const { storefront, device, editProduct } = await createUploadedShop();

  await editProduct(changes);
  await uploadListing(device);

  expect(storefront.entriesById).toEqual({});
});

test('a renamed category reaches its products', async () => {
  const categoryId = createId();
  const { storefront, device, ledger, product } = await createUploadedShop({ categoryId });

  await saveCategory(ledger, { id: categoryId, name: 'Fasteners' });
  await uploadListing(device);

  expect(storefront.entriesById[product.id]?.categoryName).toBe('Fasteners');
});

test('turning tax on uploads the default rate', async () => {
  const { storefront, device, ledger, product } = await createUploadedShop();

  await updateShopSettings(ledger, { isTaxEnabled: true, defaultTaxRate: 2000 });
  await uploadListing(device);

  expect(storefront.entriesById[product.id]?.taxRate).toBe(2000);
});

test('a change to the pricing alone is uploaded', async () => {
  const { storefront, device, ledger } = await createUploadedShop();

  await updateShopSettings(ledger, { isTaxInclusive: false });
  await uploadListing(device);

  expect(storefront.profile?.pricing).toEqual({ currency: 'USD', isTaxInclusive: false });
});

test('a large listing is uploaded in batches', async () => {
  const { server, storefront, device } = await createStorefrontShop();
  const products = Array.from({ length: 501 }, (_, index) =>
    buildProduct({ name: `Product ${index}`, retailPrice: 100, isPublishedOnline: true }),
  );
  await saveRecords(device.ledger, 'products', products);

  await uploadListing(device);

  expect(server.requests).toHaveLength(2);
  expect(Object.keys(storefront.entriesById)).toHaveLength(501);
});

test('a product whose upload lost its response can still be taken down', async () => {
  const { server, storefront, device } = await createStorefrontShop();
  const product = await createListedProduct(device.ledger);
  device.httpAdapter.mockImplementationOnce(async config => {
    await server.adapter(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  await expect(uploadListing(device)).rejects.toMatchObject({ code: 'serverUnreachable' });

  await updateRecord(device.ledger, 'products', product.id, { isPublishedOnline: false });
  await uploadListing(device);

  expect(storefront.entriesById).toEqual({});
});

test('a second phone with empty books leaves the listing alone', async () => {
  const { server, addDevice } = await createUploadedShop();
  const requestCount = server.requests.length;

  await uploadListing(await addDevice());

  expect(server.requests).toHaveLength(requestCount);
});

test('a second phone that publishes adds to the listing and sends no default pricing', async () => {
  const { storefront, addDevice } = await createUploadedShop();
  const secondDevice = await addDevice();

  await createListedProduct(secondDevice.ledger, { name: 'Washer' });
  await uploadListing(secondDevice);

  const names = Object.values(storefront.entriesById).map(entry => entry.name);
  expect(names).toEqual(['Hex bolt M8', 'Washer']);
  expect(storefront.profile?.pricing).toBeNull();
});

test('a price that arrived while staff were signed in is uploaded by the owner', async () => {
  const { device, ledger, editProduct } = await createUploadedShop();
  const staffLedger = { ...ledger, actor: { ...ledger.actor, role: 'staff' as const } };
  await editProduct({ retailPrice: 1750 });
  await uploadListing({ ...device, ledger: staffLedger });

  expect(await uploadListing(device)).toBe(true);
});
