import { CASH_ACCOUNT_ID, SHOP_SETTINGS_ID } from '../../domain/masterRecords';
import {
  createBackupInput,
  getBackupBytes,
  IMAGE_FILE_NAME,
  OTHER_SHOP_ID,
  receiveBackup,
  SHOP_ID,
} from '../../../dev/testing/backupSteps';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { expectAtomicWrite } from '../../../dev/testing/expectAtomicWrite';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { getDatabaseSnapshot } from '../../../dev/testing/ledgerFigures';
import { getFundBalance } from '../balances';
import { voidDocument } from '../documents/voidDocument';
import type { Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import { updateRecord } from '../records/saveRecords';
import { getShopSettings, updateShopSettings } from '../shop/shopSettings';
import { restoreBackup } from './restoreBackup';

/** A shop that has sold one product, at 15.00, for cash. */
async function createSourceShop() {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { name: 'Hex bolt', retailPrice: 1500 });
  const sale = await postTrade(ledger, [buildLine(product, 1000, 1500)]);
  return { ledger, product, sale };
}

async function copyLedger(source: Ledger, target: Ledger, targetShopId = SHOP_ID) {
  await restoreBackup(target, await receiveBackup(await getBackupBytes(source), targetShopId));
}

function listOutbox({ database }: Ledger) {
  return database.selectFrom('outbox').selectAll().where('editedAt', 'is not', 0).execute();
}

test('restoreBackup keeps the documents that the backup lacks', async () => {
  const target = await createTestLedger({ seriesCode: 'B' });
  await postTrade(target, [buildLine(await createProduct(target), 1000, 400)]);

  await copyLedger((await createSourceShop()).ledger, target);

  expect(await getFundBalance(target, CASH_ACCOUNT_ID)).toBe(1900);
});

test('the installation keeps its own number series', async () => {
  const { ledger, product } = await createSourceShop();
  const target = await createTestLedger({ seriesCode: 'B' });
  await copyLedger(ledger, target);

  const sale = await postTrade(target, [buildLine(product, 1000, 1500)]);

  expect(sale.number).toBe('SO-20250314-B001');
});

test('restoreBackup queues each record, event and document that it added', async () => {
  const { ledger, product, sale } = await createSourceShop();
  await voidDocument(ledger, { documentId: sale.id });
  const target = await createTestLedger();

  await copyLedger(ledger, target);

  expect(await listOutbox(target)).toMatchObject([
    { kind: 'record', recordId: product.id, editedAt: ledger.getCurrentTime() },
    { kind: 'event' },
    { kind: 'document', documentId: sale.id },
  ]);
});

test('a restored record is queued with the time at which each field was edited', async () => {
  const { ledger, product } = await createSourceShop();
  const creationTime = ledger.getCurrentTime();
  ledger.setCurrentTime('2025-03-15T09:00');
  await updateRecord(ledger, 'products', product.id, { name: 'Bolt M8' });
  const target = await createTestLedger();

  await copyLedger(ledger, target);

  expect((await listOutbox(target)).filter(row => row.recordId === product.id)).toMatchObject([
    { editedAt: creationTime, fields: expect.stringContaining('"retailPrice":1500') },
    { editedAt: ledger.getCurrentTime(), fields: '{"name":"Bolt M8"}' },
  ]);
});

test('restoring a second time changes nothing', async () => {
  const { ledger } = await createSourceShop();
  const target = await createTestLedger();
  await copyLedger(ledger, target);
  const snapshot = await getDatabaseSnapshot(target);

  await copyLedger(ledger, target);

  expect(await getDatabaseSnapshot(target)).toEqual(snapshot);
});

describe('a stored record', () => {
  async function createSharedProduct() {
    const { ledger: source, product } = await createSourceShop();
    const target = await createTestLedger();
    await copyLedger(source, target);
    source.setCurrentTime('2025-03-15T09:00');
    target.setCurrentTime('2025-03-15T10:00');
    return { source, target, id: product.id };
  }

  test('keeps an edit that is later than the backup', async () => {
    const { source, target, id } = await createSharedProduct();
    await updateRecord(source, 'products', id, { retailPrice: 1600 });
    await updateRecord(target, 'products', id, { retailPrice: 1700 });

    await copyLedger(source, target);

    expect(await getRecord(target, 'products', id)).toMatchObject({ retailPrice: 1700 });
  });

  test("takes the backup's later edit of another field", async () => {
    const { source, target, id } = await createSharedProduct();
    await updateRecord(source, 'products', id, { retailPrice: 1600 });
    await updateRecord(target, 'products', id, { name: 'Bolt M8' });

    await copyLedger(source, target);

    expect(await getRecord(target, 'products', id)).toMatchObject({
      name: 'Bolt M8',
      retailPrice: 1600,
    });
  });

  test('keeps its edit when the backup has a later edit of another field', async () => {
    const { source, target, id } = await createSharedProduct();
    await updateRecord(target, 'products', id, { retailPrice: 1700 });
    source.setCurrentTime('2025-03-15T11:00');
    await updateRecord(source, 'products', id, { name: 'Bolt M8' });

    await copyLedger(source, target);

    expect(await getRecord(target, 'products', id)).toMatchObject({
      name: 'Bolt M8',
      retailPrice: 1700,
    });
  });

  test('is not deleted by a later deletion in the backup', async () => {
    const { source, target, id } = await createSharedProduct();
    await updateRecord(source, 'products', id, { isDeleted: true });

    await copyLedger(source, target);

    expect(await getRecord(target, 'products', id)).toMatchObject({ isDeleted: false });
  });
});

