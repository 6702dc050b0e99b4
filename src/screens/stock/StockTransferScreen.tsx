import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, QueryState, Screen, SelectField } from '../../components';
import { useLedger } from '../../hooks/useLedger';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { listStores } from '../../services/shop/shopSettings';
import { StoreField } from './components/StoreField';
import { useStoreOptions } from './components/useStoreOptions';
import { MovementEditor } from './movement/MovementEditor';

export function StockTransferScreen({ navigation }: RootScreenProps<'StockTransfer'>) {
  const { t } = useTranslation(['stock', 'account', 'common']);
  const { actor } = useLedger();
  const storesQuery = useLedgerQuery(['stores'], listStores);
  const [storeId, setStoreId] = useState(actor.storeId);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const destinations = useStoreOptions().filter(store => store.value !== storeId);
  const destination = destinations.find(store => store.value === chosenId) ?? destinations[0];

  if (!destination) {
    return (
      <Screen title={t('common:documentTypes.stockTransfer')} onClose={navigation.goBack}>
        <QueryState query={storesQuery}>
          {() => (
            <EmptyState
              icon="storefront-outline"
              title={t('stockTransfer.oneStoreTitle')}
              message={t('stockTransfer.oneStoreMessage')}
              action={
                actor.role === 'owner'
                  ? {
                      label: t('account:team.title'),
                      onPress: () => navigation.navigate('StaffAndStores'),
                    }
                  : undefined
              }
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const header = (
    <Card>
      <StoreField label={t('stockTransfer.from')} value={storeId} onChange={setStoreId} />
      <SelectField
        label={t('stockTransfer.to')}
        icon="storefront-outline"
        options={destinations}
        value={destination.value}
        onChange={setChosenId}
      />
    </Card>
  );
  return (
    <MovementEditor
      type="stockTransfer"
      storeId={storeId}
      header={header}
      onSave={post => post({ destinationId: destination.value })}
    />
  );
}
