import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../../components';
import { useDeviceSelector } from '../../features/deviceStore';
import { initializeShopLedger } from '../../features/initializeShopLedger';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useSession } from '../../hooks/useSession';
import { useSignOutAction } from '../../hooks/useSignOutAction';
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
  const { shop } = useSession();
  const wasOpenedHere = useDeviceSelector(state => state.session.openedShopIds.includes(shop.id));

  if (wasOpenedHere || shop.hasOtherDevices || shop.hasSyncedLedger)
    return <BooksElsewhereScreen wasOpenedHere={wasOpenedHere} />;
  return <NewLedgerScreen />;
}
