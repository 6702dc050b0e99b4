import { hasPermission } from '../../domain/permissions';
import type { Money } from '../../domain/units';
import type { Ledger } from '../ledger';
import type { PeriodFigureType } from './figureSources';
import { getPeriodTotals } from './periodTotals';
import type { ReportScope } from './reportScope';

export interface ProfitLine {
  type: PeriodFigureType | 'netProfit';
  /** Negative when it lowers the profit. */
  amount: Money;
}

/**
 * The profit and loss statement, without the empty lines below gross profit. It stops at gross
 * profit for an actor without the `funds` permission, whose device holds no expenses.
 */
export async function listProfitLines(ledger: Ledger, scope: ReportScope): Promise<ProfitLine[]> {
  const totals = await getPeriodTotals(ledger, scope);
  const grossLines: ProfitLine[] = [
    { type: 'netSales', amount: totals.netSales },
    { type: 'costOfGoods', amount: 0 - totals.costOfGoods },
    { type: 'grossProfit', amount: totals.grossProfit },
  ];
  if (!hasPermission(ledger.actor, 'funds')) return grossLines;

  const adjustments: ProfitLine[] = [
    { type: 'stockLoss', amount: -totals.stockLoss },
    { type: 'expenses', amount: -totals.expenses },
    { type: 'income', amount: totals.income },
    { type: 'cashDifference', amount: totals.cashDifference },
  ];
  return [
    ...grossLines,
    ...adjustments.filter(line => line.amount !== 0),
    { type: 'netProfit', amount: totals.netProfit },
  ];
}
