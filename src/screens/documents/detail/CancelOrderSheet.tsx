import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';
import { cancelOrder } from '../../../services/documents/orderEvents';

export function CancelOrderSheet({
  summary,
  onClose,
}: {
  summary: DocumentSummary;
  onClose: () => void;
}) {
  const { t } = useTranslation('documents');
  const cancellation = useLedgerMutation(cancelOrder, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('orders.cancelTitle', { number: summary.number })}
      message={t('orders.cancelMessage')}
      confirmLabel={t('actions.cancelOrder')}
      cancelLabel={t('orders.keep')}
      isDestructive
      isLoading={cancellation.isPending}
      onConfirm={() => cancellation.mutate(summary.id)}
      onClose={onClose}
    />
  );
}
