import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Ledger } from '../services/ledger';
import { useLedgerInfiniteQuery } from './useLedgerQuery';

interface CursorPage<Entry, Cursor> {
  entries: Entry[];
  nextCursor: Cursor | null;
}

interface LedgerPages<Entry, Cursor> {
  /** Undefined while the first page loads. */
  entries: Entry[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<CursorPage<Entry, Cursor>>>;
}

/** Pages by a cursor, which can carry a running total. `useLedgerList` pages by offset. */
export function useLedgerPages<Entry, Cursor>(
  key: QueryKey,
  readPage: (ledger: Ledger, cursor: Cursor | null) => Promise<CursorPage<Entry, Cursor>>,
): LedgerPages<Entry, Cursor> {
  const query = useLedgerInfiniteQuery(key, readPage, {
    initialCursor: null,
    getNextCursor: page => page.nextCursor,
    shouldKeepPreviousData: true,
  });
  const entries = useMemo(() => query.data?.pages.flatMap(page => page.entries), [query.data]);
  return { query, entries };
}
