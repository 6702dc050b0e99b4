import type { DocumentConflictKind } from '../../database/projectionTables';
import { indexBy } from '../../domain/collections';
import { isReturnType } from '../../domain/documentTypes';
import type { Ledger } from '../ledger';
import { getDocumentSummaries, type DocumentSummary } from './documentSummaries';
import { listRelatedDocuments } from './getDocumentDetail';

export interface DocumentConflict {
  kind: DocumentConflictKind;
  /** The order or original that two offline devices both acted on. */
  original: DocumentSummary;
  /** Voiding all but one of these ends the conflict. */
  duplicates: DocumentSummary[];
}

function isDuplicate(kind: DocumentConflictKind, originalId: string, other: DocumentSummary) {
  if (other.isVoid) return false;
  if (kind === 'correctedTwice') return other.replacedDocumentId === originalId;
  if (other.referenceDocumentId !== originalId) return false;
  return kind === 'fulfilledTwice' ? other.type === 'sale' : isReturnType(other.type);
}

export async function listDocumentConflicts(ledger: Ledger): Promise<DocumentConflict[]> {
  const rows = await ledger.database.selectFrom('documentConflicts').selectAll().execute();
  const originalIds = rows.map(row => row.documentId);
  const originals = indexBy(await getDocumentSummaries(ledger, originalIds), ({ id }) => id);

  const conflicts: DocumentConflict[] = [];
  for (const { documentId, kind } of rows) {
    const original = originals.get(documentId);
    if (!original) continue;
    const related = await listRelatedDocuments(ledger, original);
    const duplicates = related.filter(other => isDuplicate(kind, documentId, other));
    conflicts.push({ kind, original, duplicates });
  }
  return conflicts;
}
