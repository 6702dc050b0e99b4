// The container of a backup file. docs/backup-format.md describes it.
import { buf as calculateCrc } from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { DomainError } from '../../domain/errors';
import type { FileService } from '../../platform/fileService';

const FORMAT_VERSION = 1;

const SIGNATURE = 'TILLBOOK';
const FILE_HEADER_LENGTH = SIGNATURE.length + 4;
const FRAME_HEADER_LENGTH = 16;
const CRC_LENGTH = 4;
/** Bounds the memory that one frame can claim. Real frames stay far below it. */
const MAX_PART_LENGTH = 16 * 2 ** 20;
const NO_BYTES = new Uint8Array();

export interface BackupFile {
  files: FileService;
  path: string;
}

export interface Frame {
  value: unknown;
  attachment: Uint8Array;
  /** The offset of the next frame. */
  endOffset: number;
}

function getView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Creates the file, or replaces it. */
export function writeFileHeader({ files, path }: BackupFile): Promise<void> {
  const header = new Uint8Array(FILE_HEADER_LENGTH);
  header.set(strToU8(SIGNATURE));
  getView(header).setUint32(SIGNATURE.length, FORMAT_VERSION);
  return files.writeBytes(path, header);
}

export function appendFrame(
  { files, path }: BackupFile,
  value: object,
  attachment: Uint8Array = NO_BYTES,
): Promise<void> {
  const json = strToU8(JSON.stringify(value));
  if (Math.max(json.length, attachment.length) > MAX_PART_LENGTH)
    throw new RangeError(`A frame part exceeds MAX_PART_LENGTH=${MAX_PART_LENGTH}`);
  const deflatedJson = deflateSync(json, { level: 1 });

  const frame = new Uint8Array(FRAME_HEADER_LENGTH + deflatedJson.length + attachment.length);
  const view = getView(frame);
  view.setUint32(4, json.length);
  view.setUint32(8, deflatedJson.length);
  view.setUint32(12, attachment.length);
  frame.set(deflatedJson, FRAME_HEADER_LENGTH);
  frame.set(attachment, FRAME_HEADER_LENGTH + deflatedJson.length);
  view.setInt32(0, calculateCrc(frame.subarray(CRC_LENGTH)));
  return files.appendBytes(path, frame);
}

/** Checks the signature and the version, and returns the offset of the first frame. */
export async function readFileHeader({ files, path }: BackupFile): Promise<number> {
  const header = await files.readBytes(path, { offset: 0, length: FILE_HEADER_LENGTH });
  if (strFromU8(header.subarray(0, SIGNATURE.length), true) !== SIGNATURE)
    throw new DomainError('backup.notBackup');
  if (header.length < FILE_HEADER_LENGTH) throw new DomainError('backup.truncated');
  const version = getView(header).getUint32(SIGNATURE.length);
  if (version > FORMAT_VERSION) throw new DomainError('backup.newerVersion');
  if (version < FORMAT_VERSION) throw new DomainError('backup.damaged');
  return FILE_HEADER_LENGTH;
}

async function readRange({ files, path }: BackupFile, offset: number, length: number) {
  const bytes = await files.readBytes(path, { offset, length });
  if (bytes.length < length) throw new DomainError('backup.truncated');
  return bytes;
}

function parseDeflatedJson(deflatedJson: Uint8Array, jsonLength: number): unknown {
  try {
    return JSON.parse(strFromU8(inflateSync(deflatedJson, { out: new Uint8Array(jsonLength) })));
  } catch {
    throw new DomainError('backup.damaged');
  }
}

export async function readFrame(file: BackupFile, offset: number): Promise<Frame> {
  const header = await readRange(file, offset, FRAME_HEADER_LENGTH);
  const view = getView(header);
  const jsonLength = view.getUint32(4);
  const deflatedLength = view.getUint32(8);
  const attachmentLength = view.getUint32(12);
  if (Math.max(jsonLength, deflatedLength, attachmentLength) > MAX_PART_LENGTH)
    throw new DomainError('backup.damaged');

  const bodyOffset = offset + FRAME_HEADER_LENGTH;
  const body = await readRange(file, bodyOffset, deflatedLength + attachmentLength);
  if (calculateCrc(body, calculateCrc(header.subarray(CRC_LENGTH))) !== view.getInt32(0))
    throw new DomainError('backup.damaged');
  return {
    value: parseDeflatedJson(body.subarray(0, deflatedLength), jsonLength),
    attachment: body.subarray(deflatedLength),
    endOffset: bodyOffset + body.length,
  };
}
