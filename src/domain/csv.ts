import Papa from 'papaparse';
import {
  MONEY_SCALE,
  QUANTITY_SCALE,
  RATE_SCALE,
  type Money,
  type Quantity,
  type Rate,
} from './units';

/** A string is text, a number is a spreadsheet number, and null is a blank cell. */
export type CsvCell = string | number | null;

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

// Where Excel's list separator is a semicolon, it ignores our quotes and starts a cell after each
// semicolon and line break. Apostrophes already there gain one too, so that import can undo this.
const INNER_FORMULA_PATTERN = /([;\r\n])(?='*[ "]*[=+\-@\t])/g;
const ESCAPED_INNER_FORMULA_PATTERN = /([;\r\n])'(?='*[ "]*[=+\-@\t])/g;

// Without it, Excel reads UTF-8 as the system code page.
const BYTE_ORDER_MARK = '\uFEFF';

export function toMoneyCell(amount: Money | null): CsvCell {
  return amount === null ? null : amount / MONEY_SCALE;
}

export function toQuantityCell(quantity: Quantity | null): CsvCell {
  return quantity === null ? null : quantity / QUANTITY_SCALE;
}

export function toPercentCell(rate: Rate | null): CsvCell {
  return rate === null ? null : (rate * 100) / RATE_SCALE;
}

function escapeInnerFormulas(cell: CsvCell): CsvCell {
  return typeof cell === 'string' ? cell.replace(INNER_FORMULA_PATTERN, "$1'") : cell;
}

export function unescapeInnerFormulas(text: string): string {
  return text.replace(ESCAPED_INNER_FORMULA_PATTERN, '$1');
}

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Numbers never do. */
export function formatCsv(rows: CsvCell[][]): string {
  const escapedRows = rows.map(row => row.map(escapeInnerFormulas));
  return BYTE_ORDER_MARK + Papa.unparse(escapedRows, { escapeFormulae: FORMULA_PATTERN });
}
