export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Files addressed by absolute path. iOS moves the app's container on update, so store file names,
 * never paths. Every write creates missing parent directories and replaces an existing file.
 */
export interface FileService {
  /** The system may empty the cache directory. Only files inside it can be shared. */
  getCachePath(fileName: string): string;
  getImageDirectory(shopId: string): string;
  getImagePath(shopId: string, fileName: string): string;
  /** The `uri` with which an `Image` shows the file at `path`. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** Resolves an empty list for a missing directory. */
  listFileNames(directory: string): Promise<string[]>;
  /** Resolves fewer bytes than `range.length` at the end of the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Removes the shared and picked files from the cache directory. */
  clearCache(): Promise<void>;
}
