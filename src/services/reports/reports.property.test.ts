import fc from 'fast-check';
import { sumBy } from '../../domain/arithmetic';
import { shiftBusinessDate } from '../../domain/businessDate';
import { DEFAULT_STORE_ID } from '../../domain/masterRecords';
import { createTestLedger, TEST_TODAY } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { assertOverRandomMonths } from '../../../dev/testing/randomTrade';
import type { Ledger } from '../ledger';
import { listCashFlowByAccount } from './cashReport';
import type { Figure } from './figureSources';
import { listExpensesByCategory } from './listExpensesByCategory';
import { listFigureEntries } from './listFigureEntries';
import { listSalesByCustomer } from './listSalesByCustomer';
import { getPeriodTotals } from './periodTotals';
import { listProfitByProduct, listSalesByProduct, listStockMovements } from './productTotals';
import type { ReportScope } from './reportScope';
import { getClosingStockValue, getStockSummary } from './stockValueReport';
import { listTaxByRate } from './taxReport';

const PERIOD_FIGURE_TYPES = [
  'netSales',
  'netPurchases',
  'costOfGoods',
  'grossProfit',
  'stockLoss',
  'expenses',
  'income',
  'cashDifference',
] as const;

/** Ranges that start up to `dayCount` days ago and may end a few days after today. */
function createRangeArbitrary(dayCount: number) {
  const dayOffset = fc.noBias(fc.integer({ min: -dayCount, max: 3 }));
  return fc.tuple(dayOffset, dayOffset).map(offsets => ({
    from: shiftBusinessDate(TEST_TODAY, Math.min(...offsets)),
    to: shiftBusinessDate(TEST_TODAY, Math.max(...offsets)),
  }));
}

async function sumDocumentsBehind(
  ledger: Ledger,
  figure: Figure,
  scope: ReportScope,
): Promise<number> {
  let page = await listFigureEntries(ledger, figure, scope);
  const entries = [...page.entries];
  while (page.nextCursor) {
    page = await listFigureEntries(ledger, figure, scope, page.nextCursor);
    entries.push(...page.entries);
  }
  return sumBy(entries, entry => entry.amount);
}

/** Every figure of every report that opens documents, with the value that the report shows. */
async function listFigures(ledger: Ledger, scope: ReportScope): Promise<[Figure, number][]> {
  const figures: [Figure, number][] = [];
  const totals = await getPeriodTotals(ledger, scope);
  for (const type of PERIOD_FIGURE_TYPES) figures.push([{ type }, totals[type]]);
  for (const { productId, netSales } of await listSalesByProduct(ledger, scope)) {
    figures.push([{ type: 'productSales', productId }, netSales]);
  }
  for (const { productId, grossProfit } of await listProfitByProduct(ledger, scope)) {
    figures.push([{ type: 'productProfit', productId }, grossProfit]);
  }
  for (const { productId, unit, quantityIn, quantityOut } of await listStockMovements(
    ledger,
    scope,
  )) {
    figures.push([{ type: 'productMovement', productId, unit }, quantityIn - quantityOut]);
  }
  for (const { partyId, netSales } of await listSalesByCustomer(ledger, scope)) {
    figures.push([{ type: 'customerSales', partyId }, netSales]);
  }
  for (const { category, amount } of await listExpensesByCategory(ledger, scope)) {
    figures.push([{ type: 'categoryExpenses', category }, amount]);
  }
  for (const { side, taxRate, taxAmount } of await listTaxByRate(ledger, scope)) {
    figures.push([{ type: 'tax', side, taxRate }, taxAmount]);
  }
  for (const { id, netChange } of await listCashFlowByAccount(ledger, scope)) {
    figures.push([{ type: 'accountChange', fundAccountId: id }, netChange]);
  }
  return figures;
}

test('every figure equals the sum of the documents behind it', () =>
  assertOverRandomMonths(async ({ ledger }, generate) => {
    const { from } = generate(createRangeArbitrary, 45);
    const storeId = generate(fc.constantFrom<string | null>, null, DEFAULT_STORE_ID);
    const scope = { range: { from, to: shiftBusinessDate(from, 40) }, storeId };

    for (const [figure, value] of await listFigures(ledger, scope)) {
      expect([figure, await sumDocumentsBehind(ledger, figure, scope)]).toEqual([figure, value]);
    }
  }, 15));

test("a past day's stock value is the current one less the later entries' changes", () =>
  assertOverRandomMonths(async ({ ledger }, generate) => {
    const { from: date } = generate(createRangeArbitrary, 45);
    const laterEntries = await ledger.database
      .selectFrom('stockEntries')
      .select('valueChange')
      .where('businessDate', '>', date)
      .execute();
    const { stockValue } = await getStockSummary(ledger, { storeId: null });

    expect(await getClosingStockValue(ledger, date)).toBe(
      stockValue - sumBy(laterEntries, entry => entry.valueChange),
    );
  }, 10));

test('rollups give the exact sum over any range of three years', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  const sales = Array.from({ length: 150 }, (_, index) => ({
    businessDate: shiftBusinessDate(TEST_TODAY, 7 * (index - 149)),
    amount: 100 + index,
  }));
  for (const { businessDate, amount } of sales) {
    await postTrade(ledger, [buildLine(product, 1000, amount)], { businessDate });
  }

  const property = fc.asyncProperty(createRangeArbitrary(1100), async range => {
    const scope = { range, storeId: null };
    const salesInRange = sales.filter(
      sale => sale.businessDate >= range.from && sale.businessDate <= range.to,
    );
    const expectedSales = sumBy(salesInRange, sale => sale.amount);

    expect(sumBy(await listSalesByProduct(ledger, scope), row => row.netSales)).toBe(expectedSales);
    expect(sumBy(await listSalesByCustomer(ledger, scope), row => row.netSales)).toBe(
      expectedSales,
    );
  });
  await fc.assert(property, { seed: 20250314, numRuns: 200 });
});
