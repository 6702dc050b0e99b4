import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Ledger } from '../services/ledger';
import { useLedger } from './useLedger';
import { useInvalidateLedger } from './useLedgerQuery';
import { useShowError } from './useShowError';

interface LedgerMutationOptions<Result, Input> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the error toast, for example to show the error beside a field. */
  onError?: (error: Error, input: Input) => void;
}

/**
 * Runs a service that writes to the ledger, then refetches the ledger queries. Background work
 * such as sync watches the ledger through such queries, so it follows every write.
 */
export function useLedgerMutation<Result, Input = void>(
  writeLedger: (ledger: Ledger, input: Input) => Promise<Result>,
  options: LedgerMutationOptions<Result, Input> = {},
): UseMutationResult<Result, Error, Input> {
  const ledger = useLedger();
  const invalidateLedger = useInvalidateLedger();
  const showError = useShowError();

  return useMutation({
    mutationFn: (input: Input) => writeLedger(ledger, input),
    onSuccess: options.onSuccess,
    onError: options.onError ?? showError,
    // A service that works in batches may have committed some of them before it failed.
    onSettled: () => void invalidateLedger(),
  });
}
