import type { Selectable } from 'kysely';
import type { Schemas } from '../api/operationTypes';
import type { OutboxTable } from '../database/tables';
import type { Ledger } from '../services/ledger';
import { hasFields } from './storeReceivedRecords';

type Page = Pick<Schemas['PullResponse'], 'records' | 'documents' | 'events'>;

/**
 * Removes the rejected changes that `page` shows the server to hold, because another device sent
 * them. Discarding one would delete from this device what every other device has. Returns how many.
 */
export async function clearObsoleteRejections({ database }: Ledger, page: Page): Promise<number> {
  const records = Object.values(page.records).flat();
  const itemsById = new Map<string | null, object>(
    [...records, ...page.documents, ...page.events].map(item => [item.id, item]),
  );
  if (itemsById.size === 0) return 0;

  function isReceived({ recordId, fields, documentId, eventId }: Selectable<OutboxTable>): boolean {
    if (fields !== null) return hasFields(itemsById.get(recordId), JSON.parse(fields));
    // A correction's document stands for both of its halves, which can be on different pages.
    return itemsById.has(documentId ?? eventId);
  }

  const entries = await database
    .selectFrom('outbox')
    .selectAll()
    .where('rejectionCode', 'is not', null)
    .execute();
  const sequences = entries.filter(isReceived).map(entry => entry.sequence);
  if (sequences.length > 0)
    await database.deleteFrom('outbox').where('sequence', 'in', sequences).execute();
  return sequences.length;
}
