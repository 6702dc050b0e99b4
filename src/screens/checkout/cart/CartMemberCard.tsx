import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListRow, Notice, RowGroup } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { memberChanged } from '../../../features/cartSlice';
import { useAppDispatch } from '../../../features/store';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useMemberLabels } from '../../members/useMemberLabels';
import { useCartMember } from './useCartMember';

export function CartMemberCard({ onFindMember }: { onFindMember: () => void }) {
  const { t } = useTranslation('checkout');
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { getBenefits, getBadge } = useMemberLabels();
  const { data: member, error } = useCartMember();
  const removal = { label: t('member.remove'), onPress: () => dispatch(memberChanged(null)) };

  if (error)
    return <Notice tone="danger" message={getErrorMessage(error, formatters)} action={removal} />;
  return (
    <RowGroup>
      {member ? (
        <ListRow
          leading={<IconTile icon="card-outline" tone="success" />}
          title={member.name}
          titleBadge={getBadge(member)}
          subtitle={getBenefits(member)}
          onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          trailing={<IconButton icon="close" {...removal} />}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="card-outline" tone="neutral" />}
          title={t('member.add')}
          subtitle={t('member.addHint')}
          hasChevron
          onPress={onFindMember}
        />
      )}
    </RowGroup>
  );
}
