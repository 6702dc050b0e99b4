import { countDaysBetween } from './businessDate';
import type { BusinessDate, Money } from './units';

/** Amounts aged 0–30, 31–60, 61–90 and over 90 days. */
export type AgeingBuckets = [Money, Money, Money, Money];

function getBucketIndex(ageInDays: number): 0 | 1 | 2 | 3 {
  if (ageInDays <= 30) return 0;
  if (ageInDays <= 60) return 1;
  return ageInDays <= 90 ? 2 : 3;
}

export function calculateAgeing(
  openItems: readonly { businessDate: BusinessDate; outstanding: Money }[],
  today: BusinessDate,
): AgeingBuckets {
  const buckets: AgeingBuckets = [0, 0, 0, 0];
  for (const item of openItems) {
    buckets[getBucketIndex(countDaysBetween(item.businessDate, today))] += item.outstanding;
  }
  return buckets;
}
