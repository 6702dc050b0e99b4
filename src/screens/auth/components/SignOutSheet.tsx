import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { useShowError } from '../../../hooks/useShowError';
import { useSync } from '../../../hooks/useSync';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('auth');
  const { pendingCount } = useSync();
  const signOut = useMutation({ mutationFn: useSessionActions().signOut, onError: useShowError() });
  const effects: string[] = [t('signOut.keptEffect'), t('signOut.networkEffect')];
  if (pendingCount > 0) effects.push(t('signOut.pendingEffect', { count: pendingCount }));

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      effects={effects}
      confirmLabel={t('signOut.action')}
      isDestructive
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
