import { sumValues } from '../../domain/arithmetic';
import { createTestLedger, type TestLedger } from '../../../dev/testing/createTestLedger';
import { createParty, payCash, postMoney } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import { assertOverRandomMonths } from '../../../dev/testing/randomTrade';
import { voidDocument } from '../documents/voidDocument';
import { getStatement } from './getStatement';
import { getFullStatement, listUnpaidItems } from './statementEntries';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

describe('the default range', () => {
  test('is the month so far when nothing older is open', async () => {
    const customer = await createParty(ledger);
    await postOnAccount(ledger, customer, 1000, {
      businessDate: '2025-01-10',
      payments: payCash(1000),
    });
    await postOnAccount(ledger, customer, 5000, { businessDate: '2025-03-10' });

    expect((await getStatement(ledger, customer.id)).range).toEqual({
      from: '2025-03-01',
      to: '2025-03-14',
    });
  });

  test('starts at the oldest open document', async () => {
    const customer = await createParty(ledger);
    await postOnAccount(ledger, customer, 5000, { businessDate: '2025-02-04' });

    expect((await getStatement(ledger, customer.id)).range.from).toBe('2025-02-04');
  });

  test('ends at a document dated after today, so the total equals the balance', async () => {
    const customer = await createParty(ledger);
    ledger.setCurrentTime('2025-03-16T09:00');
    await postOnAccount(ledger, customer, 5000);
    ledger.setCurrentTime('2025-03-14T12:00');

    expect(await getStatement(ledger, customer.id)).toMatchObject({
      range: { to: '2025-03-16' },
      closingBalance: 5000,
    });
  });
});

test('all dates start from the opening balance', async () => {
  const customer = await createParty(ledger, { openingBalance: 700 });
  await postMoney(ledger, {
    type: 'receipt',
    partyId: customer.id,
    amount: 700,
    businessDate: '2024-12-05',
  });

  expect(await getStatement(ledger, customer.id, 'all')).toMatchObject({
    range: { from: '2024-12-05', to: '2025-03-14' },
    broughtForward: 700,
    closingBalance: 0,
  });
});

test('a range brings earlier documents forward and leaves later ones out', async () => {
  const customer = await createParty(ledger, { openingBalance: 700 });
  await postOnAccount(ledger, customer, 1000, { businessDate: '2025-01-31' });
  await postOnAccount(ledger, customer, 2000, { businessDate: '2025-02-01' });
  await postOnAccount(ledger, customer, 4000, { businessDate: '2025-02-28' });
  await postOnAccount(ledger, customer, 8000, { businessDate: '2025-03-01' });

  const statement = await getStatement(ledger, customer.id, {
    from: '2025-02-01',
    to: '2025-02-28',
  });

  expect(statement).toMatchObject({ broughtForward: 1700, closingBalance: 7700 });
});

test('ageing changes bucket after 30, 60 and 90 days', async () => {
  const customer = await createParty(ledger);
  const totalsByDate = {
    '2025-02-12': 1,
    '2025-02-11': 10,
    '2025-01-13': 20,
    '2025-01-12': 100,
    '2024-12-14': 200,
    '2024-12-13': 1000,
  };
  for (const [businessDate, total] of Object.entries(totalsByDate)) {
    await postOnAccount(ledger, customer, total, { businessDate });
  }

  expect(await getStatement(ledger, customer.id)).toMatchObject({
    ageing: [1, 30, 300, 1000],
    oldestAgeInDays: 91,
  });
});

test('voiding a sale of 100 after a receipt of 60 leaves the customer 60 in credit', async () => {
  const customer = await createParty(ledger);
  const sale = await postOnAccount(ledger, customer, 10_000);
  await postMoney(ledger, { type: 'receipt', partyId: customer.id, amount: 6000 });
  await voidDocument(ledger, { documentId: sale.id });

  expect(await getStatement(ledger, customer.id)).toMatchObject({
    closingBalance: -6000,
    ageing: [0, 0, 0, 0],
  });
});

test("a supplier's last payment is the shop's payment, not a later refund", async () => {
  const supplier = await createParty(ledger, { kind: 'supplier' });
  await postMoney(ledger, { type: 'payment', partyId: supplier.id, amount: 6000 });
  await postMoney(ledger, { type: 'receipt', partyId: supplier.id, amount: 500 });

  expect((await getStatement(ledger, supplier.id)).lastPayment).toMatchObject({
    number: 'PY-20250314-001',
    total: 6000,
    accountName: 'Cash',
  });
});

test('over random months the running total, the unpaid total and the ageing equal the balance', () =>
  assertOverRandomMonths(async shop => {
    for (const { id } of [shop.customer, shop.supplier]) {
      const { party, entries, broughtForward, ageing } = await getFullStatement(shop.ledger, id);
      const unpaidItems = (await listUnpaidItems(shop.ledger, id)).entries;

      expect(entries.at(-1)?.runningTotal ?? broughtForward).toBe(party.balance);
      expect(unpaidItems.at(-1)?.runningTotal ?? 0).toBe(Math.max(0, party.balance));
      expect(sumValues(ageing)).toBe(Math.max(0, party.balance));
      expect((await getStatement(shop.ledger, id, 'all')).broughtForward).toBe(
        party.openingBalance,
      );
    }
  }));
