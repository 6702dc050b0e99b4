import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../../context/PlatformContext';
import { useAppSelector } from '../../../features/store';
import { useApi } from '../../../hooks/useApi';
import { fetchCloudJobState } from '../cloudJobs';
import { useUpdatePrintJob } from './useUpdatePrintJob';

/** The socket reports most changes at once. Polling finds a printer that has gone silent. */
const POLL_INTERVAL_MS = 5_000;

/** Follows the oldest job that waits on the server. A printer finishes its jobs in order. */
export function useCloudJobUpdates(): void {
  const api = useApi();
  const { push } = usePlatform();
  const updateJob = useUpdatePrintJob();
  const jobId = useAppSelector(
    state => state.printQueue.jobs.find(job => job.state.status === 'waiting')?.id,
  );

  const { refetch } = useQuery({
    queryKey: ['cloudPrintJob', jobId],
    enabled: jobId !== undefined,
    refetchInterval: POLL_INTERVAL_MS,
    async queryFn({ signal }) {
      if (jobId === undefined) return null;
      const state = await fetchCloudJobState(api, jobId);
      if (!signal.aborted && state.status !== 'waiting') updateJob(jobId, state);
      return state;
    },
  });

  useEffect(
    () =>
      push.onMessage(({ type }) => {
        if (type === 'printJobs' || type === 'ready') void refetch();
      }),
    [push, refetch],
  );
}
