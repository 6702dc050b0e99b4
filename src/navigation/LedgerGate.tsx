import { type ReactNode, useEffect } from 'react';
import { FormatProvider } from '../context/FormatContext';
import { usePlatform } from '../context/PlatformContext';
import { useDeviceDispatch } from '../features/deviceStore';
import { shopOpened } from '../features/sessionSlice';
import { useActiveStoreFallback } from '../hooks/useActiveStoreFallback';
import { useLedgerQuery } from '../hooks/useLedgerQuery';
import { useSession } from '../hooks/useSession';
import { ShopSettingsContext } from '../hooks/useShopSettings';
import { EmptyLedgerScreen } from '../screens/auth/EmptyLedgerScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { findReadyShopSettings } from '../sync/initialSync';

/** Holds the shop's screens back until the ledger has the shop's records. */
export function LedgerGate({ children }: { children: ReactNode }) {
  const { device } = usePlatform();
  const dispatch = useDeviceDispatch();
  const shopId = useSession().shop.id;
  // A new store or permission changes the query's key, which must not unmount the navigator.
  const { data: settings, error } = useLedgerQuery(['shopSettings'], findReadyShopSettings, {
    shouldKeepPreviousData: true,
  });
  const hasSettings = Boolean(settings);

  useActiveStoreFallback();
  useEffect(() => {
    if (hasSettings) dispatch(shopOpened(shopId));
  }, [hasSettings, dispatch, shopId]);

  if (settings === undefined && error) throw error;
  if (settings === undefined) return <LaunchScreen />;
  if (settings === null) return <EmptyLedgerScreen />;
  return (
    <ShopSettingsContext value={settings}>
      <FormatProvider locale={device.getLocale().languageTag} currency={settings.currency}>
        {children}
      </FormatProvider>
    </ShopSettingsContext>
  );
}
