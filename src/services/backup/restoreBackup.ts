import { appendToOutbox } from '../../database/outbox';
import { type DocumentBatch, storeDocuments } from '../documents/storeDocuments';
import { runInTransaction, type Ledger } from '../ledger';
import { isLedgerEmpty, requireRestorable, type RestoreInput } from './backupAccess';
import { openBackup } from './backupEntries';
import { getBackupStatus, getOutboxSequence, recordBackup } from './backupStatus';
import { restoreRecords } from './restoreRecords';

async function restoreDocuments(transaction: Ledger, batch: DocumentBatch): Promise<void> {
  const { documents, events } = await storeDocuments(transaction, batch);
  const changes = [
    ...documents.map(({ id }) => ({ kind: 'document', documentId: id }) as const),
    ...events.map(({ id }) => ({ kind: 'event', eventId: id }) as const),
  ];
  await appendToOutbox(transaction.database, changes, transaction.getCurrentTime());
}

/**
 * Adds what the ledger lacks and queues it for push, all or nothing. `beforeCommit` joins the
 * transaction after the last entry.
 */
export async function restoreBackup(
  ledger: Ledger,
  input: RestoreInput,
  beforeCommit?: (transaction: Ledger) => Promise<unknown>,
): Promise<void> {
  const { files, shopId, onProgress } = input;
  const { manifest, visitEntries } = await openBackup(input);
  const addedImagePaths: string[] = [];

  async function restoreImage(fileName: string, bytes: Uint8Array) {
    const path = files.getImagePath(shopId, fileName);
    // A shorter file is left over from a write that was interrupted.
    if (!(await files.exists(path))) addedImagePaths.push(path);
    else if ((await files.getSize(path)) >= bytes.length) return;
    await files.writeBytes(path, bytes);
  }

  async function restoreEntries(transaction: Ledger) {
    await requireRestorable(transaction, input, manifest);
    const shouldReplace = await isLedgerEmpty(transaction);
    const { oldestChangeTime, lastBackupTime } = await getBackupStatus(transaction);

    await visitEntries((entry, attachment) => {
      switch (entry.type) {
        case 'records':
          return restoreRecords(transaction, entry, { shouldReplace });
        case 'events':
          return restoreDocuments(transaction, { documents: [], events: entry.rows });
        case 'documents':
          return restoreDocuments(transaction, { documents: entry.rows, events: [] });
        case 'image':
          return restoreImage(entry.fileName, attachment);
      }
    }, onProgress);

    // What came from a backup needs no reminder, unless the device also has changes of its own.
    if (oldestChangeTime === null) {
      const createdAt = Math.max(manifest.createdAt, lastBackupTime ?? 0);
      const outboxSequence = await getOutboxSequence(transaction);
      await recordBackup(transaction, { createdAt, outboxSequence });
    }
    await beforeCommit?.(transaction);
  }

  try {
    await runInTransaction(ledger, restoreEntries);
  } catch (error) {
    for (const path of addedImagePaths) await files.remove(path);
    throw error;
  }
}
