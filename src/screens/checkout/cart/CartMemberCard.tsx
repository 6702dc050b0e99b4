import { useTranslation } from 'react-i18next';
import {
  IconButton,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  type BadgeProps,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { memberChanged } from '../../../features/cartSlice';
import { useAppDispatch } from '../../../features/store';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { MemberCard } from '../../../services/members/memberQueries';
import { useIsNarrow } from '../../editor/useIsNarrow';
import { useMemberLabels } from '../../members/useMemberLabels';
import { useCartMember } from './useCartMember';

export function CartMemberCard({ onFindMember }: { onFindMember: () => void }) {
  const { t } = useTranslation(['checkout', 'members']);
  const isNarrow = useIsNarrow();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { getDiscount, getPoints, getBadge } = useMemberLabels();
  const { data: member, error } = useCartMember();
  const removal = { label: t('member.remove'), onPress: () => dispatch(memberChanged(null)) };

  function getDiscountBadge(card: MemberCard): BadgeProps | undefined {
    const label = getDiscount(card);
    return label === null ? undefined : { label, tone: 'success' };
  }

  function getBalances(card: MemberCard): string {
    const storedValue = t('members:onCard', { amount: formatters.formatMoney(card.storedValue) });
    // A line breaks between the parts, never inside one.
    return [storedValue, getPoints(card)].map(part => part.replace(/ /g, '\u00A0')).join(' · ');
  }

  if (error)
    return <Notice tone="danger" message={getErrorMessage(error, formatters)} action={removal} />;
  return (
    <RowGroup>
      {member ? (
        <ListRow
          leading={!isNarrow && <IconTile icon="card-outline" tone="success" />}
          title={member.name}
          titleBadge={getBadge(member) ?? getDiscountBadge(member)}
          subtitle={getBalances(member)}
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
