import { REQUEST_TIMEOUT_MS } from '../api/createApiClient';

/** The server's limit on the changes in one push. */
const MAX_BATCH_SIZE = 500;

/** For a request that cannot be made smaller, such as one very long document or a picture. */
export const LONG_TIMEOUT_MS = 60_000;

export interface BatchSizer {
  getSize(): number;
  /** Sends a request of the current size, and adjusts the size by its outcome. */
  sendRequest<Response>(send: (timeout: number) => Promise<Response>): Promise<Response>;
}

/** Shrinks the batch after a failure, since on a slow link a full one would always time out. */
export function createBatchSizer(maxSize = MAX_BATCH_SIZE): BatchSizer {
  let size = maxSize;

  return {
    getSize: () => size,
    async sendRequest(send) {
      const startTime = Date.now();
      try {
        const response = await send(size === 1 ? LONG_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
        const hasTimeToSpare = Date.now() - startTime < REQUEST_TIMEOUT_MS / 4;
        if (hasTimeToSpare) size = Math.min(size * 2, maxSize);
        return response;
      } catch (error) {
        size = Math.ceil(size / 4);
        throw error;
      }
    },
  };
}
