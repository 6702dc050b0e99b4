import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { Schemas } from '../../api/operationTypes';
import { usePlatform } from '../../context/PlatformContext';
import { useApi } from '../../hooks/useApi';
import { useResumeEffect } from '../../hooks/useResumeEffect';
import { useSession } from '../../hooks/useSession';

const ACCESS_QUERY_KEY = 'access';

/** Returns the function that refetches the lists of staff and devices. */
export function useInvalidateAccess(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [ACCESS_QUERY_KEY] }),
    [queryClient],
  );
}

/** Refetches those lists on reconnect, and when the server signals a change such as a new member. */
export function useAccessUpdates(): void {
  const { push } = usePlatform();
  const invalidateAccess = useInvalidateAccess();
  useResumeEffect(() => void invalidateAccess());
  useEffect(
    () =>
      push.onMessage(({ type }) => {
        if (type === 'account') void invalidateAccess();
      }),
    [push, invalidateAccess],
  );
}

/** A shop that never had a paid plan has no staff, so nothing is requested for it. */
export function useStaffList(): UseQueryResult<Schemas['StaffList']> {
  const api = useApi();
  const { shop, membership } = useSession();
  const canHaveStaff = shop.planExpiresAt !== null;
  return useQuery({
    queryKey: [ACCESS_QUERY_KEY, 'staff', canHaveStaff],
    queryFn: () => (canHaveStaff ? api.get('/staff') : { members: [], invitations: [] }),
    enabled: membership.role === 'owner',
  });
}

export function useDeviceList(): UseQueryResult<Schemas['DeviceSummary'][]> {
  const api = useApi();
  return useQuery({ queryKey: [ACCESS_QUERY_KEY, 'devices'], queryFn: () => api.get('/devices') });
}
