import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { DomainError } from '../../domain/errors';
import { useLedger } from '../../hooks/useLedger';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useShowError } from '../../hooks/useShowError';
import type { DocumentInput } from '../../services/documents/documentInput';
import { postDocument } from '../../services/documents/postDocument';

interface DocumentPosting {
  submitDocument: (input: DocumentInput) => void;
  isPending: boolean;
  /** Set while the owner decides whether to sell past the customer's credit limit. */
  creditLimitError: DomainError | null;
  clearCreditLimitError: () => void;
}

/** Posts the editor's document, then replaces the editor with the saved screen. */
export function usePostDocument(onPosted: () => void): DocumentPosting {
  const { t } = useTranslation('editor');
  const { showToast } = useToast();
  const navigation = useRootNavigation();
  const { actor } = useLedger();
  const showError = useShowError();
  const [creditLimitError, setCreditLimitError] = useState<DomainError | null>(null);
  // A second tap can arrive before the button has rendered as busy.
  const isSubmitted = useRef(false);

  const posting = useLedgerMutation(postDocument, {
    onSuccess: ({ id, number }) => {
      onPosted();
      // If the editor was closed during a slow save, `replace` would remove the screen under it.
      if (!navigation.isFocused()) showToast({ message: t('saved', { number }) });
      else navigation.replace('DocumentDetail', { documentId: id, isJustSaved: true });
    },
    onError: error => {
      isSubmitted.current = false;
      if (!(error instanceof DomainError)) showToast({ message: t('saveFailed'), tone: 'error' });
      else if (error.code === 'ledger.creditLimitExceeded' && actor.role === 'owner')
        setCreditLimitError(error);
      else showError(error);
    },
  });

  function submitDocument(input: DocumentInput): void {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    setCreditLimitError(null);
    posting.mutate(input);
  }

  return {
    submitDocument,
    isPending: posting.isPending,
    creditLimitError,
    clearCreditLimitError: () => setCreditLimitError(null),
  };
}
