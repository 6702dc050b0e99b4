import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { MemberCard } from '../../../services/members/memberQueries';
import { deleteMember, updateMember } from '../../../services/members/saveMember';
import { RemovalSheet } from '../../goods/components/RemovalSheet';

interface MemberMenuProps {
  member: MemberCard;
  canDelete: boolean;
  isVisible: boolean;
  onClose: () => void;
}

export function MemberMenu({ member, canDelete, isVisible, onClose }: MemberMenuProps) {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useRootNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, isArchived } = member;
  const archiving = useLedgerMutation(ledger =>
    updateMember(ledger, id, { isArchived: !isArchived }),
  );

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
      {isConfirming && (
        <RemovalSheet
          removal="delete"
          title={t('deleteTitle', { name })}
          effects={[t('deleteMessage')]}
          successMessage={t('deleted', { name })}
          removeRecord={ledger => deleteMember(ledger, id)}
          onRemoved={navigation.goBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
