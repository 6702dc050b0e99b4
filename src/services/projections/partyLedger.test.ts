import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createParty,
  createProduct,
  postMoney,
  postTrade,
} from '../../../dev/testing/factories';
import { getOutstanding } from '../../../dev/testing/ledgerFigures';
import { getPartyBalance } from '../balances';
import { voidDocument } from '../documents/voidDocument';
import { updateRecord } from '../records/saveRecords';

let ledger;
let product;
let partyId;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger);
  partyId = (await createParty(ledger)).id;
});

const sellOnCredit = amount => postTrade(ledger, [buildLine(product, 1000, amount)], { partyId });
const postReceipt = (amount, referenceDocumentId) =>
  postMoney(ledger, { type: 'receipt', amount, partyId, referenceDocumentId });
const listOutstanding = items => Promise.all(items.map(({ id }) => getOutstanding(ledger, id)));

test('a receipt settles the oldest document first', async () => {
  const sales = [await sellOnCredit(10_000), await sellOnCredit(5000)];

  await postReceipt(6000);

  expect(await listOutstanding(sales)).toEqual([4000, 5000]);
});

test('a receipt settles the document that it names, then the oldest', async () => {
  const sales = [await sellOnCredit(10_000), await sellOnCredit(5000)];

  await postReceipt(6000, sales[1].id);

  expect(await listOutstanding(sales)).toEqual([9000, 0]);
});

test('the opening balance is settled before any document', async () => {
  await updateRecord(ledger, 'parties', partyId, { openingBalance: 8000 });
  const sale = await sellOnCredit(5000);

  await postReceipt(6000);

  expect(await listOutstanding([{ id: partyId }, sale])).toEqual([2000, 5000]);
});

test('the next document uses an excess credit', async () => {
  await postReceipt(6000);

  expect(await listOutstanding([await sellOnCredit(10_000)])).toEqual([4000]);
});

test('a refund to a customer is an open item', async () => {
  const refund = await postMoney(ledger, { type: 'payment', amount: 2000, partyId });

  expect(await listOutstanding([refund])).toEqual([2000]);
});

test('allocation reaches past the first page of charges', async () => {
  const sales = [];
  for (let index = 0; index < 20; index++) sales.push(await sellOnCredit(100));

  await postReceipt(150);

  expect(await listOutstanding(sales)).toEqual([0, 50, ...Array(18).fill(100)]);
});

test('voiding a credit sale leaves a later receipt as credit', async () => {
  const sale = await sellOnCredit(10_000);
  await postReceipt(6000);

  await voidDocument(ledger, { documentId: sale.id });

  expect(await getPartyBalance(ledger, partyId)).toBe(-6000);
});

test("a payment lowers a supplier's balance", async () => {
  const { id } = await createParty(ledger, { kind: 'supplier' });
  await postTrade(ledger, [buildLine(product, 1000, 10_000)], { type: 'purchase', partyId: id });

  await postMoney(ledger, { type: 'payment', amount: 3000, partyId: id });

  expect(await getPartyBalance(ledger, id)).toBe(7000);
});
