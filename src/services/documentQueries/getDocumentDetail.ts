import { sql } from 'kysely';
import { indexBy, listDistinct } from '../../domain/collections';
import type { DocumentEvent, DocumentLine, DocumentPayment } from '../../domain/documents';
import { isReturnType } from '../../domain/documentTypes';
import { DomainError } from '../../domain/errors';
import { hasPermission } from '../../domain/permissions';
import { getReturnableQuantities } from '../../domain/returns';
import type { Money, Quantity } from '../../domain/units';
import { getPartyBalance } from '../balances';
import { getReturnBasis } from '../documents/buildReturnContent';
import { getDocument } from '../documents/getDocuments';
import type { Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import {
  getDocumentSummaries,
  JOIN_LINE_ENTRY,
  selectDocumentSummaries,
} from './documentSummaries';
import type { DocumentSummary } from './documentSummaries';

export interface StockAdjustment {
  expectedQuantity: Quantity;
  difference: Quantity;
  /** Null when the cost is unknown, or the actor may not see it. */
  valueChange: Money | null;
}

export interface DetailLine extends DocumentLine {
  /** Set on the lines of a stocktake that is not void. */
  adjustment: StockAdjustment | null;
}

export interface DocumentDetail {
  summary: DocumentSummary;
  /** In their own order, except that a stocktake lists its differences first. */
  lines: DetailLine[];
  payments: (DocumentPayment & { accountName: string | null })[];
  storeName: string | null;
  /** The store or account that a transfer goes to. */
  destinationName: string | null;
  partyBalance: Money;
  /** Oldest first, one of each type. */
  events: DocumentEvent[];
  /** The documents that this one refers to or replaces, and those that refer to, settle or replace it. */
  relatedDocuments: DocumentSummary[];
  hasConflict: boolean;
  isReturnable: boolean;
}

async function getAdjustments(
  ledger: Ledger,
  documentId: string,
): Promise<Map<number, StockAdjustment>> {
  const { rows } = await sql<StockAdjustment & { lineIndex: number }>`
    SELECT line.lineIndex, entry.quantityChange AS difference,
      entry.storeQuantity - entry.quantityChange AS expectedQuantity,
      CASE WHEN entry.averageCost IS NOT NULL AND ${hasPermission(ledger.actor, 'reports')}
        THEN entry.valueChange END AS valueChange
    FROM documents
    CROSS JOIN documentLines AS line ON line.documentId = documents.id
    CROSS ${JOIN_LINE_ENTRY}
    WHERE documents.id = ${documentId} AND documents.type = 'stocktake'
  `.execute(ledger.database);
  return new Map(rows.map(({ lineIndex, ...adjustment }) => [lineIndex, adjustment]));
}

async function listEvents({ database }: Ledger, documentId: string): Promise<DocumentEvent[]> {
  const events = await database
    .selectFrom('documentEvents')
    .selectAll()
    .where('documentId', '=', documentId)
    .orderBy('createdAt')
    .execute();
  // Two offline devices can both void a document; the earlier one counts.
  return events.filter(event => event === events.find(({ type }) => type === event.type));
}

function listRelatedDocuments(
  ledger: Ledger,
  { id, referenceDocumentId, replacedDocumentId }: DocumentSummary,
): Promise<DocumentSummary[]> {
  return selectDocumentSummaries(
    ledger,
    sql`(documents.id IN (${referenceDocumentId}, ${replacedDocumentId})
      OR documents.referenceDocumentId = ${id} OR documents.replacedDocumentId = ${id}
      OR documents.id IN (SELECT documentId FROM partyEntries WHERE referenceDocumentId = ${id}))`,
  );
}

/** Counts the returns that voiding `summary` also voids, and that correcting it reissues. */
export function countActiveReturns({ summary, relatedDocuments }: DocumentDetail): number {
  return relatedDocuments.filter(
    ({ type, referenceDocumentId, isVoid }) =>
      isReturnType(type) && referenceDocumentId === summary.id && !isVoid,
  ).length;
}

async function hasConflict({ database }: Ledger, documentId: string): Promise<boolean> {
  const conflicts = await database
    .selectFrom('documentConflicts')
    .select('kind')
    .where('documentId', '=', documentId)
    .execute();
  return conflicts.length > 0;
}

async function isReturnable(ledger: Ledger, summary: DocumentSummary): Promise<boolean> {
  if (summary.isVoid || (summary.type !== 'sale' && summary.type !== 'purchase')) return false;
  const quantities = getReturnableQuantities(await getReturnBasis(ledger, summary.id));
  return quantities.some(quantity => quantity > 0);
}

export async function getDocumentDetail(
  ledger: Ledger,
  documentId: string,
): Promise<DocumentDetail> {
  const { lines, payments, storeId, destinationId } = await getDocument(ledger, documentId);
  const [summary] = await getDocumentSummaries(ledger, [documentId]);
  if (!summary) throw new DomainError('ledger.permissionDenied');

  const accountIds = listDistinct([destinationId, ...payments.map(item => item.fundAccountId)]);
  const accounts = await getRecords(ledger, 'fundAccounts', accountIds);
  const stores = await getRecords(ledger, 'stores', listDistinct([storeId, destinationId]));
  const recordsById = indexBy([...accounts, ...stores], record => record.id);
  const getName = (id: string | null) => recordsById.get(id ?? '')?.name ?? null;
  const adjustments = await getAdjustments(ledger, documentId);
  const detailLines = lines.map((line, index) => ({
    ...line,
    adjustment: adjustments.get(index) ?? null,
  }));
  const isAdjusted = (line: DetailLine) => Boolean(line.adjustment?.difference);

  return {
    summary,
    lines: [...detailLines.filter(isAdjusted), ...detailLines.filter(line => !isAdjusted(line))],
    payments: payments.map(item => ({ ...item, accountName: getName(item.fundAccountId) })),
    storeName: getName(storeId),
    destinationName: getName(destinationId),
    partyBalance: summary.partyId === null ? 0 : await getPartyBalance(ledger, summary.partyId),
    events: await listEvents(ledger, documentId),
    relatedDocuments: await listRelatedDocuments(ledger, summary),
    hasConflict: await hasConflict(ledger, documentId),
    isReturnable: await isReturnable(ledger, summary),
  };
}
