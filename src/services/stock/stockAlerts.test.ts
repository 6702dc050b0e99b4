import type { Product } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, createStore, postTrade } from '../../../dev/testing/factories';
import type { Ledger } from '../ledger';
import { claimUnnotifiedAlerts, countAlerts } from './stockAlerts';

function sellProduct(ledger: Ledger, product: Product, quantity: number) {
  return postTrade(ledger, [buildLine(product, quantity, 100)]);
}

/** Stock went from 6 to 4 against a minimum of 5, and the owner was notified. */
async function createNotifiedShop() {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { safeMin: 5000, openingQuantity: 6000 });
  await sellProduct(ledger, product, 2000);
  expect(await claimUnnotifiedAlerts(ledger)).toHaveLength(1);
  return { ledger, product };
}

test('stock going 6, 4, 9, 3 in one day notifies once', async () => {
  const { ledger, product } = await createNotifiedShop();
  await postTrade(ledger, [buildLine(product, 5000, 100)], { type: 'purchase' });
  await sellProduct(ledger, product, 6000);

  expect(await claimUnnotifiedAlerts(ledger)).toEqual([]);
});

test('a sale on the next day notifies again', async () => {
  const { ledger, product } = await createNotifiedShop();
  ledger.setCurrentTime('2025-03-15T09:00');
  await sellProduct(ledger, product, 1000);

  expect(await claimUnnotifiedAlerts(ledger)).toMatchObject([{ quantity: 3000, alertKind: 'low' }]);
});

test('an alert that merely stands does not notify on the next day', async () => {
  const { ledger } = await createNotifiedShop();
  ledger.setCurrentTime('2025-03-15T09:00');

  expect(await claimUnnotifiedAlerts(ledger)).toEqual([]);
});

test.each([
  ['owner', { lowCount: 1, highCount: 1 }],
  ['staff', { lowCount: 1, highCount: 0 }],
] as const)(
  "with an alert in each of two stores, the %s's counts are %j",
  async (role, expected) => {
    const ledger = await createTestLedger({ role });
    const otherStore = await createStore(ledger);
    await createProduct(ledger, { safeMin: 5000 });
    await createProduct(ledger, {
      safeMax: 5000,
      openingQuantity: 9000,
      openingStoreId: otherStore.id,
    });

    expect(await countAlerts(ledger)).toEqual(expected);
  },
);
