import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useSession } from '../../../hooks/useSession';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { useShowError } from '../../../hooks/useShowError';
import { getOutboxSummary } from '../../../sync/outboxSummary';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('auth');
  const isSyncEnabled = useSession().shop.planTier === 'pro';
  const outbox = useLedgerQuery(['outboxSummary'], getOutboxSummary, { isEnabled: isSyncEnabled });
  const signOut = useMutation({ mutationFn: useSessionActions().signOut, onError: useShowError() });
  const pendingCount = outbox.data?.pendingCount ?? 0;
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
