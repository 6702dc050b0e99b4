import { listDistinct } from '../collections';
import { formatDecimal, parseDecimal, type DecimalSeparator } from '../numberInput';
import { createOptionalNumberSchema, NUMBER_KINDS } from '../numberSchemas';
import type { ColumnMapping, ImportField } from './importFields';
import type { CellProblemCode } from './importProblem';
import { getCellText, type Cell, type SheetRow } from './sheet';
import { unescapeCode } from './textCells';

function createFormat(kind: keyof typeof NUMBER_KINDS, sign: 'nonNegative' | 'any') {
  const numberKind = NUMBER_KINDS[kind];
  return {
    ...numberKind,
    schemas: {
      '.': createOptionalNumberSchema(numberKind, sign, '.'),
      ',': createOptionalNumberSchema(numberKind, sign, ','),
    },
  };
}

const PRICE = createFormat('money', 'nonNegative');
const BALANCE = createFormat('money', 'any');
const THRESHOLD = createFormat('quantity', 'nonNegative');

const FORMATS_BY_FIELD = {
  retailPrice: PRICE,
  wholesalePrice: PRICE,
  purchasePrice: PRICE,
  openingUnitCost: PRICE,
  levelPrice: PRICE,
  creditLimit: PRICE,
  balance: BALANCE,
  receivable: BALANCE,
  payable: BALANCE,
  stock: createFormat('quantity', 'any'),
  safeMin: THRESHOLD,
  safeMax: THRESHOLD,
  taxRate: createFormat('rate', 'nonNegative'),
} satisfies Partial<Record<ImportField, unknown>>;

export type NumberField = keyof typeof FORMATS_BY_FIELD;

const MAX_NUMBER_LENGTH = 40;
const CURRENCY =
  '(?:[A-Z]{0,3}[$¢£¥฿₠-₿﷼＄￥]|[A-Z]{3}|Rs\\.?|Rp\\.?|RM|[KTU][Ss]hs?\\.?|S/\\.?|Bs\\.?|kr\\.?|Fr\\.?|Php|zł|Kč|Ft|lei|руб\\.?|บาท|[元円圆đ৳])';
