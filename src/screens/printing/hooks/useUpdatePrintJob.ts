import { printJobUpdated, type PrintJobState } from '../../../features/printQueueSlice';
import { useAppDispatch } from '../../../features/store';
import { useShowError } from '../../../hooks/useShowError';

/** Returns a function that stores a job's state, and shows a toast if the job has failed. */
export function useUpdatePrintJob(): (id: string, state: PrintJobState) => void {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  return (id, state) => {
    dispatch(printJobUpdated({ id, state }));
    if (state.status === 'failed') showError(state.errorCode);
  };
}
