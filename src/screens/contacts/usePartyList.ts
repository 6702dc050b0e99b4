import { useMemo } from 'react';
import { useLedgerInfiniteQuery } from '../../hooks/useLedgerQuery';
import {
  listParties,
  PARTY_PAGE_SIZE,
  type PartyFilter,
} from '../../services/parties/partyQueries';

export function usePartyList(filter: PartyFilter) {
  const query = useLedgerInfiniteQuery(
    ['parties', filter],
    (ledger, offset: number) => listParties(ledger, filter, offset),
    {
      initialCursor: 0,
      getNextCursor: (lastPage, pages) =>
        lastPage.length < PARTY_PAGE_SIZE ? null : pages.length * PARTY_PAGE_SIZE,
      shouldKeepPreviousData: true,
    },
  );
  const parties = useMemo(() => query.data?.pages.flat(), [query.data]);
  return { query, parties };
}
