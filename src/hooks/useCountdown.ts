import { useEffect, useState } from 'react';
import type { Timestamp } from '../domain/units';

function getRemainingSeconds(deadline: Timestamp): number {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

/** Whole seconds until `deadline`. It reads the clock, since timers pause in the background. */
export function useCountdown(deadline: Timestamp): number {
  const [, setLastTick] = useState(0);
  const remainingSeconds = getRemainingSeconds(deadline);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setLastTick(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
