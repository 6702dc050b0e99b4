import { isNotVoid } from '../../database/expressions';
import { listDistinct } from '../../domain/collections';
import type { Ledger } from '../ledger';

const SCANNED_DOCUMENT_COUNT = 200;

/** Returns the categories of the latest expenses or income, most recently used first. */
export async function listRecentCategories(
  { database }: Ledger,
  type: 'expense' | 'income',
): Promise<string[]> {
  const documents = await database
    .selectFrom('documents')
    .select('category')
    .where('type', '=', type)
    .where(isNotVoid('documents.id'))
    .orderBy('businessDate', 'desc')
    .orderBy('ledgerTime', 'desc')
    .limit(SCANNED_DOCUMENT_COUNT)
    .execute();
  return listDistinct(documents.map(document => document.category));
}
