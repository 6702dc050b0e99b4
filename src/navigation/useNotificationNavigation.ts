import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useRootNavigation } from '../hooks/useRootNavigation';

/** Opens the screen that a pressed notification names. */
export function useNotificationNavigation(): void {
  const { push } = usePlatform();
  const navigation = useRootNavigation();
  useEffect(
    () => push.onNotificationPress(route => navigation.navigate(route)),
    [push, navigation],
  );
}
