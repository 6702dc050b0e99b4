import type { DateRange } from '../../domain/businessDate';
import type { BusinessDate, Money } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';

/** Counts the orders that are pending or accepted. */
export async function countOpenOrders({ database }: Ledger): Promise<number> {
  const { orderCount } = await database
    .selectFrom('orderStates')
    .select(({ fn }) => fn.countAll<number>().as('orderCount'))
    .where('status', 'in', ['pending', 'accepted'])
    .executeTakeFirstOrThrow();
  return orderCount;
}

/** Sales less returns over all stores, for each day of `range` that has any activity. */
export async function getDailySales(
  ledger: Ledger,
  range: DateRange,
): Promise<Record<BusinessDate, Money>> {
  requirePermission(ledger, 'reports');
  const rows = await ledger.database
    .selectFrom('dailyTotals')
    .select(({ fn }) => ['businessDate', fn.sum<Money>('netSales').as('netSales')])
    .where('businessDate', '>=', range.from)
    .where('businessDate', '<=', range.to)
    .groupBy('businessDate')
    .execute();
  return Object.fromEntries(rows.map(row => [row.businessDate, row.netSales]));
}
