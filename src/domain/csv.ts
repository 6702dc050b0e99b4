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

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Numbers never do. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
