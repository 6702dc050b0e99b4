import fc from 'fast-check';
import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { expectAtomicWrite } from '../../../dev/testing/expectAtomicWrite';
import {
  buildLine,
  createMember,
  createParty,
  createProduct,
} from '../../../dev/testing/factories';
import { payCash, postMoney, postReturn, postTrade } from '../../../dev/testing/factories';
import { getOutstanding } from '../../../dev/testing/ledgerFigures';
import { getFundBalance, getPartyBalance, getStockQuantity } from '../balances';
import { updateRecord } from '../records/saveRecords';
import { isDocumentVoid } from './getDocuments';
import { storeDocuments } from './storeDocuments';

let ledger;
let product;
let partyId;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger);
  partyId = (await createParty(ledger)).id;
});

const postSale = (quantity, unitPrice, fields = {}) =>
  postTrade(ledger, [buildLine(product, quantity, unitPrice)], fields);
const correctSale = (sale, quantity, unitPrice, fields = {}) =>
  postSale(quantity, unitPrice, { partyId: sale.partyId, replacedDocumentId: sale.id, ...fields });
const pullCopy = document =>
  storeDocuments(ledger, { documents: [{ ...document, id: createId() }], events: [] });

test('a correction leaves only the effects of the replacement', async () => {
  await correctSale(await postSale(3000, 1000), 2000, 1000);

  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(2000);
});

test('a correction is one change in the outbox', async () => {
  const sale = await postSale(3000, 1000);
  await ledger.database.deleteFrom('outbox').execute();

  await correctSale(sale, 2000, 1000);

  const changes = await ledger.database.selectFrom('outbox').select('kind').execute();
  expect(changes).toEqual([{ kind: 'correction' }]);
});

test('a refused correction leaves the original posted', async () => {
  const sale = await postSale(3000, 1000);

  await expect(correctSale(sale, 0, 1000)).rejects.toThrow('ledger.quantityNotPositive');

  expect(await isDocumentVoid(ledger, sale.id)).toBe(false);
});

test('a receipt that names a sale settles its latest correction, not an older sale', async () => {
  const olderSale = await postSale(1000, 10_000, { partyId });
  const sale = await postSale(1000, 5000, { partyId });
  await postMoney(ledger, { type: 'receipt', amount: 5000, partyId, referenceDocumentId: sale.id });

  const correction = await correctSale(await correctSale(sale, 1000, 5500), 1000, 6000);

  expect(await getOutstanding(ledger, olderSale.id)).toBe(10_000);
  expect(await getOutstanding(ledger, correction.id)).toBe(1000);
});

test('a named receipt settles the latest correction in any arrival order', async () => {
  const olderSale = await postSale(1000, 10_000, { partyId });
  const sale = await postSale(1000, 5000, { partyId });
  const fields = { type: 'receipt', amount: 5000, partyId, referenceDocumentId: sale.id };
  const receipt = await postMoney(ledger, fields);
  const firstCorrection = await correctSale(sale, 1000, 5500);
  const correction = await correctSale(firstCorrection, 1000, 6000);
  const events = await ledger.database.selectFrom('documentEvents').selectAll().execute();
  const batches = [
    ...[olderSale, sale, receipt, firstCorrection, correction].map(document => ({
      documents: [document],
      events: [],
    })),
    ...events.map(event => ({ documents: [], events: [event] })),
  ];

  const arrivalOrders = fc.shuffledSubarray(batches, { minLength: batches.length });
  const property = fc.asyncProperty(arrivalOrders, async shuffledBatches => {
    const device = await createTestLedger();
    for (const batch of shuffledBatches) await storeDocuments(device, batch);
    expect(await getOutstanding(device, correction.id)).toBe(1000);
    await device.database.destroy();
  });
  await fc.assert(property, { seed: 20250314, numRuns: 25 });
});

describe('for a customer who is past the credit limit today', () => {
  let sale;

  beforeEach(async () => {
    sale = await postSale(3000, 1000, { partyId });
    await updateRecord(ledger, 'parties', partyId, { creditLimit: 500 });
  });

  test('a correction that lowers the debt posts', async () => {
    await correctSale(sale, 2000, 1000);

    expect(await getPartyBalance(ledger, partyId)).toBe(2000);
  });

  test('a correction that raises the debt is refused', async () => {
    await expect(correctSale(sale, 4000, 1000)).rejects.toThrow('ledger.creditLimitExceeded');
  });
});

describe('for a card that is overdrawn today', () => {
  let sale;
  let memberId;
  const payFromCard = amount => ({ memberId, payments: [{ fundAccountId: null, amount }] });

  beforeEach(async () => {
    memberId = (await createMember(ledger)).id;
    await postMoney(ledger, { type: 'topUp', amount: 5000, memberId });
    sale = await postSale(1000, 4000, payFromCard(4000));
    await pullCopy(sale);
  });

  test('a correction that takes no more from it posts', async () => {
    expect(await correctSale(sale, 2000, 2000, payFromCard(4000))).toMatchObject({ paid: 4000 });
  });

  test('a correction that takes more from it is refused', async () => {
    await expect(correctSale(sale, 1000, 4100, payFromCard(4100))).rejects.toThrow(
      'ledger.insufficientBalance',
    );
  });
});

describe('correcting a sale that has a return', () => {
  test('keeps the returned goods in stock', async () => {
    const sale = await postSale(10_000, 1000);
    await postReturn(ledger, sale, 2000);

    await correctSale(sale, 12_000, 1000);

    expect(await getStockQuantity(ledger, product.id)).toBe(-10_000);
  });

  test('credits the return at the corrected price', async () => {
    const sale = await postSale(10_000, 1000, { partyId });
    await postReturn(ledger, sale, 2000);

    await correctSale(sale, 10_000, 900);

    expect(await getPartyBalance(ledger, partyId)).toBe(7200);
  });

  test("keeps the cash that a customer's return refunded", async () => {
    const sale = await postSale(10_000, 1000, { partyId, payments: payCash(10_000) });
    await postReturn(ledger, sale, 2000);

    await correctSale(sale, 10_000, 1200, { payments: payCash(10_000) });

    expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(8000);
  });

  test('is refused below the quantity that was returned', async () => {
    const sale = await postSale(10_000, 1000);
    await postReturn(ledger, sale, 2000);

    await expect(correctSale(sale, 1000, 1000)).rejects.toThrow('ledger.returnedItemMissing');
  });

  test('writes nothing when any statement fails', async () => {
    await expectAtomicWrite(async shop => {
      const lines = [buildLine(await createProduct(shop), 3000, 1000)];
      const sale = await postTrade(shop, lines);
      await postReturn(shop, sale, 1000);
      return () => postTrade(shop, lines, { replacedDocumentId: sale.id });
    });
  });
});

test('a sale can be corrected while another device has fulfilled its order too', async () => {
  const { id: referenceDocumentId } = await postSale(1000, 1000, { type: 'order' });
  const sale = await postSale(1000, 1000, { referenceDocumentId });
  await pullCopy(sale);

  expect(await correctSale(sale, 2000, 1000, { referenceDocumentId })).toMatchObject({
    referenceDocumentId,
  });
});

test('a fulfilled order cannot be corrected into a new open one', async () => {
  const order = await postSale(1000, 1000, { type: 'order' });
  await postSale(1000, 1000, { referenceDocumentId: order.id });

  await expect(correctSale(order, 2000, 1000, { type: 'order' })).rejects.toThrow(
    'ledger.orderFulfilled',
  );
});
