/** A code must leave the camera's view for this long before it counts again. */
const ABSENCE_DURATION_MS = 1200;

/** Returns a predicate that accepts a camera reading only when its code has just come into view. */
export function createScanFilter(): (barcode: string, time: number) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (barcode, time) => {
    const lastSeenTime = lastSeenTimes.get(barcode) ?? -Infinity;
    lastSeenTimes.set(barcode, time);
    return time - lastSeenTime >= ABSENCE_DURATION_MS;
  };
}
