import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { LedgerDocument } from '../../domain/documents';
import { useApi } from '../../hooks/useApi';
import { useLedger } from '../../hooks/useLedger';
import { useInvalidateLedger, useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useResumeEffect } from '../../hooks/useResumeEffect';
import { useSession } from '../../hooks/useSession';
import { useSync } from '../../hooks/useSync';
import {
  startStorefrontEngine,
  type StorefrontEngine,
} from '../../sync/storefront/startStorefrontEngine';
import { useNotifyOrders } from './useNotifyOrders';
import { STOREFRONT_QUERY_KEY } from './useStorefront';

/** Lets a burst of writes share one comparison, after the screen has drawn. */
const UPLOAD_DELAY_MS = 500;

/** Fetches online orders on a signal and on resume, and uploads after each write to the ledger. */
export function useStorefrontEngine(): void {
  const api = useApi();
  const ledger = useLedger();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const invalidateLedger = useInvalidateLedger();
  const notifyOrders = useNotifyOrders();
  const shopId = useSession().shop.id;
  const { isEnabled: isSyncEnabled, isRunning: isSyncing } = useSync();
  const engine = useRef<StorefrontEngine>(null);

  const handleOrdersStored = useEffectEvent((pendingOrders: LedgerDocument[]) => {
    void invalidateLedger();
    notifyOrders(pendingOrders).catch(platform.crashReporter.recordError);
  });
  const handleListingUploaded = useEffectEvent(() => {
    void queryClient.invalidateQueries({ queryKey: STOREFRONT_QUERY_KEY });
    void invalidateLedger();
  });

  useEffect(() => {
    const startedEngine = startStorefrontEngine({
      ledger,
      api,
      shopId,
      platform,
      shouldUploadImages: !isSyncEnabled,
      onOrdersStored: pendingOrders => handleOrdersStored(pendingOrders),
      onListingUploaded: () => handleListingUploaded(),
    });
    engine.current = startedEngine;
    return startedEngine.stop;
  }, [ledger, api, shopId, platform, isSyncEnabled]);

  // The query reads nothing: it runs again after each write, which is all that matters here.
  const { dataUpdatedAt: lastWriteTime } = useLedgerQuery(['lastWrite'], async () => null);
  useEffect(() => {
    // A running sync may bring newer prices and stock than this device has.
    if (isSyncing) return;
    const timer = setTimeout(() => engine.current?.requestUpload(), UPLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lastWriteTime, isSyncing, isSyncEnabled, ledger]);

  useResumeEffect(() => engine.current?.requestFetch());
  useEffect(
    () =>
      platform.push.onMessage(({ type }) => {
        if (type === 'ready' || type === 'orders') engine.current?.requestFetch();
      }),
    [platform],
  );
}
