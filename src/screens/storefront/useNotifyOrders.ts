import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import { usePlatform } from '../../context/PlatformContext';
import { sumBy } from '../../domain/arithmetic';
import type { LedgerDocument } from '../../domain/documents';

const MAX_NAMED_CUSTOMERS = 3;

/** Returns the function that shows one notification for orders that arrived together. */
export function useNotifyOrders(): (orders: LedgerDocument[]) => Promise<void> {
  const { t } = useTranslation('storefront');
  const { formatMoney } = useFormatters();
  const { push, permissions } = usePlatform();

  return async function notifyOrders(orders) {
    if (orders.length === 0 || (await permissions.request('notifications')) !== 'granted') return;
    const namedOrders = orders.slice(0, MAX_NAMED_CUSTOMERS);
    const ellipsis = orders.length > namedOrders.length ? '…' : '';
    const names = namedOrders.map(order => order.contactName).join(', ') + ellipsis;
    const amount = formatMoney(sumBy(orders, order => order.total));
    await push.showLocal({
      title: t('notification.title', { count: orders.length }),
      body: t('notification.body', { names, amount }),
      route: 'Orders',
    });
  };
}
