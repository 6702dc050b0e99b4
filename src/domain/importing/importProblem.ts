import { shortenText } from './textCells';

const MAX_QUOTED_LENGTH = 60;

const SKIP_CODES = [
  'missingName',
  'extraCells',
  'totalRow',
  'repeatedHeader',
  'detailRow',
  'parentRow',
] as const;

export type SkipCode = (typeof SKIP_CODES)[number];

/** The row is imported, without the cell or with the change that the code names. */
export type CellProblemCode =
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'negativeNumber'
  | 'numberTooLarge'
  | 'rounded'
  | 'variablePrice'
  | 'scientificNotation'
  | 'extraBarcodes'
  | 'extraBlankCells'
  | 'tooLong'
  | 'shortened'
  | 'invalidFlag'
  | 'invalidDate'
  | 'invalidSafeRange'
  | 'duplicateBarcode'
  | 'renamed'
  | 'stockLocked'
  | 'balanceLocked';

export interface ImportProblem {
  rowNumber: number;
  code: SkipCode | CellProblemCode;
  /** The name in the row, or empty. */
  name: string;
  /** The header of the cell's column. */
  column?: string;
  /** The cell's text, or the name of the other record. */
  value?: string;
}

export function isRowSkipped({ code }: ImportProblem): boolean {
  return SKIP_CODES.some(skipCode => skipCode === code);
}

export function quoteCell(text: string): string {
  const shortText = shortenText(text, MAX_QUOTED_LENGTH);
  return shortText === text ? text : `${shortText}…`;
}
