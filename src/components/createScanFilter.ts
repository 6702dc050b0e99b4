/** A code must leave the camera's view for this long before it counts again. */
const ABSENCE_DURATION_MS = 1200;
/** The camera reports no readiness, and takes up to this long to start and focus. */
const STARTUP_DURATION_MS = 1500;

export interface ScanFilter {
  /** Records a reading, and returns true when its code has just come into view. */
  acceptReading(barcode: string, time: number): boolean;
  /** The camera stops. A code that is in view is assumed to stay there until `resume`. */
  suspend(time: number): void;
  resume(time: number): void;
}

export function createScanFilter(): ScanFilter {
  const lastSeenTimes = new Map<string, number>();
  const suspendedBarcodes = new Set<string>();

  function isInView(barcode: string, time: number): boolean {
    return time - (lastSeenTimes.get(barcode) ?? -Infinity) < ABSENCE_DURATION_MS;
  }

  return {
    acceptReading(barcode, time) {
      const wasInView = suspendedBarcodes.has(barcode) || isInView(barcode, time);
      lastSeenTimes.set(barcode, time);
      return !wasInView;
    },
    suspend(time) {
      for (const barcode of lastSeenTimes.keys()) {
        if (isInView(barcode, time)) suspendedBarcodes.add(barcode);
      }
    },
    resume(time) {
      suspendedBarcodes.forEach(barcode => lastSeenTimes.set(barcode, time + STARTUP_DURATION_MS));
      suspendedBarcodes.clear();
    },
  };
}
