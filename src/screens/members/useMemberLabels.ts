import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { toRateOff } from '../../domain/memberDiscount';
import type { MemberCard } from '../../services/members/memberQueries';

interface MemberLabels {
  /** `10% off`, or null with no discount. */
  getDiscount: (member: MemberCard) => string | null;
  getPoints: (member: MemberCard) => string;
  getBadge: (member: MemberCard) => BadgeProps | undefined;
}

export function useMemberLabels(): MemberLabels {
  const { t } = useTranslation(['members', 'common']);
  const { formatRate, formatCount } = useFormatters();

  function getDiscount({ discountRate }: MemberCard) {
    const rateOff = toRateOff(discountRate);
    return rateOff > 0 ? t('rateOff', { rate: formatRate(rateOff) }) : null;
  }

  function getPoints({ points }: MemberCard) {
    return t('pointCount', { count: points, points: formatCount(points) });
  }

  return {
    getDiscount,
    getPoints,
    getBadge(member) {
      if (member.storedValue < 0) return { label: t('overdrawn'), tone: 'danger' };
      return member.isArchived ? { label: t('common:archived'), tone: 'neutral' } : undefined;
    },
  };
}
