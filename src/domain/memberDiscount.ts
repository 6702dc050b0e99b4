import type { Discount } from './totals';
import { RATE_SCALE, type Rate } from './units';

/** A member's `discountRate` is the fraction paid; users type and see the fraction off. */
export function toRateOff(discountRate: Rate): Rate {
  return RATE_SCALE - discountRate;
}

export function toDiscountRate(rateOff: Rate): Rate {
  return RATE_SCALE - rateOff;
}

export function getMemberDiscount(member: { discountRate: Rate } | null): Discount {
  return { kind: 'percentage', rateOff: member ? toRateOff(member.discountRate) : 0 };
}
