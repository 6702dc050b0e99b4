import { strToU8 } from 'fflate';
import {
  createBackupInput,
  getBackupBytes,
  IMAGE_FILE_NAME,
  receiveBackup,
  SHOP_ID,
} from '../../../dev/testing/backupSteps';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import type { Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import { getShopSettings } from '../shop/shopSettings';
import { appendFrame, writeFileHeader } from './backupFrames';
import { inspectBackup } from './inspectBackup';

const VERSION_BYTE_INDEX = 11;

/** Resolves null for a file that passes. */
async function getRefusalCode(ledger: Ledger, bytes: Uint8Array): Promise<string | null> {
  return inspectBackup(ledger, await receiveBackup(bytes)).then(
    () => null,
    error => error.code,
  );
}

/** A file with valid checksums, which holds the shop's settings and then `entry`. */
async function buildFile(ledger: Ledger, entry: object, entryCount = 2): Promise<Uint8Array> {
  const file = createBackupInput();
  const settings = await getShopSettings(ledger);
  await writeFileHeader(file);
  await appendFrame(file, { type: 'manifest', shopId: SHOP_ID, shopName: 'Shop', createdAt: 0 });
  await appendFrame(file, { type: 'records', table: 'shopSettings', rows: [settings] });
  await appendFrame(file, entry);
  await appendFrame(file, { type: 'end', entryCount });
  return file.files.readBytes(file.path);
}

test('inspectBackup counts what the file holds and what the device lacks', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { isDeleted: true });
  const product = await createProduct(ledger, { imageFileName: IMAGE_FILE_NAME });
  await postTrade(ledger, [buildLine(product, 1000, 100)]);
  const source = createBackupInput();
  await source.files.writeText(source.files.getImagePath(SHOP_ID, IMAGE_FILE_NAME), 'picture');
  const input = await receiveBackup(await getBackupBytes(ledger, source));

  const { counts } = await inspectBackup(ledger, input);

  expect(counts).toMatchObject({
    documents: { totalCount: 1, missingCount: 0 },
    products: { totalCount: 1, missingCount: 0 },
    images: { totalCount: 1, missingCount: 1 },
  });
});

test.each(['', 'name,price\nTea,2'])('the text %j is not a backup', async text => {
  expect(await getRefusalCode(await createTestLedger(), strToU8(text))).toBe('backup.notBackup');
});

test('a newer format version is refused', async () => {
  const ledger = await createTestLedger();
  const bytes = await getBackupBytes(ledger);
  bytes[VERSION_BYTE_INDEX] = 2;

  expect(await getRefusalCode(ledger, bytes)).toBe('backup.newerVersion');
});

test('a file cut at any byte after the signature is refused as truncated', async () => {
  const ledger = await createTestLedger();
  const bytes = await getBackupBytes(ledger);
  const codes = new Set<string | null>();

  for (let length = 8; length < bytes.length; length++)
    codes.add(await getRefusalCode(ledger, bytes.subarray(0, length)));

  expect([...codes]).toEqual(['backup.truncated']);
});

test('a change to any one byte is refused', async () => {
  const ledger = await createTestLedger();
  const bytes = await getBackupBytes(ledger);
  const codes = new Set<string | null>();

  for (let changedIndex = 0; changedIndex < bytes.length; changedIndex++) {
    const changedBytes = bytes.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte));
    codes.add(await getRefusalCode(ledger, changedBytes));
  }

  expect([...codes].sort()).toEqual([
    'backup.damaged',
    'backup.newerVersion',
    'backup.notBackup',
    'backup.truncated',
  ]);
});

test('a file that lacks an entry is refused', async () => {
  const ledger = await createTestLedger();
  const bytes = await buildFile(ledger, { type: 'events', rows: [] }, 3);

  expect(await getRefusalCode(ledger, bytes)).toBe('backup.damaged');
});

test.each([
  [{}, null],
  [{ retailPrice: 1.5 }, 'backup.damaged'],
  [{ name: undefined }, 'backup.damaged'],
  [{ unknownColumn: 1 }, 'backup.damaged'],
  [{ imageFileName: '../shop.sqlite' }, 'backup.damaged'],
])('a product changed by %j gives the refusal %j', async (changes, expectedCode) => {
  const ledger = await createTestLedger();
  const product = await getRecord(ledger, 'products', (await createProduct(ledger)).id);
  const entry = { type: 'records', table: 'products', rows: [{ ...product, ...changes }] };

  expect(await getRefusalCode(ledger, await buildFile(ledger, entry))).toBe(expectedCode);
});

test.each([
  [{}, null],
  [{ total: 99 }, 'backup.damaged'],
  [{ payments: [] }, 'backup.damaged'],
  [{ businessDate: '2025-02-30' }, 'backup.damaged'],
  [{ type: 'gift' }, 'backup.damaged'],
])('a sale changed by %j gives the refusal %j', async (changes, expectedCode) => {
  const ledger = await createTestLedger();
  const sale = await postTrade(ledger, [buildLine(await createProduct(ledger), 1000, 100)]);
  const entry = { type: 'documents', rows: [{ ...sale, ...changes }] };

  expect(await getRefusalCode(ledger, await buildFile(ledger, entry))).toBe(expectedCode);
});

test.each([
  { type: 'image', fileName: '../shop.sqlite' },
  { type: 'records', table: 'outbox', rows: [] },
])('the entry %j is refused', async entry => {
  const ledger = await createTestLedger();

  expect(await getRefusalCode(ledger, await buildFile(ledger, entry))).toBe('backup.damaged');
});
