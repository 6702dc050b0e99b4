import { normalizeText } from '../text';
import { quoteCell, type SkipCode } from './importProblem';
import { getFirstText, type MappedTable, type RowReading } from './rowReader';
import { getCellText, hasContent, type SheetRow } from './sheet';

const TOTAL_WORD = '(grand |sub ?-?)?total(s|es)?|sum|suma|合计|总计|小计';
/** What may follow the word, as in `Total stock value` and `Total: 12 items`. */
const TOTAL_QUALIFIER =
  'general|of|de|all|stock|inventory|value|amount|quantity|qty|balance|due|items?|products?|rows|productos|articulos';
const TOTAL_PATTERN = new RegExp(
  `^(${TOTAL_WORD})(( ?:)?( \\d+)? (${TOTAL_QUALIFIER}))*( ?:( ?[\\d.,]+)?)?( ?\\(.*\\))?$`,
);
const MAX_TOTAL_LABEL_LENGTH = 40;

function isTotalLabel(text: string): boolean {
  return text.length <= MAX_TOTAL_LABEL_LENGTH && TOTAL_PATTERN.test(normalizeText(text));
}

/** "Total" is also a brand, so a row with a code of its own is a record. */
function isTotalRow({ mapping, rows }: MappedTable, row: SheetRow): boolean {
  const label = getCellText(row.cells.find(hasContent));
  const name = getFirstText(row, mapping.name);
  if (!isTotalLabel(label) && !isTotalLabel(name)) return false;
  // The last row may also sum a column of numeric item codes.
  const sku = row === rows.at(-1) ? undefined : mapping.sku;
  const codes = [mapping.id, mapping.barcode, mapping.phone, sku].map(columns =>
    getFirstText(row, columns),
  );
  return codes.every(code => code === '' || isTotalLabel(code));
}

/** Returns why `row` is not a record, for the reasons that apply to every kind of import. */
export function findSkipCode(table: MappedTable, row: SheetRow): SkipCode | undefined {
  // An unquoted delimiter has moved the cells after it into the wrong columns.
  if (row.cells.slice(table.headers.length).some(hasContent)) return 'extraCells';
  const isHeader = table.headers.every((header, index) => getCellText(row.cells[index]) === header);
  if (isHeader) return 'repeatedHeader';
  return isTotalRow(table, row) ? 'totalRow' : undefined;
}

export function skipRow({ rowNumber }: SheetRow, code: SkipCode, name: string): RowReading<never> {
  return { rowNumber, values: null, problems: [{ rowNumber, code, name: quoteCell(name) }] };
}
