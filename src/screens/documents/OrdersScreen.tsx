import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { countOpenOrders } from '../../services/documentQueries/documentCounts';
import { DocumentList } from './components/DocumentList';

const STATUSES = ['open', 'fulfilled', 'cancelled'] as const;

export function OrdersScreen({ navigation }: RootScreenProps<'Orders'>) {
  const { t } = useTranslation('documents');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const [query, setQuery] = useState('');
  const { data: openOrderCount } = useLedgerQuery(['openOrderCount'], countOpenOrders);
  return (
    <Screen
      layout="fill"
      title={t('groups.orders')}
      subtitle={openOrderCount ? t('orders.openCount', { count: openOrderCount }) : undefined}
      onBack={navigation.goBack}
      search={{ value: query, onChangeText: setQuery, placeholder: t('list.search') }}
      fab={{
        label: t('new.order'),
        onPress: () => navigation.navigate('DocumentEditor', { type: 'order' }),
      }}
    >
      <DocumentList
        filter={{ types: ['order'], status, query }}
        hasFab
        isFiltered={query.trim() !== ''}
        header={
          <SegmentedControl
            options={STATUSES.map(value => ({ value, label: t(`orders.${value}.tab`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={{
          icon: 'bag-handle-outline',
          title: t(`orders.${status}.emptyTitle`),
          message: t(`orders.${status}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
