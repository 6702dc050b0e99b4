import { sql } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import { sumBy } from '../../domain/arithmetic';
import type { DateRange } from '../../domain/businessDate';
import type { FundAccount } from '../../domain/masterRecords';
import type { Money } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { ALL_ROWS, isInRange, limitToPage } from './reportScope';

export interface CashFlow {
  moneyIn: Money;
  moneyOut: Money;
  netChange: Money;
}

export interface AccountCashFlow
  extends CashFlow, Pick<FundAccount, 'id' | 'name' | 'kind' | 'isArchived'> {}

/** Accounts belong to the whole shop, so there is no store filter. Transfers count. */
export async function listCashFlowByAccount(
  ledger: Ledger,
  { range }: { range: DateRange },
  page = ALL_ROWS,
): Promise<AccountCashFlow[]> {
  requirePermission(ledger, 'reports');
  requirePermission(ledger, 'funds');
  const { rows } = await sql<AccountCashFlow>`
    SELECT id, name, kind, isArchived,
      sum(max(amount, 0)) AS moneyIn, sum(max(-amount, 0)) AS moneyOut, sum(amount) AS netChange
    FROM fundAccounts CROSS JOIN fundEntries ON fundAccountId = id AND ${isInRange(range)}
    GROUP BY id ORDER BY id ${limitToPage(page)}
  `.execute(ledger.database);
  return rows;
}

/** Transfers between the shop's own accounts are left out. */
export async function getCashFlow(
  ledger: Ledger,
  { range }: { range: DateRange },
): Promise<CashFlow> {
  const accounts = await listCashFlowByAccount(ledger, { range });
  const { transferredAmount } = await ledger.database
    .selectFrom('documents')
    .select(sql<Money>`coalesce(sum(total), 0)`.as('transferredAmount'))
    .where('type', '=', 'transfer')
    .where(isInRange(range))
    .where(isNotVoid('id'))
    .executeTakeFirstOrThrow();
  return {
    moneyIn: sumBy(accounts, account => account.moneyIn) - transferredAmount,
    moneyOut: sumBy(accounts, account => account.moneyOut) - transferredAmount,
    netChange: sumBy(accounts, account => account.netChange),
  };
}
