const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** Exponential back-off with jitter, so that devices do not all return to a server at once. */
export function getRetryDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
