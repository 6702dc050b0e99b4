import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ConfirmSheet,
  ErrorState,
  FormTextField,
  ListSkeleton,
  useFieldSchemas,
} from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';
import { previewVoid } from '../../../services/documentQueries/previewVoid';
import { voidDocument } from '../../../services/documents/voidDocument';
import { useVoidEffectTexts } from './useVoidEffectTexts';

export function VoidSheet({ detail, onClose }: { detail: DocumentDetail; onClose: () => void }) {
  const { t } = useTranslation(['documents', 'common']);
  const { showToast } = useToast();
  const fields = useFieldSchemas();
  const { id: documentId, number } = detail.summary;
  const preview = useLedgerQuery(['voidPreview', documentId], ledger =>
    previewVoid(ledger, documentId),
  );
  const effects = useVoidEffectTexts(detail, preview.data);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: fields.note })),
    defaultValues: { reason: '' },
  });
  const voiding = useLedgerMutation(voidDocument, {
    onSuccess: () => {
      onClose();
      showToast({ message: t('void.done', { number }) });
    },
  });

  return (
    <ConfirmSheet
      title={t('void.title', { number })}
      message={t('void.message')}
      effects={effects}
      confirmLabel={t('void.confirm')}
      isDestructive
      isLoading={voiding.isPending}
      isConfirmDisabled={!preview.data}
      onConfirm={handleSubmit(({ reason }) => voiding.mutate({ documentId, reason }))}
      onClose={onClose}
    >
      {preview.isPending && <ListSkeleton rowCount={1} />}
      {preview.error && <ErrorState error={preview.error} onRetry={() => void preview.refetch()} />}
      <FormTextField
        control={control}
        name="reason"
        label={t('facts.reason')}
        placeholder={t('common:optional')}
      />
    </ConfirmSheet>
  );
}
