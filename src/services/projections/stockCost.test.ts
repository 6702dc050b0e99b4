import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, payCash, postTrade } from '../../../dev/testing/factories';
import { getProductStock, sumDailyTotals } from '../../../dev/testing/ledgerFigures';
import { updateRecord } from '../records/saveRecords';

/** Posts `[type, quantity, unitPrice]` rows, in whole units, for one product. */
async function tradeProduct(rows, productFields = {}) {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, productFields);
  for (const [type, quantity, unitPrice] of rows) {
    await postTrade(ledger, [buildLine(product, quantity * 1000, unitPrice * 100)], { type });
  }
  return { ledger, product, stock: await getProductStock(ledger, product.id) };
}

test('three sales of 0.1 from 0.3 leave exactly zero', async () => {
  const rows = Array(3).fill(['sale', 0.1, 1]);

  expect((await tradeProduct(rows, { openingQuantity: 300 })).stock.quantity).toBe(0);
});

test('opening stock without a cost takes the cost of the first purchase', async () => {
  const { ledger, stock } = await tradeProduct([['purchase', 10, 10]], {
    openingQuantity: 100_000,
  });

  expect(stock).toMatchObject({ averageCost: 1000, stockValue: 110_000 });
  expect(await sumDailyTotals(ledger, 'costOfGoods')).toBe(0);
});

test('a first purchase gives earlier sales their cost', async () => {
  const { ledger, stock } = await tradeProduct([
    ['sale', 10, 9],
    ['purchase', 24, 6],
  ]);

  expect(stock).toMatchObject({ quantity: 14_000, stockValue: 8400 });
  expect(await sumDailyTotals(ledger, 'costOfGoods')).toBe(6000);
});

test('a purchase into negative stock sets the average to its own cost', async () => {
  const rows = [
    ['sale', 10, 20],
    ['purchase', 5, 10],
  ];

  const { stock } = await tradeProduct(rows, { openingUnitCost: 400 });

  expect(stock).toMatchObject({ quantity: -5000, averageCost: 1000 });
});

test('a purchase return leaves at the average cost', async () => {
  const { stock } = await tradeProduct([
    ['purchase', 10, 100],
    ['purchase', 100, 10],
    ['sale', 100, 20],
    ['purchaseReturn', 8, 100],
  ]);

  expect(stock).toMatchObject({ quantity: 2000, stockValue: 3636 });
});

test('a stock value of exactly half a cent rounds away from zero', async () => {
  const { ledger, product } = await tradeProduct([]);
  const line = { ...buildLine(product, 1000, 101), packFactor: 6000 };
  await postTrade(ledger, [line], { type: 'purchase' });

  await postTrade(ledger, [buildLine(product, 3000, 100)]);

  expect((await getProductStock(ledger, product.id)).stockValue).toBe(51);
});

test('sales without any cost are reported as uncosted', async () => {
  const { ledger } = await tradeProduct([['sale', 2, 15]]);

  expect(await sumDailyTotals(ledger, 'uncostedSales')).toBe(3000);
});

test('entering a purchase price gives earlier sales their cost', async () => {
  const { ledger, product } = await tradeProduct([['sale', 2, 15]]);

  await updateRecord(ledger, 'products', product.id, { purchasePrice: 900 });

  expect(await sumDailyTotals(ledger, 'costOfGoods')).toBe(1800);
  expect(await sumDailyTotals(ledger, 'uncostedSales')).toBe(0);
});

test('the average is taken after the purchase discount', async () => {
  const { ledger, product } = await tradeProduct([]);

  await postTrade(ledger, [buildLine(product, 10_000, 1000)], {
    type: 'purchase',
    discount: { kind: 'amount', amount: 2000 },
    payments: payCash(8000),
  });

  expect((await getProductStock(ledger, product.id)).averageCost).toBe(800);
});

describe('10 cartons of 144 at 31.00', () => {
  async function buyCartons() {
    const { ledger, product } = await tradeProduct([]);
    const line = { ...buildLine(product, 10_000, 3100), unit: 'carton', packFactor: 144_000 };
    await postTrade(ledger, [line], { type: 'purchase' });
    return { ledger, product };
  }

  test('add 1,440 worth 310.00', async () => {
    const { ledger, product } = await buyCartons();

    const stock = await getProductStock(ledger, product.id);

    expect(stock).toMatchObject({ quantity: 1_440_000, stockValue: 31_000 });
  });

  test('leave no value once they are sold', async () => {
    const { ledger, product } = await buyCartons();

    for (const quantity of [7000, 433_000, 1_000_000]) {
      await postTrade(ledger, [buildLine(product, quantity, 50)]);
    }

    expect((await getProductStock(ledger, product.id)).stockValue).toBe(0);
    expect(await sumDailyTotals(ledger, 'costOfGoods')).toBe(31_000);
  });
});
