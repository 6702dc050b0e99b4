import { hasErrorCode } from '../api/ApiError';
import { type Ledger, runInTransaction } from '../services/ledger';
import { clearSyncedImages } from './createImageSync';
import { pullChanges } from './pullChanges';
import { updatePullPosition } from './pullPosition';
import { pushChanges } from './pushChanges';
import { queueWholeLedger } from './queueWholeLedger';
import type { SyncContext } from './syncContext';

/** The device cannot tell which changes the server has lost, so both sides send everything. */
function resetSync(ledger: Ledger): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    await queueWholeLedger(transaction);
    await clearSyncedImages(transaction);
    await updatePullPosition(transaction, { cursor: 0, revisionId: null });
  });
}

async function exchangeChanges(context: SyncContext): Promise<void> {
  await pushChanges(context);
  await pullChanges(context);
}

/** Pushes, then pulls. It starts over if the server was restored to before the last sync. */
export async function syncLedger(context: SyncContext): Promise<void> {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!hasErrorCode(error, 'unknownRevision')) throw error;
    await resetSync(context.ledger);
    await exchangeChanges(context);
  }
}
