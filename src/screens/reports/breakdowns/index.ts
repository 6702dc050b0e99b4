import type { Breakdown } from './breakdown';
import { ageingByCustomer, cashByAccount, taxByRate } from './moneyBreakdowns';
import { expensesByCategory, profitByProduct } from './profitBreakdowns';
import { salesByCustomer, salesByDay, salesByProduct } from './salesBreakdowns';
import { stockMovement, stockValue } from './stockBreakdowns';

const BREAKDOWNS = {
  salesByProduct,
  salesByCustomer,
  salesByDay,
  profitByProduct,
  expensesByCategory,
  stockMovement,
  stockValue,
  ageingByCustomer,
  cashByAccount,
  taxByRate,
};

export type BreakdownName = keyof typeof BREAKDOWNS;

/** The row type is hidden: callers only hand rows back to the breakdown that listed them. */
export function getBreakdown(name: BreakdownName): Breakdown {
  return BREAKDOWNS[name];
}
