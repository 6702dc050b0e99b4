import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useShopSettings } from '../../hooks/useShopSettings';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useToday } from '../../hooks/useToday';
import { getHome } from '../../services/home/getHome';
import { ClockNotice } from '../sync/components/ClockNotice';
import { AttentionList } from './components/AttentionList';
import { BalanceCards } from './components/BalanceCards';
import { HomeSkeleton } from './components/HomeSkeleton';
import { QuickActions } from './components/QuickActions';
import { RecentDocuments } from './components/RecentDocuments';
import { SalesCard } from './components/SalesCard';
import { WelcomeCard } from './components/WelcomeCard';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  const sync = useSyncSummary();
  const query = useLedgerQuery(['home', useToday()], getHome);
  const { lowStockCount = 0, highStockCount = 0 } = query.data?.status ?? {};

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
      {query.isLoadingError && <QuickActions />}
      <QueryState query={query} skeleton={<HomeSkeleton />}>
        {({ storeName, status, figures, recentDocuments }) => (
          <>
            {status.isShopEmpty ? <WelcomeCard /> : figures && <SalesCard figures={figures} storeName={storeName} />}
            <QuickActions />
            {figures && <BalanceCards figures={figures} />}
            <AttentionList status={status} />
            <RecentDocuments documents={recentDocuments} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
