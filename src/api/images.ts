import { Buffer } from 'buffer';
import { v4 as createUuid } from 'uuid';
import type { ApiClient } from './createApiClient';

interface TransferOptions {
  signal?: AbortSignal;
  timeout?: number;
}

/** Builds the form body itself, since React Native's FormData takes a URI but not bytes. */
export function uploadImage(
  api: ApiClient,
  fileName: string,
  bytes: Uint8Array,
  options: TransferOptions = {},
): Promise<void> {
  const boundary = createUuid();
  const body = Buffer.concat([
    Buffer.from(
      `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="image"\r\n\r\n`,
    ),
    Buffer.from(bytes),
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  return api.put('/images/{file_name}', {
    ...options,
    path: { file_name: fileName },
    body: new Uint8Array(body).buffer,
    contentType: `multipart/form-data; boundary=${boundary}`,
  });
}

export async function downloadImage(
  api: ApiClient,
  fileName: string,
  options: TransferOptions = {},
): Promise<Uint8Array> {
  const content = await api.get('/images/{file_name}', {
    ...options,
    path: { file_name: fileName },
    responseType: 'arraybuffer',
  });
  return new Uint8Array(content);
}
