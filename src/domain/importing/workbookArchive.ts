import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { DomainError } from '../errors';
import { createRowLimitError, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from './sheet';

const MAX_UNPACKED_SIZE = 100 * 2 ** 20;
/** The reader pads every row to the last column, so one distant cell allocates the whole grid. */
const MAX_GRID_CELL_COUNT = 10_000_000;
/** In characters of XML. It bounds how long the reader blocks the interface. */
const BATCH_LENGTH = 250_000;

/** The last cell element that is not self-closing, with its column letters and row number. */
const LAST_FILLED_CELL_PATTERN = /^[^]*<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)[^<>/]*>/;
const ROW_NUMBER_PATTERN = /^<[^<>]*?\sr=["']([^"'<>]*)/;
const VALUE_PATTERN = /<(?:\w+:)?(?:v|is)[\s>]/;
const SHARED_STRING_CELL_PATTERN = /(\st=["']s["'][^<>]*>\s*<(?:\w+:)?v>)(\d+)/g;

/** The XML of a workbook, with its two kinds of large entry split into elements. */
export interface WorkbookArchive {
  otherEntries: Unzipped;
  sharedStringsPath: string | undefined;
  sharedStrings: string[];
  rowsByPath: Map<string, string[]>;
}

export function isZipFile(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);
}

function createSizeError(): DomainError {
  return new DomainError('dataTransfer.workbookTooLarge');
}

/** fflate allocates an entry's declared size and no more, so the declared sizes bound memory. */
export function unpackXmlEntries(bytes: Uint8Array): Unzipped {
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

/** Returns the `childName` elements inside the `parentName` element, or null if there is none. */
function splitChildren(xml: string, parentName: string, childName: string): string[] | null {
  const [startTag, prefix = ''] = new RegExp(`<(\\w+:)?${parentName}\\b[^<>]*>`).exec(xml) ?? [];
  if (startTag === undefined) return null;
  if (startTag.endsWith('/>')) return [];
  const endIndex = xml.lastIndexOf(`</${prefix}${parentName}>`);
  if (endIndex < 0) throw new SyntaxError(`The ${parentName} element is not closed`);
  const childStart = `<${prefix}${childName}`;
  const [, ...children] = xml.slice(xml.indexOf(startTag), endIndex).split(childStart);
  return children.map(child => childStart + child);
}

export function splitEntries(entries: Unzipped): WorkbookArchive {
  const archive: WorkbookArchive = {
    otherEntries: {},
    sharedStringsPath: undefined,
    sharedStrings: [],
    rowsByPath: new Map(),
  };
  for (const [path, entry] of Object.entries(entries)) {
    const xml = strFromU8(entry);
    const rows = splitChildren(xml, 'sheetData', 'row');
    const sharedStrings = rows ? null : splitChildren(xml, 'sst', 'si');
    if (rows) archive.rowsByPath.set(path, rows);
    else if (sharedStrings) Object.assign(archive, { sharedStrings, sharedStringsPath: path });
    else archive.otherEntries[path] = entry;
  }
  return archive;
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns the rows that hold a value, within the limits. Formatting alone can fill a million rows. */
function listFilledRows(rows: readonly string[]): string[] {
  const filledRows = rows.filter(row => VALUE_PATTERN.test(row));
  if (filledRows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
  let lastRowNumber = 0;
  let lastColumnNumber = 0;
  for (const row of filledRows) {
    // The reader refuses cells that are out of order, so the last one is the most distant.
    const [, letters = '', digits = 0] = LAST_FILLED_CELL_PATTERN.exec(row) ?? [];
    const rowDigits = ROW_NUMBER_PATTERN.exec(row)?.[1] ?? 0;
    lastRowNumber = Math.max(lastRowNumber, Number(digits), Number(rowDigits));
    lastColumnNumber = Math.max(lastColumnNumber, getColumnNumber(letters), 1);
  }
  if (!(lastRowNumber * lastColumnNumber <= MAX_GRID_CELL_COUNT)) throw createSizeError();
  return filledRows;
}

/** Packs a workbook that holds only `rowsXml`, at `sheetPath`, and the strings that it uses. */
function packBatch(archive: WorkbookArchive, sheetPath: string, rowsXml: string): Uint8Array {
  const strings: string[] = [];
  const reindexedXml = rowsXml.replace(SHARED_STRING_CELL_PATTERN, (_, start, index) => {
    const sharedString = archive.sharedStrings[Number(index)];
    if (sharedString === undefined) throw new RangeError(`No shared string has index=${index}`);
    strings.push(sharedString);
    return `${start}${strings.length - 1}`;
  });
  const entries = { ...archive.otherEntries };
  for (const path of archive.rowsByPath.keys()) {
    const xml = path === sheetPath ? reindexedXml : '';
    entries[path] = strToU8(`<worksheet><sheetData>${xml}</sheetData></worksheet>`);
  }
  if (archive.sharedStringsPath) {
    entries[archive.sharedStringsPath] = strToU8(`<sst>${strings.join('')}</sst>`);
  }
  // The reader inflates an entry above 512 KiB in a Worker, which Hermes lacks. A stored entry needs none.
  return zipSync(entries, { level: 0 });
}

/** Yields small workbooks that together hold every row, each under its own row number. */
export function* splitWorkbook(archive: WorkbookArchive): Generator<Uint8Array> {
  for (const [sheetPath, rows] of archive.rowsByPath) {
    let rowsXml = '';
    for (const row of listFilledRows(rows)) {
      rowsXml += row;
      if (rowsXml.length < BATCH_LENGTH) continue;
      yield packBatch(archive, sheetPath, rowsXml);
      rowsXml = '';
    }
    if (rowsXml !== '') yield packBatch(archive, sheetPath, rowsXml);
  }
}
