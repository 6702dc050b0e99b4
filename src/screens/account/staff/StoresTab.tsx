import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../../components';
import { useToast } from '../../../context/ToastContext';
import type { Store } from '../../../domain/masterRecords';
import { storeSelected } from '../../../features/activeStoreSlice';
import { useAppDispatch } from '../../../features/store';
import { useLedger } from '../../../hooks/useLedger';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSession } from '../../../hooks/useSession';
import { UsageMeter } from '../components/UsageMeter';
import { useStaffList } from '../useAccountQueries';
import { StoreNameSheet } from './StoreNameSheet';

export function StoresTab({ stores }: { stores: readonly Store[] }) {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { storeLimit } = useSession().shop;
  const activeStoreId = useLedger().actor.storeId;
  const members = useStaffList().data?.members ?? [];
  const [renamedStore, setRenamedStore] = useState<Store | null>(null);

  function switchStore({ id, name }: Store) {
    if (id === activeStoreId) return;
    dispatch(storeSelected(id));
    showToast({ message: t('stores.switched', { name }), tone: 'success' });
  }

  function listStaffNames(store: Store): string {
    const staff = members.filter(({ role, storeId }) => role === 'staff' && storeId === store.id);
    return staff.map(member => member.displayName).join(', ');
  }

  return (
    <>
      <Card>
        <UsageMeter label={t('stores.usage')} usedCount={stores.length} limit={storeLimit} />
      </Card>
      <SectionTitle title={t('stores.workingIn')} />
      <RowGroup>
        {stores.map(store => (
          <ListRow
            key={store.id}
            leading={
              <IconTile
                icon="storefront-outline"
                tone={store.id === activeStoreId ? 'primary' : 'neutral'}
              />
            }
            title={store.name}
            subtitle={listStaffNames(store)}
            isSelected={store.id === activeStoreId}
            onPress={() => switchStore(store)}
            trailing={
              <IconButton
                icon="create-outline"
                label={t('stores.rename', { name: store.name })}
                onPress={() => setRenamedStore(store)}
              />
            }
          />
        ))}
      </RowGroup>
      {stores.length > 1 && (
        <>
          <AppText variant="caption" color="textMuted">
            {t('stores.hint')}
          </AppText>
          <RowGroup>
            <ListRow
              leading={<IconTile icon="swap-horizontal-outline" tone="info" />}
              title={t('stores.transfer')}
              subtitle={t('stores.transferDetail')}
              hasChevron
              onPress={() => navigation.navigate('StockTransfer')}
            />
          </RowGroup>
        </>
      )}
      {renamedStore && (
        <StoreNameSheet store={renamedStore} onClose={() => setRenamedStore(null)} />
      )}
    </>
  );
}
