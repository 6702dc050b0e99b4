import { useMemo } from 'react';
import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/operationTypes';
import { usePlatform } from '../context/PlatformContext';
import { useDeviceDispatch } from '../features/deviceStore';
import { accountReceived, signedOut } from '../features/sessionSlice';
import { useApi } from './useApi';

interface SessionActions {
  /** Stores an account that a request returned, so that `useSession` reflects it. */
  storeAccount(account: Schemas['Account']): void;
  refreshAccount(): Promise<Schemas['Account']>;
  /** Works offline, and deletes neither the ledger nor its outbox. */
  signOut(): Promise<void>;
}

export function useSessionActions(): SessionActions {
  const api = useApi();
  const dispatch = useDeviceDispatch();
  const { tokenStorage, crashReporter } = usePlatform();

  return useMemo(() => {
    function revokeRefreshToken(refreshToken: string): void {
      api.post('/auth/sign-out', { body: { refreshToken } }).catch((error: unknown) => {
        // A token that could not be revoked no longer exists on this device, and expires unused.
        if (!(error instanceof ApiError)) crashReporter.recordError(error);
      });
    }

    return {
      storeAccount: account => void dispatch(accountReceived(account)),
      async refreshAccount() {
        const account = await api.get('/account');
        dispatch(accountReceived(account));
        return account;
      },
      async signOut() {
        const tokens = await tokenStorage.getTokens();
        await tokenStorage.clearTokens();
        dispatch(signedOut());
        if (tokens !== null) revokeRefreshToken(tokens.refreshToken);
      },
    };
  }, [api, dispatch, tokenStorage, crashReporter]);
}
