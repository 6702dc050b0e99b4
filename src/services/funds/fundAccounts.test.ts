import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { createFundAccount } from '../../../dev/testing/factories';
import { getFundsOverview } from './getFundsOverview';
import { listFundAccounts } from './listFundAccounts';
import { saveFundAccount, setFundAccountArchived } from './saveFundAccount';

test('staff without the funds permission get names and no balances', async () => {
  const ledger = await createTestLedger({ role: 'staff' });
  await createFundAccount(ledger, { openingBalance: 5000 });

  expect(await listFundAccounts(ledger)).toMatchObject([
    { name: 'Cash', balance: null },
    { name: 'Bank', balance: null },
  ]);
});

test('staff without the funds permission cannot add an account', async () => {
  const ledger = await createTestLedger({ role: 'staff' });

  await expect(
    saveFundAccount(ledger, { id: createId(), changes: { name: 'Bank' } }),
  ).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });
});

test('an archived account is not offered for payments', async () => {
  const ledger = await createTestLedger();
  await createFundAccount(ledger, { isArchived: true });

  expect(await listFundAccounts(ledger)).toMatchObject([{ name: 'Cash' }]);
});

test('an archived account still counts in the total', async () => {
  const ledger = await createTestLedger();
  await createFundAccount(ledger, { openingBalance: 5000, isArchived: true });

  expect((await getFundsOverview(ledger)).totalBalance).toBe(5000);
});

test('the default Cash account cannot be archived', async () => {
  const ledger = await createTestLedger();

  await expect(
    setFundAccountArchived(ledger, { id: CASH_ACCOUNT_ID, isArchived: true }),
  ).rejects.toMatchObject({
    code: 'funds.defaultAccount',
  });
});
