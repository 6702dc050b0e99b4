import { Buffer } from 'buffer';
import { ApiError, convertErrorCode, hasErrorCode } from '../../api/ApiError';
import type { ApiClient } from '../../api/createApiClient';
import type { Schemas } from '../../api/operationTypes';
import { DomainError } from '../../domain/errors';
import type { PrintJobState } from '../../features/printQueueSlice';

/** The server's limit. */
export const MAX_CLOUD_STRIP_COUNT = 16;
const UPLOAD_TIMEOUT_MS = 30_000;

function convertJobState({ status, fault }: Schemas['PrintJobState']): PrintJobState {
  if (fault) return { status: 'failed', errorCode: `printing.${convertErrorCode(fault)}` };
  return { status: status === 'printed' ? 'printed' : 'waiting' };
}

function convertSubmitError(error: unknown): unknown {
  if (hasErrorCode(error, 'notFound')) return new DomainError('printing.printerRemoved');
  if (hasErrorCode(error, 'printQueueFull')) return new DomainError('printing.printQueueFull');
  if (error instanceof ApiError && error.status === 413)
    return new DomainError('printing.tooLongForCloud');
  return error;
}

/** The server knows the job by the queue's own `id`, so a retry never prints a second copy. */
export async function submitCloudJob(
  api: ApiClient,
  id: string,
  printerId: string,
  pngs: Uint8Array[],
): Promise<PrintJobState> {
  const body = { id, printerId, strips: pngs.map(png => Buffer.from(png).toString('base64')) };
  try {
    return convertJobState(await api.post('/print/jobs', { body, timeout: UPLOAD_TIMEOUT_MS }));
  } catch (error) {
    throw convertSubmitError(error);
  }
}

export async function fetchCloudJobState(api: ApiClient, id: string): Promise<PrintJobState> {
  try {
    return convertJobState(await api.get('/print/jobs/{job_id}', { path: { job_id: id } }));
  } catch (error) {
    // The job has expired, or its printer was removed.
    if (hasErrorCode(error, 'notFound'))
      return { status: 'failed', errorCode: 'printing.unconfirmed' };
    throw error;
  }
}
