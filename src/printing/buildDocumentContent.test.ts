import { voidDocument } from '../services/documents/voidDocument';
import { getPrintableDocument } from '../services/printing/getPrintableDocument';
import { updateShopSettings } from '../services/shop/shopSettings';
import { createTestLedger, type TestLedger } from '../../dev/testing/createTestLedger';
import {
  buildLine,
  createFundAccount,
  createParty,
  createProduct,
  payCash,
  postCount,
  postMoney,
  postTrade,
} from '../../dev/testing/factories';
import { englishWording } from '../../dev/testing/printFactories';
import { buildDocumentContent } from './buildDocumentContent';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

async function getContent({ id }: { id: string }) {
  return buildDocumentContent(await getPrintableDocument(ledger, id), englishWording);
}

async function getTotals(document: { id: string }): Promise<string[]> {
  return (await getContent(document)).totals.map(({ label, value }) => `${label} ${value}`);
}

async function buildLines(unitPrice: number) {
  return [
    buildLine(await createProduct(ledger, { name: 'Hex bolt M8', unit: 'box' }), 2000, unitPrice),
  ];
}

test('a sale lists each line with quantity, price and amount', async () => {
  const { table } = await getContent(await postTrade(ledger, await buildLines(1500)));
  expect(table?.rows).toEqual([['Hex bolt M8', '2 boxes', '$15.00', '$30.00']]);
});

test('a part-paid sale shows its discount and what goes on account', async () => {
  const sale = await postTrade(ledger, await buildLines(4760), {
    partyId: (await createParty(ledger)).id,
    discount: { kind: 'amount', amount: 520 },
    payments: payCash(4000),
  });
  expect(await getTotals(sale)).toEqual([
    'Subtotal $95.20',
    'Discount −$5.20',
    'Total $90.00',
    'Cash $40.00',
    'On account $50.00',
  ]);
});

test('change is the cash handed over less the cash part of a split payment', async () => {
  const bank = await createFundAccount(ledger);
  const payments = [{ fundAccountId: bank.id, amount: 2300 }, ...payCash(700)];
  const sale = await postTrade(ledger, await buildLines(1500), { payments, cashAmount: 2000 });
  expect((await getTotals(sale)).slice(-2)).toEqual(['Cash received $20.00', 'Change $13.00']);
});

test.each([
  [true, 1200, ['Total $12.00', 'Includes tax 20% $2.00', 'Cash $12.00']],
  [false, 1440, ['Subtotal $12.00', 'Tax 20% $2.40', 'Total $14.40', 'Cash $14.40']],
])('tax with isTaxInclusive=%p is shown by rate', async (isTaxInclusive, total, expected) => {
  await updateShopSettings(ledger, { isTaxEnabled: true, isTaxInclusive, defaultTaxRate: 2000 });
  expect(
    await getTotals(await postTrade(ledger, await buildLines(600), { payments: payCash(total) })),
  ).toEqual(expected);
});

test('an order puts nothing on account', async () => {
  const order = await postTrade(ledger, await buildLines(1500), {
    type: 'order',
    partyId: (await createParty(ledger)).id,
  });
  expect(await getTotals(order)).toEqual(['Total $30.00']);
});

test('a void document is stamped', async () => {
  const sale = await postTrade(ledger, await buildLines(1500));
  await voidDocument(ledger, { documentId: sale.id });
  expect((await getContent(sale)).stamp).toBe('Void');
});

test('a stocktake shows the count and its difference', async () => {
  const product = await createProduct(ledger, { name: 'Rice', openingQuantity: 12_000 });
  const { table } = await getContent(await postCount(ledger, product, 10_000));
  expect(table?.rows).toEqual([['Rice', '10 pieces', '−2']]);
});

test('a cash count shows expected, counted and difference', async () => {
  await postMoney(ledger, { type: 'income', amount: 10_000 });
  const count = await postMoney(ledger, { type: 'cashCount', amount: 9500 });
  expect(await getTotals(count)).toEqual([
    'Expected $100.00',
    'Counted $95.00',
    'Difference −$5.00',
  ]);
});

test('a backdated document shows no time of day', async () => {
  const sale = await postTrade(ledger, await buildLines(1500), { businessDate: '2025-03-01' });
  expect((await getContent(sale)).details[0]).toEqual({ label: 'Date', value: 'Mar 1, 2025' });
});
