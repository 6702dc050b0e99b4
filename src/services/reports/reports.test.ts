import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { createTestLedger, TEST_TODAY } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createFundAccount,
  createParty,
  createProduct,
  createStore,
  postCount,
  postMoney,
  postReturn,
  postTrade,
} from '../../../dev/testing/factories';
import { voidDocument } from '../documents/voidDocument';
import { getReceivablesAgeing, listAgeingByCustomer } from './ageingReport';
import { getCashFlow } from './cashReport';
import { getTrend } from './getTrend';
import { listExpensesByCategory } from './listExpensesByCategory';
import { listProfitLines } from './listProfitLines';
import { listSalesByCustomer } from './listSalesByCustomer';
import { getPeriodTotals } from './periodTotals';
import { listProfitByProduct, listSalesByProduct, listStockMovements } from './productTotals';
import { getClosingStockValue, getStockSummary, listStockValues } from './stockValueReport';
import { getTaxSummary, listTaxByRate } from './taxReport';

const TODAY = { range: { from: TEST_TODAY, to: TEST_TODAY }, storeId: null };

/** A shop with 10 bolts in stock at a cost of 6.00. */
async function createShop() {
  const ledger = await createTestLedger();
  const bolt = await createProduct(ledger, {
    name: 'Bolt',
    openingQuantity: 10_000,
    openingUnitCost: 600,
  });
  return { ledger, bolt };
}

describe('sales', () => {
  it('deducts returns from the product', async () => {
    const { ledger, bolt } = await createShop();
    await postReturn(ledger, await postTrade(ledger, [buildLine(bolt, 3000, 1000)]), 1000);

    expect(await listSalesByProduct(ledger, TODAY)).toMatchObject([
      { name: 'Bolt', soldQuantity: 2000, netSales: 2000 },
    ]);
  });

  it('leaves out a void sale', async () => {
    const { ledger, bolt } = await createShop();
    const sale = await postTrade(ledger, [buildLine(bolt, 3000, 1000)]);
    await voidDocument(ledger, { documentId: sale.id });

    expect(await listSalesByCustomer(ledger, TODAY)).toEqual([]);
  });

  it('ranks walk-in sales among the customers', async () => {
    const { ledger, bolt } = await createShop();
    const customer = await createParty(ledger, { name: 'Ada' });
    await postTrade(ledger, [buildLine(bolt, 1000, 1000)]);
    await postTrade(ledger, [buildLine(bolt, 2000, 1000)], { partyId: customer.id });

    expect(await listSalesByCustomer(ledger, TODAY)).toEqual([
      { partyId: customer.id, name: 'Ada', saleCount: 1, netSales: 2000 },
      { partyId: null, name: null, saleCount: 1, netSales: 1000 },
    ]);
  });

  it('compares with the period before', async () => {
    const { ledger, bolt } = await createShop();
    await postTrade(ledger, [buildLine(bolt, 4000, 1000)], { businessDate: '2025-03-13' });
    await postTrade(ledger, [buildLine(bolt, 5000, 1000)]);

    expect((await getTrend(ledger, TODAY, 'day', 'netSales')).change).toBe(2500);
  });
});

describe('profit', () => {
  it('goes from net sales to net profit', async () => {
    const { ledger, bolt } = await createShop();
    await postTrade(ledger, [buildLine(bolt, 5000, 1000)]);
    await postCount(ledger, bolt, 4000);
    await postMoney(ledger, { type: 'expense', amount: 500 });
    await postMoney(ledger, { type: 'income', amount: 200 });

    expect(await listProfitLines(ledger, TODAY)).toEqual([
      { type: 'netSales', amount: 5000 },
      { type: 'costOfGoods', amount: -3000 },
      { type: 'grossProfit', amount: 2000 },
      { type: 'stockLoss', amount: -600 },
      { type: 'expenses', amount: -500 },
      { type: 'income', amount: 200 },
      { type: 'netProfit', amount: 1100 },
    ]);
  });

  it('stops at gross profit for staff without the funds permission', async () => {
    const ledger = await createTestLedger({ role: 'staff', permissions: ['reports'] });

    expect((await listProfitLines(ledger, TODAY)).at(-1)?.type).toBe('grossProfit');
  });

  it('states how much of the sales has no cost', async () => {
    const ledger = await createTestLedger();
    await postTrade(ledger, [buildLine(await createProduct(ledger), 2000, 1500)]);

    expect(await listProfitByProduct(ledger, TODAY)).toMatchObject([{ uncostedSales: 3000 }]);
  });

  it('groups expenses by category', async () => {
    const ledger = await createTestLedger();
    await postMoney(ledger, { type: 'expense', amount: 500, category: 'Rent' });
    await postMoney(ledger, { type: 'expense', amount: 300, category: 'Rent' });
    await postMoney(ledger, { type: 'expense', amount: 100 });

    expect(await listExpensesByCategory(ledger, TODAY)).toEqual([
      { category: 'Rent', documentCount: 2, amount: 800 },
      { category: null, documentCount: 1, amount: 100 },
    ]);
  });

  it('ignores the case of an expense category', async () => {
    const ledger = await createTestLedger();
    await postMoney(ledger, { type: 'expense', amount: 500, category: 'rent' });
    await postMoney(ledger, { type: 'expense', amount: 300, category: 'Rent' });

    expect(await listExpensesByCategory(ledger, TODAY)).toEqual([
      { category: 'Rent', documentCount: 2, amount: 800 },
    ]);
  });
});

