import Papa from 'papaparse';
import { DomainError } from '../errors';
import { findHeader } from './findTable';
import type { ImportKind } from './importFields';
import {
  createRowLimitError,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DomainError('dataTransfer.notUtf8');
  }
}

/** Returns the non-blank rows, and stops after `rowLimit` of them. */
function parseRows(text: string, delimiter: string, rowLimit: number) {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let malformedRowNumber: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) malformedRowNumber ??= rowNumber;
      if (cells.some(hasContent)) rows.push({ rowNumber, cells });
      if (rows.length >= rowLimit) parser.abort();
    },
  });
  return { rows, malformedRowNumber };
}

/** Papa Parse's own guess is misled by a title row and by decimal commas. */
function findDelimiter(text: string, kind: ImportKind): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(
    delimiter => findHeader(parseRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT).rows, kind).score,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function parseCsv(bytes: Uint8Array, kind: ImportKind): SheetRow[] {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  // UTF-16 without a byte-order mark is valid UTF-8 in which every other character is NUL.
  if (text.includes('\0')) throw new DomainError('dataTransfer.notUtf8');

  const rowLimit = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1;
  const { rows, malformedRowNumber } = parseRows(text, findDelimiter(text, kind), rowLimit);
  if (rows.length >= rowLimit) throw createRowLimitError();
  // An unbalanced quote merges the following rows into one cell.
  if (malformedRowNumber !== undefined) {
    throw new DomainError('dataTransfer.unbalancedQuote', { rowNumber: malformedRowNumber });
  }
  return rows;
}
