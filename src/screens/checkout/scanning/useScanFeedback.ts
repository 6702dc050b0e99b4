import { useEffect, useState } from 'react';
import { Platform, Vibration } from 'react-native';
import type { ScanFeedback } from '../../../components';

const FEEDBACK_DURATIONS_MS = { success: 2500, danger: 6000 };

/**
 * One pulse for a found code and two for any other, so the cashier need not look. Android alternates
 * pauses and pulses. On iOS every number is the delay before a pulse of a fixed 400 ms.
 */
const VIBRATION_PATTERNS =
  Platform.OS === 'ios'
    ? { success: [0], danger: [0, 600] }
    : { success: [0, 30], danger: [0, 180, 120, 180] };

export function useScanFeedback(): [ScanFeedback | null, (feedback: ScanFeedback | null) => void] {
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);

  useEffect(() => {
    if (!feedback) return;
    Vibration.vibrate(VIBRATION_PATTERNS[feedback.tone]);
    const timer = setTimeout(() => setFeedback(null), FEEDBACK_DURATIONS_MS[feedback.tone]);
    return () => clearTimeout(timer);
  }, [feedback]);

  return [feedback, setFeedback];
}
