import { scaleAndRound } from '../../domain/arithmetic';
import { shiftBusinessDate } from '../../domain/businessDate';
import { indexBy } from '../../domain/collections';
import { RATE_SCALE, type BusinessDate, type Money, type Rate } from '../../domain/units';
import { getToday, requirePermission, type Ledger } from '../ledger';
import { getOwedTotal } from '../parties/partyQueries';

const DAYS_PER_WEEK = 7;

export interface HomeFigures {
  /** Today's sales less returns in the actor's store, net of tax. */
  netSales: Money;
  saleCount: number;
  /** Null while some of today's sales have no known cost. */
  grossProfit: Money | null;
  /** Against the same weekday of last week; null if either day has no sales. */
  weeklyChange: Rate | null;
  /** The last seven days, ending today. */
  days: { businessDate: BusinessDate; netSales: Money }[];
  receivable: { total: Money; partyCount: number };
  payable: { total: Money; partyCount: number };
}

export async function getHomeFigures(ledger: Ledger): Promise<HomeFigures> {
  requirePermission(ledger, 'reports');
  const today = getToday(ledger);
  const weekAgo = shiftBusinessDate(today, -DAYS_PER_WEEK);
  const rows = await ledger.database
    .selectFrom('dailyTotals')
    .select(['businessDate', 'netSales', 'saleCount', 'costOfGoods', 'uncostedSales'])
    .where('businessDate', '>=', weekAgo)
    .where('storeId', '=', ledger.actor.storeId)
    .execute();
  const totalsByDate = indexBy(rows, row => row.businessDate);

  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const businessDate = shiftBusinessDate(weekAgo, index + 1);
    return { businessDate, netSales: totalsByDate.get(businessDate)?.netSales ?? 0 };
  });
  const todayTotals = totalsByDate.get(today);
  const { netSales = 0, saleCount = 0, costOfGoods = 0, uncostedSales = 0 } = todayTotals ?? {};
  const earlierSales = totalsByDate.get(weekAgo)?.netSales ?? 0;
  const isComparable = earlierSales > 0 && netSales > 0;

  return {
    netSales,
    saleCount,
    grossProfit: uncostedSales === 0 ? netSales - costOfGoods : null,
    weeklyChange: isComparable
      ? scaleAndRound(netSales - earlierSales, RATE_SCALE, earlierSales)
      : null,
    days,
    receivable: await getOwedTotal(ledger, 'customer'),
    payable: await getOwedTotal(ledger, 'supplier'),
  };
}
