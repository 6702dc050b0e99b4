import { sql } from 'kysely';
import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { downloadImage, uploadImage } from '../api/images';
import { setLocalValue } from '../database/localValues';
import { DomainError } from '../domain/errors';
import type { Timestamp } from '../domain/units';
import type { FileService } from '../platform/fileService';
import type { Ledger } from '../services/ledger';
import { LONG_TIMEOUT_MS } from './createBatchSizer';
import { getRetryDelay } from './retryDelay';

/** A local value under this prefix marks a picture that both the device and the server hold. */
const SYNCED_KEY_PREFIX = 'syncedImage:';

/** These concern one picture: it is not uploaded yet, or it is over a limit or unreadable. */
const IMAGE_ERROR_STATUSES = [404, 409, 413, 422];

interface ImageSyncOptions {
  ledger: Ledger;
  api: ApiClient;
  files: FileService;
  shopId: string;
  /** On the free plan, only the pictures of the storefront's listing may leave the device. */
  isPublishedOnly?: boolean;
  signal?: AbortSignal;
  onProgress?: (remainingCount: number) => void;
}

async function listUnsyncedImages({
  ledger,
  isPublishedOnly,
}: ImageSyncOptions): Promise<string[]> {
  const { rows } = await sql<{ imageFileName: string }>`
    SELECT DISTINCT imageFileName FROM products
    WHERE imageFileName IS NOT NULL AND NOT isDeleted
      AND ${isPublishedOnly ? sql`isPublishedOnline AND NOT isArchived` : sql`1`}
      AND NOT EXISTS (SELECT 1 FROM localValues WHERE key = ${SYNCED_KEY_PREFIX} || imageFileName)
  `.execute(ledger.database);
  return rows.map(row => row.imageFileName);
}

/** Makes the next run upload again every picture that this device holds. */
export async function clearSyncedImages({ database }: Ledger): Promise<void> {
  await database.deleteFrom('localValues').where('key', 'like', `${SYNCED_KEY_PREFIX}%`).execute();
}

async function transferImage(
  { ledger, api, files, shopId, signal }: ImageSyncOptions,
  fileName: string,
): Promise<void> {
  const path = files.getImagePath(shopId, fileName);
  const options = { signal, timeout: LONG_TIMEOUT_MS };
  const download = async () => files.writeBytes(path, await downloadImage(api, fileName, options));

  if (await files.exists(path)) {
    await uploadImage(api, fileName, await files.readBytes(path), options).catch(
      (error: unknown) => {
        // An unreadable file may be a download that was interrupted while it was being written.
        if (error instanceof ApiError && error.code === 'invalidImage') return download();
        throw error;
      },
    );
  } else {
    await download();
  }
  await setLocalValue(ledger.database, SYNCED_KEY_PREFIX + fileName, true);
}

/**
 * Returns the task that uploads this device's product pictures and downloads the others. The task
 * rejects while any picture remains, so that its scheduler repeats it.
 */
export function createImageSync(options: ImageSyncOptions): () => Promise<void> {
  const retriesByFileName = new Map<string, { failureCount: number; retryAt: Timestamp }>();

  async function tryTransfer(fileName: string): Promise<boolean> {
    const { failureCount = 0, retryAt = 0 } = retriesByFileName.get(fileName) ?? {};
    if (retryAt > Date.now()) return false;
    try {
      await transferImage(options, fileName);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || !IMAGE_ERROR_STATUSES.includes(error.status ?? 0))
        throw error;
      retriesByFileName.set(fileName, {
        failureCount: failureCount + 1,
        retryAt: Date.now() + getRetryDelay(failureCount + 1),
      });
      return false;
    }
  }

  return async function syncImages() {
    const fileNames = await listUnsyncedImages(options);
    let remainingCount = fileNames.length;
    options.onProgress?.(remainingCount);
    for (const fileName of fileNames) {
      if (!(await tryTransfer(fileName))) continue;
      remainingCount -= 1;
      options.onProgress?.(remainingCount);
    }
    if (remainingCount > 0) throw new DomainError('sync.imagesPending', { count: remainingCount });
  };
}
