import { jwtDecode } from 'jwt-decode';
import type { AuthTokens, TokenStorage } from '../platform/storageServices';
import { ApiError } from './ApiError';

const EXPIRY_MARGIN_MS = 30_000;

interface TokenSourceOptions {
  tokenStorage: TokenStorage;
  requestTokens: (refreshToken: string) => Promise<AuthTokens>;
  onSessionExpired: (errorCode: string) => void;
}

export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** For the WebSocket, which cannot answer an expired token with a 401 response. */
  getUnexpiredAccessToken(): Promise<string>;
  /** Resolves the token that replaces `refusedToken`. Concurrent callers share one request. */
  refreshAccessToken(refusedToken: string): Promise<string>;
}

export function createTokenSource(options: TokenSourceOptions): TokenSource {
  const { tokenStorage, requestTokens, onSessionExpired } = options;
  let pendingRefresh: Promise<string> | null = null;

  async function getTokens(): Promise<AuthTokens> {
    const tokens = await tokenStorage.getTokens();
    if (tokens !== null) return tokens;
    onSessionExpired('sessionExpired');
    throw new ApiError('sessionExpired', 401);
  }

  async function rotateTokens(refusedToken: string): Promise<string> {
    const tokens = await getTokens();
    if (tokens.accessToken !== refusedToken) return tokens.accessToken;

    // The user may sign out, and someone else in, while the request is in flight.
    const isSameSession = async () =>
      (await tokenStorage.getTokens())?.refreshToken === tokens.refreshToken;
    const newTokens = await requestTokens(tokens.refreshToken).catch(async (error: unknown) => {
      // Only a refusal ends the session. An unreachable server leaves the user signed in.
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      const errorCode = error.code === 'invalidToken' ? 'sessionExpired' : error.code;
      if (await isSameSession()) {
        await tokenStorage.clearTokens();
        onSessionExpired(errorCode);
      }
      throw new ApiError(errorCode, 401);
    });
    if (!(await isSameSession())) throw new ApiError('sessionExpired', 401);
    await tokenStorage.setTokens(newTokens);
    return newTokens.accessToken;
  }

  function refreshAccessToken(refusedToken: string): Promise<string> {
    pendingRefresh ??= rotateTokens(refusedToken).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    refreshAccessToken,
    getAccessToken: async () => (await getTokens()).accessToken,
    async getUnexpiredAccessToken() {
      const { accessToken } = await getTokens();
      const expiresAt = (jwtDecode(accessToken).exp ?? 0) * 1000;
      return expiresAt > Date.now() + EXPIRY_MARGIN_MS
        ? accessToken
        : refreshAccessToken(accessToken);
    },
  };
}
