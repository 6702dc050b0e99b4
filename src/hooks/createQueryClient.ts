import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { DomainError } from '../domain/errors';
import type { CrashReporter } from '../platform/deviceServices';

/** Every query or mutation error that is not a `DomainError` goes to `crashReporter`. */
export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof DomainError)) crashReporter.recordError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    // The ledger needs no network, and a request should fail at once rather than wait for one.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
