import { DEFAULT_STORE_ID, type Product } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { reserveLedgerTime } from '../documents/ledgerClock';
import type { Ledger } from '../ledger';
import { reviewStocktake } from './reviewStocktake';

async function countProduct(ledger: Ledger, product: Product, quantity: number) {
  return { productId: product.id, quantity, countedLedgerTime: await reserveLedgerTime(ledger) };
}

test('a sale after the count does not change its difference', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { openingQuantity: 12_000, openingUnitCost: 620 });
  const line = await countProduct(ledger, product, 10_000);
  await postTrade(ledger, [buildLine(product, 3000, 1000)]);

  const { lines } = await reviewStocktake(ledger, DEFAULT_STORE_ID, [line]);

  expect(lines).toMatchObject([
    { expectedQuantity: 12_000, difference: -2000, valueChange: -1240 },
  ]);
});

test('a sale before the count lowers the expected quantity', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { openingQuantity: 12_000 });
  await postTrade(ledger, [buildLine(product, 2000, 1000)]);

  const { lines } = await reviewStocktake(ledger, DEFAULT_STORE_ID, [
    await countProduct(ledger, product, 10_000),
  ]);

  expect(lines).toMatchObject([{ expectedQuantity: 10_000, difference: 0 }]);
});

test('a product with no cost has an unknown value, not zero', async () => {
  const ledger = await createTestLedger();
  const line = await countProduct(ledger, await createProduct(ledger), 1000);

  expect((await reviewStocktake(ledger, DEFAULT_STORE_ID, [line])).lines).toMatchObject([
    { valueChange: null },
  ]);
});

test('a deleted product is left out', async () => {
  const ledger = await createTestLedger();
  const line = await countProduct(ledger, await createProduct(ledger, { isDeleted: true }), 1000);

  expect(await reviewStocktake(ledger, DEFAULT_STORE_ID, [line])).toEqual({
    lines: [],
    uncountedCount: 0,
  });
});
