import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Ledger } from '../services/ledger';
import { useLedgerInfiniteQuery } from './useLedgerQuery';

const PAGE_SIZE = 40;

export interface LedgerList<Item> {
  /** Undefined while the first page loads. */
  items: Item[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<Item[]>>;
}

/** Pages by offset. The result spreads into a CardList. */
export function useLedgerList<Item>(
  key: QueryKey,
  readPage: (ledger: Ledger, offset: number, limit: number) => Promise<Item[]>,
): LedgerList<Item> {
  const query = useLedgerInfiniteQuery(
    key,
    (ledger, offset: number) => readPage(ledger, offset, PAGE_SIZE),
    {
      initialCursor: 0,
      getNextCursor: (page, pages) => (page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
      shouldKeepPreviousData: true,
    },
  );
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);
  return { items, query };
}
