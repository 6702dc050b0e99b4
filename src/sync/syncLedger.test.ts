import { getSyncSwitches } from '../../dev/api/routes/syncRoutes';
import { CASH_ACCOUNT_ID } from '../domain/masterRecords';
import type { Ledger } from '../services/ledger';
import { getRecord } from '../services/records/getRecords';
import { updateRecord } from '../services/records/saveRecords';
import { createSyncedDevices } from '../../dev/testing/createSyncedDevices';
import { buildLine, createProduct, postTrade } from '../../dev/testing/factories';
import { getProductStock } from '../../dev/testing/ledgerFigures';
import { getOutboxSummary } from './outboxSummary';
import { queueWholeLedger } from './queueWholeLedger';

async function createDevicesWithBackup() {
  const devices = await createSyncedDevices();
  const { server, first, second } = devices;
  const product = await createProduct(first.ledger, { openingQuantity: 10_000 });
  await first.sync();
  await second.sync();
  const backup = JSON.stringify(server.state.areas);
  const restoreServer = () => void (server.state.areas = JSON.parse(backup));
  return { ...devices, product, restoreServer };
}

function listOutbox({ database }: Ledger) {
  return database.selectFrom('outbox').selectAll().orderBy('sequence').execute();
}

describe('after the server is restored from an older backup', () => {
  test('a sale that the server lost reaches the other device', async () => {
    const { first, second, product, restoreServer } = await createDevicesWithBackup();
    await postTrade(first.ledger, [buildLine(product, 3000, 100)]);
    await first.sync();
    restoreServer();

    await first.sync();
    await second.sync();

    expect(await getProductStock(second.ledger, product.id)).toMatchObject({ quantity: 7000 });
  });

  test("a device receives a new sale that took its lost one's counter", async () => {
    const { first, second, product, restoreServer } = await createDevicesWithBackup();
    await postTrade(first.ledger, [buildLine(product, 3000, 100)]);
    await first.sync();
    restoreServer();
    await postTrade(second.ledger, [buildLine(product, 1000, 100)]);
    await second.sync();

    await first.sync();

    expect(await getProductStock(first.ledger, product.id)).toMatchObject({ quantity: 6000 });
  });

  test('a rejected sale leaves the list once another device has sent it', async () => {
    const { server, first, second, product, restoreServer } = await createDevicesWithBackup();
    await postTrade(first.ledger, [buildLine(product, 3000, 100)]);
    await first.sync();
    await second.sync();
    restoreServer();
    getSyncSwitches(server).rejectionCode = 'permission_denied';
    await second.sync();
    getSyncSwitches(server).rejectionCode = null;
    await first.sync();

    await second.sync();

    expect(await getOutboxSummary(second.ledger)).toMatchObject({ rejectedCount: 0 });
  });

  test("a clerk's device does not overwrite an opening balance that it cannot see", async () => {
    const { first, second, restoreServer } = await createDevicesWithBackup();
    await updateRecord(second.ledger, 'fundAccounts', CASH_ACCOUNT_ID, { openingBalance: 1 });
    await second.sync();
    restoreServer();
    second.ledger.actor = { ...second.ledger.actor, role: 'staff', permissions: [] };

    await second.sync();
    await first.sync();

    expect(await getRecord(first.ledger, 'fundAccounts', CASH_ACCOUNT_ID)).toMatchObject({
      openingBalance: 0,
    });
  });
});

describe('queueWholeLedger', () => {
  test('keeps a replacement with its void', async () => {
    const { first, product } = await createDevicesWithBackup();
    const lines = [buildLine(product, 3000, 100)];
    const sale = await postTrade(first.ledger, lines);
    await postTrade(first.ledger, lines, { replacedDocumentId: sale.id });
    await first.sync();

    await queueWholeLedger(first.ledger);

    const kinds = (await listOutbox(first.ledger)).map(({ kind }) => kind);
    expect(kinds.filter(kind => kind !== 'record')).toEqual(['correction', 'document']);
  });

  test('queues an unsent sale only once', async () => {
    const { first, product } = await createDevicesWithBackup();
    await postTrade(first.ledger, [buildLine(product, 3000, 100)]);

    await queueWholeLedger(first.ledger);

    const entries = await listOutbox(first.ledger);
    expect(entries.filter(({ kind }) => kind === 'document')).toHaveLength(1);
  });

  test('puts an unsent edit after its record', async () => {
    const { first, product } = await createDevicesWithBackup();
    await updateRecord(first.ledger, 'products', product.id, { name: 'Nut' });

    await queueWholeLedger(first.ledger);

    expect((await listOutbox(first.ledger)).at(-1)?.fields).toBe('{"name":"Nut"}');
  });
});
