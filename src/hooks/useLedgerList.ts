import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Ledger } from '../services/ledger';
import { useLedgerInfiniteQuery } from './useLedgerQuery';

const DEFAULT_PAGE_SIZE = 40;

export interface LedgerList<Item> {
  /** Undefined while the first page loads. */
  items: Item[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<Item[]>>;
}

/** Pages by offset. The result spreads into a CardList. */
export function useLedgerList<Item>(
  key: QueryKey,
  readPage: (ledger: Ledger, offset: number, limit: number) => Promise<Item[]>,
  pageSize = DEFAULT_PAGE_SIZE,
): LedgerList<Item> {
  const query = useLedgerInfiniteQuery(
    key,
    (ledger, offset: number) => readPage(ledger, offset, pageSize),
    {
      initialCursor: 0,
      getNextCursor: (page, pages) => (page.length < pageSize ? null : pages.length * pageSize),
      shouldKeepPreviousData: true,
    },
  );
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);
  return { items, query };
}
