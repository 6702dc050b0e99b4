import { sql, type RawBuilder } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import type { Rate } from '../../domain/units';
import { JOIN_LINE_ENTRY } from '../documentQueries/documentSummaries';
import { isInRange, isInScope, SALES_SIGN, type ReportScope } from './reportScope';
import type { TaxSide } from './taxReport';

/** The totals of `PeriodTotals` that documents add up to. */
export type PeriodFigureType =
  | 'netSales'
  | 'netPurchases'
  | 'costOfGoods'
  | 'grossProfit'
  | 'stockLoss'
  | 'expenses'
  | 'income'
  | 'cashDifference';

/** A number in a report that is a sum over documents. `productMovement` is a quantity. */
export type Figure =
  | { type: PeriodFigureType }
  | { type: 'customerSales'; partyId: string | null }
  | { type: 'categoryExpenses'; category: string | null }
  | { type: 'productSales' | 'productProfit'; productId: string }
  | { type: 'productMovement'; productId: string; unit: string }
  | { type: 'tax'; side: TaxSide; taxRate: Rate }
  | { type: 'accountChange'; fundAccountId: string };

type Fragment = RawBuilder<unknown>;

// The + makes SQLite walk a date-ordered index, which can stop at the end of a page.
const IS_SALES_SIDE = sql`+type IN ('sale', 'saleReturn')`;
const IS_PURCHASES_SIDE = sql`+type IN ('purchase', 'purchaseReturn')`;

const RETURN_SIGN = sql`iif(type IN ('saleReturn', 'purchaseReturn'), -1, 1)`;
const NET_SALES = sql`${SALES_SIGN} * (total - tax)`;

function sumStockEntries(column: 'costOfGoods' | 'stockLoss'): Fragment {
  return sql`coalesce((
    SELECT sum(${sql.ref(column)}) FROM documentLines AS line CROSS ${JOIN_LINE_ENTRY}
    WHERE line.documentId = documents.id
  ), 0)`;
}

function sumLineTax(taxRate: Rate): Fragment {
  return sql`${RETURN_SIGN} * (
    SELECT sum(taxAmount) FROM documentLines WHERE documentId = documents.id AND taxRate = ${taxRate}
  )`;
}

/**
 * Returns a query with one row (documentId, businessDate, ledgerTime, amount) for each document
 * that contributes to `figure`.
 */
export function selectFigureSource(figure: Figure, scope: ReportScope): Fragment {
  const selectDocuments = (condition: Fragment, amount: Fragment) => sql`
    SELECT id AS documentId, businessDate, ledgerTime, ${amount} AS amount FROM documents
    WHERE ${condition} AND ${isInScope(scope)} AND ${isNotVoid('id')}`;
  const selectStockEntries = (productId: string, amount: Fragment) => sql`
    SELECT documentId, businessDate, max(ledgerTime) AS ledgerTime, sum(${amount}) AS amount
    FROM stockEntries WHERE productId = ${productId} AND ${isInScope(scope)} GROUP BY documentId`;

  switch (figure.type) {
    case 'netSales':
      return selectDocuments(IS_SALES_SIDE, NET_SALES);
    case 'netPurchases':
      return selectDocuments(IS_PURCHASES_SIDE, sql`${RETURN_SIGN} * (total - tax)`);
    case 'costOfGoods':
      return selectDocuments(sql`1`, sumStockEntries('costOfGoods'));
    case 'grossProfit':
      return selectDocuments(sql`1`, sql`${NET_SALES} - ${sumStockEntries('costOfGoods')}`);
    case 'stockLoss':
      return selectDocuments(sql`type IN ('stocktake', 'writeOff')`, sumStockEntries('stockLoss'));
    case 'expenses':
      return selectDocuments(sql`type = 'expense'`, sql`total`);
    case 'income':
      return selectDocuments(sql`type = 'income'`, sql`total`);
    case 'cashDifference':
      return selectDocuments(sql`type = 'cashCount'`, sql`total`);
    case 'customerSales': {
      const isParty =
        figure.partyId === null ? sql`partyId IS NULL` : sql`partyId = ${figure.partyId}`;
      return selectDocuments(sql`${IS_SALES_SIDE} AND ${isParty}`, NET_SALES);
    }
    case 'categoryExpenses':
      return selectDocuments(
        sql`type = 'expense' AND category IS ${figure.category} COLLATE NOCASE`,
        sql`total`,
      );
    case 'productSales':
      return selectStockEntries(figure.productId, sql`${SALES_SIGN} * netAmount`);
    case 'productProfit':
      return selectStockEntries(figure.productId, sql`${SALES_SIGN} * netAmount - costOfGoods`);
    case 'productMovement':
      return selectStockEntries(figure.productId, sql`quantityChange`);
    case 'tax': {
      const isSide = figure.side === 'sales' ? IS_SALES_SIDE : IS_PURCHASES_SIDE;
      return selectDocuments(isSide, sumLineTax(figure.taxRate));
    }
    case 'accountChange':
      return sql`
        SELECT documentId, businessDate, ledgerTime, amount FROM fundEntries
        WHERE fundAccountId = ${figure.fundAccountId} AND ${isInRange(scope.range)}`;
  }
}
