import { useTranslation } from 'react-i18next';
import { ListSkeleton, QueryState, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useShopSettings } from '../../hooks/useShopSettings';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useToday } from '../../hooks/useToday';
import { getHome } from '../../services/home/getHome';
import { ClockNotice } from '../sync/components/ClockNotice';
import { AttentionList } from './components/AttentionList';
import { BalanceCards } from './components/BalanceCards';
import { QuickActions } from './components/QuickActions';
import { RecentDocuments } from './components/RecentDocuments';
import { SalesCard } from './components/SalesCard';
import { SalesCardSkeleton } from './components/SalesCardSkeleton';
import { WelcomeCard } from './components/WelcomeCard';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  const sync = useSyncSummary();
  const query = useLedgerQuery(['home', useToday()], getHome);
  const { lowStockCount = 0, highStockCount = 0 } = query.data?.status ?? {};

  const canSeeFigures = usePermission('reports');

  function renderTopCard() {
    if (!query.data) return canSeeFigures && query.isPending && <SalesCardSkeleton />;
    const { status, figures, storeName } = query.data;
    if (status.isShopEmpty) return <WelcomeCard />;
    return figures && <SalesCard figures={figures} storeName={storeName} />;
  }

  return (
    <Screen
      isTab
      title={useShopSettings().name}
      subtitle={[query.data?.storeName, sync.text].filter(Boolean).join(' · ')}
      status={sync.status}
      actions={[
        {
          icon: 'search-outline',
          label: t('common:search'),
          onPress: () => navigation.navigate('Search'),
        },
        {
          icon: 'notifications-outline',
          label: t('alerts'),
          badgeCount: lowStockCount + highStockCount,
          onPress: () => navigation.navigate('Alerts'),
        },
      ]}
    >
      <ClockNotice />
      {renderTopCard()}
      {/* Outside QueryState, so that a sale can start while Home is loading or has failed. */}
      <QuickActions />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ status, figures, recentDocuments }) => (
          <>
            {figures && <BalanceCards figures={figures} />}
            <AttentionList status={status} />
            <RecentDocuments documents={recentDocuments} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
