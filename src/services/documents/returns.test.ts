import { sumValues } from '../../domain/arithmetic';
import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createMember,
  createParty,
  createProduct,
} from '../../../dev/testing/factories';
import { payCash, postMoney, postReturn, postTrade } from '../../../dev/testing/factories';
import { sumDailyTotals } from '../../../dev/testing/ledgerFigures';
import { getMemberBalance } from '../balances';
import { postDocument } from './postDocument';

let ledger;
let product;
let partyId;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger);
  partyId = (await createParty(ledger)).id;
});

/** Sells `[quantity, unitPrice]` rows on credit, less `discountAmount`. */
function postSale(rows, discountAmount = 0, fields = {}) {
  const lines = rows.map(([quantity, unitPrice]) => buildLine(product, quantity, unitPrice));
  const discount = { kind: 'amount', amount: discountAmount };
  return postTrade(ledger, lines, { partyId, discount, ...fields });
}

/** Posts one return per `[quantity, originalLineIndex]` row and returns their totals. */
async function postReturns(sale, rows) {
  const totals = [];
  for (const row of rows) totals.push((await postReturn(ledger, sale, ...row)).total);
  return totals;
}

test('100 units sold for 1.50 and returned singly refund 1.50', async () => {
  const sale = await postSale([[100_000, 2]], 50);

  const refunds = await postReturns(sale, Array(100).fill([1000]));

  expect(sumValues(refunds)).toBe(150);
  expect(Math.min(...refunds)).toBe(1);
});

test('a whole return refunds the discounted total', async () => {
  expect(await postReturns(await postSale([[1000, 11_250]], 445), [[1000]])).toEqual([10_805]);
});

test('partial returns share the discount by quantity', async () => {
  const sale = await postSale([[10_000, 80_000]], 600_000);

  expect(await postReturns(sale, [[9000], [1000]])).toEqual([180_000, 20_000]);
});

test('each line refunds its own share of the discount', async () => {
  const sale = await postSale(
    [
      [1000, 20_000],
      [1000, 15_000],
      [1000, 20_000],
    ],
    7000,
  );

  const refunds = await postReturns(sale, [
    [1000, 0],
    [1000, 1],
    [1000, 2],
  ]);

  expect(refunds).toEqual([17_454, 13_091, 17_455]);
});

test('returning everything in parts leaves no net sales under exclusive tax', async () => {
  const line = { ...buildLine(product, 3000, 333), taxRate: 1750 };
  const sale = await postTrade(ledger, [line], { partyId, isTaxInclusive: false });

  const refunds = await postReturns(sale, [[1000], [1000], [1000]]);

  expect(refunds).toEqual([391, 392, 391]);
  expect(await sumDailyTotals(ledger, 'netSales')).toBe(0);
});

test('a return cannot exceed what is left of the original', async () => {
  const sale = await postSale([[2000, 100]]);
  await postReturn(ledger, sale, 1500);

  await expect(postReturn(ledger, sale, 1000)).rejects.toMatchObject({
    code: 'ledger.returnExceedsOriginal',
  });
});

test('a return cannot be dated before its original', async () => {
  const sale = await postSale([[1000, 100]]);

  const posting = postDocument(ledger, {
    id: createId(),
    type: 'saleReturn',
    referenceDocumentId: sale.id,
    returnedLines: [{ originalLineIndex: 0, quantity: 1000 }],
    businessDate: '2025-03-13',
  });

  await expect(posting).rejects.toMatchObject({ code: 'ledger.returnBeforeOriginal' });
});

test('a return first clears what is still owed', async () => {
  const sale = await postSale([[10_000, 1000]], 0, { payments: payCash(7000) });

  expect((await postReturn(ledger, sale, 5000)).payments).toEqual(payCash(2000));
});

test('a refund goes to stored value first', async () => {
  const memberId = (await createMember(ledger)).id;
  await postMoney(ledger, { type: 'topUp', amount: 3000, memberId });
  const payments = [...payCash(7000), { fundAccountId: null, amount: 3000 }];
  const sale = await postSale([[10_000, 1000]], 0, { memberId, payments });

  expect((await postReturn(ledger, sale, 5000)).payments).toEqual([
    { fundAccountId: null, amount: 3000 },
    { fundAccountId: CASH_ACCOUNT_ID, amount: 2000 },
  ]);
});

test('a return takes back its points', async () => {
  const memberId = (await createMember(ledger)).id;
  const sale = await postSale([[10_000, 10_000]], 0, { memberId });

  await postReturn(ledger, sale, 1000);

  expect((await getMemberBalance(ledger, memberId)).points).toBe(900);
});
