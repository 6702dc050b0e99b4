import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * iOS ignores a request to present a modal, picker or share sheet while another is being
 * dismissed. `Modal.onDismiss` does not fire for an unmounted Modal, so the wait is timed;
 * sheets are dismissed without animation, which takes one frame.
 */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 80 : 0;

let pendingDismissalCount = 0;

/** Runs `callback` once a modal that closes in the current event is off the screen. */
export function runAfterDismissal(callback: () => void): void {
  if (DISMISSAL_DURATION_MS === 0) callback();
  else setTimeout(callback, DISMISSAL_DURATION_MS);
}

/** Returns true once the calling component may present its Modal, and records its dismissal. */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(false);

  // React runs every layout clean-up of a commit before its layout effects, so a sheet that
  // replaces another in one commit sees the pending dismissal.
  useLayoutEffect(() => {
    const present = () => setCanPresent(true);
    if (pendingDismissalCount > 0) runAfterDismissal(present);
    else present();
    return () => {
      pendingDismissalCount += 1;
      runAfterDismissal(() => {
        pendingDismissalCount -= 1;
      });
    };
  }, []);

  return canPresent;
}
