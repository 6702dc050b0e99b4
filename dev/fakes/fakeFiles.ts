import { Buffer } from 'buffer';
import type { FileService } from '../../src/platform/fileService';
import { joinPath } from '../../src/platform/joinPath';

/** File content by path. The preview passes one that also persists. */
export type FileStore = Pick<Map<string, Uint8Array>, 'get' | 'keys'> & {
  set(path: string, bytes: Uint8Array): void;
  delete(path: string): void;
};

function getImageType(bytes: Uint8Array): string {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('latin1');
  if (signature.startsWith('<')) return 'image/svg+xml';
  if (signature === 'RIFF') return 'image/webp';
  return signature.endsWith('PNG') ? 'image/png' : 'image/jpeg';
}

export function createFakeFileService(store: FileStore): FileService {
  const dataUris = new WeakMap<Uint8Array, string>();

  function getContent(path: string): Uint8Array {
    const bytes = store.get(path);
    if (!bytes) throw new Error(`ENOENT: no such file, path=${path}`);
    return bytes;
  }

  function listPaths(directory: string): string[] {
    return [...store.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  const getImageDirectory = (shopId: string) => joinPath('/documents/images', shopId);
  const writeBytes = async (path: string, bytes: Uint8Array) => {
    store.set(path, new Uint8Array(bytes));
  };
  const appendBytes = (path: string, bytes: Uint8Array) =>
    writeBytes(path, Buffer.concat([store.get(path) ?? new Uint8Array(), bytes]));

  return {
    getCachePath: fileName => joinPath('/cache', fileName),
    getImageDirectory,
    getImagePath: (shopId, fileName) => joinPath(getImageDirectory(shopId), fileName),
    getUri(path) {
      const bytes = store.get(path);
      // As on a phone, a missing file has a URI that fails to load.
      if (!bytes) return 'data:image/png;base64,';
      const uri =
        dataUris.get(bytes) ??
        `data:${getImageType(bytes)};base64,${Buffer.from(bytes).toString('base64')}`;
      dataUris.set(bytes, uri);
      return uri;
    },
    exists: async path => store.get(path) !== undefined || listPaths(path).length > 0,
    getSize: async path => getContent(path).length,
    listFileNames: async directory =>
      listPaths(directory).map(path => path.slice(directory.length + 1)),
    readBytes: async (path, range) =>
      getContent(path).slice(range?.offset, range && range.offset + range.length),
    writeBytes,
    appendBytes,
    writeText: (path, text) => writeBytes(path, Buffer.from(text)),
    appendText: (path, text) => appendBytes(path, Buffer.from(text)),
    copy: async (sourcePath, destinationPath) =>
      writeBytes(destinationPath, getContent(sourcePath)),
    remove: async path => [path, ...listPaths(path)].forEach(match => store.delete(match)),
    clearCache: async () => listPaths('/cache').forEach(path => store.delete(path)),
  };
}
