import { getSyncSwitches } from '../../dev/api/routes/syncRoutes';
import { appendToOutbox } from '../database/outbox';
import { createId } from '../domain/ids';
import { postDocument } from '../services/documents/postDocument';
import { voidDocument } from '../services/documents/voidDocument';
import { getRecord, getRecords } from '../services/records/getRecords';
import { updateRecord } from '../services/records/saveRecords';
import { createSyncedDevices } from '../../dev/testing/createSyncedDevices';
import { buildLine, createProduct, payCash, postTrade } from '../../dev/testing/factories';
import { getProjectionSnapshot } from '../../dev/testing/ledgerFigures';
import {
  discardRejectedChange,
  listRejectedChanges,
  retryRejectedChanges,
} from './rejectedChanges';

/** A device with a synced product and sale, whose server rejects whatever it pushes next. */
async function createRejectedDevice() {
  const { server, first } = await createSyncedDevices();
  const { ledger } = first;
  const product = await createProduct(ledger, { name: 'Bolt', retailPrice: 1000 });
  const sale = await postTrade(ledger, [buildLine(product, 1000, 1000)]);
  await first.push();
  getSyncSwitches(server).rejectionCode = 'permission_denied';

  async function pushAndDiscard(): Promise<void> {
    await first.push();
    for (const { sequence } of await listRejectedChanges(ledger, 0))
      await discardRejectedChange(ledger, sequence);
  }
  return {
    ...first,
    server,
    product,
    sale,
    pushAndDiscard,
    syncedFigures: await getProjectionSnapshot(ledger),
  };
}

test('a rejected void is listed with its document and reason', async () => {
  const { ledger, sale, push } = await createRejectedDevice();
  await voidDocument(ledger, { documentId: sale.id });

  await push();

  expect(await listRejectedChanges(ledger, 0)).toMatchObject([
    {
      rejectionCode: 'permissionDenied',
      subject: { kind: 'void', type: 'sale', number: 'SO-20250314-001' },
    },
  ]);
});

test('discarding a void brings the sale back', async () => {
  const { ledger, sale, pushAndDiscard, syncedFigures } = await createRejectedDevice();
  await voidDocument(ledger, { documentId: sale.id });

  await pushAndDiscard();

  expect(await getProjectionSnapshot(ledger)).toEqual(syncedFigures);
});

test('discarding a correction removes both the void and the replacement', async () => {
  const { ledger, product, sale, pushAndDiscard, syncedFigures } = await createRejectedDevice();
  await postDocument(ledger, {
    id: createId(),
    type: 'sale',
    lines: [buildLine(product, 2000, 1000)],
    payments: payCash(2000),
    replacedDocumentId: sale.id,
  });

  await pushAndDiscard();

  expect(await getProjectionSnapshot(ledger)).toEqual(syncedFigures);
});

test("discarding an edit leaves the server's value", async () => {
  const { ledger, product, pushAndDiscard } = await createRejectedDevice();
  await updateRecord(ledger, 'products', product.id, { retailPrice: 1 });

  await pushAndDiscard();

  expect(await getRecord(ledger, 'products', product.id)).toMatchObject({
    retailPrice: 1000,
    isDeleted: false,
  });
});

test('discarding a creation removes the record and its opening stock', async () => {
  const { ledger, pushAndDiscard, syncedFigures } = await createRejectedDevice();
  const { id } = await createProduct(ledger, { openingQuantity: 5000, openingUnitCost: 100 });

  await pushAndDiscard();

  expect(await getRecords(ledger, 'products', [id])).toEqual([]);
  expect(await getProjectionSnapshot(ledger)).toEqual(syncedFigures);
});

test('a retried edit applies once the server accepts it', async () => {
  const { ledger, server, product, push } = await createRejectedDevice();
  await updateRecord(ledger, 'products', product.id, { retailPrice: 1 });
  await push();

  getSyncSwitches(server).rejectionCode = null;
  await retryRejectedChanges(ledger, 'all');
  await push();

  expect(await getRecord(ledger, 'products', product.id)).toMatchObject({ retailPrice: 1 });
});

test('a rejected product that a sale uses cannot be discarded', async () => {
  const { ledger, pushAndDiscard } = await createRejectedDevice();
  const product = await createProduct(ledger, { name: 'Nut' });
  await postTrade(ledger, [buildLine(product, 1000, 100)]);

  await expect(pushAndDiscard()).rejects.toMatchObject({ code: 'sync.recordInUse' });

  expect(await getRecords(ledger, 'products', [product.id])).toHaveLength(1);
});

test('discarding a whole record that the server holds keeps the record', async () => {
  const { ledger, product, pushAndDiscard } = await createRejectedDevice();
  const { id: recordId, ...fields } = { ...product, retailPrice: 1 };
  const change = { kind: 'record', tableName: 'products', recordId, fields, editedAt: 1 } as const;
  await appendToOutbox(ledger.database, [change], 1);

  await pushAndDiscard();

  expect(await getRecord(ledger, 'products', product.id)).toMatchObject({ retailPrice: 1000 });
});
