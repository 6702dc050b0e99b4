import { sql } from 'kysely';
import type { FundAccount } from '../../domain/masterRecords';
import { hasPermission } from '../../domain/permissions';
import type { Money } from '../../domain/units';
import type { Ledger } from '../ledger';

export interface FundAccountSummary extends Pick<
  FundAccount,
  'id' | 'name' | 'kind' | 'isArchived'
> {
  /** Null when the actor lacks the `funds` permission. */
  balance: Money | null;
}

/** Ids sort by creation time, which puts the default Cash account first. */
export async function listFundAccounts(
  ledger: Ledger,
  { isArchivedIncluded = false } = {},
): Promise<FundAccountSummary[]> {
  const accounts = await ledger.database
    .selectFrom('fundAccounts')
    .leftJoin('fundTotals', 'fundTotals.fundAccountId', 'fundAccounts.id')
    .select(['id', 'name', 'kind', 'isArchived'])
    .select(sql<Money>`openingBalance + coalesce(entryTotal, 0)`.as('balance'))
    .where('isDeleted', '=', false)
    .$if(!isArchivedIncluded, query => query.where('isArchived', '=', false))
    .orderBy('id')
    .execute();
  if (hasPermission(ledger.actor, 'funds')) return accounts;
  return accounts.map(account => ({ ...account, balance: null }));
}
