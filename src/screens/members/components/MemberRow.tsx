import { Avatar, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { MemberCard } from '../../../services/members/memberQueries';
import { useMemberLabels } from '../useMemberLabels';

export function MemberRow({ member, onPress }: { member: MemberCard; onPress?: () => void }) {
  const { formatMoney } = useFormatters();
  const { getDiscount, getPoints, getBadge } = useMemberLabels();
  const badge = getBadge(member);
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={[member.cardNumber, getDiscount(member)].filter(Boolean).join(' · ')}
      value={formatMoney(member.storedValue)}
      valueColor={member.storedValue < 0 ? 'danger' : 'text'}
      valueCaption={badge ? undefined : getPoints(member)}
      badge={badge}
      onPress={onPress}
    />
  );
}
