import readXlsxFile from 'read-excel-file/universal';
import { DomainError } from '../../domain/errors';
import { findHeader } from '../../domain/importing/findTable';
import type { ImportKind } from '../../domain/importing/importFields';
import { hasContent, type Cell, type SheetRow } from '../../domain/importing/sheet';
import {
  splitEntries,
  splitWorkbook,
  unpackXmlEntries,
} from '../../domain/importing/workbookArchive';
import { yieldToEventLoop } from './mapInChunks';

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

/** The reader cannot pause, so it is given a few hundred rows at a time. */
async function readSheets(bytes: Uint8Array): Promise<{ name: string; rows: SheetRow[] }[]> {
  await yieldToEventLoop();
  const entries = unpackXmlEntries(bytes);
  await yieldToEventLoop();
  const archive = splitEntries(entries);
  await yieldToEventLoop();
  const rowsByName = new Map<string, SheetRow[]>();
  for (const batch of splitWorkbook(archive)) {
    await yieldToEventLoop();
    for (const { sheet, data } of await readXlsxFile(batch)) {
      const rows = rowsByName.get(sheet) ?? [];
      rowsByName.set(sheet, rows);
      data.forEach((values, index) => {
        if (values.every(value => value === null)) return;
        const cells = values.map(toCell);
        if (cells.some(hasContent)) rows.push({ rowNumber: index + 1, cells });
      });
    }
  }
  return [...rowsByName].flatMap(([name, rows]) => (rows.length > 0 ? { name, rows } : []));
}

/** Gives every row the width of the widest, since each batch has a width of its own. */
function padRows(rows: SheetRow[]): SheetRow[] {
  const cellCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  for (const { cells } of rows) while (cells.length < cellCount) cells.push('');
  return rows;
}

/** Returns the non-blank rows of the sheet whose header matches best, and its name if there are others. */
export async function parseXlsx(
  bytes: Uint8Array,
  kind: ImportKind,
): Promise<{ rows: SheetRow[]; sheetName: string | null }> {
  const sheets = await readSheets(bytes).catch((error: unknown) => {
    throw error instanceof DomainError ? error : new DomainError('dataTransfer.unreadableWorkbook');
  });
  const scores = sheets.map(({ rows }) => findHeader(rows, kind).score);
  const sheet = sheets[scores.indexOf(Math.max(...scores))];
  if (!sheet) throw new DomainError('dataTransfer.noRows');
  return { rows: padRows(sheet.rows), sheetName: sheets.length > 1 ? sheet.name : null };
}
