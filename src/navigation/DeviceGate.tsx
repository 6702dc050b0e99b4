import { type ReactNode, useCallback } from 'react';
import { Provider } from 'react-redux';
import { createDeviceStore, DeviceStoreContext, useDeviceSelector } from '../features/deviceStore';
import { startPersistence } from '../features/persistence';
import { usePersistenceOptions } from '../hooks/usePersistenceOptions';
import { type OpenOptions, useResource } from '../hooks/useResource';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { StoredStateRecoveryScreen } from '../screens/recovery/StoredStateRecoveryScreen';
import { AppearanceProvider } from './AppearanceProvider';

function StoredAppearance({ children }: { children: ReactNode }) {
  const { theme, language } = useDeviceSelector(state => state.settings);
  return (
    <AppearanceProvider theme={theme} language={language}>
      {children}
    </AppearanceProvider>
  );
}

/** Loads the stored session and settings. */
export function DeviceGate({ children }: { children: ReactNode }) {
  const persistenceOptions = usePersistenceOptions();
  const openDeviceStore = useCallback(
    async (options: OpenOptions) => {
      const store = await createDeviceStore({ ...persistenceOptions, ...options });
      return { store, close: await startPersistence(store) };
    },
    [persistenceOptions],
  );
  const [state, reopen] = useResource(openDeviceStore);

  if (state.status === 'opening') return <LaunchScreen />;
  if (state.status === 'failed') {
    return (
      <AppearanceProvider>
        <StoredStateRecoveryScreen scope="device" onReopen={reopen} />
      </AppearanceProvider>
    );
  }
  return (
    <Provider store={state.resource.store} context={DeviceStoreContext}>
      <StoredAppearance>{children}</StoredAppearance>
    </Provider>
  );
}
