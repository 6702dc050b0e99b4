import type { AgeingBuckets } from '../../../domain/ageing';
import type { Money } from '../../../domain/units';
import type { ColorName } from '../../../theme';

interface AgeingSegment {
  /** A key of the `contacts:ageing` translations. */
  name: 'upTo30' | 'upTo60' | 'upTo90' | 'over90';
  amount: Money;
  color: ColorName;
}

/** Leaves out the empty buckets. */
export function listAgeingSegments(ageing: AgeingBuckets): AgeingSegment[] {
  const segments: AgeingSegment[] = [
    { name: 'upTo30', amount: ageing[0], color: 'chartPrimary' },
    { name: 'upTo60', amount: ageing[1], color: 'chartWarning' },
    { name: 'upTo90', amount: ageing[2], color: 'chartDanger' },
    { name: 'over90', amount: ageing[3], color: 'text' },
  ];
  return segments.filter(segment => segment.amount > 0);
}
