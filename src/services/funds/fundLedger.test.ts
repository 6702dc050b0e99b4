import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { LEDGER_PAGE_SIZE } from '../../domain/runningTotal';
import { createTestLedger, type TestLedger } from '../../../dev/testing/createTestLedger';
import { createFundAccount, postMoney } from '../../../dev/testing/factories';
import { assertOverRandomMonths } from '../../../dev/testing/randomTrade';
import { getFundLedger, listFundEntries } from './fundLedger';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

async function listEntries(fundAccountId: string) {
  return (await listFundEntries(ledger, await getFundLedger(ledger, fundAccountId))).entries;
}

test('entries are newest first, each with the balance after it', async () => {
  await postMoney(ledger, { type: 'income', amount: 10_000, category: 'Services' });
  await postMoney(ledger, { type: 'expense', amount: 3000, category: 'Rent' });

  expect(await listEntries(CASH_ACCOUNT_ID)).toMatchObject([
    { description: 'Rent', amount: -3000, runningTotal: 7000 },
    { description: 'Services', amount: 10_000, runningTotal: 10_000 },
  ]);
});

test('a transfer names the other account in each ledger', async () => {
  const bank = await createFundAccount(ledger, { openingBalance: 100 });
  await postMoney(ledger, { type: 'transfer', amount: 2500, destinationId: bank.id });

  expect(await listEntries(CASH_ACCOUNT_ID)).toMatchObject([
    { description: 'Bank', amount: -2500 },
  ]);
  expect(await listEntries(bank.id)).toMatchObject([{ description: 'Cash', runningTotal: 2600 }]);
});

test('the running total continues on the next page', async () => {
  for (let index = 0; index <= LEDGER_PAGE_SIZE; index++)
    await postMoney(ledger, { type: 'income', amount: 100 });
  const fundLedger = await getFundLedger(ledger, CASH_ACCOUNT_ID);
  const { nextCursor } = await listFundEntries(ledger, fundLedger);

  expect((await listFundEntries(ledger, fundLedger, nextCursor)).entries).toMatchObject([
    { number: 'IN-20250314-001', runningTotal: 100 },
  ]);
});

test('a range sums its own money in and out between its two balances', async () => {
  await postMoney(ledger, { type: 'income', amount: 1000, businessDate: '2025-01-31' });
  await postMoney(ledger, { type: 'income', amount: 500, businessDate: '2025-02-01' });
  await postMoney(ledger, { type: 'expense', amount: 200, businessDate: '2025-02-28' });
  await postMoney(ledger, { type: 'expense', amount: 40, businessDate: '2025-03-01' });

  expect(
    await getFundLedger(ledger, CASH_ACCOUNT_ID, { from: '2025-02-01', to: '2025-02-28' }),
  ).toMatchObject({
    broughtForward: 1000,
    flow: { moneyIn: 500, moneyOut: 200 },
    closingBalance: 1300,
    balance: 1260,
  });
});

test('staff without the funds permission are refused', async () => {
  const staffLedger = await createTestLedger({ role: 'staff' });

  await expect(getFundLedger(staffLedger, CASH_ACCOUNT_ID)).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });
});

test('over random months the ledger runs back to the opening balance', () =>
  assertOverRandomMonths(async shop => {
    const fundLedger = await getFundLedger(shop.ledger, CASH_ACCOUNT_ID);
    const oldestEntry = (await listFundEntries(shop.ledger, fundLedger)).entries.at(-1);

    expect(oldestEntry?.runningTotal ?? fundLedger.balance).toBe(oldestEntry?.amount ?? 0);
  }, 10));
