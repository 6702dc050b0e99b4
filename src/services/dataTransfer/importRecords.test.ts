import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { expectAtomicWrite } from '../../../dev/testing/expectAtomicWrite';
import { buildLine, createParty, createProduct, postTrade } from '../../../dev/testing/factories';
import {
  importText,
  listProblemCodes,
  parseFile,
  readFixture,
} from '../../../dev/testing/importSteps';
import { importRecords } from './importRecords';
import { listStoredParties, listStoredProducts } from './storedRecords';

test('imported stock is opening stock, valued at the cost', async () => {
  const ledger = await createTestLedger();
  await importText(ledger, 'Name,Cost,Stock\nTea,1.20,10');
  const stocks = await ledger.database.selectFrom('productStocks').selectAll().execute();
  expect(stocks).toMatchObject([{ quantity: 10_000, stockValue: 1200 }]);
});

test.each(['loyverse.csv', 'square.csv', 'shopify.csv', 'wooCommerce.csv', 'spreadsheet.csv'])(
  'importing %s again changes nothing',
  async fileName => {
    const ledger = await createTestLedger();
    const { createdCount } = await importText(ledger, readFixture(fileName));
    expect(await importText(ledger, readFixture(fileName))).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: createdCount,
    });
  },
);

test('an absent column, a blank cell and a bad cell erase nothing', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Tea', barcode: '123', purchasePrice: 100, safeMin: 5000 });
  await importText(ledger, 'Name,Price,Cost,Minimum\ntea,3,,few');
  expect(await listStoredProducts(ledger)).toMatchObject([
    { barcode: '123', retailPrice: 300, purchasePrice: 100, safeMin: 5000 },
  ]);
});

test('products of one name stay apart when the rows are reordered', async () => {
  const ledger = await createTestLedger();
  await importText(ledger, 'Name,Category,Price\nSalmon,Maki,4\nSalmon,Sushi,2');
  await importText(ledger, 'Name,Category,Price\nSalmon,Sushi,3\nSalmon,Maki,5');
  expect(await listStoredProducts(ledger)).toMatchObject([
    { retailPrice: 500 },
    { retailPrice: 300 },
  ]);
});

test('a product of the same name and another item code is a new product', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Pen', sku: 'A' });
  expect(await importText(ledger, 'Name,SKU\nPen,B')).toMatchObject({ createdCount: 1 });
});

test('a repeated barcode stays with its first product, and is listed', async () => {
  const ledger = await createTestLedger();
  const { problems } = await importText(
    ledger,
    'Name,Barcode\nTea,036000291452\nJam,0036000291452',
  );
  expect(problems).toEqual([{ rowNumber: 3, code: 'duplicateBarcode', name: 'Jam', value: 'Tea' }]);
  expect(await listStoredProducts(ledger)).toMatchObject([
    { barcode: '036000291452' },
    { barcode: null },
  ]);
});

test('a repeated barcode does not merge its products on the next import', async () => {
  const ledger = await createTestLedger();
  await importText(ledger, 'Name,Barcode\nTea,1\nJam,1');
  await importText(ledger, 'Name,Barcode,Price\nJam,1,4');
  expect(await listStoredProducts(ledger)).toMatchObject([
    { name: 'Tea', barcode: '1', retailPrice: null },
    { name: 'Jam', barcode: null, retailPrice: 400 },
  ]);
});

test('a new name for a known barcode renames the product, and is listed', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Tea', barcode: '123' });
  const { problems } = await importText(ledger, 'Name,Barcode\nGreen tea,123');
  expect(listProblemCodes(problems)).toEqual(['2:renamed']);
  expect(await listStoredProducts(ledger)).toMatchObject([{ name: 'Green tea' }]);
});

test('a barcode whose leading zeros a spreadsheet dropped still matches and keeps them', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Tea', barcode: '036000291452' });
  await importText(ledger, 'Name,Barcode,Price\nTea,36000291452,2');
  expect(await listStoredProducts(ledger)).toMatchObject([
    { barcode: '036000291452', retailPrice: 200 },
  ]);
});

test('the stock of a product that has documents is kept, and listed', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { name: 'Tea', openingQuantity: 10_000 });
  const customer = await createParty(ledger);
  await postTrade(ledger, [buildLine(product, 3000, 100)], { partyId: customer.id });
  const { problems } = await importText(ledger, 'Name,Stock\nTea,50');
  expect(listProblemCodes(problems)).toEqual(['2:stockLocked']);
  expect(await listStoredProducts(ledger)).toMatchObject([{ quantity: 7000 }]);
});

test('a safe maximum below the minimum is left out, and listed', async () => {
  const ledger = await createTestLedger();
  const { problems } = await importText(ledger, 'Name,Minimum,Maximum\nTea,5,2');
  expect(listProblemCodes(problems)).toEqual(['2:invalidSafeRange']);
  expect(await listStoredProducts(ledger)).toMatchObject([{ safeMin: null, safeMax: null }]);
});

test('an imported balance is the opening balance', async () => {
  const ledger = await createTestLedger();
  await importText(ledger, 'Name,Balance\nAna,120.50\nBo,(5)', 'suppliers');
  expect(await listStoredParties(ledger, 'supplier')).toMatchObject([
    { balance: 12_050 },
    { balance: -500 },
  ]);
});

test('the balance of a customer who has documents is kept, and listed', async () => {
  const ledger = await createTestLedger();
  const customer = await createParty(ledger, { name: 'Ana' });
  await postTrade(ledger, [buildLine(await createProduct(ledger), 1000, 700)], {
    partyId: customer.id,
  });
  const { problems } = await importText(ledger, 'Name,Balance\nAna,90', 'customers');
  expect(listProblemCodes(problems)).toEqual(['2:balanceLocked']);
  expect(await listStoredParties(ledger, 'customer')).toMatchObject([{ balance: 700 }]);
});

test('contacts who share only a name or only a phone stay apart', async () => {
  const ledger = await createTestLedger();
  await createParty(ledger, { name: 'Ana', phone: '+34 600 111 222' });
  const text = 'Name,Phone\nAna,600 999 888\nLuis,600 111 222\nAna,600 111 222';
  expect(await importText(ledger, text, 'customers')).toMatchObject({
    createdCount: 2,
    updatedCount: 1,
  });
});

test('progress is reported after each chunk', async () => {
  const rows = await parseFile(`Name\n${'Tea\n'.repeat(1000)}`, 'products');
  const onProgress = jest.fn();
  await importRecords(await createTestLedger(), { rows, onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('staff without the settings permission cannot import', async () => {
  const ledger = await createTestLedger();
  const staffLedger = { ...ledger, actor: { ...ledger.actor, role: 'staff' as const } };
  await expect(importText(staffLedger, 'Name\nTea')).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });
});

test.each([
  ['products', 'Name,Category,Stock,Level price: VIP\nTea,Drinks,4,2'],
  ['customers', 'Name,Balance,Price level\nAna,5,VIP'],
] as const)('importing %s is atomic', (kind, text) =>
  expectAtomicWrite(async ledger => () => importText(ledger, text, kind)),
);
