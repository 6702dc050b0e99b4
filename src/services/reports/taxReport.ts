import { sql } from 'kysely';
import { sumBy } from '../../domain/arithmetic';
import type { Money, Rate } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { ALL_ROWS, isInScope, limitToPage, type ReportScope } from './reportScope';

export type TaxSide = 'sales' | 'purchases';

/** Returns are deducted. */
export interface TaxByRate {
  side: TaxSide;
  taxRate: Rate;
  netAmount: Money;
  taxAmount: Money;
}

export interface TaxSummary {
  salesTax: Money;
  purchasesTax: Money;
  /** Negative when the shop paid more tax than it collected. */
  difference: Money;
}

/** Sales before purchases, and the highest rate first. */
export async function listTaxByRate(
  ledger: Ledger,
  scope: ReportScope,
  page = ALL_ROWS,
): Promise<TaxByRate[]> {
  requirePermission(ledger, 'reports');
  const { rows } = await sql<TaxByRate>`
    SELECT side, taxRate, sum(netAmount) AS netAmount, sum(taxAmount) AS taxAmount
    FROM dailyTaxTotals WHERE ${isInScope(scope)}
    GROUP BY side, taxRate HAVING sum(netAmount) <> 0 OR sum(taxAmount) <> 0
    ORDER BY side DESC, taxRate DESC ${limitToPage(page)}
  `.execute(ledger.database);
  return rows;
}

export async function getTaxSummary(ledger: Ledger, scope: ReportScope): Promise<TaxSummary> {
  const rows = await listTaxByRate(ledger, scope);
  const sumSide = (side: TaxSide) => sumBy(rows, row => (row.side === side ? row.taxAmount : 0));
  const [salesTax, purchasesTax] = [sumSide('sales'), sumSide('purchases')];
  return { salesTax, purchasesTax, difference: salesTax - purchasesTax };
}

/** True once any tax was charged, so the report stays after the shop turns tax off. */
export async function hasTaxHistory({ database }: Ledger): Promise<boolean> {
  const taxedDay = await database
    .selectFrom('dailyTaxTotals')
    .select('businessDate')
    .where('taxAmount', '<>', 0)
    .limit(1)
    .executeTakeFirst();
  return taxedDay !== undefined;
}
