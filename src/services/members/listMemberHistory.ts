import { sql } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import { indexBy } from '../../domain/collections';
import { getStoredValueChange } from '../../domain/documentEffects';
import type { LedgerDocument } from '../../domain/documents';
import type { Money } from '../../domain/units';
import { getDocuments } from '../documents/getDocuments';
import type { Ledger } from '../ledger';

export interface MemberHistoryEntry {
  document: LedgerDocument;
  isVoid: boolean;
  storedValueChange: Money;
}

/** Returns the card's sales, returns and top-ups, newest first. */
export async function listMemberHistory(
  ledger: Ledger,
  memberId: string,
  offset: number,
  limit: number,
): Promise<MemberHistoryEntry[]> {
  const rows = await ledger.database
    .selectFrom('documents')
    .select(['id', sql<boolean>`NOT ${isNotVoid('documents.id')}`.as('isVoid')])
    .where('memberId', '=', memberId)
    .orderBy('businessDate', 'desc')
    .orderBy('ledgerTime', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  const documentIds = rows.map(row => row.id);
  const documentsById = indexBy(await getDocuments(ledger, documentIds), ({ id }) => id);
  return rows.flatMap(({ id, isVoid }) => {
    const document = documentsById.get(id);
    return document
      ? [{ document, isVoid, storedValueChange: getStoredValueChange(document) }]
      : [];
  });
}
