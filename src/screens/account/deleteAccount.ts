import { hasErrorCode, isServerUnreachable } from '../../api/ApiError';
import type { ApiClient } from '../../api/createApiClient';

/** A shop with years of documents takes longer to delete than the default timeout allows. */
const DELETION_TIMEOUT_MS = 60_000;

/** Resolves once the account is gone, even if the first response was lost. */
export async function deleteAccount(api: ApiClient): Promise<void> {
  const requestDeletion = () => api.delete('/account', { timeout: DELETION_TIMEOUT_MS });
  try {
    await requestDeletion();
  } catch (error) {
    if (!isServerUnreachable(error)) throw error;
    await requestDeletion().catch((retryError: unknown) => {
      // The first request arrived, and deleted the session together with the account.
      if (!hasErrorCode(retryError, 'sessionExpired')) throw retryError;
    });
  }
}
