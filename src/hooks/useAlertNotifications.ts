import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../context/FormatContext';
import { usePlatform } from '../context/PlatformContext';
import {
  claimUnnotifiedAlerts,
  listUnnotifiedAlerts,
  type StockAlert,
} from '../services/stock/stockAlerts';
import { useLedger } from './useLedger';
import { useLedgerQuery } from './useLedgerQuery';

const MAX_NAMED_PRODUCTS = 5;

/** Notifies the owner of new stock alerts. It watches the ledger, so pulled postings count too. */
export function useAlertNotifications(): void {
  const { t } = useTranslation('stock');
  const { formatQuantity } = useFormatters();
  const { push, permissions, crashReporter } = usePlatform();
  const ledger = useLedger();
  const { data: dueAlerts, dataUpdatedAt } = useLedgerQuery(
    ['unnotifiedAlerts'],
    listUnnotifiedAlerts,
    { isEnabled: ledger.actor.role === 'owner' },
  );

  function describeAlerts([alert, ...otherAlerts]: [StockAlert, ...StockAlert[]]) {
    const { name, alertKind, quantity, unit } = alert;
    if (otherAlerts.length === 0) {
      return {
        title: t(`notification.${alertKind}`, { name }),
        body: t('notification.stock', { stock: formatQuantity(quantity, unit) }),
      };
    }
    const names = [alert, ...otherAlerts].map(({ name: productName }) => productName);
    const ellipsis = names.length > MAX_NAMED_PRODUCTS ? '…' : '';
    return {
      title: t('notification.several', { count: names.length }),
      body: names.slice(0, MAX_NAMED_PRODUCTS).join(', ') + ellipsis,
    };
  }

  const notifyOwner = useEffectEvent(async () => {
    const [alert, ...otherAlerts] = await claimUnnotifiedAlerts(ledger);
    if (!alert || (await permissions.request('notifications')) !== 'granted') return;
    await push.showLocal({ ...describeAlerts([alert, ...otherAlerts]), route: 'Alerts' });
  });

  // `dataUpdatedAt` reruns this when a later read returns the same alerts, as on the next day.
  useEffect(() => {
    if (dueAlerts?.length)
      notifyOwner().catch((error: unknown) => crashReporter.recordError(error));
  }, [dueAlerts, dataUpdatedAt, crashReporter]);
}
