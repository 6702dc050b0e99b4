import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LedgerCursor, LedgerPage } from '../../domain/runningTotal';
import { useLedgerInfiniteQuery } from '../../hooks/useLedgerQuery';
import type { Ledger } from '../../services/ledger';

/** Pages entries that carry a running total. */
export function useLedgerPages<Entry>(
  key: QueryKey,
  readPage: (ledger: Ledger, cursor: LedgerCursor | null) => Promise<LedgerPage<Entry>>,
) {
  const query = useLedgerInfiniteQuery(key, readPage, {
    initialCursor: null,
    getNextCursor: page => page.nextCursor,
    shouldKeepPreviousData: true,
  });
  const entries = useMemo(() => query.data?.pages.flatMap(page => page.entries), [query.data]);
  return { query, entries };
}
