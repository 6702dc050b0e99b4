import { sql } from 'kysely';
import { indexBy } from '../../domain/collections';
import type { BusinessDate, Timestamp } from '../../domain/units';
import { getDocumentSummaries, type DocumentSummary } from '../documentQueries/documentSummaries';
import { requirePermission, type Ledger } from '../ledger';
import { selectFigureSource, type Figure } from './figureSources';
import { getPeriodTotals } from './periodTotals';
import type { ReportScope } from './reportScope';
import { listTaxByRate } from './taxReport';

const PAGE_SIZE = 40;

const FUNDS_FIGURE_TYPES: readonly Figure['type'][] = [
  'expenses',
  'income',
  'cashDifference',
  'categoryExpenses',
  'accountChange',
];

interface SourceRow {
  documentId: string;
  businessDate: BusinessDate;
  ledgerTime: Timestamp;
  amount: number;
}

export interface FigureEntry {
  document: DocumentSummary;
  amount: number;
  /** The sum of this entry and all older ones, so the first entry's is the figure itself. */
  runningTotal: number;
}

export interface FigureCursor {
  lastRow: SourceRow;
  remainingTotal: number;
}

export interface FigurePage {
  entries: FigureEntry[];
  nextCursor: FigureCursor | null;
}

/** Reads a rollup where summing the documents would visit most of the range. */
async function getFigureTotal(ledger: Ledger, figure: Figure, scope: ReportScope): Promise<number> {
  const { type } = figure;
  if (
    type === 'netSales' ||
    type === 'netPurchases' ||
    type === 'costOfGoods' ||
    type === 'grossProfit'
  ) {
    return (await getPeriodTotals(ledger, scope))[type];
  }
  if (type === 'tax') {
    const rates = await listTaxByRate(ledger, scope);
    return (
      rates.find(row => row.side === figure.side && row.taxRate === figure.taxRate)?.taxAmount ?? 0
    );
  }
  const { rows } = await sql<{ total: number | null }>`
    SELECT sum(amount) AS total FROM (${selectFigureSource(figure, scope)})
  `.execute(ledger.database);
  return rows[0]?.total ?? 0;
}

function isOlderThan(cursor: FigureCursor | null) {
  if (cursor === null) return sql`1`;
  const { businessDate, ledgerTime, documentId } = cursor.lastRow;
  return sql`(businessDate, ledgerTime, documentId) < (${businessDate}, ${ledgerTime}, ${documentId})`;
}

/** Returns one page of the documents that add up to `figure`, newest first. */
export async function listFigureEntries(
  ledger: Ledger,
  figure: Figure,
  scope: ReportScope,
  cursor: FigureCursor | null = null,
): Promise<FigurePage> {
  requirePermission(ledger, 'reports');
  if (FUNDS_FIGURE_TYPES.includes(figure.type)) requirePermission(ledger, 'funds');

  // A document at a zero rate adds no tax, but it is what that row of the report is about.
  const isListed = figure.type === 'tax' ? sql`amount IS NOT NULL` : sql`amount <> 0`;
  const { rows } = await sql<SourceRow>`
    SELECT * FROM (${selectFigureSource(figure, scope)})
    WHERE ${isListed} AND ${isOlderThan(cursor)}
    ORDER BY businessDate DESC, ledgerTime DESC, documentId DESC LIMIT ${PAGE_SIZE}
  `.execute(ledger.database);
  const documents = await getDocumentSummaries(
    ledger,
    rows.map(row => row.documentId),
  );
  const documentsById = indexBy(documents, document => document.id);

  const entries: FigureEntry[] = [];
  let remainingTotal = cursor?.remainingTotal ?? (await getFigureTotal(ledger, figure, scope));
  for (const { documentId, amount } of rows) {
    const document = documentsById.get(documentId);
    if (document) entries.push({ document, amount, runningTotal: remainingTotal });
    remainingTotal -= amount;
  }
  const lastRow = rows[PAGE_SIZE - 1];
  return { entries, nextCursor: lastRow ? { lastRow, remainingTotal } : null };
}
