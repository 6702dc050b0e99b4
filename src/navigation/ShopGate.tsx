import { type ReactNode, useCallback, useMemo } from 'react';
import { Provider } from 'react-redux';
import { usePlatform } from '../context/PlatformContext';
import { createActor } from '../features/createActor';
import { openShop } from '../features/openShop';
import { StoredStateError } from '../features/persistence';
import { useAppSelector } from '../features/store';
import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { EraseShopContext } from '../hooks/useEraseShop';
import { LedgerContext } from '../hooks/useLedger';
import { usePersistenceOptions } from '../hooks/usePersistenceOptions';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { type OpenOptions, useResource } from '../hooks/useResource';
import { useSession } from '../hooks/useSession';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { DatabaseRecoveryScreen } from '../screens/recovery/DatabaseRecoveryScreen';
import { StoredStateRecoveryScreen } from '../screens/recovery/StoredStateRecoveryScreen';
import type { Ledger } from '../services/ledger';

function LedgerProvider({
  database,
  children,
}: Pick<Ledger, 'database'> & { children: ReactNode }) {
  const session = useSession();
  const selectedStoreId = useAppSelector(state => state.activeStore.storeId);
  const ledger = useMemo<Ledger>(
    () => ({ database, actor: createActor(session, selectedStoreId), getCurrentTime: Date.now }),
    [database, session, selectedStoreId],
  );
  return <LedgerContext value={ledger}>{children}</LedgerContext>;
}

/** Opens the shop's database and working state. */
export function ShopGate({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const shopId = useSession().shop.id;
  const persistenceOptions = usePersistenceOptions();
  const [state, reopen] = useResource(
    useCallback(
      (options: OpenOptions) => openShop(shopId, platform, { ...persistenceOptions, ...options }),
      [shopId, platform, persistenceOptions],
    ),
  );
  useAccountRefresh();
  usePushRegistration();

  if (state.status === 'opening') return <LaunchScreen />;
  if (state.status === 'failed') {
    return state.error instanceof StoredStateError ? (
      <StoredStateRecoveryScreen scope="shop" onReopen={reopen} />
    ) : (
      <DatabaseRecoveryScreen onReopen={() => reopen({ shouldDiscardUnreadableState: false })} />
    );
  }
  return (
    <Provider store={state.resource.store}>
      <EraseShopContext value={state.resource.erase}>
        <LedgerProvider database={state.resource.database}>{children}</LedgerProvider>
      </EraseShopContext>
    </Provider>
  );
}
