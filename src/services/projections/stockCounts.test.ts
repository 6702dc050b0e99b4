import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postCount, postTrade } from '../../../dev/testing/factories';
import { getStockQuantity } from '../balances';
import { reserveLedgerTime } from '../documents/ledgerClock';
import { storeDocuments } from '../documents/storeDocuments';
import { voidDocument } from '../documents/voidDocument';
import { saveRecords } from '../records/saveRecords';

let ledger;
let product;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger, { openingQuantity: 12_000 });
});

const sellUnits = (device, unitCount, fields) =>
  postTrade(device, [buildLine(product, unitCount * 1000, 100)], fields);
const pullDocument = (device, document) =>
  storeDocuments(device, { documents: [document], events: [] });

async function createSecondDevice(localTime) {
  const device = await createTestLedger({ seriesCode: 'B' });
  device.setCurrentTime(localTime);
  await saveRecords(device, 'products', [product]);
  return device;
}

async function getDifference(count) {
  const entry = await ledger.database
    .selectFrom('stockEntries')
    .select('quantityChange')
    .where('documentId', '=', count.id)
    .executeTakeFirstOrThrow();
  return entry.quantityChange;
}

async function countTenThenSellThree() {
  const countedLedgerTime = await reserveLedgerTime(ledger);
  await sellUnits(ledger, 3);
  return postCount(ledger, product, 10_000, countedLedgerTime);
}

test('a count applies at the time of counting, not of posting', async () => {
  const count = await countTenThenSellThree();

  expect(await getStockQuantity(ledger, product.id)).toBe(7000);
  expect(await getDifference(count)).toBe(-2000);
});

test('a late sale from before a count changes its difference, not the stock', async () => {
  const count = await countTenThenSellThree();

  await pullDocument(ledger, await sellUnits(await createSecondDevice('2025-03-14T11:00'), 2));

  expect(await getStockQuantity(ledger, product.id)).toBe(7000);
  expect(await getDifference(count)).toBe(0);
});

test('two devices that both count 10 leave 10', async () => {
  await postCount(ledger, product, 10_000);
  const device = await createSecondDevice('2025-03-14T12:05');

  await pullDocument(ledger, await postCount(device, product, 10_000));

  expect(await getStockQuantity(ledger, product.id)).toBe(10_000);
});

test('voiding a count replays the ledger without it', async () => {
  const count = await countTenThenSellThree();

  await voidDocument(ledger, { documentId: count.id });

  expect(await getStockQuantity(ledger, product.id)).toBe(9000);
});

test('voiding a sale from before a count leaves the stock alone', async () => {
  const sale = await sellUnits(ledger, 2);
  await postCount(ledger, product, 10_000);

  await voidDocument(ledger, { documentId: sale.id });

  expect(await getStockQuantity(ledger, product.id)).toBe(10_000);
});

test('correcting a sale from before a count leaves the stock alone', async () => {
  const sale = await sellUnits(ledger, 2);
  await postCount(ledger, product, 10_000);

  await sellUnits(ledger, 1, { replacedDocumentId: sale.id });

  expect(await getStockQuantity(ledger, product.id)).toBe(10_000);
});

test('a slow clock does not hide a sale behind a pulled count', async () => {
  const slowDevice = await createSecondDevice('2025-03-14T11:50');
  await pullDocument(slowDevice, await postCount(ledger, product, 10_000));

  await sellUnits(slowDevice, 3);

  expect(await getStockQuantity(slowDevice, product.id)).toBe(7000);
});

test("a sale backdated to yesterday falls before today's count", async () => {
  await postCount(ledger, product, 10_000);

  await sellUnits(ledger, 3, { businessDate: '2025-03-13' });

  expect(await getStockQuantity(ledger, product.id)).toBe(10_000);
});
