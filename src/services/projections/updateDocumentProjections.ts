import { insertRows } from '../../database/bulkWrite';
import { toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import { listDistinct } from '../../domain/collections';
import type { LedgerDocument } from '../../domain/documents';
import { isReturnType } from '../../domain/documentTypes';
import { normalizeText } from '../../domain/text';
import { getDocuments } from '../documents/getDocuments';
import type { Ledger } from '../ledger';
import { updateFundLedger } from './fundLedger';
import { updateMemberPoints, updateStoredValues } from './memberBalances';
import { updatePartyLedger } from './partyLedger';
import { updateReferenceStates } from './referenceStates';
import { updateDocumentRollups } from './rollups';
import { updateStockLedger } from './stockLedger';

/** What the caller has just written, in the same transaction. */
interface DocumentWrites {
  inserted?: readonly LedgerDocument[];
  deleted?: readonly LedgerDocument[];
  /** Ids of the documents that gained or lost an event. */
  eventDocumentIds?: readonly string[];
}

/** A void event on any of these ids makes `document` void. */
function getVoidingIds({ id, type, referenceDocumentId }: LedgerDocument): string[] {
  return isReturnType(type) && referenceDocumentId !== null ? [id, referenceDocumentId] : [id];
}

async function findVoidIds(
  database: Database,
  documents: readonly LedgerDocument[],
): Promise<Set<string>> {
  const events = await database
    .selectFrom('documentEvents')
    .select('documentId')
    .where('documentId', 'in', toSqlList(documents.flatMap(getVoidingIds)))
    .where('type', '=', 'void')
    .execute();
  const voidedIds = new Set(events.map(event => event.documentId));
  const voidDocuments = documents.filter(item => getVoidingIds(item).some(id => voidedIds.has(id)));
  return new Set(voidDocuments.map(document => document.id));
}

/** Loads the documents that the events name, and those that refer to them. */
async function getEventTargets(ledger: Ledger, ids: readonly string[]): Promise<LedgerDocument[]> {
  if (ids.length === 0) return [];
  const referrers = await ledger.database
    .selectFrom('documents')
    .select('id')
    .where('referenceDocumentId', 'in', toSqlList(ids))
    .execute();
  return getDocuments(ledger, [...ids, ...referrers.map(referrer => referrer.id)]);
}

/** Clears the void marks of `documents` and returns the documents that had none. */
async function clearVoidMarks(
  database: Database,
  documents: readonly LedgerDocument[],
): Promise<LedgerDocument[]> {
  if (documents.length === 0) return [];
  const marks = await database
    .deleteFrom('voidDocuments')
    .where('documentId', 'in', toSqlList(documents.map(document => document.id)))
    .returning('documentId')
    .execute();
  const voidIds = new Set(marks.map(mark => mark.documentId));
  return documents.filter(document => !voidIds.has(document.id));
}

async function updateDocumentTexts(
  database: Database,
  { inserted = [], deleted = [] }: DocumentWrites,
): Promise<void> {
  for (const { id } of deleted) {
    await database.deleteFrom('documentTexts').where('documentId', '=', id).execute();
  }
  const rows = inserted.flatMap(({ id, note, category, contactName }) => {
    const text = [note, category, contactName].filter(Boolean).join(' ');
    return text === '' ? [] : [{ documentId: id, searchText: normalizeText(text) }];
  });
  await insertRows(database, 'documentTexts', rows);
}

/** The one path from documents and events to projections, whatever order they arrive in. */
export async function updateDocumentProjections(
  ledger: Ledger,
  writes: DocumentWrites,
): Promise<void> {
  const { database } = ledger;
  const { inserted = [], deleted = [], eventDocumentIds = [] } = writes;
  const insertedIds = new Set(inserted.map(document => document.id));
  const eventTargets = (await getEventTargets(ledger, eventDocumentIds)).filter(
    document => !insertedIds.has(document.id),
  );
  const stored = [...inserted, ...eventTargets];

  const previouslyEffective = await clearVoidMarks(database, [...eventTargets, ...deleted]);
  const voidIds = await findVoidIds(database, stored);
  const voidMarks = [...voidIds].map(documentId => ({ documentId }));
  await insertRows(database, 'voidDocuments', voidMarks);

  const effective = stored.filter(document => !voidIds.has(document.id));
  const [previousSet, effectiveSet] = [new Set(previouslyEffective), new Set(effective)];
  const changes = {
    added: effective.filter(document => !previousSet.has(document)),
    removed: previouslyEffective.filter(document => !effectiveSet.has(document)),
  };
  await updateStockLedger(ledger, changes);
  await updatePartyLedger(database, changes);
  await updateFundLedger(database, changes);
  await updateStoredValues(database, changes);
  await updateDocumentRollups(database, changes);

  const affected = [...stored, ...deleted];
  const relatedIds = affected.flatMap(item => [
    item.id,
    item.referenceDocumentId,
    item.replacedDocumentId,
  ]);
  await updateReferenceStates(database, listDistinct(relatedIds));
  await updateMemberPoints(database, listDistinct(affected.map(document => document.memberId)));
  await updateDocumentTexts(database, writes);
}
