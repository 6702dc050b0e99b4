import type { Schemas } from '../api/operationTypes';
import { storeDocuments } from '../services/documents/storeDocuments';
import { type Ledger, runInTransaction } from '../services/ledger';
import { clearObsoleteRejections } from './clearObsoleteRejections';
import { deleteWithheldDocuments } from './deleteWithheldDocuments';
import { findReadyShopSettings, setInitialSyncPending } from './initialSync';
import { getPullPosition, type PullPosition, updatePullPosition } from './pullPosition';
import { restoreReferencedRecords } from './referencedRecords';
import { storeReceivedRecords } from './storeReceivedRecords';
import type { SyncContext } from './syncContext';

/** Downloads are faster than uploads, and a longer page shares more of its projection updates. */
const PAGE_SIZE_FACTOR = 4;

type Page = Schemas['PullResponse'];

interface PageOutcome {
  hasChanges: boolean;
  /** The page was not stored, and the pull must continue from the stored cursor. */
  isRestarted: boolean;
}

function fetchPage(
  { api, batchSizer, signal }: SyncContext,
  { cursor, revisionId }: PullPosition,
): Promise<Page> {
  const query = { since: cursor, revisionId, limit: batchSizer.getSize() * PAGE_SIZE_FACTOR };
  return batchSizer.sendRequest(timeout => api.get('/sync/pull', { query, signal, timeout }));
}

async function storeContent(transaction: Ledger, page: Page): Promise<boolean> {
  const isInitialSync = (await findReadyShopSettings(transaction)) === null;
  if (isInitialSync) await setInitialSyncPending(transaction, page.hasMore);

  const changedRecordCount = await storeReceivedRecords(transaction, page.records);
  const { documents, events } = await storeDocuments(transaction, page);
  const clearedCount = await clearObsoleteRejections(transaction, page);
  const restoredCount = page.hasMore ? 0 : await restoreReferencedRecords(transaction);
  const storedCount = changedRecordCount + documents.length + events.length;
  return isInitialSync || storedCount + clearedCount + restoredCount > 0;
}

/** Stores a page and its cursor in one transaction, so that an interrupted pull resumes. */
function storePage(ledger: Ledger, since: number, page: Page): Promise<PageOutcome> {
  return runInTransaction(ledger, async transaction => {
    const { cursor, accessKey } = await getPullPosition(transaction);
    // Discarding a change can rewind the cursor while a page is in flight.
    if (cursor !== since) return { hasChanges: false, isRestarted: true };

    const isAccessChanged = accessKey !== page.accessKey;
    if (isAccessChanged && page.isFundsWithheld) await deleteWithheldDocuments(transaction);
    if (isAccessChanged && accessKey !== null) {
      await updatePullPosition(transaction, { cursor: 0, accessKey: page.accessKey });
      return { hasChanges: true, isRestarted: true };
    }

    const hasChanges = await storeContent(transaction, page);
    if (isAccessChanged || page.cursor !== cursor)
      await updatePullPosition(transaction, {
        cursor: page.cursor,
        accessKey: page.accessKey,
        revisionId: page.revisionId,
      });
    return { hasChanges: hasChanges || isAccessChanged, isRestarted: false };
  });
}

/** Pulls until the ledger holds everything that the server shows to this user. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { ledger, onBatchStored } = context;
  while (true) {
    const position = await getPullPosition(ledger);
    const page = await fetchPage(context, position);
    const { hasChanges, isRestarted } = await storePage(ledger, position.cursor, page);
    onBatchStored?.({
      progress: {
        direction: 'pull',
        completedCount: isRestarted ? 0 : page.cursor,
        totalCount: page.latestCursor,
      },
      hasChanges,
      hasProducts: page.records.products.length > 0,
    });
    if (!page.hasMore && !isRestarted) return;
  }
}
