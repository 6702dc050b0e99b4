import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { toSqlList } from '../../database/expressions';
import type { DocumentHeader, OrderStatus } from '../../domain/documents';
import { FUNDS_DOCUMENT_TYPES } from '../../domain/documentTypes';
import { hasPermission } from '../../domain/permissions';
import type { Money, Quantity } from '../../domain/units';
import type { Ledger } from '../ledger';

/** A document's header with its derived state: what a list row shows. */
export interface DocumentSummary extends DocumentHeader {
  /** SQLite's `rowid`. It orders documents with one `ledgerTime`, such as backdated ones. */
  rowId: number;
  partyName: string | null;
  memberName: string | null;
  isVoid: boolean;
  /** What is still owed on it after later receipts, payments and returns. */
  outstanding: Money;
  orderStatus: OrderStatus | null;
  /** Lines of a stock document; 0 for other types. */
  stockLineCount: number;
  /** Lines of a stocktake that changed the stock, and the sum of their differences. */
  adjustedLineCount: number;
  adjustedQuantity: Quantity;
}

/** Joins the stock entry of the line aliased `line`, in the store of `documents`. */
export const JOIN_LINE_ENTRY = sql`
  JOIN stockEntries AS entry ON entry.productId = line.productId
    AND entry.ledgerTime = coalesce(line.countedLedgerTime, documents.ledgerTime)
    AND entry.documentId = line.documentId AND entry.lineIndex = line.lineIndex
    AND entry.storeId = documents.storeId`;

function aggregateAdjustments(aggregate: RawBuilder<unknown>): RawBuilder<number> {
  return sql`CASE WHEN documents.type = 'stocktake' THEN (
    SELECT coalesce(${aggregate}, 0) FROM documentLines AS line CROSS ${JOIN_LINE_ENTRY}
    WHERE line.documentId = documents.id AND entry.quantityChange <> 0
  ) ELSE 0 END`;
}

/** False for the document types that the actor may not see. */
export function isVisibleToActor({ actor }: Ledger): RawBuilder<SqlBool> {
  if (hasPermission(actor, 'funds')) return sql`1`;
  return sql`documents.type NOT IN (${sql.join(FUNDS_DOCUMENT_TYPES)})`;
}

/** Returns the visible documents that meet `condition`, newest first. */
export async function selectDocumentSummaries(
  ledger: Ledger,
  condition: RawBuilder<SqlBool>,
): Promise<DocumentSummary[]> {
  const { rows } = await sql<DocumentSummary>`
    SELECT documents.*, documents.rowid AS rowId,
      parties.name AS partyName, members.name AS memberName,
      voidDocuments.documentId IS NOT NULL AS isVoid,
      coalesce(openItems.outstanding, 0) AS outstanding,
      orderStates.status AS orderStatus,
      CASE WHEN documents.type IN ('stocktake', 'stockTransfer', 'writeOff')
        THEN (SELECT count(*) FROM documentLines WHERE documentId = documents.id)
        ELSE 0 END AS stockLineCount,
      ${aggregateAdjustments(sql`count(*)`)} AS adjustedLineCount,
      ${aggregateAdjustments(sql`sum(entry.quantityChange)`)} AS adjustedQuantity
    FROM documents
    LEFT JOIN parties ON parties.id = documents.partyId
    LEFT JOIN members ON members.id = documents.memberId
    LEFT JOIN voidDocuments ON voidDocuments.documentId = documents.id
    LEFT JOIN openItems ON openItems.id = documents.id
    LEFT JOIN orderStates ON orderStates.documentId = documents.id
    WHERE ${condition} AND ${isVisibleToActor(ledger)}
    -- The + stops the planner from walking the date index to avoid this small sort.
    ORDER BY +documents.businessDate DESC, documents.ledgerTime DESC, documents.rowid DESC
  `.execute(ledger.database);
  return rows;
}

export function getDocumentSummaries(
  ledger: Ledger,
  documentIds: readonly string[],
): Promise<DocumentSummary[]> {
  return selectDocumentSummaries(ledger, sql`documents.id IN ${toSqlList(documentIds)}`);
}
