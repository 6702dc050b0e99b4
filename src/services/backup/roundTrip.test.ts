import { createDemoShop } from '../../../dev/demo/createDemoShop';
import { createId } from '../../domain/ids';
import { buildProduct } from '../../domain/recordDefaults';
import { createBackupInput, getBackupBytes, receiveBackup } from '../../../dev/testing/backupSteps';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { getDatabaseSnapshot, getProjectionSnapshot } from '../../../dev/testing/ledgerFigures';
import { assertOverRandomMonths } from '../../../dev/testing/randomTrade';
import type { Ledger } from '../ledger';
import { saveRecords } from '../records/saveRecords';
import type { BackupInput } from './backupAccess';
import { restoreBackup } from './restoreBackup';
import { MASTER_TABLE_NAMES } from './rowSchemas';

const DOCUMENT_TABLE_NAMES = ['documents', 'documentLines', 'documentPayments', 'documentEvents'];

/** Every record, document and projection row, in a fixed order and without record versions. */
async function getBooks(ledger: Ledger): Promise<Record<string, string[]>> {
  const storedRows = await getDatabaseSnapshot(ledger);
  const rowsByTable = await getProjectionSnapshot(ledger);
  for (const table of [...MASTER_TABLE_NAMES, ...DOCUMENT_TABLE_NAMES])
    rowsByTable[table] = storedRows[table] ?? [];
  const serializeRow = (row: object) => JSON.stringify({ ...row, updatedAt: undefined });
  return Object.fromEntries(
    Object.entries(rowsByTable).map(([table, rows]) => [table, rows.map(serializeRow).sort()]),
  );
}

async function getImages({ files, shopId }: BackupInput): Promise<Record<string, Uint8Array>> {
  const images: Record<string, Uint8Array> = {};
  for (const fileName of await files.listFileNames(files.getImageDirectory(shopId)))
    images[fileName] = await files.readBytes(files.getImagePath(shopId, fileName));
  return images;
}

async function restoreOnNewDevice(ledger: Ledger, source = createBackupInput()) {
  const target = await receiveBackup(await getBackupBytes(ledger, source));
  const restoredLedger = await createTestLedger();
  await restoreBackup(restoredLedger, target);
  return { restoredLedger, target };
}

test('the demo shop comes back with identical books and pictures', async () => {
  const ledger = await createTestLedger();
  const source = createBackupInput();
  await createDemoShop(ledger, {
    hasOptionalFeatures: true,
    writeImage: (imageName, fileName) =>
      source.files.writeText(source.files.getImagePath(source.shopId, fileName), `ÿ${imageName}`),
  });

  const { restoredLedger, target } = await restoreOnNewDevice(ledger, source);

  expect(await getBooks(restoredLedger)).toEqual(await getBooks(ledger));
  expect(await getImages(target)).toEqual(await getImages(source));
  expect(Object.keys(await getImages(target))).not.toEqual([]);
}, 120_000);

test('any month of trade comes back with identical books', () =>
  assertOverRandomMonths(async ({ ledger }) => {
    const { restoredLedger } = await restoreOnNewDevice(ledger);
    expect(await getBooks(restoredLedger)).toEqual(await getBooks(ledger));
  }, 10));

test('records beyond one page come back', async () => {
  const ledger = await createTestLedger();
  const products = Array.from({ length: 1001 }, (_, index) =>
    buildProduct({ id: createId(), name: `螺栓 ${index} 🔩`, unit: 'piece' }),
  );
  await saveRecords(ledger, 'products', products);

  const { restoredLedger } = await restoreOnNewDevice(ledger);

  expect((await getBooks(restoredLedger)).products).toEqual((await getBooks(ledger)).products);
});

test('long documents with one ledger time come back across pages', async () => {
  const ledger = await createTestLedger();
  const lines = Array(2000).fill(buildLine(await createProduct(ledger), 1000, 100));
  for (let index = 0; index < 4; index++)
    await postTrade(ledger, lines, { businessDate: '2025-03-01' });

  const { restoredLedger } = await restoreOnNewDevice(ledger);

  expect((await getBooks(restoredLedger)).documentLines).toHaveLength(8000);
});
