import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../context/PlatformContext';

/** Calls `onResume` when the app returns to the foreground or the device reconnects. */
export function useResumeEffect(onResume: () => void): void {
  const { network } = usePlatform();
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') handleResume();
    });
    const unsubscribeNetwork = network.subscribe(isOnline => {
      if (isOnline) handleResume();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeNetwork();
    };
  }, [network]);
}
