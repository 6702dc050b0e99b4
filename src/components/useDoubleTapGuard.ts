import { useLayoutEffect, useState } from 'react';

/** The longest gap between the taps of a double tap; about the length of a screen transition. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

let recentTapTimer: ReturnType<typeof setTimeout> | null = null;

export function recordTap(): void {
  if (recentTapTimer !== null) clearTimeout(recentTapTimer);
  recentTapTimer = setTimeout(() => (recentTapTimer = null), DOUBLE_TAP_TIMEOUT_MS);
}

/**
 * True for DOUBLE_TAP_TIMEOUT_MS after a tap mounts the caller or changes its `label`. A press in
 * that interval was aimed at the control that the caller replaced.
 */
export function useDoubleTapGuard(label: string): boolean {
  const [isGuarded, setIsGuarded] = useState(false);
  useLayoutEffect(() => {
    if (recentTapTimer === null) return;
    setIsGuarded(true);
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsGuarded(false);
    };
  }, [label]);
  return isGuarded;
}
