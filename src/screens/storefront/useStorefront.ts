import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import { useApi } from '../../hooks/useApi';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useResumeEffect } from '../../hooks/useResumeEffect';
import { useShowError } from '../../hooks/useShowError';
import {
  findListingChanges,
  invalidateUploadedListing,
} from '../../services/storefront/listingChanges';
import { getPublishingCounts } from '../../services/storefront/publishing';

export const STOREFRONT_QUERY_KEY = ['storefront'];

/** The server's link, state and product count. */
export function useStorefront() {
  const api = useApi();
  const query = useQuery({
    queryKey: STOREFRONT_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/storefront', { signal }),
  });
  useResumeEffect(() => void query.refetch());
  return query;
}

export function useSetStorefrontOpen() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { permissions } = usePlatform();
  return useMutation({
    mutationFn: (isOpen: boolean) => api.put('/storefront', { body: { isOpen } }),
    async onSuccess(storefront) {
      queryClient.setQueryData(STOREFRONT_QUERY_KEY, storefront);
      // Asked now, because the first order may arrive while the app is in the background.
      if (storefront.isOpen) await permissions.request('notifications');
    },
    onError: useShowError(),
  });
}

/** This device's side of the listing. */
export function useListingStatus() {
  return useLedgerQuery(['listingStatus'], async ledger => ({
    ...(await getPublishingCounts(ledger)),
    hasChanges: (await findListingChanges(ledger)) !== null,
  }));
}

/** Empties the listing, after which this device uploads all of its products again. */
export function useReplaceListing(onSuccess: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useLedgerMutation(
    async ledger => {
      try {
        await api.delete('/storefront/listing');
      } finally {
        // A request that seemed to fail may have emptied the listing too.
        await invalidateUploadedListing(ledger);
      }
      void queryClient.invalidateQueries({ queryKey: STOREFRONT_QUERY_KEY });
    },
    { onSuccess },
  );
}
