import { createRequiredContext } from '../context/createRequiredContext';
import type { SyncActivity } from '../sync/startSyncEngine';

export interface Sync extends SyncActivity {
  /** False on the free plan and while a paid plan has lapsed. */
  isEnabled: boolean;
  pendingCount: number;
  rejectedCount: number;
  requestSync: () => void;
}

export const [SyncContext, useSync] = createRequiredContext<Sync>('SyncContext');

/** Changes whenever a picture has synced, so that one that failed to load can be tried again. */
export const [ImageRevisionContext, useImageRevision] =
  createRequiredContext<number>('ImageRevisionContext');
