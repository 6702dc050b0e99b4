import type { Schemas } from '../../api/operationTypes';

export type LimitedResource = 'staff' | 'stores';
export type PlanLimits = Pick<Schemas['PaidPlan'], 'storeLimit' | 'staffLimit'>;

/** A paid plan with its monthly price in the buyer's currency. */
export type PlanOffer = Schemas['PaidPlan'] & { formattedPrice: string };

export interface PlanUsage {
  storeCount: number;
  staffCount: number;
}

const PLAN_SIZES = ['small', 'medium', 'large'] as const;

/** A plan that is newer than this app is called `pro`. */
export function getPlanNameKey(planId: string): (typeof PLAN_SIZES)[number] | 'pro' {
  return PLAN_SIZES.find(size => planId === `tillbook.pro.${size}`) ?? 'pro';
}

/** The time at which the shop's paid plan ended, or null if it is active or there never was one. */
export function getLapseTime(shop: Schemas['AccountShop']): number | null {
  return shop.planTier === 'free' ? shop.planExpiresAt : null;
}

/** Pending invitations count towards the staff limit, and the primary owner does not. */
export function countStaff({ members, invitations }: Schemas['StaffList']): number {
  return members.filter(member => !member.isPrimaryOwner).length + invitations.length;
}

export function isWithinLimits(usage: PlanUsage, limits: PlanLimits): boolean {
  return usage.storeCount <= limits.storeLimit && usage.staffCount <= limits.staffLimit;
}

/** The smallest of `offers` that holds `usage`, with room for one more of `resource`. */
export function findSmallestOffer(
  offers: readonly PlanOffer[],
  { storeCount, staffCount }: PlanUsage,
  resource?: LimitedResource,
): PlanOffer | undefined {
  const requiredUsage = {
    storeCount: resource === 'stores' ? storeCount + 1 : storeCount,
    staffCount: resource === 'staff' ? staffCount + 1 : staffCount,
  };
  return offers.find(offer => isWithinLimits(requiredUsage, offer));
}
