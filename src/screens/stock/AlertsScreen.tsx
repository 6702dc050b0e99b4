import { useTranslation } from 'react-i18next';
import { Button, CardList, ListRow, Screen } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useAlertCounts } from '../../hooks/useAlertCounts';
import { useLedger } from '../../hooks/useLedger';
import { useLedgerList } from '../../hooks/useLedgerList';
import type { RootScreenProps } from '../../navigation/types';
import { listAlerts, type StockAlert } from '../../services/stock/stockAlerts';
import { ProductImage } from '../goods/components/ProductImage';
import { useSafeRangeText } from '../goods/components/useSafeRangeText';
import { useStockBadge } from '../goods/components/useStockBadge';
import { NotificationNotice } from './components/NotificationNotice';
import { useStoreOptions } from './components/useStoreOptions';

interface AlertRowProps {
  alert: StockAlert;
  isStoreShown: boolean;
  onPress: () => void;
}

function AlertRow({ alert, isStoreShown, onPress }: AlertRowProps) {
  const { formatQuantity } = useFormatters();
  const safeRange = useSafeRangeText(alert);
  const badge = useStockBadge(alert);
  return (
    <ListRow
      leading={<ProductImage product={alert} />}
      title={alert.name}
      subtitle={[safeRange, isStoreShown && alert.storeName].filter(Boolean).join(' · ')}
      value={formatQuantity(alert.quantity, alert.unit)}
      valueColor={alert.quantity < 0 ? 'danger' : 'text'}
      badge={badge}
      onPress={onPress}
    />
  );
}

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>) {
  const { t } = useTranslation(['stock', 'planning']);
  const { formatCount } = useFormatters();
  const { actor } = useLedger();
  const list = useLedgerList(['alerts'], listAlerts);
  const counts = useAlertCounts();
  const hasSeveralStores = useStoreOptions().length > 1;

  return (
    <Screen
      layout="fill"
      title={t('alerts.title')}
      onBack={navigation.goBack}
      footer={
        counts.lowCount > 0 && (
          <Button
            label={t('planning:reorder.title')}
            icon="cart-outline"
            onPress={() => navigation.navigate('Reorder')}
          />
        )
      }
    >
      <CardList
        {...list}
        getKey={alert => `${alert.productId} ${alert.storeId}`}
        getSection={({ alertKind }) => ({
          title: t(`alerts.${alertKind}`),
          detail: formatCount(counts[`${alertKind}Count`]),
        })}
        renderItem={alert => (
          <AlertRow
            alert={alert}
            isStoreShown={hasSeveralStores}
            onPress={() => navigation.navigate('ProductDetail', { productId: alert.productId })}
          />
        )}
        empty={{
          icon: 'checkmark',
          tone: 'success',
          title: t('alerts.emptyTitle'),
          message: t('alerts.emptyMessage'),
          action: {
            label: t('alerts.openGoods'),
            variant: 'secondary',
            onPress: () => navigation.popTo('Tabs', { screen: 'Goods' }),
          },
        }}
        footer={actor.role === 'owner' && <NotificationNotice />}
      />
    </Screen>
  );
}
