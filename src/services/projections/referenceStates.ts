import { sql } from 'kysely';
import { isNotVoid, toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import { includeReplacedIds, selectActiveCorrections, updateSettledDocuments } from './corrections';

async function updateOrderStates(database: Database, ids: readonly string[]): Promise<void> {
  const hasEvent = (type: string) =>
    sql`EXISTS (SELECT 1 FROM documentEvents WHERE documentId = target.id AND type = ${type})`;

  await database.deleteFrom('orderStates').where('documentId', 'in', toSqlList(ids)).execute();
  await sql`
    INSERT INTO orderStates (documentId, status)
    SELECT id, CASE
      WHEN EXISTS (
        SELECT 1 FROM documents AS sale INDEXED BY documentsByReference
        WHERE sale.referenceDocumentId = target.id AND sale.type = 'sale' AND ${isNotVoid('sale.id')}
      ) THEN 'fulfilled'
      WHEN ${hasEvent('cancel')} OR ${hasEvent('void')} THEN 'cancelled'
      WHEN ${hasEvent('accept')} THEN 'accepted'
      ELSE 'pending'
    END
    FROM documents AS target
    WHERE id IN ${toSqlList(ids)} AND +type = 'order' -- The + keeps the lookup on the id index.
  `.execute(database);
}

async function updateConflicts(database: Database, ids: readonly string[]): Promise<void> {
  const idList = toSqlList(ids);
  await database.deleteFrom('documentConflicts').where('documentId', 'in', idList).execute();
  await sql`
    INSERT INTO documentConflicts (documentId, kind)
    SELECT referenceDocumentId, 'fulfilledTwice' FROM documents INDEXED BY documentsByReference
    WHERE referenceDocumentId IN ${idList} AND type = 'sale' AND ${isNotVoid('id')}
    GROUP BY referenceDocumentId HAVING count(*) > 1
    UNION
    SELECT originalId, 'correctedTwice' FROM ${selectActiveCorrections(ids)}
    GROUP BY originalId HAVING count(DISTINCT firstCorrectionId) > 1
    UNION
    SELECT referenceDocumentId, 'returnedTwice' FROM documents INDEXED BY documentsByReference
    CROSS JOIN documentLines AS returned ON returned.documentId = id
    CROSS JOIN documentLines AS original
      ON original.documentId = referenceDocumentId AND original.lineIndex = returned.originalLineIndex
    WHERE referenceDocumentId IN ${idList} AND ${isNotVoid('id')}
    GROUP BY referenceDocumentId, original.lineIndex
    HAVING sum(returned.quantity) > max(original.quantity)
  `.execute(database);
}

/** Recomputes what other documents and events say about `documentIds` and their earlier versions. */
export async function updateReferenceStates(
  database: Database,
  documentIds: readonly string[],
): Promise<void> {
  const ids = await includeReplacedIds(database, documentIds);
  await updateOrderStates(database, ids);
  await updateConflicts(database, ids);
  await updateSettledDocuments(database, ids);
}
