import { DomainError } from '../../domain/errors';
import { CASH_ACCOUNT_ID, type FundAccount } from '../../domain/masterRecords';
import { normalizeText } from '../../domain/text';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { saveRecords, updateRecord } from '../records/saveRecords';
import { listFundAccounts } from './listFundAccounts';

export interface FundAccountInput {
  id: string;
  /** Only the edited fields, so that a change synced while the form was open survives. */
  changes: Partial<Pick<FundAccount, 'name' | 'kind' | 'openingBalance'>>;
}

const BLANK_ACCOUNT: Omit<FundAccount, 'id'> = {
  name: '',
  kind: 'bank',
  openingBalance: 0,
  isArchived: false,
  isDeleted: false,
};

async function checkUniqueName(ledger: Ledger, id: string, name: string): Promise<void> {
  const accounts = await listFundAccounts(ledger, { isArchivedIncluded: true });
  const isNameUsed = accounts.some(
    account => account.id !== id && normalizeText(account.name) === normalizeText(name),
  );
  if (isNameUsed) throw new DomainError('funds.duplicateName');
}

export function saveFundAccount(ledger: Ledger, { id, changes }: FundAccountInput): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    requirePermission(transaction, 'funds');
    const [storedAccount] = await getRecords(transaction, 'fundAccounts', [id]);
    const account = { ...BLANK_ACCOUNT, ...storedAccount, ...changes, id };
    if (account.name === '') throw new DomainError('nameRequired');
    if (account.name !== storedAccount?.name) await checkUniqueName(transaction, id, account.name);
    await saveRecords(transaction, 'fundAccounts', [account]);
  });
}

/** The default Cash account stays active, so that every sale has an account to be paid into. */
export async function setFundAccountArchived(
  ledger: Ledger,
  { id, isArchived }: Pick<FundAccount, 'id' | 'isArchived'>,
): Promise<void> {
  requirePermission(ledger, 'funds');
  if (id === CASH_ACCOUNT_ID && isArchived) throw new DomainError('funds.defaultAccount');
  await updateRecord(ledger, 'fundAccounts', id, { isArchived });
}
