import { z } from 'zod';
import { DomainError } from '../../domain/errors';
import type { MasterTableName } from '../../domain/masterRecords';
import { type BackupFile, readFileHeader, readFrame } from './backupFrames';
import {
  documentSchema,
  eventSchema,
  imageFileNameSchema,
  MASTER_TABLE_NAMES,
  recordSchemas,
} from './rowSchemas';

/** The latest time that a `Date` can hold. */
const MAX_TIMESTAMP = 8.64e15;
const timestampSchema = z.int().nonnegative().max(MAX_TIMESTAMP);

const manifestSchema = z.object({
  type: z.literal('manifest'),
  shopId: z.string(),
  shopName: z.string(),
  createdAt: timestampSchema,
});

const recordsEntrySchema = z
  .object({
    type: z.literal('records'),
    table: z.enum(MASTER_TABLE_NAMES),
    rows: z.array(z.unknown()),
    editTimes: z.record(z.guid(), z.record(z.string(), timestampSchema)).default({}),
  })
  .transform(entry => ({ ...entry, rows: entry.rows.map(row => parseRecord(entry.table, row)) }));

const entrySchema = z.discriminatedUnion('type', [
  recordsEntrySchema,
  z.object({ type: z.literal('events'), rows: z.array(eventSchema) }),
  z.object({ type: z.literal('documents'), rows: z.array(documentSchema) }),
  z.object({ type: z.literal('image'), fileName: imageFileNameSchema }),
  z.object({ type: z.literal('end'), entryCount: z.int() }),
]);

export type BackupManifest = z.output<typeof manifestSchema>;
export type BackupEntry = Exclude<z.output<typeof entrySchema>, { type: 'end' }>;

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new DomainError('backup.damaged');
  return result.data;
}

function parseRecord<Table extends MasterTableName>(table: Table, row: unknown) {
  return parseValue(recordSchemas[table], row);
}

export interface BackupReader {
  manifest: BackupManifest;
  /** Visits each validated entry in turn. It rejects at the first fault, after earlier visits. */
  visitEntries(
    visitEntry: (entry: BackupEntry, attachment: Uint8Array) => Promise<void>,
    onProgress?: ProgressListener,
  ): Promise<void>;
}

export async function openBackup(file: BackupFile): Promise<BackupReader> {
  const firstFrame = await readFrame(file, await readFileHeader(file));
  const fileSize = await file.files.getSize(file.path);

  return {
    manifest: parseValue(manifestSchema, firstFrame.value),
    async visitEntries(visitEntry, onProgress) {
      let offset = firstFrame.endOffset;
      let hasSettings = false;
      for (let entryCount = 0; ; entryCount++) {
        const { value, attachment, endOffset } = await readFrame(file, offset);
        const entry = parseValue(entrySchema, value);
        if (entry.type === 'end') {
          if (entry.entryCount === entryCount && endOffset === fileSize && hasSettings) return;
          throw new DomainError('backup.damaged');
        }
        if (entry.type === 'records' && entry.table === 'shopSettings')
          hasSettings ||= entry.rows.length > 0;
        await visitEntry(entry, attachment);
        onProgress?.(endOffset / fileSize);
        offset = endOffset;
      }
    },
  };
}
