import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, type BadgeProps } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useListingStatus } from '../useStorefront';

/** These rows need no network. */
export function StorefrontLinks() {
  const { t } = useTranslation('storefront');
  const navigation = useRootNavigation();
  const { data: listing } = useListingStatus();
  const pendingBadge: BadgeProps = useIsOnline()
    ? { label: t('listing.updating'), tone: 'info' }
    : { label: t('listing.waiting'), tone: 'warning' };

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="cube-outline" tone="primary" />}
        title={t('listing.title')}
        subtitle={listing && t('products.summary', listing)}
        badge={listing?.hasChanges ? pendingBadge : undefined}
        hasChevron
        onPress={() => navigation.navigate('StorefrontProducts')}
      />
      <ListRow
        leading={<IconTile icon="bag-handle-outline" tone="info" />}
        title={t('orders.title')}
        subtitle={t('orders.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('Orders')}
      />
    </RowGroup>
  );
}
