export type DecimalSeparator = '.' | ',';

export type ParsedDecimal =
  | { kind: 'value'; value: number }
  | { kind: 'blank' }
  | { kind: 'invalid'; code: 'invalidNumber' | 'tooManyDecimals' | 'numberTooLarge' };

/** Thousands, or the lakh and crore groups of South Asia. The group separator is `_`. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;

/** Maps full-width and Arabic-Indic input, signs and spacing to ASCII. Group marks become `_`. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B\u3002]/g, '.')
    .replace(/\u2212/g, '-')
    .replace(/[ '\u2019\u066C]/g, '_');
}

/** Returns the index of the decimal separator in `digits`, or −1 if it is a whole number. */
function findDecimalIndex(digits: string, localeSeparator: DecimalSeparator): number {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex < 0) return -1;

  const separator = digits.charAt(lastIndex);
  if (digits.indexOf(separator) !== lastIndex) return -1;

  // Only a form such as `1,500` can be read both ways.
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return isAmbiguous && separator !== localeSeparator ? -1 : lastIndex;
}

/**
 * Reads a typed number as an integer scaled by 10^`fractionDigits`. A point or a comma may be the
 * decimal separator; `localeSeparator` decides only where the text is ambiguous.
 */
export function parseDecimal(
  text: string,
  fractionDigits: number,
  localeSeparator: DecimalSeparator,
): ParsedDecimal {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { kind: 'blank' };

  const digits = normalizedText.replace(/^[-+]/, '');
  const decimalIndex = findDecimalIndex(digits, localeSeparator);
  const integerText = decimalIndex < 0 ? digits : digits.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : digits.slice(decimalIndex + 1);

  const isIntegerValid =
    /^\d*$/.test(integerText) ||
    (new Set(integerText.replace(/\d/g, '')).size === 1 &&
      GROUPED_INTEGER_PATTERN.test(integerText.replace(/[.,]/g, '_')));
  if (!isIntegerValid || !/^\d*$/.test(fractionText) || !/\d/.test(digits) || text.includes('_')) {
    return { kind: 'invalid', code: 'invalidNumber' };
  }
  if (/[1-9]/.test(fractionText.slice(fractionDigits))) {
    return { kind: 'invalid', code: 'tooManyDecimals' };
  }

  const scaledFraction = fractionText.slice(0, fractionDigits).padEnd(fractionDigits, '0');
  const magnitude = Number(integerText.replace(/\D/g, '') + scaledFraction);
  if (!Number.isSafeInteger(magnitude)) return { kind: 'invalid', code: 'numberTooLarge' };
  const isNegative = normalizedText.startsWith('-') && magnitude > 0;
  return { kind: 'value', value: isNegative ? -magnitude : magnitude };
}

interface DecimalFormat {
  decimalSeparator?: DecimalSeparator;
  /** Trailing zeros beyond this count are dropped. Defaults to `fractionDigits`. */
  minFractionDigits?: number;
}

/** Writes a scaled integer without group separators, for a text field or a file. */
export function formatDecimal(
  value: number,
  fractionDigits: number,
  { decimalSeparator = '.', minFractionDigits = fractionDigits }: DecimalFormat = {},
): string {
  const digits = String(Math.abs(value)).padStart(fractionDigits + 1, '0');
  const decimalIndex = digits.length - fractionDigits;
  const fraction = digits.slice(decimalIndex).replace(/0+$/, '').padEnd(minFractionDigits, '0');
  const sign = value < 0 ? '-' : '';
  return sign + digits.slice(0, decimalIndex) + (fraction && decimalSeparator + fraction);
}
