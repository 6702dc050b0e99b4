import { sql } from 'kysely';
import type { RollupTables } from '../../database/projectionTables';
import type { BusinessDate, Money } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { ALL_ROWS, isInScope, limitToPage, type ReportScope } from './reportScope';

/** Amounts are net of tax and returns. */
export interface PeriodTotals extends Omit<
  RollupTables['dailyTotals'],
  'businessDate' | 'storeId'
> {
  grossProfit: Money;
  /** Complete only for an actor with the `funds` permission, since others do not hold expenses. */
  netProfit: Money;
}

export interface DayTotals extends PeriodTotals {
  businessDate: BusinessDate;
}

const EXPRESSIONS_BY_TOTAL: Record<keyof PeriodTotals, string> = {
  saleCount: 'saleCount',
  returnCount: 'returnCount',
  netSales: 'netSales',
  netPurchases: 'netPurchases',
  expenses: 'expenses',
  income: 'income',
  cashDifference: 'cashDifference',
  costOfGoods: 'costOfGoods',
  uncostedSales: 'uncostedSales',
  stockLoss: 'stockLoss',
  grossProfit: 'netSales - costOfGoods',
  netProfit: 'netSales - costOfGoods - stockLoss - expenses + income + cashDifference',
};

const TOTAL_COLUMNS = sql.raw(
  Object.entries(EXPRESSIONS_BY_TOTAL)
    .map(([name, expression]) => `coalesce(sum(${expression}), 0) AS ${name}`)
    .join(', '),
);

export async function getPeriodTotals(ledger: Ledger, scope: ReportScope): Promise<PeriodTotals> {
  requirePermission(ledger, 'reports');
  return ledger.database
    .selectFrom(
      sql<PeriodTotals>`(SELECT ${TOTAL_COLUMNS} FROM dailyTotals WHERE ${isInScope(scope)})`.as(
        'totals',
      ),
    )
    .selectAll()
    .executeTakeFirstOrThrow();
}

/** Lists the days with a sale, a return or a cost of goods, newest first. */
export async function listTotalsByDay(
  ledger: Ledger,
  scope: ReportScope,
  page = ALL_ROWS,
): Promise<DayTotals[]> {
  requirePermission(ledger, 'reports');
  const { rows } = await sql<DayTotals>`
    SELECT businessDate, ${TOTAL_COLUMNS} FROM dailyTotals WHERE ${isInScope(scope)}
    GROUP BY businessDate HAVING sum(saleCount + returnCount) > 0 OR sum(costOfGoods) <> 0
    ORDER BY businessDate DESC ${limitToPage(page)}
  `.execute(ledger.database);
  return rows;
}
