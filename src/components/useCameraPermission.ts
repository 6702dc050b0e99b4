import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../context/PlatformContext';

type CameraPermission = 'pending' | 'granted' | 'denied' | 'blocked' | 'unavailable';

/** Asks on mount, and checks again when the user comes back from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { permissions, crashReporter } = usePlatform();
  const [status, setStatus] = useState<CameraPermission>('pending');

  useEffect(() => {
    function handleFailure(error: unknown) {
      crashReporter.recordError(error);
      setStatus('unavailable');
    }
    permissions.request('camera').then(setStatus, handleFailure);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') permissions.check('camera').then(setStatus, handleFailure);
    });
    return () => subscription.remove();
  }, [permissions, crashReporter]);

  return status;
}
