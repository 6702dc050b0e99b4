import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { selectDrafts } from '../../features/draftsSlice';
import { selectFaultyJobCount } from '../../features/printQueueSlice';
import { useAppSelector } from '../../features/store';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSync } from '../../hooks/useSync';
import type { HomeStatus } from '../../services/home/getHomeStatus';
import type { Tone } from '../../theme';
import { useBackupReminder } from '../backup/useBackupReminder';

interface AttentionItem {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The rows of "Needs attention", most urgent first. */
export function useAttentionItems(status: HomeStatus): AttentionItem[] {
  const { t } = useTranslation('home');
  const { formatMoney } = useFormatters();
  const { navigate } = useRootNavigation();
  const { rejectedCount } = useSync();
  const faultyJobCount = useAppSelector(selectFaultyJobCount);
  const backupReminder = useBackupReminder();
  const drafts = useAppSelector(selectDrafts);
  const cartCount = useAppSelector(state => state.cart.suspended.length);
  const [latestDraft] = drafts;
  const { lowStockCount, highStockCount } = status;
  const alertDetails = [
    lowStockCount > 0 && t('attention.lowStock', { count: lowStockCount }),
    highStockCount > 0 && t('attention.highStock', { count: highStockCount }),
  ];

  const items: (AttentionItem | false)[] = [
    rejectedCount > 0 && {
      icon: 'cloud-offline-outline',
      tone: 'danger',
      title: t('attention.rejectedChanges', { count: rejectedCount }),
      subtitle: t('attention.rejectedChangesDetail'),
      onPress: () => navigate('Sync'),
    },
    faultyJobCount > 0 && {
      icon: 'print-outline',
      tone: 'danger',
      title: t('attention.printJobs', { count: faultyJobCount }),
      subtitle: t('attention.printJobsDetail'),
      onPress: () => navigate('PrintQueue'),
    },
    cartCount > 0 && {
      icon: 'cart-outline',
      tone: 'warning',
      title: t('attention.carts', { count: cartCount }),
      subtitle: t('attention.cartsDetail'),
      onPress: () => navigate('Checkout'),
    },
    latestDraft !== undefined && {
      icon: 'create-outline',
      tone: 'warning',
      title: t('attention.drafts', { count: drafts.length }),
      subtitle: t('attention.draftsDetail'),
      onPress: () =>
        navigate('DocumentEditor', { type: latestDraft.type, draftId: latestDraft.id }),
    },
    status.conflictCount > 0 && {
      icon: 'git-compare-outline',
      tone: 'danger',
      title: t('attention.conflicts', { count: status.conflictCount }),
      subtitle: t('attention.conflictsDetail'),
      onPress: () => navigate('DocumentConflicts'),
    },
    status.overdrawnMemberCount > 0 && {
      icon: 'card-outline',
      tone: 'danger',
      title: t('attention.overdrawn', { count: status.overdrawnMemberCount }),
      subtitle: t('attention.overdrawnDetail'),
      onPress: () => navigate('Members', { status: 'overdrawn' }),
    },
    status.duplicateBarcodeCount > 0 && {
      icon: 'barcode-outline',
      tone: 'warning',
      title: t('attention.duplicateBarcodes', { count: status.duplicateBarcodeCount }),
      subtitle: t('attention.duplicateBarcodesDetail'),
      onPress: () => navigate('DuplicateBarcodes'),
    },
    lowStockCount + highStockCount > 0 && {
      icon: 'alert-circle-outline',
      tone: 'warning',
      title: t('attention.stockAlerts', { count: lowStockCount + highStockCount }),
      subtitle: alertDetails.filter(Boolean).join(' · '),
      onPress: () => navigate('Alerts'),
    },
    status.pendingOnlineOrderCount > 0 && {
      icon: 'storefront-outline',
      tone: 'info',
      title: t('attention.onlineOrders', { count: status.pendingOnlineOrderCount }),
      subtitle: t('attention.onlineOrdersDetail', {
        amount: formatMoney(status.pendingOnlineOrderTotal),
      }),
      onPress: () => navigate('Orders'),
    },
    status.openOrderCount > 0 && {
      icon: 'bag-handle-outline',
      tone: 'primary',
      title: t('attention.openOrders', { count: status.openOrderCount }),
      subtitle: t('attention.openOrdersDetail'),
      onPress: () => navigate('Orders'),
    },
    backupReminder !== null && {
      icon: 'shield-checkmark-outline',
      tone: 'warning',
      ...backupReminder,
      onPress: () => navigate('Backup'),
    },
  ];
  return items.filter(item => item !== false);
}
