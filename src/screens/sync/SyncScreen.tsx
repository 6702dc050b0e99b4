import { useTranslation } from 'react-i18next';
import { Button, CardList, Screen, SectionTitle } from '../../components';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerInfiniteQuery } from '../../hooks/useLedgerQuery';
import { useSession } from '../../hooks/useSession';
import { useSync } from '../../hooks/useSync';
import type { RootScreenProps } from '../../navigation/types';
import {
  listRejectedChanges,
  REJECTED_PAGE_SIZE,
  retryRejectedChanges,
} from '../../sync/rejectedChanges';
import { ClockNotice } from './components/ClockNotice';
import { RejectedChangeRow } from './components/RejectedChangeRow';
import { SyncFacts } from './components/SyncFacts';
import { SyncStatusCard } from './components/SyncStatusCard';

export function SyncScreen({ navigation }: RootScreenProps<'Sync'>) {
  const { t } = useTranslation('sync');
  const { isEnabled, isRunning, requestSync } = useSync();
  const isOwner = useSession().membership.role === 'owner';
  const retryChanges = useLedgerMutation(retryRejectedChanges, { onSuccess: requestSync });
  const query = useLedgerInfiniteQuery(['rejectedChanges'], listRejectedChanges, {
    initialCursor: 0,
    getNextCursor: page => page[REJECTED_PAGE_SIZE - 1]?.sequence ?? null,
  });
  const changes = query.data?.pages.flat() ?? [];
  const retryAllAction = {
    label: t('rejected.retryAll'),
    onPress: () => retryChanges.mutate('all'),
  };

  const syncButton = (
    <Button label={t('syncNow')} icon="sync-outline" isLoading={isRunning} onPress={requestSync} />
  );
  const upgradeButton = isOwner && (
    <Button label={t('seePlans')} onPress={() => navigation.navigate('Subscription')} />
  );

  return (
    <Screen
      title={t('title')}
      layout="fill"
      onBack={navigation.goBack}
      footer={isEnabled ? syncButton : upgradeButton}
    >
      <CardList
        items={changes}
        query={query}
        getKey={change => String(change.sequence)}
        renderItem={change => <RejectedChangeRow key={change.sequence} change={change} />}
        header={
          <>
            <SyncStatusCard />
            <ClockNotice />
            {changes.length === 0 && <SyncFacts />}
            {changes.length > 0 && (
              <SectionTitle
                title={t('rejected.title')}
                action={changes.length > 1 ? retryAllAction : undefined}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
