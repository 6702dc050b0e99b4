import * as fs from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import { validate as isUuid } from 'uuid';
import type { ByteRange, FileService } from '../fileService';
import { joinPath } from '../joinPath';

/** iOS reserves Documents for files that the user may browse. */
export const PRIVATE_DIRECTORY =
  Platform.OS === 'ios' ? `${fs.LibraryDirectoryPath}/Tillbook` : fs.DocumentDirectoryPath;

/** Libraries answer with either a plain path or a percent-encoded `file://` URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

function getImageDirectory(shopId: string): string {
  return joinPath(`${PRIVATE_DIRECTORY}/images`, shopId);
}

function createParentDirectory(path: string): Promise<void> {
  return fs.mkdir(path.slice(0, path.lastIndexOf('/')));
}

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function getSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

async function readRange(path: string, { offset, length }: ByteRange): Promise<string> {
  // Android rejects a read at the end of the file, and iOS takes a length of 0 as "all".
  const availableLength = Math.min(length, (await getSize(path)) - offset);
  return availableLength > 0 ? fs.read(path, availableLength, offset, 'base64') : '';
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await createParentDirectory(path);
  await fs.writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
}

async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  await createParentDirectory(path);
  await fs.appendFile(path, Buffer.from(bytes).toString('base64'), 'base64');
}

export const nativeFiles: FileService = {
  getCachePath: fileName => joinPath(fs.CachesDirectoryPath, fileName),
  getImageDirectory,
  getImagePath: (shopId, fileName) => joinPath(getImageDirectory(shopId), fileName),
  getUri: path => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  exists: path => fs.exists(path),
  getSize,
  listFileNames: async directory => ((await fs.exists(directory)) ? fs.readdir(directory) : []),
  async readBytes(path, range) {
    const base64 = await (range ? readRange(path, range) : fs.readFile(path, 'base64'));
    // A Buffer's slice() aliases its memory, so callers get a plain array.
    return new Uint8Array(Buffer.from(base64, 'base64'));
  },
  writeBytes,
  appendBytes,
  writeText: (path, text) => writeBytes(path, Buffer.from(text)),
  appendText: (path, text) => appendBytes(path, Buffer.from(text)),
  async copy(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    // iOS refuses to copy over an existing file.
    await remove(destinationPath);
    await fs.copyFile(sourcePath, destinationPath);
  },
  remove,
  async clearCache() {
    // The document picker names its directories by UUID. The others are the system's, and iOS
    // refuses to remove some of them.
    for (const item of await fs.readDir(fs.CachesDirectoryPath)) {
      if (item.isFile() || isUuid(item.name)) await remove(item.path);
    }
  },
};
