import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useApi } from './useApi';

/** Holds the one WebSocket of the open shop. Areas listen to it through `push.onMessage`. */
export function usePushRegistration(): void {
  const { push } = usePlatform();
  const api = useApi();
  useEffect(() => push.register(api.getUnexpiredAccessToken), [push, api]);
}
