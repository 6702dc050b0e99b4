import { sql, type RawBuilder } from 'kysely';
import type { Ledger } from '../ledger';
import {
  listFilterConditions,
  type DocumentCondition,
  type DocumentFilter,
} from './documentConditions';
import {
  isVisibleToActor,
  selectDocumentSummaries,
  type DocumentSummary,
} from './documentSummaries';

export type { DocumentFilter, DocumentStatus } from './documentConditions';

const DOCUMENT_PAGE_SIZE = 40;

/** Fewer matches than this are sorted. More are dense enough to meet by walking a date index. */
const MAX_CANDIDATE_COUNT = 1000;

export type DocumentCursor = Pick<DocumentSummary, 'businessDate' | 'ledgerTime' | 'rowId'>;

export interface DocumentPage {
  documents: DocumentSummary[];
  /** Null on the last page. */
  nextCursor: DocumentCursor | null;
}

/** Finds the first condition that has few matches, with their `rowid`s as a JSON array. */
async function findCandidates(
  ledger: Ledger,
  conditions: readonly DocumentCondition[],
): Promise<{ condition: DocumentCondition; rowIds: string } | null> {
  for (const condition of conditions) {
    if (!condition.candidates) continue;
    const { rows } = await sql<{ rowIds: string }>`
      WITH candidates (id) AS (${condition.candidates} LIMIT ${MAX_CANDIDATE_COUNT})
      SELECT json_group_array(id) AS rowIds FROM candidates HAVING count(*) < ${MAX_CANDIDATE_COUNT}
    `.execute(ledger.database);
    if (rows[0]) return { condition, rowIds: rows[0].rowIds };
  }
  return null;
}

/** The ledger has no planner statistics, so the index is named. Each one is in date order. */
function chooseIndex({ partyId, memberId, types }: DocumentFilter): RawBuilder<unknown> {
  if (partyId) return sql`INDEXED BY documentsByParty`;
  if (memberId) return sql`INDEXED BY documentsByMember`;
  return types?.length ? sql`INDEXED BY documentsByType` : sql`INDEXED BY documentsByDate`;
}

/** Returns one page, newest first. Pass a page's `nextCursor` to get the page after it. */
export async function listDocuments(
  ledger: Ledger,
  filter: DocumentFilter = {},
  cursor: DocumentCursor | null = null,
  pageSize = DOCUMENT_PAGE_SIZE,
): Promise<DocumentPage> {
  const conditions = listFilterConditions(filter);
  const candidates = await findCandidates(ledger, conditions);
  const predicates = conditions.map(condition =>
    condition === candidates?.condition
      ? sql`rowid IN (SELECT value FROM json_each(${candidates.rowIds}))`
      : condition.predicate,
  );
  predicates.push(isVisibleToActor(ledger));
  if (cursor) {
    const { businessDate, ledgerTime, rowId } = cursor;
    predicates.push(
      sql`(businessDate, ledgerTime, rowid) < (${businessDate}, ${ledgerTime}, ${rowId})`,
    );
  }

  const summaries = await selectDocumentSummaries(
    ledger,
    sql`documents.rowid IN (
      SELECT rowid FROM documents ${candidates ? sql`NOT INDEXED` : chooseIndex(filter)}
      WHERE ${sql.join(predicates, sql` AND `)}
      ORDER BY businessDate DESC, ledgerTime DESC, rowid DESC LIMIT ${pageSize + 1}
    )`,
  );
  const documents = summaries.slice(0, pageSize);
  const nextCursor = summaries.length > pageSize ? documents.at(-1) : undefined;
  return { documents, nextCursor: nextCursor ?? null };
}
