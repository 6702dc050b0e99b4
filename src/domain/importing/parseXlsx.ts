import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { DomainError } from '../errors';
import { findHeader } from './findTable';
import type { ImportKind } from './importFields';
import {
  createRowLimitError,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  type Cell,
  type SheetRow,
} from './sheet';

const MAX_UNPACKED_SIZE = 100 * 2 ** 20;
/** The reader pads every row to the last column, so one distant cell allocates the whole grid. */
const MAX_GRID_CELL_COUNT = 10_000_000;
const EXCEL_ROW_COUNT = 2 ** 20;

const ROW_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"'<>]*)/g;
/** A cell element that is not self-closing, with its column letters and row number. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)[^<>/]*>/g;

export function isZipFile(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);
}

function createSizeError(): DomainError {
  return new DomainError('dataTransfer.workbookTooLarge');
}

/** fflate allocates an entry's declared size and no more, so the declared sizes bound memory. */
function unpackXmlEntries(bytes: Uint8Array): Unzipped {
  const isXml = (name: string) => /\.xml(\.rels)?$/.test(name);
  let unpackedSize = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isXml(name)) unpackedSize += originalSize;
      return false;
    },
  });
  if (unpackedSize > MAX_UNPACKED_SIZE) throw createSizeError();
  return unzipSync(bytes, { filter: ({ name }) => isXml(name) });
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns the size of the grid that the reader would allocate for `xml`. */
function measureGrid(xml: string): number {
  for (const [, rowNumber] of xml.matchAll(ROW_PATTERN)) {
    if (Number(rowNumber) > EXCEL_ROW_COUNT) throw createSizeError();
  }
  const filledRowNumbers = new Set<number>();
  let lastRowNumber = 0;
  let lastColumnNumber = 0;
  for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL_PATTERN)) {
    filledRowNumbers.add(Number(digits));
    if (filledRowNumbers.size > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT)
      throw createRowLimitError();
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    lastColumnNumber = Math.max(lastColumnNumber, getColumnNumber(letters));
  }
  return lastRowNumber * lastColumnNumber;
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

function toSheetRow(values: unknown[], index: number): SheetRow {
  return { rowNumber: index + 1, cells: values.map(toCell) };
}

function isFilled({ cells }: SheetRow): boolean {
  return cells.some(hasContent);
}

async function readSheets(bytes: Uint8Array): Promise<{ name: string; rows: SheetRow[] }[]> {
  const entries = unpackXmlEntries(bytes);
  const gridSizes = Object.values(entries).map(entry => measureGrid(strFromU8(entry)));
  if (gridSizes.reduce((sum, size) => sum + size, 0) > MAX_GRID_CELL_COUNT) throw createSizeError();

  // The reader inflates an entry above 512 KiB in a Worker, which Hermes lacks. A stored entry needs none.
  const storedArchive = zipSync(entries, { level: 0 });
  const sheets = await readXlsxFile(storedArchive);
  return sheets
    .map(({ sheet, data }) => ({ name: sheet, rows: data.map(toSheetRow).filter(isFilled) }))
    .filter(({ rows }) => rows.length > 0);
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
  return { rows: sheet.rows, sheetName: sheets.length > 1 ? sheet.name : null };
}
