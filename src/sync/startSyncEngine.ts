import type { ApiClient } from '../api/createApiClient';
import { DomainError } from '../domain/errors';
import type { PlatformServices } from '../platform/platformServices';
import type { Ledger } from '../services/ledger';
import { createBatchSizer } from './createBatchSizer';
import { createImageSync } from './createImageSync';
import { createScheduler } from './createScheduler';
import type { SyncContext, SyncProgress } from './syncContext';
import { syncLedger } from './syncLedger';

export interface SyncActivity {
  isRunning: boolean;
  /** Set only while a transfer needs more than one batch. */
  progress: SyncProgress | null;
  /** Why the last run failed. It stays set during a retry, until a batch gets through. */
  error: unknown;
  remainingImageCount: number;
}

export const IDLE_ACTIVITY: SyncActivity = {
  isRunning: false,
  progress: null,
  error: null,
  remainingImageCount: 0,
};

interface SyncEngineOptions {
  ledger: Ledger;
  api: ApiClient;
  shopId: string;
  platform: Pick<PlatformServices, 'files' | 'crashReporter'>;
  onActivityChange: (changes: Partial<SyncActivity>) => void;
  onLedgerChange: () => void;
  onCompletion: () => void;
  onFailure: (error: unknown) => void;
}

export interface SyncEngine {
  requestSync(): void;
  stop(): void;
}

/** Runs the first sync at once, and later ones on request. Pictures never delay documents. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { ledger, api, shopId, platform, onActivityChange } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  let isShopVerified = false;

  function reportUnexpectedError(error: unknown, failureCount: number): void {
    if (failureCount === 1 && !(error instanceof DomainError))
      platform.crashReporter.recordError(error);
  }

  const requestImageSync = createScheduler({
    signal,
    runTask: createImageSync({
      ledger,
      api,
      shopId,
      signal,
      files: platform.files,
      onProgress: remainingImageCount => onActivityChange({ remainingImageCount }),
    }),
    onFailure: reportUnexpectedError,
  });

  const context: SyncContext = {
    ledger,
    api,
    signal,
    batchSizer: createBatchSizer(),
    onBatchStored({ progress, hasChanges, hasProducts }) {
      onActivityChange({
        error: null,
        progress: progress.completedCount < progress.totalCount ? progress : null,
      });
      if (hasChanges) options.onLedgerChange();
      if (hasProducts) requestImageSync();
    },
  };

  /** The tokens and the session are stored apart, so a failed write can leave them mismatched. */
  async function verifyShop(): Promise<void> {
    const { shop } = await api.get('/account', { signal });
    if (shop?.id !== shopId) throw new DomainError('sync.shopMismatch');
    isShopVerified = true;
    requestImageSync();
  }

  const requestSync = createScheduler({
    signal,
    async runTask() {
      onActivityChange({ isRunning: true });
      if (!isShopVerified) await verifyShop();
      await syncLedger(context);
      onActivityChange({ isRunning: false });
      options.onCompletion();
    },
    onFailure(error, failureCount) {
      onActivityChange({ isRunning: false, error });
      reportUnexpectedError(error, failureCount);
      options.onFailure(error);
    },
  });

  requestSync();
  return { requestSync, stop: () => abortController.abort() };
}
