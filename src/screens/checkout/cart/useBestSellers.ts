import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { listBestSellers, rankBestSellers } from '../../../services/checkout/listBestSellers';
import type { StockedProduct } from '../../../services/products/productQueries';

const RANKING_LIFETIME_MS = 30 * 60 * 1000;

/** The ranking is kept between sales, so that tiles stay put and the next scan does not wait for it. */
export function useBestSellers(): UseQueryResult<StockedProduct[]> {
  const queryClient = useQueryClient();
  return useLedgerQuery(['bestSellers'], async ledger => {
    const rankedIds = await queryClient.fetchQuery({
      queryKey: ['bestSellerRanking', ledger.actor.storeId],
      queryFn: () => rankBestSellers(ledger),
      staleTime: RANKING_LIFETIME_MS,
      gcTime: Infinity,
    });
    return listBestSellers(ledger, rankedIds);
  });
}
