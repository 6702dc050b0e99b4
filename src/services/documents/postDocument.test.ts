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
import { payCash, postMoney, postTrade } from '../../../dev/testing/factories';
import { getFundBalance, getStockQuantity } from '../balances';
import { updateRecord } from '../records/saveRecords';
import { getDocument } from './getDocuments';
import { storeDocuments } from './storeDocuments';

let ledger;
let product;
let lines;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger);
  lines = [buildLine(product, 1000, 700)];
});

const asStaff = () => ({ ...ledger, actor: { ...ledger.actor, role: 'staff' } });

test('a posted document reads back unchanged', async () => {
  const sale = await postTrade(ledger, lines, { note: 'Back door' });

  expect(await getDocument(ledger, sale.id)).toEqual(sale);
});

test('posting one draft twice at once makes one sale', async () => {
  const id = createId();

  await Promise.all([postTrade(ledger, lines, { id }), postTrade(ledger, lines, { id })]);

  expect(await getStockQuantity(ledger, product.id)).toBe(-1000);
});

test('a draft that was edited after it was posted is refused, not dropped', async () => {
  const { id } = await postTrade(ledger, lines);

  const posting = postTrade(ledger, [buildLine(product, 2000, 700)], { id });

  await expect(posting).rejects.toMatchObject({
    code: 'ledger.alreadyPosted',
    values: { number: 'SO-20250314-001' },
  });
});

test('a sale is queued in the outbox', async () => {
  const sale = await postTrade(ledger, lines);

  const changes = await ledger.database.selectFrom('outbox').selectAll().execute();

  expect(changes.at(-1)).toMatchObject({ kind: 'document', documentId: sale.id });
});

test('change given does not stay in Cash', async () => {
  await updateRecord(ledger, 'fundAccounts', CASH_ACCOUNT_ID, { openingBalance: 10_000 });

  await postTrade(ledger, lines, { cashAmount: 2000 });

  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(10_700);
});

test.each(['00:00', '19:30', '23:59'])(
  'a sale at %s belongs to the local date',
  async localTime => {
    ledger.setCurrentTime(`2025-03-14T${localTime}`);

    expect((await postTrade(ledger, lines)).businessDate).toBe('2025-03-14');
  },
);

test('a failure at any statement of a posting writes nothing', async () => {
  await expectAtomicWrite(async shop => {
    const partyId = (await createParty(shop)).id;
    const memberId = (await createMember(shop)).id;
    const line = { productId: null, name: 'Bolt', unit: 'box', quantity: 2000, unitPrice: 1500 };
    return () => postTrade(shop, [line], { partyId, memberId, payments: payCash(1000) });
  });
});

describe('numbers', () => {
  test('run per type and day', async () => {
    const documents = [
      await postTrade(ledger, lines),
      await postTrade(ledger, lines, { type: 'purchase' }),
      await postTrade(ledger, lines, { businessDate: '2025-03-13' }),
      await postTrade(ledger, lines),
    ];

    expect(documents.map(document => document.number)).toEqual([
      'SO-20250314-001',
      'PO-20250314-001',
      'SO-20250313-001',
      'SO-20250314-002',
    ]);
  });

  test('of a later device have their own series', async () => {
    await postTrade(ledger, lines);
    const device = { ...ledger, actor: { ...ledger.actor, seriesCode: 'B' } };

    expect((await postTrade(device, lines)).number).toBe('SO-20250314-B001');
    expect((await postTrade(ledger, lines)).number).toBe('SO-20250314-002');
  });

  test('continue past 999', async () => {
    const sale = { ...(await postTrade(ledger, lines)), id: createId(), number: 'SO-20250314-999' };
    await storeDocuments(ledger, { documents: [sale], events: [] });

    expect((await postTrade(ledger, lines)).number).toBe('SO-20250314-1000');
    expect((await postTrade(ledger, lines)).number).toBe('SO-20250314-1001');
  });
});

describe('refusals', () => {
  test.each([
    ['ledger.noLines', () => ({ lines: [] })],
    ['ledger.tooManyLines', () => ({ lines: Array(2001).fill(lines[0]) })],
    ['ledger.quantityNotPositive', () => ({ lines: [buildLine(product, 0, 100)] })],
    ['ledger.quantityTooLarge', () => ({ lines: [buildLine(product, 10_000_000_000, 0)] })],
    ['ledger.amountNegative', () => ({ lines: [buildLine(product, 1000, -1)] })],
    ['ledger.amountTooLarge', () => ({ lines: [buildLine(product, 2000, 500_000_000_000)] })],
    ['ledger.discountExceedsSubtotal', () => ({ discount: { kind: 'amount', amount: 701 } })],
    ['ledger.paidExceedsTotal', () => ({ payments: payCash(701) })],
    ['ledger.partyRequiredForCredit', () => ({ payments: payCash(699) })],
    ['ledger.memberRequired', () => ({ payments: [{ fundAccountId: null, amount: 700 }] })],
    ['ledger.futureDate', () => ({ businessDate: '2025-03-15' })],
    ['ledger.textTooLong', () => ({ note: 'x'.repeat(501) })],
  ])('%s', async (code, getFields) => {
    await expect(postTrade(ledger, lines, getFields())).rejects.toMatchObject({ code });
  });

  test('staff without the funds permission cannot post an expense', async () => {
    await expect(postMoney(asStaff(), { type: 'expense', amount: 100 })).rejects.toMatchObject({
      code: 'ledger.permissionDenied',
    });
  });
});

describe('a sale past the credit limit', () => {
  async function sellPastLimit(seller, isCreditLimitOverridden) {
    const partyId = (await createParty(ledger, { creditLimit: 500 })).id;
    return postTrade(seller, lines, { partyId, isCreditLimitOverridden });
  }

  test('warns the owner with the excess', async () => {
    await expect(sellPastLimit(ledger, false)).rejects.toMatchObject({ values: { amount: 200 } });
  });

  test('posts once the owner overrides it', async () => {
    expect((await sellPastLimit(ledger, true)).total).toBe(700);
  });

  test('stops staff', async () => {
    await expect(sellPastLimit(asStaff(), true)).rejects.toMatchObject({
      code: 'ledger.creditLimitExceeded',
    });
  });
});
