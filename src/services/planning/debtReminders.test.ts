import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { createParty } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import { listDebtors } from './debtReminders';

test('customers are ordered by overdue amount rather than balance', async () => {
  const ledger = await createTestLedger();
  await createParty(ledger, { name: 'Recent', openingBalance: 90_000 });
  await createParty(ledger, { name: 'Late', openingBalance: 100, openingDate: '2024-01-01' });
  await createParty(ledger, { name: 'Most late', openingBalance: 500, openingDate: '2025-01-01' });

  const { debtors } = await listDebtors(ledger, 30);

  expect(debtors.map(debtor => debtor.name)).toEqual(['Most late', 'Late', 'Recent']);
});

test('an amount becomes overdue on the day after the term', async () => {
  const ledger = await createTestLedger();
  const customer = await createParty(ledger);
  await postOnAccount(ledger, customer, 1000, { businessDate: '2025-02-12' });
  await postOnAccount(ledger, customer, 300, { businessDate: '2025-02-11' });

  expect((await listDebtors(ledger, 30)).debtors).toMatchObject([
    { balance: 1300, overdueAmount: 300 },
  ]);
});

test('suppliers and customers in credit are left out', async () => {
  const ledger = await createTestLedger();
  await createParty(ledger, { kind: 'supplier', openingBalance: 100 });
  await createParty(ledger, { openingBalance: -100 });

  expect((await listDebtors(ledger, 30)).debtors).toEqual([]);
});
