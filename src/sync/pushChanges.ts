import { ApiError, convertErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/operationTypes';
import { type Ledger, runInTransaction } from '../services/ledger';
import { getOutboxSummary } from './outboxSummary';
import { getPullPosition, updatePullPosition } from './pullPosition';
import { type PendingChange, readPendingChanges } from './readPendingChanges';
import { hasFields, storeReceivedRecords } from './storeReceivedRecords';
import type { SyncContext } from './syncContext';

/** With these the server refuses a request as a whole, without naming the change at fault. */
const UNREADABLE_REQUEST_STATUSES = [400, 413, 422];

async function rejectChange(
  { database }: Ledger,
  sequence: number,
  rejectionCode: string,
): Promise<void> {
  await database
    .updateTable('outbox')
    .set({ rejectionCode })
    .where('sequence', '=', sequence)
    .execute();
}

/**
 * Keeps only the fields that differ from the server's record. An entry that still holds every field
 * is therefore a creation, of which the server has nothing.
 */
async function trimRejectedFields(
  { database }: Ledger,
  { sequence, change }: PendingChange,
  records: Schemas['RecordsByTable'],
): Promise<void> {
  if (change.kind !== 'record') return;
  const record = records[change.table].find(({ id }) => id === change.recordId);
  const differences = Object.entries(change.fields).filter(
    ([name, value]) => !hasFields(record, { [name]: value }),
  );
  if (differences.length === 0) return;
  const fields = JSON.stringify(Object.fromEntries(differences));
  await database.updateTable('outbox').set({ fields }).where('sequence', '=', sequence).execute();
}

function storeResponse(
  ledger: Ledger,
  batch: readonly PendingChange[],
  response: Schemas['PushResponse'],
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const acknowledgedSequences: number[] = [];
    for (const [index, { sequence, change }] of batch.entries()) {
      const result = response.results[index];
      if (result?.id !== change.id)
        throw new Error(`The push response has no result at index=${index}`);
      if (result.status === 'rejected') {
        await rejectChange(
          transaction,
          sequence,
          convertErrorCode(result.code ?? 'invalid_change'),
        );
        await trimRejectedFields(transaction, { sequence, change }, response.records);
      } else {
        acknowledgedSequences.push(sequence);
      }
    }
    await transaction.database
      .deleteFrom('outbox')
      .where('sequence', 'in', acknowledgedSequences)
      .execute();
    await storeReceivedRecords(transaction, response.records);

    // A device that was up to date has no need to pull back what it has just pushed.
    const { cursor } = await getPullPosition(transaction);
    await updatePullPosition(transaction, {
      cursor: cursor === response.previousCursor ? response.cursor : cursor,
      revisionId: response.revisionId,
    });
  });
}

/** Returns false when the batch must be sent again in smaller parts. */
async function pushBatch(context: SyncContext, batch: readonly PendingChange[]): Promise<boolean> {
  const { ledger, api, batchSizer, signal } = context;
  const { revisionId } = await getPullPosition(ledger);
  const body = { changes: batch.map(({ change }) => change), revisionId };
  try {
    const response = await batchSizer.sendRequest(timeout =>
      api.post('/sync/push', { body, signal, timeout }),
    );
    await storeResponse(ledger, batch, response);
    return true;
  } catch (error) {
    const isUnreadable =
      error instanceof ApiError && UNREADABLE_REQUEST_STATUSES.includes(error.status ?? 0);
    if (!isUnreadable) throw error;
    // Ever smaller batches isolate the change at fault, so that it cannot block the others.
    const [firstChange] = batch;
    if (!firstChange || batch.length > 1) return false;
    await rejectChange(ledger, firstChange.sequence, 'invalidChange');
    return true;
  }
}

/** Pushes until no change is pending. An entry leaves the outbox only when it is acknowledged. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { ledger, batchSizer, onBatchStored } = context;
  const { pendingCount } = await getOutboxSummary(ledger);
  let completedCount = 0;

  while (true) {
    const batch = await readPendingChanges(ledger, batchSizer.getSize());
    if (batch.length === 0) return;
    if (!(await pushBatch(context, batch))) continue;

    completedCount += batch.length;
    onBatchStored?.({
      progress: {
        direction: 'push',
        completedCount,
        totalCount: Math.max(pendingCount, completedCount),
      },
      hasChanges: true,
      hasProducts: batch.some(
        ({ change }) => change.kind === 'record' && change.table === 'products',
      ),
    });
  }
}
