import { useCallback, useState } from 'react';
import type { ProgressListener } from '../../services/backup/backupEntries';

/** Rounds to whole percents, so that thousands of pictures cause at most 100 renders. */
export function useProgress(): [fraction: number, onProgress: ProgressListener] {
  const [fraction, setFraction] = useState(0);
  return [fraction, useCallback(value => setFraction(Math.round(value * 100) / 100), [])];
}
