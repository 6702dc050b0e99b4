import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import type { Ledger } from '../../../services/ledger';

export type Removal = 'archive' | 'delete';

interface RemovalSheetProps {
  removal: Removal;
  title: string;
  message?: string;
  effects: readonly string[];
  successMessage: string;
  removeRecord: (ledger: Ledger) => Promise<unknown>;
  onRemoved: () => void;
  onClose: () => void;
}

/** Confirms and runs the archiving or deletion of a record. It stays open if the write fails. */
export function RemovalSheet({
  removal,
  successMessage,
  removeRecord,
  onRemoved,
  ...sheetProps
}: RemovalSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useLedgerMutation(removeRecord, {
    onSuccess: () => {
      sheetProps.onClose();
      showToast({ message: successMessage });
      onRemoved();
    },
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={t(removal)}
      isDestructive={removal === 'delete'}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined)}
    />
  );
}
