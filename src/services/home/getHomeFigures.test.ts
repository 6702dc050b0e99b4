import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createMember,
  createParty,
  createProduct,
} from '../../../dev/testing/factories';
import { postMoney, postReturn, postTrade } from '../../../dev/testing/factories';
import { voidDocument } from '../documents/voidDocument';
import { getHomeFigures } from './getHomeFigures';

let ledger;
let product;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger, { purchasePrice: 600 });
});

const sellUnits = (unitCount, fields) =>
  postTrade(ledger, [buildLine(product, unitCount * 1000, 1000)], fields);

test("today's sales are sales less returns, without voids, receipts or top-ups", async () => {
  await postReturn(ledger, await sellUnits(3), 1000);
  await voidDocument(ledger, { documentId: (await sellUnits(5)).id });
  await postMoney(ledger, {
    type: 'receipt',
    amount: 900,
    partyId: (await createParty(ledger)).id,
  });
  await postMoney(ledger, {
    type: 'topUp',
    amount: 700,
    memberId: (await createMember(ledger)).id,
  });

  expect(await getHomeFigures(ledger)).toMatchObject({ netSales: 2000, grossProfit: 800 });
});

test('profit is unknown while a sale has no cost', async () => {
  await postTrade(ledger, [buildLine(await createProduct(ledger), 1000, 500)]);

  expect((await getHomeFigures(ledger)).grossProfit).toBeNull();
});

test('the change compares today with the same weekday of last week', async () => {
  await sellUnits(4, { businessDate: '2025-03-07' });
  await sellUnits(5);

  expect((await getHomeFigures(ledger)).weeklyChange).toBe(2500);
});

test("a customer's credit is not netted against the receivable", async () => {
  await createParty(ledger, { openingBalance: 5000 });
  await createParty(ledger, { openingBalance: -2000 });

  expect((await getHomeFigures(ledger)).receivable).toEqual({ total: 5000, partyCount: 1 });
});
