import { sql } from 'kysely';
import type { VersionedRecord } from '../../database/tables';
import type { DocumentEvent, LedgerDocument } from '../../domain/documents';
import type { MasterTableName } from '../../domain/masterRecords';
import { getDocuments } from '../documents/getDocuments';
import type { Ledger } from '../ledger';
import { removeDerivedColumns } from '../records/derivedColumns';

// Each function returns the page that follows `previousPage`, and an empty one at the end.

const PAGE_SIZE = 1000;
/** Keeps a page of very long documents small. */
const MAX_PAGE_LINE_COUNT = 5000;

export type MasterRow = VersionedRecord<MasterTableName>;

export async function readRecordPage(
  { database }: Ledger,
  table: MasterTableName,
  previousPage: readonly MasterRow[],
): Promise<MasterRow[]> {
  const rows = await database
    .selectFrom(table)
    .selectAll()
    .where('id', '>', previousPage.at(-1)?.id ?? '')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
  return rows.map(row => removeDerivedColumns(row));
}

export function readEventPage(
  { database }: Ledger,
  previousPage: readonly DocumentEvent[],
): Promise<DocumentEvent[]> {
  return database
    .selectFrom('documentEvents')
    .selectAll()
    .where('id', '>', previousPage.at(-1)?.id ?? '')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
}

/** Oldest first, so that a restore appends to each product's stock history and replays little. */
export async function readDocumentPage(
  ledger: Ledger,
  previousPage: readonly LedgerDocument[],
): Promise<LedgerDocument[]> {
  const { businessDate = '', ledgerTime = 0, id = '' } = previousPage.at(-1) ?? {};
  const { rows } = await sql<{ id: string; lineCount: number }>`
    SELECT id, (SELECT count(*) FROM documentLines WHERE documentId = documents.id) AS lineCount
    FROM documents
    WHERE (businessDate, ledgerTime, id) > (${businessDate}, ${ledgerTime}, ${id})
    ORDER BY businessDate, ledgerTime, id
    LIMIT ${PAGE_SIZE}
  `.execute(ledger.database);

  const indexesById = new Map<string, number>();
  let lineCount = 0;
  for (const row of rows) {
    if (lineCount >= MAX_PAGE_LINE_COUNT) break;
    indexesById.set(row.id, indexesById.size);
    lineCount += row.lineCount;
  }
  const getIndex = (document: LedgerDocument) => indexesById.get(document.id) ?? 0;
  const documents = await getDocuments(ledger, [...indexesById.keys()]);
  return documents.sort((left, right) => getIndex(left) - getIndex(right));
}
