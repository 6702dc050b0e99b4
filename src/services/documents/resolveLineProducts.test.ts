import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { updateRecord } from '../records/saveRecords';

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function buildFreeTextLine(name) {
  return { productId: null, name, unit: 'box', quantity: 2000, unitPrice: 1500 };
}

const listProducts = () => ledger.database.selectFrom('products').selectAll().execute();

test('a new name on a sale creates a product at that retail price', async () => {
  await postTrade(ledger, [buildFreeTextLine(' Hex bolt M8 ')]);

  expect(await listProducts()).toMatchObject([
    { name: 'Hex bolt M8', unit: 'box', retailPrice: 1500, wholesalePrice: null },
  ]);
});

test('a new name on a purchase sets the purchase price only', async () => {
  await postTrade(ledger, [buildFreeTextLine('Hex bolt M8')], { type: 'purchase' });

  expect(await listProducts()).toMatchObject([{ retailPrice: null, purchasePrice: 1500 }]);
});

test('a name that differs in case and spacing reuses the product', async () => {
  const product = await createProduct(ledger, { name: 'Hex bolt M8', unit: 'Box' });

  const sale = await postTrade(ledger, [buildFreeTextLine('hex bolt  m8')]);

  expect(sale.lines[0].productId).toBe(product.id);
});

test('two identical new lines make one product', async () => {
  await postTrade(ledger, [buildFreeTextLine('Bolt'), buildFreeTextLine('Bolt')]);

  expect(await listProducts()).toHaveLength(1);
});

test('boxes are not counted as pieces of the product with that name', async () => {
  await createProduct(ledger, { name: 'Bolt', unit: 'piece' });

  await expect(postTrade(ledger, [buildFreeTextLine('Bolt')])).rejects.toMatchObject({
    code: 'ledger.unitMismatch',
  });
});

test('two new lines with one name and different units are refused', async () => {
  const lines = [buildFreeTextLine('Bolt'), { ...buildFreeTextLine('Bolt'), unit: 'piece' }];

  await expect(postTrade(ledger, lines)).rejects.toMatchObject({ code: 'ledger.unitMismatch' });
});

test('a name that several products have is refused', async () => {
  await createProduct(ledger, { name: 'Bolt' });
  await createProduct(ledger, { name: 'BOLT' });

  await expect(postTrade(ledger, [buildFreeTextLine('bolt')])).rejects.toMatchObject({
    code: 'ledger.ambiguousProduct',
  });
});

test('a matching product without a barcode takes the scanned one', async () => {
  await createProduct(ledger, { name: 'Bolt', unit: 'box' });

  await postTrade(ledger, [{ ...buildFreeTextLine('Bolt'), barcode: '00123' }]);

  expect(await listProducts()).toMatchObject([{ barcode: '00123' }]);
});

test('a product deleted while it was in a draft is restored', async () => {
  const product = await createProduct(ledger);
  await updateRecord(ledger, 'products', product.id, { isDeleted: true });

  await postTrade(ledger, [buildLine(product, 1000, 100)]);

  expect(await listProducts()).toMatchObject([{ isDeleted: false }]);
});
