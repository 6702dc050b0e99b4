import type { Schemas } from '../../api/operationTypes';
import { replaceRows } from '../../database/bulkWrite';
import { getLocalValue, setLocalValue } from '../../database/localValues';
import { appendToOutbox } from '../../database/outbox';
import type { LedgerDocument } from '../../domain/documents';
import { storeDocuments } from '../documents/storeDocuments';
import { runInTransaction, type Ledger } from '../ledger';
import { buildOrderDocument } from './buildOrderDocument';

const CURSOR_KEY = 'onlineOrderCursor';

export async function getOrderCursor({ database }: Ledger): Promise<number> {
  return (await getLocalValue<number>(database, CURSOR_KEY)) ?? 0;
}

/**
 * Stores a page together with its cursor, and returns the orders that no one has accepted yet.
 * These include an order that sync delivered first, since sync does not announce orders.
 */
export function storeOnlineOrders(
  ledger: Ledger,
  page: Pick<Schemas['OnlineOrderPage'], 'orders' | 'cursor'>,
): Promise<LedgerDocument[]> {
  return runInTransaction(ledger, async transaction => {
    if (page.cursor <= (await getOrderCursor(transaction))) return [];
    const { database } = transaction;
    const now = transaction.getCurrentTime();
    const documents = page.orders.map(buildOrderDocument);

    const inserted = await storeDocuments(transaction, { documents, events: [] });
    await appendToOutbox(
      database,
      inserted.documents.map(({ id }) => ({ kind: 'document', documentId: id })),
      now,
    );
    // Not the server's status: a device that lacks the acceptance must not report it undone.
    await replaceRows(
      database,
      'reportedOrders',
      documents.map(({ id }) => ({ documentId: id, status: 'pending' as const, reportedAt: now })),
    );
    await setLocalValue(database, CURSOR_KEY, page.cursor);
    return documents.filter((_, index) => page.orders[index]?.status === 'pending');
  });
}
