import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import type { DateRange } from '../../domain/businessDate';
import type { DocumentType, OrderStatus } from '../../domain/documents';
import type { Ledger } from '../ledger';
import { findSearchCandidates, matchesDocumentSearch } from './documentSearch';
import { isVisibleToActor, selectDocumentSummaries } from './documentSummaries';
import type { DocumentSummary } from './documentSummaries';

const DOCUMENT_PAGE_SIZE = 40;

/** `posted` is every document that is not void; `open` is an order that is pending or accepted. */
export type DocumentStatus = 'posted' | 'void' | 'paid' | 'unpaid' | 'open' | OrderStatus;

export interface DocumentFilter {
  /** Fragments of the number, the party's or member's name, or the note. */
  query?: string;
  types?: readonly DocumentType[];
  status?: DocumentStatus;
  dateRange?: DateRange;
  /** Null selects the documents that have no party. */
  partyId?: string | null;
  memberId?: string;
  productId?: string;
  storeId?: string;
  /** Null selects the documents that have no category. */
  category?: string | null;
}

export type DocumentCursor = Pick<DocumentSummary, 'businessDate' | 'ledgerTime' | 'rowId'>;

export interface DocumentPage {
  documents: DocumentSummary[];
  /** Null on the last page. */
  nextCursor: DocumentCursor | null;
}

type Condition = RawBuilder<SqlBool>;

function matchStatus(status: DocumentStatus): Condition {
  switch (status) {
    case 'posted':
      return isNotVoid('documents.id');
    case 'void':
      return sql`id IN (SELECT documentId FROM voidDocuments)`;
    case 'unpaid':
      return sql`type IN ('sale', 'purchase') AND id IN (SELECT id FROM openItems)`;
    case 'paid':
      return sql`+type IN ('sale', 'purchase') AND ${isNotVoid('documents.id')}
        AND NOT EXISTS (SELECT 1 FROM openItems WHERE openItems.id = documents.id)`;
    case 'open':
      return sql`id IN (SELECT documentId FROM orderStates WHERE status IN ('pending', 'accepted'))`;
    default:
      return sql`id IN (SELECT documentId FROM orderStates WHERE status = ${status})`;
  }
}

function listConditions(filter: DocumentFilter): Condition[] {
  const { types, status, dateRange, partyId, memberId, productId, storeId, category } = filter;
  const conditions = matchesDocumentSearch(filter.query ?? '');
  if (types) conditions.push(sql`type IN (${sql.join(types)})`);
  if (status) conditions.push(matchStatus(status));
  if (dateRange) conditions.push(sql`businessDate BETWEEN ${dateRange.from} AND ${dateRange.to}`);
  if (partyId !== undefined) {
    conditions.push(partyId === null ? sql`partyId IS NULL` : sql`partyId = ${partyId}`);
  }
  if (memberId) conditions.push(sql`memberId = ${memberId}`);
  if (productId) {
    conditions.push(
      sql`id IN (SELECT documentId FROM documentLines WHERE productId = ${productId})`,
    );
  }
  if (storeId) conditions.push(sql`storeId = ${storeId}`);
  if (category !== undefined) conditions.push(sql`category IS ${category}`);
  return conditions;
}

/** The ledger has no planner statistics, so the most selective access path is named. */
function chooseIndex(filter: DocumentFilter, hasCandidates: boolean): RawBuilder<unknown> {
  const { status, productId, partyId, memberId, types } = filter;
  if (hasCandidates) return sql`NOT INDEXED`;
  if (partyId) return sql`INDEXED BY documentsByParty`;
  if (memberId) return sql`INDEXED BY documentsByMember`;
  const isSparseStatus = status && !['posted', 'paid', 'fulfilled'].includes(status);
  if (productId || isSparseStatus) return sql`INDEXED BY sqlite_autoindex_documents_1`;
  return types ? sql`INDEXED BY documentsByType` : sql`INDEXED BY documentsByDate`;
}

/** Returns one page, newest first. Pass a page's `nextCursor` to get the page after it. */
export async function listDocuments(
  ledger: Ledger,
  filter: DocumentFilter = {},
  cursor: DocumentCursor | null = null,
  pageSize = DOCUMENT_PAGE_SIZE,
): Promise<DocumentPage> {
  const conditions = [isVisibleToActor(ledger), ...listConditions(filter)];
  const candidates = await findSearchCandidates(ledger, filter.query ?? '');
  if (candidates) {
    conditions.push(sql`rowid IN (SELECT value FROM json_each(${JSON.stringify(candidates)}))`);
  }
  if (cursor) {
    const { businessDate, ledgerTime, rowId } = cursor;
    conditions.push(
      sql`(businessDate, ledgerTime, rowid) < (${businessDate}, ${ledgerTime}, ${rowId})`,
    );
  }

  const summaries = await selectDocumentSummaries(
    ledger,
    sql`documents.rowid IN (
      SELECT rowid FROM documents ${chooseIndex(filter, candidates !== null)}
      WHERE ${sql.join(conditions, sql` AND `)}
      ORDER BY businessDate DESC, ledgerTime DESC, rowid DESC LIMIT ${pageSize + 1}
    )`,
  );
  const documents = summaries.slice(0, pageSize);
  const nextCursor = summaries.length > pageSize ? documents.at(-1) : undefined;
  return { documents, nextCursor: nextCursor ?? null };
}
