import type { DecimalSeparator } from '../numberInput';
import { cleanName } from '../text';
import type { ColumnMapping, ImportField } from './importFields';
import { quoteCell, type CellProblemCode, type ImportProblem } from './importProblem';
import { readNumberCell, type NumberField } from './numberCells';
import { getCellText, hasContent, type SheetRow, type Table } from './sheet';
import {
  isScientificNotation,
  parseFlag,
  shortenText,
  splitCodes,
  unescapeCode,
  unescapeText,
} from './textCells';

/** A spreadsheet keeps 15 digits of a number. */
const MAX_EXACT_CELL_NUMBER = 1e15;

export interface MappedTable extends Table {
  mapping: ColumnMapping;
  /** By column index. */
  separators: ReadonlyMap<number, DecimalSeparator | undefined>;
}

/** A row that is imported has `values`; a skipped row has one problem that says why. */
export interface RowReading<Values> {
  rowNumber: number;
  values: Values | null;
  problems: ImportProblem[];
}

export function findFilledColumn(row: SheetRow, columns: number[] = []): number | undefined {
  return columns.find(index => hasContent(row.cells[index]));
}

export function listTexts(row: SheetRow, columns: number[] = []): string[] {
  return columns.map(index => unescapeText(getCellText(row.cells[index]))).filter(Boolean);
}

/** Returns the first filled cell among `columns` as a name, or an empty string. */
export function getFirstText(row: SheetRow, columns: number[] = []): string {
  return cleanName(listTexts(row, columns)[0] ?? '');
}

/** Each `read` method returns undefined for a blank cell, and for a bad one, which it reports. */
export interface RowReader {
  problems: ImportProblem[];
  report(code: CellProblemCode, field: ImportField): void;
  shorten(text: string, field: ImportField, maxLength: number): string | undefined;
  readCode(field: ImportField, maxLength: number): string | undefined;
  readNumber(field: NumberField, columnIndex?: number): number | undefined;
  readFlag(field: ImportField): boolean | undefined;
}

export function createRowReader(table: MappedTable, row: SheetRow, name: string): RowReader {
  const isTooWide = row.cells.length > table.cellCount;
  const problems: ImportProblem[] = isTooWide
    ? [{ rowNumber: row.rowNumber, code: 'extraBlankCells', name }]
    : [];
  const findColumn = (field: ImportField) => findFilledColumn(row, table.mapping[field]) ?? -1;
  const getText = (field: ImportField) => getCellText(row.cells[findColumn(field)]);

  function report(code: CellProblemCode, field: ImportField, columnIndex = findColumn(field)) {
    problems.push({
      rowNumber: row.rowNumber,
      code,
      name,
      column: quoteCell(table.headers[columnIndex] ?? ''),
      value: quoteCell(getCellText(row.cells[columnIndex])),
    });
  }

  return {
    problems,
    report,
    shorten(text, field, maxLength) {
      const shortText = shortenText(text, maxLength);
      if (shortText !== text) report('shortened', field);
      return shortText || undefined;
    },
    readCode(field, maxLength) {
      const cell = row.cells[findColumn(field)];
      // Tillbook's own export holds codes exactly as they were typed.
      const text = unescapeCode(getCellText(cell));
      const [code = '', ...otherCodes] = table.mapping.id ? [text] : splitCodes(text, field);
      if (field === 'barcode' && otherCodes.length > 0) report('extraBarcodes', field);
      const hasLostDigits = typeof cell === 'number' && cell >= MAX_EXACT_CELL_NUMBER;
      if (hasLostDigits || isScientificNotation(code)) report('scientificNotation', field);
      else if (shortenText(code, maxLength) !== code) report('tooLong', field);
      else return code || undefined;
      return undefined;
    },
    readNumber(field, columnIndex = findColumn(field)) {
      const separator = table.separators.get(columnIndex);
      const { value, problemCode } = readNumberCell(row.cells[columnIndex], field, separator);
      if (problemCode) report(problemCode, field, columnIndex);
      return value;
    },
    readFlag(field) {
      const text = getText(field);
      if (text === '') return undefined;
      const flag = parseFlag(text);
      if (flag === undefined) report('invalidFlag', field);
      return flag;
    },
  };
}
