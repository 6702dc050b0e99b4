import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, ListRow, RowGroup, Screen } from '../../components';
import type { Account } from '../../features/sessionSlice';
import { useApi } from '../../hooks/useApi';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSignOutAction } from '../../hooks/useSignOutAction';
import { RequestErrorNotice } from './components/RequestErrorNotice';

interface InvitationsScreenProps {
  invitations: Account['invitations'];
  onOpenOwnShop: () => void;
}

export function InvitationsScreen({ invitations, onOpenOwnShop }: InvitationsScreenProps) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const { storeAccount } = useSessionActions();
  const acceptInvitation = useMutation({
    mutationFn: (invitationId: string) =>
      api.post('/account/invitations/{invitation_id}/accept', {
        path: { invitation_id: invitationId },
      }),
    onSuccess: storeAccount,
  });

  return (
    <Screen
      title={t('appName')}
      actions={[useSignOutAction()]}
      footer={
        <Button label={t('invitations.openOwnShop')} variant="secondary" onPress={onOpenOwnShop} />
      }
    >
      <EmptyState
        icon="mail-open-outline"
        title={t('invitations.title')}
        message={t('invitations.message')}
      />
      <RequestErrorNotice error={acceptInvitation.error} />
      <RowGroup>
        {invitations.map(({ id, shopName, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={shopName} />}
            title={shopName}
            subtitle={t(`invitations.roles.${role}`)}
            trailing={
              <Button
                size="small"
                label={t('invitations.join')}
                accessibilityLabel={t('invitations.joinShop', { shopName })}
                isDisabled={acceptInvitation.isPending}
                onPress={() => acceptInvitation.mutate(id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
