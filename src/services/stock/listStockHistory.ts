import { sql } from 'kysely';
import type { DocumentHeader } from '../../domain/documents';
import type { StockEntry } from '../../domain/stockLedger';
import type { Ledger } from '../ledger';

export interface StockHistoryEntry
  extends
    Pick<
      StockEntry,
      'documentId' | 'lineIndex' | 'businessDate' | 'quantityChange' | 'storeQuantity'
    >,
    Pick<DocumentHeader, 'type' | 'number' | 'source' | 'category'> {
  partyName: string | null;
}

/** One product's movements in one store, the latest first. `storeQuantity` is the running total. */
export function listStockHistory(
  { database }: Ledger,
  { productId, storeId }: Pick<StockEntry, 'productId' | 'storeId'>,
  offset: number,
  limit: number,
): Promise<StockHistoryEntry[]> {
  return database
    .selectFrom('stockEntries as entry')
    .innerJoin('documents', 'documents.id', 'entry.documentId')
    .leftJoin('parties', 'parties.id', 'documents.partyId')
    .select([
      'documentId',
      'lineIndex',
      'entry.businessDate',
      'quantityChange',
      'storeQuantity',
      'documents.type',
      'number',
      'source',
      'category',
      'parties.name as partyName',
    ])
    .where('productId', '=', productId)
    .where('entry.storeId', '=', storeId)
    .orderBy(sql`entry.ledgerTime DESC, documentId DESC, lineIndex DESC`)
    .limit(limit)
    .offset(offset)
    .execute();
}
