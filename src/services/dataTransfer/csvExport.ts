import type { TFunction } from 'i18next';
import { splitIntoChunks } from '../../domain/collections';
import { formatCsv, type CsvCell } from '../../domain/csv';
import { CHUNK_SIZE, yieldToEventLoop } from './mapInChunks';

export interface ExportTarget {
  /** Headers and words are in the user's language. */
  t: TFunction<['dataTransfer', 'common']>;
  /** Receives the file in consecutive parts, so that it is never in memory as a whole. */
  appendText: (text: string) => Promise<void>;
  /** Receives the fraction written so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type ExportColumn<Item> = [header: string, getCell: (item: Item) => CsvCell];

export function writeHeader<Item>(
  target: ExportTarget,
  columns: ExportColumn<Item>[],
): Promise<void> {
  return target.appendText(formatCsv([columns.map(([header]) => header)]));
}

export function writeRows<Item>(
  target: ExportTarget,
  columns: ExportColumn<Item>[],
  items: readonly Item[],
): Promise<void> {
  const rows = items.map(item => columns.map(([, getCell]) => getCell(item)));
  // Only the header starts with a byte-order mark; a later part starts on a new line instead.
  return target.appendText(formatCsv(rows).replace(/^\uFEFF/, '\r\n'));
}

export async function writeTable<Item>(
  target: ExportTarget,
  columns: ExportColumn<Item>[],
  items: readonly Item[],
): Promise<void> {
  await writeHeader(target, columns);
  const chunks = splitIntoChunks(items, CHUNK_SIZE);
  for (const [index, chunk] of chunks.entries()) {
    await writeRows(target, columns, chunk);
    target.onProgress?.((index + 1) / chunks.length);
    await yieldToEventLoop();
  }
}
