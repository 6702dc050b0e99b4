import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';
import { acceptOrder } from '../../../services/documents/orderEvents';
import { getCorrectionOpener } from './getCorrectionOpener';

export type DetailSheetName = 'menu' | 'void' | 'cancel' | 'share' | 'labels';

interface DocumentActions {
  /** The likeliest next step, for the footer. It is also in `menu`. */
  main: SheetAction | undefined;
  menu: (SheetAction | false)[];
}

/** Lists what the document's state and the user's permissions allow. */
export function useDocumentActions(
  { summary, isReturnable }: DocumentDetail,
  openSheet: (sheetName: DetailSheetName) => void,
): DocumentActions {
  const { t } = useTranslation(['documents', 'checkout']);
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { id, type, partyId, orderStatus, isVoid } = summary;
  const canVoid = usePermission('void') && !isVoid;
  const acceptance = useLedgerMutation(acceptOrder, {
    onSuccess: () => showToast({ message: t('orders.acceptedToast') }),
  });
  const isOpenOrder = orderStatus === 'pending' || orderStatus === 'accepted';
  const openCorrection = canVoid ? getCorrectionOpener(summary, navigation) : null;

  const nextSteps: (SheetAction | false)[] = [
    orderStatus === 'pending' && {
      label: t('actions.accept'),
      icon: 'checkmark-circle-outline',
      onPress: () => acceptance.mutate(id),
    },
    isOpenOrder && {
      label: t('actions.fulfil'),
      icon: 'receipt-outline',
      onPress: () =>
        navigation.navigate('DocumentEditor', { type: 'sale', referenceDocumentId: id }),
    },
    partyId !== null &&
      summary.outstanding > 0 && {
        label: t('actions.recordPayment'),
        icon: 'cash-outline',
        onPress: () => navigation.navigate('RecordPayment', { partyId, documentId: id }),
      },
    isReturnable && {
      label: t('actions.return'),
      icon: 'arrow-undo-outline',
      onPress: () =>
        navigation.navigate('DocumentEditor', {
          type: type === 'sale' ? 'saleReturn' : 'purchaseReturn',
          referenceDocumentId: id,
        }),
    },
    type === 'cashCount' &&
      !isVoid && {
        label: t('checkout:cashCount.print'),
        icon: 'list-outline',
        onPress: () => navigation.navigate('CashCountSummary', { documentId: id }),
      },
  ];
  const menu: (SheetAction | false)[] = [
    ...nextSteps,
    type === 'purchase' &&
      !isVoid && {
        label: t('actions.printLabels'),
        icon: 'pricetags-outline',
        onPress: () => openSheet('labels'),
      },
    openCorrection !== null && {
      label: t('actions.correct'),
      description: t('actions.correctHint'),
      icon: 'create-outline',
      onPress: openCorrection,
    },
    isOpenOrder && {
      label: t('actions.cancelOrder'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
    canVoid &&
      type !== 'order' && {
        label: t('actions.void'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => openSheet('void'),
      },
  ];
  return { main: nextSteps.find(action => action !== false), menu };
}
