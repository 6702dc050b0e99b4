import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet, type SheetAction } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { MemberCard } from '../../../services/members/memberQueries';
import { deleteMember, updateMember } from '../../../services/members/saveMember';

interface MemberMenuProps {
  member: MemberCard;
  canDelete: boolean;
  isVisible: boolean;
  onClose: () => void;
}

export function MemberMenu({ member, canDelete, isVisible, onClose }: MemberMenuProps) {
  const { t } = useTranslation(['members', 'common']);
  const { showToast } = useToast();
  const navigation = useRootNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, isArchived } = member;
  const archiving = useLedgerMutation(ledger =>
    updateMember(ledger, id, { isArchived: !isArchived }),
  );
  const deletion = useLedgerMutation(deleteMember, {
    onSuccess() {
      navigation.goBack();
      showToast({ message: t('deleted', { name }) });
    },
  });

  const actions: SheetAction[] = [
    {
      label: isArchived ? t('common:restore') : t('common:archive'),
      icon: isArchived ? 'refresh-outline' : 'archive-outline',
      onPress: () => archiving.mutate(),
    },
  ];
  if (canDelete) {
    actions.push({
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    });
  }

  return (
    <>
      <ActionSheet isVisible={isVisible} title={name} actions={actions} onClose={onClose} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('deleteTitle', { name })}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
