import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Ledger } from '../services/ledger';
import { useIsVisible } from './useIsVisible';
import { useLedger } from './useLedger';

const LEDGER_QUERY_KEY = 'ledger';

interface LedgerQueryOptions {
  isEnabled?: boolean;
  /** Keeps the last result on screen while a changed key loads, as when typing a search. */
  shouldKeepPreviousData?: boolean;
}

interface PagingOptions<Page, Cursor> extends LedgerQueryOptions {
  initialCursor: Cursor;
  /** Returns null after the last page. */
  getNextCursor: (lastPage: Page, allPages: Page[]) => Cursor | null;
}

function useSharedOptions(key: QueryKey, options: LedgerQueryOptions) {
  const { actor } = useLedger();
  const isVisible = useIsVisible();
  return {
    queryKey: [LEDGER_QUERY_KEY, actor, ...key],
    // A covered screen keeps its result, and refetches when it is visible again.
    enabled: isVisible && (options.isEnabled ?? true),
    placeholderData: options.shouldKeepPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    // A screen never opens on a cached result, so a form cannot start from outdated values.
    gcTime: 0,
  };
}

/** Reads the ledger, and again after each write. `key` lists every input of `readLedger`. */
export function useLedgerQuery<Data extends NonNullable<unknown> | null>(
  key: QueryKey,
  readLedger: (ledger: Ledger) => Promise<Data>,
  options: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const ledger = useLedger();
  return useQuery({ ...useSharedOptions(key, options), queryFn: () => readLedger(ledger) });
}

/** The paged form of `useLedgerQuery`. */
export function useLedgerInfiniteQuery<Page, Cursor>(
  key: QueryKey,
  readPage: (ledger: Ledger, cursor: Cursor) => Promise<Page>,
  options: PagingOptions<Page, Cursor>,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const ledger = useLedger();
  return useInfiniteQuery({
    ...useSharedOptions(key, options),
    // TanStack Query cannot resolve the type of `pageParam` from a generic cursor.
    queryFn: ({ pageParam }) => readPage(ledger, pageParam as Cursor),
    initialPageParam: options.initialCursor,
    getNextPageParam: (lastPage, allPages) => options.getNextCursor(lastPage, allPages),
  });
}

/** Returns the function to call after a write that did not go through `useLedgerMutation`. */
export function useInvalidateLedger(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const filter = { queryKey: [LEDGER_QUERY_KEY] };
    // Invalidation alone reuses a first fetch in flight, which may have read before the write.
    await queryClient.cancelQueries(filter);
    await queryClient.invalidateQueries(filter);
  }, [queryClient]);
}
