import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { toRateOff } from '../../domain/memberDiscount';
import type { MemberCard } from '../../services/members/memberQueries';

interface MemberLabels {
  /** `10% off`, or null with no discount. */
  getDiscount: (member: MemberCard) => string | null;
  getPoints: (member: MemberCard) => string;
  /** `10% off · $20.00 on card · 340 points` */
  getBenefits: (member: MemberCard) => string;
  getBadge: (member: MemberCard) => BadgeProps | undefined;
}

export function useMemberLabels(): MemberLabels {
  const { t } = useTranslation(['members', 'common']);
  const { formatMoney, formatRate, formatCount } = useFormatters();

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
    getBenefits: member =>
      [
        getDiscount(member),
        t('onCard', { amount: formatMoney(member.storedValue) }),
        getPoints(member),
      ]
        .filter(part => part !== null)
        // A line breaks between the parts, never inside one.
        .map(part => part.replace(/ /g, '\u00A0'))
        .join(' · '),
    getBadge(member) {
      if (member.storedValue < 0) return { label: t('overdrawn'), tone: 'danger' };
      return member.isArchived ? { label: t('common:archived'), tone: 'neutral' } : undefined;
    },
  };
}
