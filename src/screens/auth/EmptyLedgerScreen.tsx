import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../../components';
import { useDeviceSelector } from '../../features/deviceStore';
import { initializeShopLedger } from '../../features/initializeShopLedger';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useSession } from '../../hooks/useSession';
import { useSignOutAction } from '../../hooks/useSignOutAction';
import { useSync } from '../../hooks/useSync';
import { InitialSyncScreen } from '../sync/InitialSyncScreen';
import { BooksElsewhereScreen } from './BooksElsewhereScreen';
import { LaunchScreen } from './LaunchScreen';

function NewLedgerScreen() {
  const { t } = useTranslation('auth');
  const { shop } = useSession();
  const signOutAction = useSignOutAction();
  const { mutate, error } = useLedgerMutation(initializeShopLedger);

  useEffect(() => mutate(shop), [mutate, shop]);

  if (error === null) return <LaunchScreen />;
  return (
    <Screen title={t('appName')} actions={[signOutAction]}>
      <ErrorState error={error} onRetry={() => mutate(shop)} />
    </Screen>
  );
}

/** Starts empty books unasked only when the shop cannot have books anywhere else. */
export function EmptyLedgerScreen() {
  const { shop, membership } = useSession();
  const sync = useSync();
  const wasOpenedHere = useDeviceSelector(state => state.session.openedShopIds.includes(shop.id));
  const canPullLedger = sync.isEnabled && (shop.hasSyncedLedger || sync.progress !== null);

  if (canPullLedger || membership.role === 'staff') return <InitialSyncScreen />;
  if (shop.hasSyncedLedger) return <BooksElsewhereScreen situation="lapsed" />;
  if (wasOpenedHere) return <BooksElsewhereScreen situation="missing" />;
  if (!shop.hasOtherDevices) return <NewLedgerScreen />;
  return <BooksElsewhereScreen situation={sync.isEnabled ? 'notUploaded' : 'otherDevice'} />;
}
