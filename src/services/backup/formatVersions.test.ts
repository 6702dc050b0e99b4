import { readFileSync } from 'node:fs';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { receiveBackup } from '../../../dev/testing/backupSteps';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { getFundBalance } from '../balances';
import { restoreBackup } from './restoreBackup';

// Owners keep files for years, so a fixture is never regenerated.
test('a version 1 file with a sale of 30.00 and a void sale still restores', async () => {
  const ledger = await createTestLedger();
  const bytes = readFileSync('src/services/backup/fixtures/version1.tillbook');

  await restoreBackup(ledger, await receiveBackup(bytes));

  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(3000);
});
