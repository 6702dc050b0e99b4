import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { voidDocument } from '../documents/voidDocument';
import { updateRecord } from '../records/saveRecords';

let ledger;
let product;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger, { openingQuantity: 6000, safeMin: 5000 });
});

async function getAlertKind() {
  const level = await ledger.database.selectFrom('stockLevels').selectAll().executeTakeFirst();
  return level.alertKind;
}

test.each([
  [1000, null],
  [2000, 'low'],
])('with 6 in stock and a minimum of 5, a sale of %i gives alert %s', async (quantity, kind) => {
  await postTrade(ledger, [buildLine(product, quantity, 100)]);

  expect(await getAlertKind()).toBe(kind);
});

test('voiding the sale clears the alert', async () => {
  const sale = await postTrade(ledger, [buildLine(product, 2000, 100)]);

  await voidDocument(ledger, { documentId: sale.id });

  expect(await getAlertKind()).toBeNull();
});

test('lowering the maximum raises a high alert', async () => {
  await updateRecord(ledger, 'products', product.id, { safeMax: 5500 });

  expect(await getAlertKind()).toBe('high');
});

test('an archived product raises no alert', async () => {
  await updateRecord(ledger, 'products', product.id, { safeMin: 9000, isArchived: true });

  expect(await getAlertKind()).toBeNull();
});
