import { sql, type RawBuilder } from 'kysely';
import { isNotVoid, toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import { listDistinct } from '../../domain/collections';
import { updatePartyBalances } from './partyLedger';

/**
 * A subquery of the non-void documents (`id`) that replace each of `originalIds` (`originalId`),
 * directly or through later corrections. `firstCorrectionId` starts the chain that leads to `id`.
 */
export function selectActiveCorrections(originalIds: readonly string[]): RawBuilder<unknown> {
  return sql`(
    WITH RECURSIVE corrections (originalId, firstCorrectionId, id) AS (
      SELECT replacedDocumentId, id, id FROM documents INDEXED BY documentsByReplaced
      WHERE replacedDocumentId IN ${toSqlList(originalIds)}
      UNION
      SELECT originalId, firstCorrectionId, documents.id FROM corrections
      CROSS JOIN documents INDEXED BY documentsByReplaced ON replacedDocumentId = corrections.id
    )
    SELECT * FROM corrections WHERE ${isNotVoid('corrections.id')}
  )`;
}

/** Returns `documentIds` and every document that they replace, directly or indirectly. */
export async function includeReplacedIds(
  database: Database,
  documentIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    WITH RECURSIVE versions (id) AS (
      SELECT value FROM ${toSqlList(documentIds)}
      UNION
      SELECT replacedDocumentId FROM versions CROSS JOIN documents USING (id)
      WHERE replacedDocumentId IS NOT NULL
    )
    SELECT id FROM versions
  `.execute(database);
  return rows.map(row => row.id);
}

/** Makes each receipt or payment that names one of `documentIds` settle its current version. */
export async function updateSettledDocuments(
  database: Database,
  documentIds: readonly string[],
): Promise<void> {
  const { rows } = await sql<{ partyId: string }>`
    UPDATE partyEntries INDEXED BY partyEntriesByDocument SET referenceDocumentId = settledId
    FROM (
      SELECT documents.id AS paymentId, coalesce(max(correction.id), referenceDocumentId) AS settledId
      FROM documents INDEXED BY documentsByReference
      LEFT JOIN ${selectActiveCorrections(documentIds)} AS correction
        ON originalId = referenceDocumentId
      WHERE referenceDocumentId IN ${toSqlList(documentIds)} AND type IN ('receipt', 'payment')
      GROUP BY documents.id
    )
    WHERE documentId = paymentId AND referenceDocumentId <> settledId
    RETURNING partyId
  `.execute(database);
  await updatePartyBalances(database, listDistinct(rows.map(row => row.partyId)));
}
