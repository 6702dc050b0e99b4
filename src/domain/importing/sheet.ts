import { DomainError } from '../errors';

export const MAX_FILE_SIZE = 20 * 2 ** 20;
/** Counts the non-blank rows below the header. */
export const MAX_ROW_COUNT = 50_000;
/** The header is one of this many first non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Only XLSX has number cells, whose decimal separator is never in doubt. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet numbers it: from 1, counting blank rows. */
  rowNumber: number;
  cells: Cell[];
}

/** A sheet's header and the non-blank rows below it. */
export interface Table {
  headerRowNumber: number;
  headers: string[];
  /** The usual number of cells in a row, blank ones included. */
  cellCount: number;
  rows: SheetRow[];
}

export function getCellText(cell: Cell | undefined): string {
  // A spreadsheet shows 15 significant digits; the rest is floating-point error.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : (cell ?? '').trim();
}

export function hasContent(cell: Cell | undefined): boolean {
  return getCellText(cell) !== '';
}

export function createRowLimitError(): DomainError {
  return new DomainError('dataTransfer.tooManyRows', { limit: MAX_ROW_COUNT });
}
