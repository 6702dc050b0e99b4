import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useResumeEffect } from './useResumeEffect';
import { useSessionActions } from './useSessionActions';

/** Keeps the stored plan, role and permissions current. The stored copy serves while offline. */
export function useAccountRefresh(): void {
  const { push } = usePlatform();
  const { refreshAccount } = useSessionActions();
  const { refetch } = useQuery<unknown>({
    queryKey: ['account'],
    queryFn: refreshAccount,
    // Without data, `refetch` would reuse a request that started before the signal.
    initialData: null,
    notifyOnChangeProps: [],
  });

  useResumeEffect(() => void refetch());
  useEffect(
    () =>
      push.onMessage(({ type }) => {
        if (type === 'ready' || type === 'account') void refetch();
      }),
    [push, refetch],
  );
}
