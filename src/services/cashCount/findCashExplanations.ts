import { sql } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import { shiftBusinessDate } from '../../domain/businessDate';
import { explainCashDifference, type CashExplanation } from '../../domain/cashDifference';
import { indexBy } from '../../domain/collections';
import type { Money } from '../../domain/units';
import { getDocuments } from '../documents/getDocuments';
import { getToday, type Ledger } from '../ledger';
import { listCashCounts } from './listCashCounts';

/** How far back to look in a drawer that has never been counted. */
const UNCOUNTED_DAY_COUNT = 7;
const MAX_CANDIDATE_COUNT = 200;

/** Looks among the documents since the last count. `difference` is counted less expected. */
export async function findCashExplanations(
  ledger: Ledger,
  fundAccountId: string,
  difference: Money,
): Promise<CashExplanation[]> {
  const [lastCount] = await listCashCounts(ledger, fundAccountId, 1);
  const startDate =
    lastCount?.businessDate ?? shiftBusinessDate(getToday(ledger), -UNCOUNTED_DAY_COUNT);
  const rows = await ledger.database
    .selectFrom('documents')
    .select(['id', sql<boolean>`NOT ${isNotVoid('documents.id')}`.as('isVoid')])
    .where('businessDate', '>=', startDate)
    .where('ledgerTime', '>', lastCount?.ledgerTime ?? 0)
    .where('type', '!=', 'cashCount')
    .where(
      sql<boolean>`EXISTS (
        SELECT 1 FROM documentPayments
        WHERE documentId = documents.id AND amount = ${Math.abs(difference)}
      )`,
    )
    // A corrected document is void, but its money is on its replacement.
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT 1 FROM documents AS replacement WHERE replacement.replacedDocumentId = documents.id
      )`,
    )
    .orderBy('businessDate', 'desc')
    .orderBy('ledgerTime', 'desc')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();

  const documentIds = rows.map(row => row.id);
  const documentsById = indexBy(await getDocuments(ledger, documentIds), ({ id }) => id);
  const candidates = rows.reverse().flatMap(({ id, isVoid }) => {
    const document = documentsById.get(id);
    return document ? [{ document, isVoid }] : [];
  });
  return explainCashDifference(difference, fundAccountId, candidates);
}
