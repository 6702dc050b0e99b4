import { sql } from 'kysely';
import { sumBy } from '../../domain/arithmetic';
import type { DateRange } from '../../domain/businessDate';
import { getPresetRange } from '../../domain/dateRange';
import type { Money } from '../../domain/units';
import { getToday, requirePermission, type Ledger } from '../ledger';
import { listFundAccounts, type FundAccountSummary } from './listFundAccounts';

export interface FundsOverview {
  /** Active accounts first. */
  accounts: FundAccountSummary[];
  /** Archived accounts count. */
  totalBalance: Money;
  month: DateRange;
  monthExpenses: Money;
  monthIncome: Money;
}

export async function getFundsOverview(ledger: Ledger): Promise<FundsOverview> {
  requirePermission(ledger, 'funds');
  const accounts = await listFundAccounts(ledger, { isArchivedIncluded: true });
  const month = getPresetRange('thisMonth', getToday(ledger));
  const monthTotals = await ledger.database
    .selectFrom('dailyTotals')
    .select([
      sql<Money>`coalesce(sum(expenses), 0)`.as('monthExpenses'),
      sql<Money>`coalesce(sum(income), 0)`.as('monthIncome'),
    ])
    .where('businessDate', '>=', month.from)
    .where('businessDate', '<=', month.to)
    .executeTakeFirstOrThrow();
  return {
    accounts: [
      ...accounts.filter(account => !account.isArchived),
      ...accounts.filter(account => account.isArchived),
    ],
    totalBalance: sumBy(accounts, account => account.balance ?? 0),
    month,
    ...monthTotals,
  };
}