describe('stock', () => {
  it('counts purchases in and sales out', async () => {
    const { ledger, bolt } = await createShop();
    await postTrade(ledger, [buildLine(bolt, 24_000, 600)], { type: 'purchase' });
    await postTrade(ledger, [buildLine(bolt, 5000, 1000)]);

    expect(await listStockMovements(ledger, TODAY)).toMatchObject([
      { quantityIn: 24_000, quantityOut: 5000 },
    ]);
  });

  it("leaves later movements out of a past day's value", async () => {
    const { ledger, bolt } = await createShop();
    await postTrade(ledger, [buildLine(bolt, 2000, 1000)], { businessDate: '2025-02-28' });
    await postTrade(ledger, [buildLine(bolt, 24_000, 700)], {
      type: 'purchase',
      businessDate: '2025-03-01',
    });
    await postTrade(ledger, [buildLine(bolt, 5000, 1000)]);

    expect(await getClosingStockValue(ledger, '2025-02-28')).toBe(4800);
  });

  it('sums a range of more than 500 years', async () => {
    const { ledger, bolt } = await createShop();
    await postTrade(ledger, [buildLine(bolt, 5000, 1000)]);
    const scope = { range: { from: '1500-01-01', to: TEST_TODAY }, storeId: null };

    expect(await listStockMovements(ledger, scope)).toMatchObject([{ quantityOut: 5000 }]);
  });

  it('values archived stock', async () => {
    const ledger = await createTestLedger();
    await createProduct(ledger, { openingQuantity: 2000, openingUnitCost: 600, isArchived: true });

    expect((await getStockSummary(ledger, TODAY)).stockValue).toBe(1200);
  });

  it("values one store's stock at the average over all stores", async () => {
    const { ledger, bolt } = await createShop();
    const { id: storeId } = await createStore(ledger);
    await postTrade(ledger, [buildLine(bolt, 10_000, 800)], { type: 'purchase', storeId });

    expect(await listStockValues(ledger, { storeId })).toMatchObject([{ stockValue: 7000 }]);
  });

  it('gives stock of unknown cost no value rather than zero', async () => {
    const ledger = await createTestLedger();
    await createProduct(ledger, { openingQuantity: 2000 });

    expect(await listStockValues(ledger, TODAY)).toMatchObject([{ stockValue: null }]);
  });
});

describe('ageing', () => {
  it('puts each unpaid sale in the bucket of its age', async () => {
    const { ledger, bolt } = await createShop();
    const { id: partyId } = await createParty(ledger);
    await postTrade(ledger, [buildLine(bolt, 1000, 4000)], { partyId, businessDate: '2025-02-11' });
    await postTrade(ledger, [buildLine(bolt, 1000, 1000)], { partyId, businessDate: '2025-02-12' });

    expect(await listAgeingByCustomer(ledger)).toMatchObject([
      { total: 5000, buckets: [1000, 4000, 0, 0], oldestDayCount: 31 },
    ]);
  });

  it('counts neither credit nor what the shop owes', async () => {
    const ledger = await createTestLedger();
    await createParty(ledger, { openingBalance: 700 });
    await createParty(ledger, { openingBalance: -300 });
    await createParty(ledger, { kind: 'supplier', openingBalance: 900 });

    expect(await getReceivablesAgeing(ledger)).toEqual({ total: 700, buckets: [700, 0, 0, 0] });
  });
});

test("cash flow leaves out transfers between the shop's accounts", async () => {
  const ledger = await createTestLedger();
  const bank = await createFundAccount(ledger);
  await postMoney(ledger, { type: 'income', amount: 5000 });
  await postMoney(ledger, {
    type: 'transfer',
    amount: 4000,
    fundAccountId: CASH_ACCOUNT_ID,
    destinationId: bank.id,
  });

  expect(await getCashFlow(ledger, TODAY)).toEqual({ moneyIn: 5000, moneyOut: 0, netChange: 5000 });
});

describe('tax', () => {
  it('lists sales by rate, net of tax', async () => {
    const { ledger, bolt } = await createShop();
    await postTrade(ledger, [
      { ...buildLine(bolt, 1000, 1200), taxRate: 2000 },
      { ...buildLine(bolt, 1000, 210), taxRate: 500 },
    ]);

    expect(await listTaxByRate(ledger, TODAY)).toEqual([
      { side: 'sales', taxRate: 2000, netAmount: 1000, taxAmount: 200 },
      { side: 'sales', taxRate: 500, netAmount: 200, taxAmount: 10 },
    ]);
  });

  it('deducts the tax paid on purchases', async () => {
    const { ledger, bolt } = await createShop();
    await postTrade(ledger, [{ ...buildLine(bolt, 1000, 1200), taxRate: 2000 }]);
    await postTrade(ledger, [{ ...buildLine(bolt, 1000, 720), taxRate: 2000 }], {
      type: 'purchase',
    });

    expect((await getTaxSummary(ledger, TODAY)).difference).toBe(80);
  });
});

test.each([
  getPeriodTotals,
  listSalesByProduct,
  listSalesByCustomer,
  getStockSummary,
  getReceivablesAgeing,
  listTaxByRate,
])('%p refuses staff without the reports permission', async readReport => {
  const ledger = await createTestLedger({ role: 'staff', permissions: ['funds'] });

  await expect(readReport(ledger, TODAY)).rejects.toThrow('ledger.permissionDenied');
});

test.each([getCashFlow, listExpensesByCategory])(
  '%p refuses staff without the funds permission',
  async readReport => {
    const ledger = await createTestLedger({ role: 'staff', permissions: ['reports'] });

    await expect(readReport(ledger, TODAY)).rejects.toThrow('ledger.permissionDenied');
  },
);
