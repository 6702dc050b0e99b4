import { AxiosError } from 'axios';
import { openMemoryConnection } from '../../dev/database/openMemoryConnection';
import { openDatabase } from '../database/openDatabase';
import type { Ledger } from '../services/ledger';
import { deleteProduct } from '../services/products/removeProduct';
import { getRecord } from '../services/records/getRecords';
import { updateRecord } from '../services/records/saveRecords';
import { connectDevice, createSyncedDevices } from '../../dev/testing/createSyncedDevices';
import { buildLine, createProduct, postMoney, postTrade } from '../../dev/testing/factories';
import { getProductStock } from '../../dev/testing/ledgerFigures';
import { findReadyShopSettings } from './initialSync';

async function createDevicesWithProduct() {
  const devices = await createSyncedDevices();
  const product = await createProduct(devices.first.ledger, {
    name: 'Bolt',
    openingQuantity: 10_000,
  });
  await devices.first.push();
  await devices.second.pull();
  return { ...devices, product };
}

async function listDocumentTotals({ database }: Ledger): Promise<number[]> {
  const documents = await database
    .selectFrom('documents')
    .select('total')
    .orderBy('total')
    .execute();
  return documents.map(({ total }) => total);
}

test('a sale on one device lowers the stock on the other', async () => {
  const { first, second, product } = await createDevicesWithProduct();
  await postTrade(first.ledger, [buildLine(product, 3000, 100)]);
  await first.push();

  await second.pull();

  expect(await getProductStock(second.ledger, product.id)).toMatchObject({ quantity: 7000 });
});

test('a pending field is laid over a received record', async () => {
  const { first, second, product } = await createDevicesWithProduct();
  await updateRecord(second.ledger, 'products', product.id, { retailPrice: 1500 });
  await updateRecord(first.ledger, 'products', product.id, { name: 'Hex bolt' });
  await first.push();

  await second.pull();

  expect(await getRecord(second.ledger, 'products', product.id)).toMatchObject({
    name: 'Hex bolt',
    retailPrice: 1500,
  });
});

test('a deleted product that another device sold comes back archived', async () => {
  const { first, second, product } = await createDevicesWithProduct();
  await deleteProduct(first.ledger, product.id);
  await postTrade(second.ledger, [buildLine(product, 1000, 100)]);
  await second.push();

  await first.pull();

  expect(await getRecord(first.ledger, 'products', product.id)).toMatchObject({
    isDeleted: false,
    isArchived: true,
  });
});

describe('after a first sync that is interrupted on its second page', () => {
  async function interruptInitialSync() {
    const { server, first } = await createDevicesWithProduct();
    const device = await connectDevice(server, {
      ...first.ledger,
      database: await openDatabase(await openMemoryConnection()),
    });
    device.httpAdapter
      .mockImplementationOnce(server.adapter)
      .mockRejectedValueOnce(new AxiosError('Network Error'));
    await expect(device.pull(1)).rejects.toMatchObject({ code: 'serverUnreachable' });
    device.httpAdapter.mockClear();
    return device;
  }

  test('the books stay closed', async () => {
    const device = await interruptInitialSync();

    expect(await findReadyShopSettings(device.ledger)).toBeNull();
  });

  test('the next pull resumes from the stored page and opens the books', async () => {
    const device = await interruptInitialSync();

    await device.pull();

    expect(device.httpAdapter.mock.calls.map(([config]) => config.params.since)).toEqual([4]);
    expect(await findReadyShopSettings(device.ledger)).toMatchObject({ name: 'Test Shop' });
  });
});

describe('when the funds permission is taken away', () => {
  async function withholdFunds() {
    const { server, first } = await createSyncedDevices();
    await postMoney(first.ledger, { type: 'expense', amount: 100, category: 'Synced' });
    await first.push();
    await postMoney(first.ledger, { type: 'expense', amount: 200, category: 'Unsent' });
    first.httpAdapter.mockClear().mockImplementation(async config => {
      const response = await server.adapter(config);
      return {
        ...response,
        data: {
          ...JSON.parse(response.data),
          documents: [],
          accessKey: 'staff',
          isFundsWithheld: true,
        },
      };
    });
    await first.pull();
    return first;
  }

  test('the pull restarts from zero', async () => {
    const device = await withholdFunds();

    expect(device.httpAdapter.mock.calls.map(([config]) => config.params.since)).toEqual([11, 0]);
  });

  test('synced expenses leave the device and unsent ones stay', async () => {
    const device = await withholdFunds();

    expect(await listDocumentTotals(device.ledger)).toEqual([200]);
  });
});
