import { getRetryDelay } from './retryDelay';

interface SchedulerOptions {
  runTask: () => Promise<void>;
  /** `failureCount` counts consecutive failures, from 1. */
  onFailure: (error: unknown, failureCount: number) => void;
  signal: AbortSignal;
}

/**
 * Returns the function that requests a run. Runs never overlap: the requests made during one cause
 * a single further run. A failed run is repeated with back-off until `signal` aborts.
 */
export function createScheduler({ runTask, onFailure, signal }: SchedulerOptions): () => void {
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await runTask();
        failureCount = 0;
      } catch (error) {
        if (signal.aborted) break;
        failureCount += 1;
        retryTimer = setTimeout(requestRun, getRetryDelay(failureCount));
        onFailure(error, failureCount);
      }
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return requestRun;
}
