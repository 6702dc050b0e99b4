import { createTestLedger, TEST_TODAY } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postReturn, postTrade } from '../../../dev/testing/factories';
import { listFigureEntries } from './listFigureEntries';

const TODAY = { range: { from: TEST_TODAY, to: TEST_TODAY }, storeId: null };

test('the running total ends at the figure, newest first', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  const sale = await postTrade(ledger, [buildLine(product, 3000, 1000)]);
  await postReturn(ledger, sale, 1000);

  const { entries } = await listFigureEntries(ledger, { type: 'netSales' }, TODAY);

  expect(entries).toMatchObject([
    { document: { number: 'SR-20250314-001' }, amount: -1000, runningTotal: 2000 },
    { document: { number: 'SO-20250314-001' }, amount: 3000, runningTotal: 3000 },
  ]);
});

test("a product's figure takes only its own lines of a document", async () => {
  const ledger = await createTestLedger();
  const [bolt, nut] = [await createProduct(ledger), await createProduct(ledger)];
  await postTrade(ledger, [
    buildLine(bolt, 1000, 700),
    buildLine(nut, 1000, 50),
    buildLine(bolt, 1000, 600),
  ]);

  const { entries } = await listFigureEntries(
    ledger,
    { type: 'productSales', productId: bolt.id },
    TODAY,
  );

  expect(entries).toMatchObject([{ amount: 1300 }]);
});

test('the running total continues on the next page', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  for (let index = 0; index < 42; index++) await postTrade(ledger, [buildLine(product, 1000, 100)]);

  const { nextCursor } = await listFigureEntries(ledger, { type: 'netSales' }, TODAY);
  const lastPage = await listFigureEntries(ledger, { type: 'netSales' }, TODAY, nextCursor);

  expect(lastPage).toMatchObject({
    entries: [{ runningTotal: 200 }, { runningTotal: 100 }],
    nextCursor: null,
  });
});

test('expenses need the funds permission', async () => {
  const ledger = await createTestLedger({ role: 'staff', permissions: ['reports'] });

  await expect(listFigureEntries(ledger, { type: 'expenses' }, TODAY)).rejects.toThrow(
    'ledger.permissionDenied',
  );
});
