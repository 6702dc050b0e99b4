import { useTranslation } from 'react-i18next';
import { isServerUnreachable } from '../../api/ApiError';
import { Button, LockedState, Notice, QueryState, Row, Screen } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { StorefrontLinks } from './components/StorefrontLinks';
import { StorefrontOverview } from './components/StorefrontOverview';
import { useShareStorefront } from './useShareStorefront';
import { useStorefront } from './useStorefront';

function ShareButtons({ url }: { url: string }) {
  const { t } = useTranslation('storefront');
  const share = useShareStorefront();
  return (
    <Row gap="sm">
      <Button
        label={t('link.shareQrCode')}
        variant="secondary"
        isFlexible
        isLoading={share.isPending && share.variables.format === 'qrCode'}
        onPress={() => share.mutate({ url, format: 'qrCode' })}
      />
      <Button
        label={t('link.share')}
        isFlexible
        onPress={() => share.mutate({ url, format: 'link' })}
      />
    </Row>
  );
}

function PermittedSettings() {
  const { t } = useTranslation(['storefront', 'common']);
  const navigation = useRootNavigation();
  const query = useStorefront();
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={query.data && !query.error && <ShareButtons url={query.data.url} />}
    >
      {isServerUnreachable(query.error) ? (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <QueryState query={query}>
          {storefront => (
            <StorefrontOverview storefront={storefront} isCurrent={!query.isFetching} />
          )}
        </QueryState>
      )}
      <StorefrontLinks />
    </Screen>
  );
}

export function StorefrontSettingsScreen() {
  const { t } = useTranslation('storefront');
  const navigation = useRootNavigation();
  if (usePermission('settings')) return <PermittedSettings />;
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <LockedState />
    </Screen>
  );
}
