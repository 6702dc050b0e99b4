import { sql } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import type { Money } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { ALL_ROWS, isInScope, limitToPage, type ReportScope } from './reportScope';

export interface CategoryExpenses {
  category: string | null;
  documentCount: number;
  amount: Money;
}

/** Largest first. Categories are typed freely, so "rent" counts as "Rent". */
export async function listExpensesByCategory(
  ledger: Ledger,
  scope: ReportScope,
  page = ALL_ROWS,
): Promise<CategoryExpenses[]> {
  requirePermission(ledger, 'reports');
  requirePermission(ledger, 'funds');
  const { rows } = await sql<CategoryExpenses>`
    SELECT min(category) AS category, count(*) AS documentCount, sum(total) AS amount FROM documents
    WHERE type = 'expense' AND ${isInScope(scope)} AND ${isNotVoid('id')}
    GROUP BY documents.category COLLATE NOCASE ORDER BY amount DESC, category ${limitToPage(page)}
  `.execute(ledger.database);
  return rows;
}
