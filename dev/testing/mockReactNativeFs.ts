import { Buffer } from 'buffer';

// @dr.pogodin/react-native-fs in memory. Where Android and iOS differ, it follows the stricter one.
export const files = new Map<string, Buffer>();
export const directories = new Set<string>();

export const CachesDirectoryPath = '/app/cache';
export const DocumentDirectoryPath = '/app/files';
export const LibraryDirectoryPath = '/app/Library';

function getContent(path: string): Buffer {
  const content = files.get(path);
  if (!content) throw new Error(`ENOENT: ${path}`);
  return content;
}

function setContent(path: string, content: Buffer): void {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) throw new Error(`ENOENT: ${path}`);
  files.set(path, content);
}

export const mkdir = async (path: string): Promise<unknown> => directories.add(path);
export const exists = async (path: string): Promise<boolean> =>
  files.has(path) || directories.has(path);
export const stat = async (path: string): Promise<{ size: number }> => ({
  size: getContent(path).length,
});
export const readFile = async (path: string): Promise<string> =>
  getContent(path).toString('base64');

export async function read(path: string, length: number, position: number): Promise<string> {
  if (position >= getContent(path).length) throw new Error('Base64.encodeToString: length=-1');
  return getContent(path).toString('base64', position, length > 0 ? position + length : undefined);
}

export async function readdir(directory: string): Promise<string[]> {
  if (!directories.has(directory)) throw new Error('Folder does not exist');
  const paths = [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  return paths.map(path => path.slice(directory.length + 1));
}

export async function readDir(directory: string) {
  const childPaths = [...files.keys(), ...directories].filter(
    path => path.slice(0, path.lastIndexOf('/')) === directory,
  );
  return childPaths.map(path => ({
    path,
    name: path.slice(directory.length + 1),
    isFile: () => files.has(path),
  }));
}

export async function writeFile(path: string, base64: string): Promise<void> {
  setContent(path, Buffer.from(base64, 'base64'));
}

export async function appendFile(path: string, base64: string): Promise<void> {
  setContent(
    path,
    Buffer.concat([files.get(path) ?? Buffer.alloc(0), Buffer.from(base64, 'base64')]),
  );
}

export async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
  setContent(destinationPath, getContent(sourcePath));
}

export async function unlink(path: string): Promise<void> {
  if (!files.delete(path) && !directories.delete(path)) throw new Error('File does not exist');
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await copyFile(sourcePath, destinationPath);
  await unlink(sourcePath);
}
