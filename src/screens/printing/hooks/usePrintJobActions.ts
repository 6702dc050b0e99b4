import {
  printJobsRemoved,
  printJobsRetried,
  type PrintJob,
} from '../../../features/printQueueSlice';
import { useAppDispatch } from '../../../features/store';

interface PrintJobActions {
  retryJobs: (jobs: PrintJob[]) => void;
  removeJobs: (jobs: PrintJob[]) => void;
}

export function usePrintJobActions(): PrintJobActions {
  const dispatch = useAppDispatch();
  return {
    retryJobs: jobs => dispatch(printJobsRetried(jobs.map(job => job.id))),
    removeJobs: jobs => dispatch(printJobsRemoved(jobs.map(job => job.id))),
  };
}
