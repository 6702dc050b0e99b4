import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { ConfirmDiscardContext } from '../hooks/useUnsavedChangesGuard';

export function ConfirmDiscardProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ onDiscard: () => void } | null>(null);
  const confirmDiscard = useCallback((onDiscard: () => void) => setRequest({ onDiscard }), []);

  return (
    <ConfirmDiscardContext value={confirmDiscard}>
      {children}
      <ConfirmSheet
        isVisible={request !== null}
        title={t('unsavedChanges.title')}
        message={t('unsavedChanges.message')}
        confirmLabel={t('discard')}
        cancelLabel={t('unsavedChanges.keepEditing')}
        isDestructive
        onClose={() => setRequest(null)}
        onConfirm={() => {
          setRequest(null);
          request?.onDiscard();
        }}
      />
    </ConfirmDiscardContext>
  );
}
