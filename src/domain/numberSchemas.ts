import { z } from 'zod';
import { isNumericBarcode } from './isNumericBarcode';
import { MAX_AMOUNT, MAX_QUANTITY } from './limits';
import { parseDecimal, type DecimalSeparator } from './numberInput';
import { RATE_SCALE } from './units';

interface NumberKind {
  fractionDigits: number;
  maximum: number;
  tooPreciseCode: string;
  tooLargeCode: string;
}

export const NUMBER_KINDS = {
  money: {
    fractionDigits: 2,
    maximum: MAX_AMOUNT,
    tooPreciseCode: 'amountTooPrecise',
    tooLargeCode: 'amountTooLarge',
  },
  quantity: {
    fractionDigits: 3,
    maximum: MAX_QUANTITY,
    tooPreciseCode: 'quantityTooPrecise',
    tooLargeCode: 'quantityTooLarge',
  },
  // A percentage with two decimals is a Rate: 12.5 is 1250.
  rate: {
    fractionDigits: 2,
    maximum: RATE_SCALE,
    tooPreciseCode: 'amountTooPrecise',
    tooLargeCode: 'percentTooLarge',
  },
} satisfies Record<string, NumberKind>;

type Sign = 'positive' | 'nonNegative' | 'any';

function hasEan8CheckDigit(digits: string): boolean {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/**
 * Eight digits can also be a real amount in a currency such as the dong. They count as a barcode
 * when they are a valid EAN-8 and not a round number.
 */
function isLikelyBarcode(text: string): boolean {
  if (!isNumericBarcode(text)) return false;
  if (text.length === 8) return hasEan8CheckDigit(text) && !text.endsWith('00');
  return text.length >= 12;
}

/** Returns the scaled value, null for a blank, or an error code. */
function readNumber(
  text: string,
  kind: NumberKind,
  sign: Sign,
  separator: DecimalSeparator,
): number | null | string {
  if (isLikelyBarcode(text.trim())) return 'barcodeInNumberField';
  const parsed = parseDecimal(text, kind.fractionDigits, separator);
  if (parsed.kind === 'blank') return null;
  if (parsed.kind === 'invalid') {
    const codes = {
      invalidNumber: 'invalidNumber',
      tooManyDecimals: kind.tooPreciseCode,
      numberTooLarge: kind.tooLargeCode,
    };
    return codes[parsed.code];
  }
  if (sign === 'positive' && parsed.value <= 0) return 'zeroNumber';
  if (sign === 'nonNegative' && parsed.value < 0) return 'negativeNumber';
  return Math.abs(parsed.value) > kind.maximum ? kind.tooLargeCode : parsed.value;
}

/** Typed text in; a scaled integer, or null for a blank, out. */
export function createOptionalNumberSchema(
  kind: NumberKind,
  sign: Sign,
  separator: DecimalSeparator,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const result = readNumber(text, kind, sign, separator);
    if (typeof result !== 'string') return result;
    context.addIssue(result);
    return z.NEVER;
  });
}

export function createNumberSchema(
  kind: NumberKind,
  sign: Sign,
  separator: DecimalSeparator,
): z.ZodType<number, string> {
  return createOptionalNumberSchema(kind, sign, separator).pipe(z.number('invalidNumber'));
}
