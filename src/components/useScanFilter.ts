import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createScanFilter, type ScanFilter } from './createScanFilter';

/** The filter is suspended whenever the camera is off, which includes the app's background state. */
export function useScanFilter(isCameraOn: boolean): ScanFilter {
  const [filter] = useState(createScanFilter);

  useEffect(() => {
    if (!isCameraOn) return;
    filter.resume(Date.now());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') filter.resume(Date.now());
      else filter.suspend(Date.now());
    });
    return () => {
      subscription.remove();
      filter.suspend(Date.now());
    };
  }, [filter, isCameraOn]);

  return filter;
}