describe('the default records', () => {
  test("take the backup's opening balance in a shop that has already sold", async () => {
    const source = await createTestLedger();
    await updateRecord(source, 'fundAccounts', CASH_ACCOUNT_ID, { openingBalance: 10_000 });
    const { ledger: target } = await createSourceShop();

    await copyLedger(source, target);

    expect(await getFundBalance(target, CASH_ACCOUNT_ID)).toBe(11_500);
  });

  test("take the backup's tax settings and keep a later print format", async () => {
    const source = await createTestLedger();
    await updateShopSettings(source, { isTaxEnabled: true });
    const { ledger: target } = await createSourceShop();
    target.setCurrentTime('2025-03-15T09:00');
    await updateShopSettings(target, { printFormat: 'A4' });

    await copyLedger(source, target);

    expect(await getShopSettings(target)).toMatchObject({ isTaxEnabled: true, printFormat: 'A4' });
  });

  test("take the backup's never-edited currency, queued so that it wins on the server", async () => {
    const source = await createTestLedger();
    await source.database.updateTable('shopSettings').set({ currency: 'EUR' }).execute();
    const target = await createTestLedger();

    await copyLedger(source, target, OTHER_SHOP_ID);

    expect(await listOutbox(target)).toMatchObject([
      { recordId: SHOP_SETTINGS_ID, fields: '{"currency":"EUR"}', editedAt: 1 },
    ]);
  });

  test("take the backup's currency over a later edit, in an empty shop", async () => {
    const { ledger: source } = await createSourceShop();
    const target = await createTestLedger();
    await updateShopSettings(target, { currency: 'JPY' });

    await copyLedger(source, target, OTHER_SHOP_ID);

    expect(await getShopSettings(target)).toMatchObject({ currency: 'USD' });
  });
});

describe("another shop's backup", () => {
  test('is refused by a shop that has a product', async () => {
    const target = await createTestLedger();
    await createProduct(target);

    await expect(copyLedger(await createTestLedger(), target, OTHER_SHOP_ID)).rejects.toMatchObject(
      { code: 'backup.otherShop', values: { shopName: 'Test Shop' } },
    );
  });

  test('is refused by an empty device whose shop has books in the cloud', async () => {
    const bytes = await getBackupBytes(await createTestLedger());
    const input = { ...(await receiveBackup(bytes, OTHER_SHOP_ID)), hasUnreachableLedger: true };

    await expect(restoreBackup(await createTestLedger(), input)).rejects.toMatchObject({
      code: 'backup.otherShop',
    });
  });
});

test('staff cannot restore', async () => {
  const target = await createTestLedger({ role: 'staff', permissions: ['settings'] });

  await expect(copyLedger(await createTestLedger(), target)).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });
});

test('restoreBackup is atomic', async () => {
  const input = await receiveBackup(await getBackupBytes((await createSourceShop()).ledger));

  await expectAtomicWrite(async ledger => () => restoreBackup(ledger, input));
});

describe('a picture', () => {
  async function getBackupWithImage() {
    const ledger = await createTestLedger();
    await createProduct(ledger, { imageFileName: IMAGE_FILE_NAME });
    const source = createBackupInput();
    const imagePath = source.files.getImagePath(SHOP_ID, IMAGE_FILE_NAME);
    await source.files.writeBytes(imagePath, Uint8Array.of(1, 2, 3));
    return { bytes: await getBackupBytes(ledger, source), imagePath };
  }

  test('is removed again when the restore fails after it', async () => {
    const { bytes, imagePath } = await getBackupWithImage();
    const input = await receiveBackup(bytes.subarray(0, -1));

    await expect(restoreBackup(await createTestLedger(), input)).rejects.toThrow();

    expect(await input.files.exists(imagePath)).toBe(false);
  });

  test('that an interrupted restore left incomplete is written again', async () => {
    const { bytes, imagePath } = await getBackupWithImage();
    const input = await receiveBackup(bytes);
    await input.files.writeBytes(imagePath, Uint8Array.of(1));

    await restoreBackup(await createTestLedger(), input);

    expect(await input.files.readBytes(imagePath)).toEqual(Uint8Array.of(1, 2, 3));
  });
});
