import { appendToOutbox } from '../../database/outbox';
import type { DocumentEvent } from '../../domain/documents';
import { validateTextLength } from '../../domain/documentValidation';
import { createId } from '../../domain/ids';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { getAuthorship, type Ledger } from '../ledger';
import { storeDocuments } from './storeDocuments';

/** Stores an event made on this device and returns its id. The caller queues it. */
export async function storeEvent(
  transaction: Ledger,
  documentId: string,
  type: DocumentEvent['type'],
  reason = '',
): Promise<string> {
  validateTextLength(reason, MAX_NOTE_LENGTH);
  const event: DocumentEvent = {
    id: createId(),
    documentId,
    type,
    reason: reason.trim() || null,
    ...getAuthorship(transaction),
  };
  await storeDocuments(transaction, { documents: [], events: [event] });
  return event.id;
}

/** Stores an event made on this device and queues it as a change of its own. */
export async function recordEvent(
  transaction: Ledger,
  documentId: string,
  type: DocumentEvent['type'],
  reason?: string,
): Promise<void> {
  const eventId = await storeEvent(transaction, documentId, type, reason);
  const queuedAt = transaction.getCurrentTime();
  await appendToOutbox(transaction.database, [{ kind: 'event', eventId }], queuedAt);
}
