import { sql } from 'kysely';
import type { DocumentConflictKind } from '../../database/projectionTables';
import { indexBy } from '../../domain/collections';
import { isReturnType } from '../../domain/documentTypes';
import type { Ledger } from '../ledger';
import { selectActiveCorrections } from '../projections/corrections';
import {
  getDocumentSummaries,
  selectDocumentSummaries,
  type DocumentSummary,
} from './documentSummaries';

export interface DocumentConflict {
  kind: DocumentConflictKind;
  /** The order or original that two offline devices both acted on. */
  original: DocumentSummary;
  /** Voiding all but one of these ends the conflict. */
  duplicates: DocumentSummary[];
}

async function listDuplicates(
  ledger: Ledger,
  kind: DocumentConflictKind,
  originalId: string,
): Promise<DocumentSummary[]> {
  if (kind === 'correctedTwice') {
    const corrections = selectActiveCorrections([originalId]);
    return selectDocumentSummaries(ledger, sql`documents.id IN (SELECT id FROM ${corrections})`);
  }
  const referrers = await selectDocumentSummaries(ledger, sql`referenceDocumentId = ${originalId}`);
  return referrers.filter(
    ({ type, isVoid }) =>
      !isVoid && (kind === 'fulfilledTwice' ? type === 'sale' : isReturnType(type)),
  );
}

export async function listDocumentConflicts(ledger: Ledger): Promise<DocumentConflict[]> {
  const rows = await ledger.database.selectFrom('documentConflicts').selectAll().execute();
  const originalIds = rows.map(row => row.documentId);
  const originals = indexBy(await getDocumentSummaries(ledger, originalIds), ({ id }) => id);

  const conflicts: DocumentConflict[] = [];
  for (const { documentId, kind } of rows) {
    const original = originals.get(documentId);
    if (!original) continue;
    const duplicates = await listDuplicates(ledger, kind, documentId);
    conflicts.push({ kind, original, duplicates });
  }
  return conflicts;
}
