import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DomainError } from '../../../domain/errors';
import {
  printJobUpdated,
  printQueueResumed,
  selectNextJob,
} from '../../../features/printQueueSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useCloudJobUpdates } from './useCloudJobUpdates';
import { useSendPrintJob } from './useSendPrintJob';
import { useUpdatePrintJob } from './useUpdatePrintJob';

/** Sends queued jobs one at a time. It reads the ledger and never writes to it. */
export function usePrintQueueRunner(): void {
  const dispatch = useAppDispatch();
  const updateJob = useUpdatePrintJob();
  const nextJob = useAppSelector(selectNextJob);
  useCloudJobUpdates();

  const { mutate: sendJob } = useMutation({
    mutationFn: useSendPrintJob(),
    onSuccess: (state, job) => updateJob(job.id, state),
    onError: (error, job) =>
      updateJob(job.id, {
        status: 'failed',
        errorCode: error instanceof DomainError ? error.code : 'unexpected',
      }),
  });

  useEffect(() => {
    dispatch(printQueueResumed());
  }, [dispatch]);

  useEffect(() => {
    if (!nextJob) return;
    dispatch(printJobUpdated({ id: nextJob.id, state: { status: 'sending' } }));
    sendJob(nextJob);
  }, [nextJob, dispatch, sendJob]);
}
