import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DomainError } from '../../../domain/errors';
import {
  printJobUpdated,
  printQueueResumed,
  selectNextJob,
  type PrintJob,
} from '../../../features/printQueueSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useShowError } from '../../../hooks/useShowError';
import { useSendPrintJob } from './useSendPrintJob';

/** Sends queued jobs one at a time. It reads the ledger and never writes to it. */
export function usePrintQueueRunner(): void {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const sendJob = useSendPrintJob();
  const nextJob = useAppSelector(selectNextJob);

  const { mutate } = useMutation({
    mutationFn: (job: PrintJob) => sendJob(job),
    onSuccess: (state, { id }) => dispatch(printJobUpdated({ id, state })),
    onError(error, { id }) {
      const errorCode = error instanceof DomainError ? error.code : 'unexpected';
      dispatch(printJobUpdated({ id, state: { status: 'failed', errorCode } }));
      showError(error);
    },
  });

  useEffect(() => {
    dispatch(printQueueResumed());
  }, [dispatch]);

  useEffect(() => {
    if (!nextJob) return;
    dispatch(printJobUpdated({ id: nextJob.id, state: { status: 'sending' } }));
    mutate(nextJob);
  }, [nextJob, dispatch, mutate]);
}
