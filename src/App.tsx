import type { AxiosAdapter } from 'axios';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext } from './context/PlatformContext';
import { ToastProvider } from './context/ToastContext';
import { DeviceGate } from './navigation/DeviceGate';
import { LedgerGate } from './navigation/LedgerGate';
import { RootNavigator, type RootNavigatorProps } from './navigation/RootNavigator';
import { SessionGate } from './navigation/SessionGate';
import { ShopGate } from './navigation/ShopGate';
import { SyncProvider } from './navigation/SyncProvider';
import type { PlatformServices } from './platform/platformServices';

interface AppProps extends RootNavigatorProps {
  platformServices: PlatformServices;
  /** Replaces the HTTP transport of the API client. */
  httpAdapter?: AxiosAdapter;
}

/** Each gate provides one part of the app's state, and shows a screen of its own until it can. */
export function App({ platformServices, httpAdapter, navigationRef }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <PlatformContext value={platformServices}>
          <ToastProvider>
            <DeviceGate>
              <SessionGate httpAdapter={httpAdapter}>
                <ShopGate>
                  <SyncProvider>
                    <LedgerGate>
                      <RootNavigator navigationRef={navigationRef} />
                    </LedgerGate>
                  </SyncProvider>
                </ShopGate>
              </SessionGate>
            </DeviceGate>
          </ToastProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
