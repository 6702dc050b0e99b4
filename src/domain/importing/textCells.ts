import { unescapeInnerFormulas } from '../csv';
import { normalizeText } from '../text';
import type { ImportField } from './importFields';

// eslint-disable-next-line no-control-regex -- The pattern exists to remove control characters.
const INVISIBLE_PATTERN = /[\u0000-\u0008\u000B-\u001F\u007F\u200E\u200F\u202A-\u202E\uFEFF]/g;

const PLACEHOLDER_PATTERN = /^(#?n\/a|none|null|nan|[-–—]+)$/i;
/** A comma separates only whole barcodes, since it is also the decimal mark of `3,65E+11`. */
const BARCODE_SEPARATOR_PATTERN = /\s*[;\n]\s*|,\s*(?=\d{8,14}(?:,|$))/;
const BARCODE_TYPE_PATTERN = /^(ean|upc|gtin|isbn|jan|asin)\s*:/i;

const TRUE_WORDS = ['y', 'yes', 'true', '1', 'x', 's', 'si', 'verdadero', '是'];
const FALSE_WORDS = ['n', 'no', 'false', '0', 'falso', '否'];

function removeInvisible(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').trim();
}

/** Doubles a leading apostrophe, which `unescapeText` and `unescapeCode` would otherwise remove. */
export function escapeText(text: string | null): string | null {
  return text?.startsWith("'") ? `'${text}` : text;
}

/** Removes the apostrophe that stops a spreadsheet from evaluating the text or the digits. */
export function unescapeText(text: string): string {
  return unescapeInnerFormulas(removeInvisible(text)).replace(/^'(?=['=+\-@]|\d+$)/, '');
}

/** Removes `'0123` and `="0123"`, the two ways to keep a code's leading zeros in a spreadsheet. */
export function unescapeCode(text: string): string {
  return unescapeInnerFormulas(removeInvisible(text))
    .replace(/^="(.*)"$|^'/, '$1')
    .trim();
}

/**
 * Returns the codes in a cell. Google Contacts lists numbers as `1 ::: 2`, and Shopify lists
 * barcodes as `ean:1; upc:2`. A placeholder such as `N/A` is no code.
 */
export function splitCodes(text: string, field: ImportField): string[] {
  if (PLACEHOLDER_PATTERN.test(text)) return [];
  if (field !== 'barcode') return text.split(' ::: ');
  return text
    .split(BARCODE_SEPARATOR_PATTERN)
    .map(code => unescapeCode(code.replace(BARCODE_TYPE_PATTERN, '')))
    .filter(Boolean);
}

/** A spreadsheet's `3.65275E+11` has lost the code's last digits. */
export function isScientificNotation(code: string): boolean {
  return /^\d([.,]\d+E\+?|E\+)\d+$/i.test(code);
}

export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

export function parseFlag(text: string): boolean | undefined {
  const word = normalizeText(text);
  if (TRUE_WORDS.includes(word)) return true;
  return FALSE_WORDS.includes(word) ? false : undefined;
}

/** Keeps `storedCode` when `code` is the same but for leading zeros, which spreadsheets drop. */
export function restoreLeadingZeros(code: string, storedCode: string | null): string {
  return storedCode?.startsWith('0') && code.padStart(storedCode.length, '0') === storedCode
    ? storedCode
    : code;
}
