import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/operationTypes';
import { Button, ConfirmSheet } from '../../../components';
import { useApi } from '../../../hooks/useApi';
import { useShowError } from '../../../hooks/useShowError';
import { useLastSyncText } from '../useLastSyncText';

interface RemovePersonButtonProps {
  person: Schemas['StaffMember'] | Schemas['StaffInvitation'];
  onRemoved: (message: string) => void;
}

/** Removes a member, or withdraws an invitation. */
export function RemovePersonButton({ person, onRemoved }: RemovePersonButtonProps) {
  const { t } = useTranslation('account');
  const api = useApi();
  const getLastSyncText = useLastSyncText();
  const [isConfirming, setIsConfirming] = useState(false);
  const isMember = 'userId' in person;
  const kind = isMember ? 'member' : 'invitation';
  const name = person.displayName;

  const removal = useMutation({
    mutationFn: () =>
      isMember
        ? api.delete('/staff/members/{user_id}', { path: { user_id: person.userId } })
        : api.delete('/staff/invitations/{invitation_id}', { path: { invitation_id: person.id } }),
    onSuccess() {
      setIsConfirming(false);
      onRemoved(t(`removal.${kind}.done`, { name }));
    },
    onError: useShowError(),
  });
  const memberEffects = [t('removal.member.documentsEffect'), t('removal.unsentEffect')];

  return (
    <>
      <Button
        label={t(`removal.${kind}.action`)}
        variant="dangerSecondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`removal.${kind}.title`, { name })}
        message={isMember ? getLastSyncText(person.lastSyncedAt) : undefined}
        effects={[t(`removal.${kind}.accessEffect`), ...(isMember ? memberEffects : [])]}
        confirmLabel={t(`removal.${kind}.action`)}
        isDestructive
        isLoading={removal.isPending}
        onConfirm={removal.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
