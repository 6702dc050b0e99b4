import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import type { LedgerDocument } from '../../domain/documents';
import { createId } from '../../domain/ids';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { MoneyInput } from '../../services/documents/documentInput';
import { postDocument } from '../../services/documents/postDocument';

interface MoneyPosting {
  post: (input: Omit<MoneyInput, 'id' | 'replacedDocumentId'>) => void;
  isPending: boolean;
}

/** Posts a form's document once, however often it is submitted, and leaves the form. */
export function usePostMoneyDocument(
  replaced: LedgerDocument | null,
  isDirty: boolean,
): MoneyPosting {
  const { t } = useTranslation('funds');
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const allowLeave = useUnsavedChangesGuard(isDirty);
  const [id] = useState(createId);

  const mutation = useLedgerMutation(postDocument, {
    onSuccess: ({ id: documentId, number }) => {
      allowLeave();
      if (replaced) {
        navigation.popTo('DocumentDetail', { documentId, isJustSaved: true });
        return;
      }
      navigation.goBack();
      showToast({
        message: t('documentSaved', { number }),
        action: {
          label: t('view'),
          onPress: () => navigation.navigate('DocumentDetail', { documentId }),
        },
      });
    },
  });

  return {
    post: input => mutation.mutate({ ...input, id, replacedDocumentId: replaced?.id }),
    isPending: mutation.isPending || mutation.isSuccess,
  };
}
