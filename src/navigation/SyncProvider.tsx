import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { usePlatform } from '../context/PlatformContext';
import { useAppDispatch } from '../features/store';
import { syncCompleted } from '../features/syncStatusSlice';
import { useApi } from '../hooks/useApi';
import { useLedger } from '../hooks/useLedger';
import { useInvalidateLedger, useLedgerQuery } from '../hooks/useLedgerQuery';
import { useResumeEffect } from '../hooks/useResumeEffect';
import { useSession } from '../hooks/useSession';
import { useSessionActions } from '../hooks/useSessionActions';
import { ImageRevisionContext, SyncContext } from '../hooks/useSync';
import { getOutboxSummary } from '../sync/outboxSummary';
import { IDLE_ACTIVITY, startSyncEngine, type SyncEngine } from '../sync/startSyncEngine';

/** Syncs while the plan is paid: at start, after each write, on a signal and on resume. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const api = useApi();
  const ledger = useLedger();
  const platform = usePlatform();
  const dispatch = useAppDispatch();
  const invalidateLedger = useInvalidateLedger();
  const { id: shopId, planTier } = useSession().shop;
  const isEnabled = planTier === 'pro';
  const [activity, setActivity] = useState(IDLE_ACTIVITY);
  const engine = useRef<SyncEngine>(null);
  const requestSync = useCallback(() => engine.current?.requestSync(), []);

  const { mutate: refreshAccount } = useMutation({
    mutationFn: useSessionActions().refreshAccount,
  });

  useEffect(() => {
    if (!isEnabled) return;
    const startedEngine = startSyncEngine({
      ledger,
      api,
      shopId,
      platform,
      onActivityChange: changes => setActivity(current => ({ ...current, ...changes })),
      onLedgerChange: () => void invalidateLedger(),
      onCompletion: () => dispatch(syncCompleted(Date.now())),
      onFailure(error) {
        // The refreshed account shows the lapsed plan, which stops this engine.
        if (hasErrorCode(error, 'planRequired')) refreshAccount();
      },
    });
    engine.current = startedEngine;
    return () => {
      startedEngine.stop();
      setActivity(IDLE_ACTIVITY);
    };
  }, [isEnabled, ledger, api, shopId, platform, invalidateLedger, dispatch, refreshAccount]);

  const { data: outbox } = useLedgerQuery(['outboxSummary'], getOutboxSummary, { isEnabled });
  const { pendingCount = 0, rejectedCount = 0, lastSequence } = outbox ?? {};
  const hasPendingChanges = pendingCount > 0;
  useEffect(() => {
    if (hasPendingChanges) requestSync();
  }, [hasPendingChanges, lastSequence, requestSync]);

  useResumeEffect(requestSync);
  useEffect(
    () =>
      platform.push.onMessage(({ type }) => {
        if (type === 'ready' || type === 'changes') requestSync();
      }),
    [platform, requestSync],
  );

  const sync = useMemo(
    () => ({ ...activity, isEnabled, pendingCount, rejectedCount, requestSync }),
    [activity, isEnabled, pendingCount, rejectedCount, requestSync],
  );
  return (
    <SyncContext value={sync}>
      <ImageRevisionContext value={activity.remainingImageCount}>{children}</ImageRevisionContext>
    </SyncContext>
  );
}
