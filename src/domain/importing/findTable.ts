import { DomainError } from '../errors';
import { hasNameColumn, type ImportKind } from './importFields';
import { matchColumns } from './matchColumns';
import {
  createRowLimitError,
  getCellText,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  type SheetRow,
  type Table,
} from './sheet';

/** Exceeds the width score, so that one matched field outranks any width. */
const FIELD_SCORE = 10;

/** Bounds the work on a very wide row. A filled cell beyond it is reported as an extra cell. */
const MAX_COLUMN_COUNT = 1000;

function listHeaders({ cells }: SheetRow): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).map(getCellText);
}

function scoreHeader(row: SheetRow, kind: ImportKind): number {
  const headers = listHeaders(row);
  const mapping = matchColumns(headers, kind);
  const fieldCount = Object.keys(mapping).length;
  const width = headers.filter(hasContent).length;
  // One match without a name is more likely a data cell, such as the unit "unit".
  const isHeader = fieldCount > 1 || hasNameColumn(mapping);
  // Any row of several cells outranks a title, and the earliest wins the tie.
  return (isHeader ? fieldCount * FIELD_SCORE : 0) + Math.min(width, 2);
}

/** Returns the earliest row that matches the most fields; `index` is −1 when `rows` is empty. */
export function findHeader(
  rows: readonly SheetRow[],
  kind: ImportKind,
): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => scoreHeader(row, kind));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

function getMedianCellCount(rows: readonly SheetRow[]): number {
  const cellCounts = rows.map(({ cells }) => cells.length).sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

/** Splits non-blank `rows` at the header. Rows above it are a title. */
export function findTable(rows: readonly SheetRow[], kind: ImportKind): Table {
  const { index } = findHeader(rows, kind);
  const header = rows[index];
  const dataRows = rows.slice(index + 1);
  if (!header || dataRows.length === 0) throw new DomainError('dataTransfer.noRows');
  if (dataRows.length > MAX_ROW_COUNT) throw createRowLimitError();
  return {
    headerRowNumber: header.rowNumber,
    headers: listHeaders(header),
    cellCount: Math.max(header.cells.length, getMedianCellCount(dataRows)),
    rows: dataRows,
  };
}
