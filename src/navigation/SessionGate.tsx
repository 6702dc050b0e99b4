import type { AxiosAdapter } from 'axios';
import { type ReactNode, useMemo } from 'react';
import { createApiClient } from '../api/createApiClient';
import { usePlatform } from '../context/PlatformContext';
import { useDeviceDispatch, useDeviceSelector } from '../features/deviceStore';
import { type Account, hasShop, sessionExpired } from '../features/sessionSlice';
import { ApiContext } from '../hooks/useApi';
import { SessionContext } from '../hooks/useSession';
import { NoShopScreen } from '../screens/auth/NoShopScreen';
import { QueryProvider } from './QueryProvider';
import { SignInNavigator } from './SignInNavigator';

interface SessionGateProps {
  httpAdapter?: AxiosAdapter;
  children: ReactNode;
}

function AccountSwitch({ account, children }: { account: Account | null; children: ReactNode }) {
  if (account === null) return <SignInNavigator />;
  if (!hasShop(account)) return <NoShopScreen account={account} />;
  return <SessionContext value={account}>{children}</SessionContext>;
}

/** Shows sign-in and shop set-up until there is a session. It needs no network once there is one. */
export function SessionGate({ httpAdapter, children }: SessionGateProps) {
  const { apiUrl, tokenStorage } = usePlatform();
  const dispatch = useDeviceDispatch();
  const account = useDeviceSelector(state => state.session.account);
  const api = useMemo(
    () =>
      createApiClient({
        apiUrl,
        tokenStorage,
        httpAdapter,
        onSessionExpired: errorCode => dispatch(sessionExpired(errorCode)),
      }),
    [apiUrl, tokenStorage, httpAdapter, dispatch],
  );

  // The key discards every cached query and all component state when the user or shop changes.
  return (
    <ApiContext value={api}>
      <QueryProvider key={`${account?.user.id}:${account?.shop?.id}`}>
        <AccountSwitch account={account}>{children}</AccountSwitch>
      </QueryProvider>
    </ApiContext>
  );
}