const CURRENCY_PATTERN = new RegExp(`^([-−]?)\\s*${CURRENCY}\\s*|\\s*(?:${CURRENCY}|/-)$`, 'g');
/** `1,500` and `1.500` are either one and a half or fifteen hundred. */
const AMBIGUOUS_PATTERN = /^[-+−]?[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER_PATTERN = /^-?[\d.,]*$/;

function isAmountField(field: NumberField): boolean {
  return FORMATS_BY_FIELD[field].fractionDigits === NUMBER_KINDS.money.fractionDigits;
}

/** Removes currency signs, and rewrites the accountant's `(5)` and `5-` as `-5`. */
function cleanNumberText(text: string, field: NumberField): string {
  if (PLAIN_NUMBER_PATTERN.test(text) || text.length > MAX_NUMBER_LENGTH) return text;
  // Vyapar writes a rate as `GST@18%`, `Exempt` or `None`.
  if (field === 'taxRate') {
    return /^exempt(ed)?$/i.test(text) ? '0' : text.replace(/^\w*\s*@\s*|\s*%$|^none$/gi, '');
  }
  const signedText = unescapeCode(text).replace(/^\((.*)\)$/, '-$1');
  // A quantity keeps its suffix and is refused: `2 DOZ` is not 2.
  const digits = isAmountField(field) ? signedText.replace(CURRENCY_PATTERN, '$1') : signedText;
  // Excel's accounting format writes zero as a dash.
  return /^[-–—]$/.test(digits) ? '' : digits.replace(/^(.*\d)-$/, '-$1');
}

/** Returns the decimal separator that `text` proves, if any. */
function inferSeparator(text: string): DecimalSeparator | undefined {
  const mark = /([.,])\d*$/.exec(text)?.[1];
  if (mark === undefined || AMBIGUOUS_PATTERN.test(text)) return undefined;
  const parsed = parseDecimal(text, 0, '.');
  if (parsed.kind === 'invalid' && parsed.code === 'invalidNumber') return undefined;
  const isGroupMark = text.indexOf(mark) !== text.lastIndexOf(mark);
  return (mark === '.') === isGroupMark ? ',' : '.';
}

/**
 * An amount rarely has three decimals. Where no cell proves a separator, the mark in `1,500` groups
 * thousands, and so does the mark in `1.500` if other amounts, such as `900`, have no decimals.
 */
function guessAmountSeparator(texts: readonly string[]): DecimalSeparator | undefined {
  const hasText = (pattern: RegExp) => texts.some(text => pattern.test(text));
  if (!hasText(/\./)) return hasText(/,/) ? '.' : undefined;
  return !hasText(/,/) && hasText(/^[1-9]\d*$/) ? ',' : undefined;
}

function inspectColumn(rows: readonly SheetRow[], columnIndex: number, field: NumberField) {
  const cells = listDistinct(rows.map(row => row.cells[columnIndex]));
  const texts = cells.flatMap(cell =>
    typeof cell === 'string' ? cleanNumberText(cell.trim(), field) : [],
  );
  const separators = listDistinct(texts.flatMap(text => inferSeparator(text) ?? []));
  return { columnIndex, texts, separators, isAmount: isAmountField(field) };
}

/**
 * Decides each number column's decimal separator from its own cells, else from the columns of its
 * kind (amounts or quantities), else from all, else by `guessAmountSeparator`. It is undefined where
 * those disagree or nothing decides.
 */
export function detectSeparators(
  rows: readonly SheetRow[],
  mapping: ColumnMapping,
): Map<number, DecimalSeparator | undefined> {
  const columns = (Object.keys(FORMATS_BY_FIELD) as NumberField[]).flatMap(field =>
    (mapping[field] ?? []).map(columnIndex => inspectColumn(rows, columnIndex, field)),
  );
  const hasComma = columns.some(({ texts }) => texts.some(text => text.includes(',')));
  const amountTexts = columns.flatMap(({ isAmount, texts }) => (isAmount ? texts : []));
  const guessedSeparator = guessAmountSeparator(amountTexts);

  function chooseSeparator(column: (typeof columns)[number]): DecimalSeparator | undefined {
    // Tillbook's own export has a decimal point and no group marks.
    if (mapping.id && !hasComma) return '.';
    const similarColumns = columns.filter(({ isAmount }) => isAmount === column.isAmount);
    const provenSeparators = [[column], similarColumns, columns]
      .map(group => listDistinct(group.flatMap(({ separators }) => separators)))
      .find(separators => separators.length > 0);
    if (provenSeparators) return provenSeparators.length === 1 ? provenSeparators[0] : undefined;
    // Loyverse writes a stock of 12 as `12.000`, also in a currency that has no decimals.
    return mapping.handle && !column.isAmount && !hasComma ? '.' : guessedSeparator;
  }
  return new Map(columns.map(column => [column.columnIndex, chooseSeparator(column)]));
}

export interface NumberReading {
  /** Scaled. Absent for a blank or unusable cell. */
  value?: number;
  problemCode?: CellProblemCode;
}

/** Rounds half away from zero. `text` is a valid number with more than `fractionDigits` decimals. */
function roundNumberText(text: string, fractionDigits: number): string {
  const [, wholeText = '', fractionText = ''] = /^(.*)[.,](\d*)$/.exec(text) ?? [];
  const truncated = Number(wholeText.replace(/\D/g, '') + fractionText.slice(0, fractionDigits));
  const magnitude = truncated + (Number(fractionText[fractionDigits]) >= 5 ? 1 : 0);
  return formatDecimal(/^[-−]/.test(text) ? -magnitude : magnitude, fractionDigits);
}

export function readNumberCell(
  cell: Cell | undefined,
  field: NumberField,
  columnSeparator: DecimalSeparator | undefined,
): NumberReading {
  const text = cleanNumberText(getCellText(cell), field);
  if (text === '') return {};
  if (/^variable$/i.test(text)) return { problemCode: 'variablePrice' };
  const separator = typeof cell === 'number' ? '.' : columnSeparator;
  if (!separator && AMBIGUOUS_PATTERN.test(text)) return { problemCode: 'ambiguousNumber' };

  const { schemas, fractionDigits, tooPreciseCode, tooLargeCode } = FORMATS_BY_FIELD[field];
  // The schema takes some eight-digit numbers for a scanned barcode, unless they have decimals.
  const result = schemas[separator ?? '.'].safeParse(text.replace(/^\d{8}$/, '$&.0'));
  if (result.success) return { value: result.data ?? undefined };
  const issueCode = result.error.issues[0]?.message;
  if (issueCode === tooPreciseCode && /^[\d\s.,+−-]+$/.test(text)) {
    const { value, problemCode = 'rounded' } = readNumberCell(
      roundNumberText(text, fractionDigits),
      field,
      '.',
    );
    return { value, problemCode };
  }
  if (issueCode === 'negativeNumber') return { problemCode: issueCode };
  const isTooLarge = issueCode === tooLargeCode || issueCode === 'barcodeInNumberField';
  return { problemCode: isTooLarge ? 'numberTooLarge' : 'invalidNumber' };
}
