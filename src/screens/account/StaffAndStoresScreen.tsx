import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListSkeleton,
  LockedState,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { listStores } from '../../services/shop/shopSettings';
import { LapsedNotice } from './components/LapsedNotice';
import { countStaff } from './plans';
import { DevicesTab } from './staff/DevicesTab';
import { StaffTab } from './staff/StaffTab';
import { StoreNameSheet } from './staff/StoreNameSheet';
import { StoresTab } from './staff/StoresTab';
import { useAccessUpdates, useStaffList } from './useAccountQueries';

const TABS = ['staff', 'stores', 'devices'] as const;

export type StaffAndStoresTab = (typeof TABS)[number];

export function StaffAndStoresScreen({ route, navigation }: RootScreenProps<'StaffAndStores'>) {
  const { t } = useTranslation('account');
  const { shop, membership } = useSession();
  const [tab, setTab] = useState(route.params?.tab ?? 'staff');
  const [isAddingStore, setIsAddingStore] = useState(false);
  const staffQuery = useStaffList();
  const storesQuery = useLedgerQuery(['stores'], listStores, { shouldKeepPreviousData: true });
  useAccessUpdates();

  function inviteStaff() {
    const staffCount = staffQuery.data ? countStaff(staffQuery.data) : 0;
    if (staffCount < shop.staffLimit) navigation.navigate('StaffForm');
    else navigation.navigate('Subscription', { resource: 'staff' });
  }

  function addStore() {
    if ((storesQuery.data?.length ?? 1) < shop.storeLimit) setIsAddingStore(true);
    else navigation.navigate('Subscription', { resource: 'stores' });
  }

  if (membership.role !== 'owner') {
    return (
      <Screen title={t('team.title')} onBack={navigation.goBack}>
        <LockedState />
      </Screen>
    );
  }

  const footersByTab = {
    staff: <Button label={t('staff.invite')} icon="person-add-outline" onPress={inviteStaff} />,
    stores: <Button label={t('stores.add')} icon="add" onPress={addStore} />,
    devices: null,
  };
  const skeleton = <ListSkeleton rowCount={3} />;
  return (
    <Screen title={t('team.title')} onBack={navigation.goBack} footer={footersByTab[tab]}>
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`team.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <LapsedNotice
        action={{ label: t('team.seePlans'), onPress: () => navigation.navigate('Subscription') }}
      />
      {tab === 'staff' && (
        <QueryState query={staffQuery} skeleton={skeleton}>
          {staffList => <StaffTab staffList={staffList} />}
        </QueryState>
      )}
      {tab === 'stores' && (
        <QueryState query={storesQuery} skeleton={skeleton}>
          {stores => <StoresTab stores={stores} />}
        </QueryState>
      )}
      {tab === 'devices' && <DevicesTab />}
      {isAddingStore && <StoreNameSheet onClose={() => setIsAddingStore(false)} />}
    </Screen>
  );
}
