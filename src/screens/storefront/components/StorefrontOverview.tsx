import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/operationTypes';
import { IconTile, Notice, RowGroup, SwitchRow } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useListingStatus, useSetStorefrontOpen } from '../useStorefront';
import { LinkCard } from './LinkCard';
import { ListingMismatchNotice } from './ListingMismatchNotice';

interface StorefrontOverviewProps {
  storefront: Schemas['StorefrontSummary'];
  /** False while `storefront` is being read again, when its count may predate an upload. */
  isCurrent: boolean;
}

export function StorefrontOverview({ storefront, isCurrent }: StorefrontOverviewProps) {
  const { t } = useTranslation('storefront');
  const navigation = useRootNavigation();
  const setOpen = useSetStorefrontOpen();
  const { data: listing, isFetching } = useListingStatus();
  const isOpen = setOpen.isPending ? setOpen.variables : storefront.isOpen;
  const isSettled = isCurrent && !isFetching && listing?.hasChanges === false;

  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="storefront-outline" tone={isOpen ? 'success' : 'neutral'} />}
          title={t('state.title')}
          subtitle={t(isOpen ? 'state.open' : 'state.closed')}
          value={isOpen}
          isDisabled={setOpen.isPending}
          onChange={value => setOpen.mutate(value)}
        />
      </RowGroup>
      {isSettled && listing.listedCount !== storefront.productCount && (
        <ListingMismatchNotice
          onlineCount={storefront.productCount}
          localCount={listing.listedCount}
        />
      )}
      {listing?.listedCount === 0 && storefront.productCount === 0 && (
        <Notice
          tone="primary"
          message={t('listing.emptyMessage')}
          action={{
            label: t('listing.emptyAction'),
            onPress: () => navigation.navigate('StorefrontProducts'),
          }}
        />
      )}
      <LinkCard url={storefront.url} />
    </>
  );
}
