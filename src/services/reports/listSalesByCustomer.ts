import { sql } from 'kysely';
import { isNotVoid, toSqlList } from '../../database/expressions';
import type { Money } from '../../domain/units';
import { requirePermission, type Ledger } from '../ledger';
import { getLastDocumentDate, planRangeSum } from './planRangeSum';
import { ALL_ROWS, isInScope, isInStore, limitToPage, SALES_SIGN } from './reportScope';
import type { ReportScope } from './reportScope';

export interface CustomerSales {
  /** Null for walk-in customers. */
  partyId: string | null;
  /** Also null until the customer's record has synced. */
  name: string | null;
  saleCount: number;
  netSales: Money;
}

/** Highest net sales first. */
export async function listSalesByCustomer(
  ledger: Ledger,
  { range, storeId }: ReportScope,
  page = ALL_ROWS,
): Promise<CustomerSales[]> {
  requirePermission(ledger, 'reports');
  const { months, dayCorrections } = planRangeSum(range, await getLastDocumentDate(ledger));
  const rollupPart = sql`
    SELECT nullif(partyId, '') AS partyId, saleCount, netSales FROM monthlyPartyTotals
    WHERE month IN ${toSqlList(months)} AND ${isInStore(storeId)}`;
  const documentParts = dayCorrections.map(
    ({ range: dayRange, sign }) => sql`
      SELECT partyId, ${sign} * (type = 'sale'), ${sign} * ${SALES_SIGN} * (total - tax)
      FROM documents
      WHERE type IN ('sale', 'saleReturn') AND ${isInScope({ range: dayRange, storeId })}
        AND ${isNotVoid('id')}`,
  );

  const { rows } = await sql<CustomerSales>`
    SELECT partyId, (SELECT name FROM parties WHERE id = partyId) AS name,
      sum(saleCount) AS saleCount, sum(netSales) AS netSales
    FROM (${sql.join([rollupPart, ...documentParts], sql` UNION ALL `)})
    GROUP BY partyId HAVING sum(saleCount) <> 0 OR sum(netSales) <> 0
    ORDER BY sum(netSales) DESC, partyId ${limitToPage(page)}
  `.execute(ledger.database);
  return rows;
}
