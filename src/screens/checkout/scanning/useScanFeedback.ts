import { useEffect, useState } from 'react';
import { Vibration } from 'react-native';
import type { ScanFeedback } from '../../../components';

const FEEDBACK_DURATIONS_MS = { success: 2500, danger: 6000 };

/** One short pulse for a found code and two long ones for any other, so the cashier need not look. */
const VIBRATION_PATTERNS = { success: [0, 30], danger: [0, 180, 120, 180] };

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
