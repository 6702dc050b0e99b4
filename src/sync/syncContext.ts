import type { ApiClient } from '../api/createApiClient';
import type { Ledger } from '../services/ledger';
import type { BatchSizer } from './createBatchSizer';

export interface SyncProgress {
  direction: 'push' | 'pull';
  completedCount: number;
  totalCount: number;
}

export interface StoredBatch {
  progress: SyncProgress;
  /** False when the batch changed nothing that a screen shows. */
  hasChanges: boolean;
  hasProducts: boolean;
}

/** What a push or a pull needs. They must not run concurrently on one ledger. */
export interface SyncContext {
  ledger: Ledger;
  api: ApiClient;
  batchSizer: BatchSizer;
  /** Aborted at sign-out, so that no request carries the next user's token. */
  signal?: AbortSignal;
  /** Called after each batch has committed. */
  onBatchStored?: (batch: StoredBatch) => void;
}
