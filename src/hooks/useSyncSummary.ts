import { useTranslation } from 'react-i18next';
import { isServerUnreachable } from '../api/ApiError';
import { useDeviceSelector } from '../features/deviceStore';
import { useAppSelector } from '../features/store';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import { type Sync, useSync } from './useSync';

/** A smaller difference can be network delay, and changes no business date in practice. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

const STATUSES_BY_STATE = {
  local: undefined,
  paused: 'warning',
  rejected: 'danger',
  offline: 'warning',
  offlineWaiting: 'warning',
  failed: 'danger',
  waiting: 'warning',
  syncing: 'success',
  synced: 'success',
} as const;

export type SyncState = keyof typeof STATUSES_BY_STATE;

interface SyncSummary {
  state: SyncState;
  text: string;
  /** The colour of the header's dot. */
  status: (typeof STATUSES_BY_STATE)[SyncState];
}

function getEnabledState(sync: Sync, isOnline: boolean, hasEverSynced: boolean): SyncState {
  if (sync.rejectedCount > 0) return 'rejected';
  if (!isOnline || isServerUnreachable(sync.error))
    return sync.pendingCount > 0 ? 'offlineWaiting' : 'offline';
  if (sync.error !== null) return 'failed';
  if (sync.pendingCount > 0) return 'waiting';
  return sync.progress === null && hasEverSynced ? 'synced' : 'syncing';
}

/** The state of sync in a few words, for a header. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const sync = useSync();
  const isOnline = useIsOnline();
  const hasEverSynced = useAppSelector(state => state.syncStatus.lastSyncedAt !== null);
  const disabledState = useSession().shop.planExpiresAt === null ? 'local' : 'paused';
  const state = sync.isEnabled ? getEnabledState(sync, isOnline, hasEverSynced) : disabledState;
  const count = state === 'rejected' ? sync.rejectedCount : sync.pendingCount;
  return { state, text: t(`summary.${state}`, { count }), status: STATUSES_BY_STATE[state] };
}

/** Returns the warning to show when the device's clock is far from the server's, or null. */
export function useClockWarning(): string | null {
  const { t } = useTranslation('sync');
  const offsetMs = useDeviceSelector(state => state.session.clockOffsetMs);
  if (Math.abs(offsetMs) < CLOCK_TOLERANCE_MS) return null;
  return offsetMs > 0 ? t('clock.ahead') : t('clock.behind');
}
