import { multiplyPrice, scaleAndRound } from './arithmetic';
import { MONEY_SCALE, QUANTITY_SCALE, type Money, type Quantity } from './units';

// A layout has one letter per digit of an EAN-13: P prefix, I item code, C check digit, and the
// value as W grams, M money in hundredths or U money in whole units.

const SCALE_VALUE_LETTERS = { weight: 'W', price: 'M', wholePrice: 'U' } as const;

export type ScaleValueKind = keyof typeof SCALE_VALUE_LETTERS;

/** The digit positions that scales use, with V for the value. */
export const SCALE_LABEL_PATTERNS = [
  'PPIIIIIVVVVVC',
  'PPIIIIICVVVVC',
  'PPIIIICVVVVVC',
  'PPIIIIIIVVVVC',
  'PPIIIIVVVVVVC',
  'PIIIIIIVVVVVC',
] as const;

export type ScaleLabel = { itemCode: string } & (
  { kind: 'weight'; grams: number } | { kind: 'price'; amount: Money }
);

export interface ScaleLabelFormat {
  pattern: string;
  valueKind: ScaleValueKind;
}

export function buildScaleLayout({ pattern, valueKind }: ScaleLabelFormat): string {
  return pattern.replace(/V/g, SCALE_VALUE_LETTERS[valueKind]);
}

export function parseScaleLayout(layout: string): ScaleLabelFormat {
  const pattern = layout.replace(/[WMU]/g, 'V');
  if (layout.includes('M')) return { pattern, valueKind: 'price' };
  return { pattern, valueKind: layout.includes('U') ? 'wholePrice' : 'weight' };
}

/** Returns null unless `barcode` has the prefix 02 or 20–29 and a value above zero. */
export function parseScaleLabel(barcode: string, layout: string): ScaleLabel | null {
  const digits = barcode.length === 12 ? `0${barcode}` : barcode;
  if (!/^(02|2\d)\d{11}$/.test(digits)) return null;

  const { pattern, valueKind } = parseScaleLayout(layout);
  const readDigits = (letter: string) =>
    [...digits].filter((_digit, index) => pattern[index] === letter).join('');
  const itemCode = readDigits('I');
  const value = Number(readDigits('V'));
  if (value === 0) return null;
  if (valueKind === 'weight') return { itemCode, kind: 'weight', grams: value };
  return { itemCode, kind: 'price', amount: valueKind === 'price' ? value : value * MONEY_SCALE };
}

/** A scale pads its item code with zeros, which the shop may have left out: 00042 is also 42. */
export function listItemCodeForms(itemCode: string): string[] {
  const zeroCount = itemCode.length - String(Number(itemCode)).length;
  return Array.from({ length: zeroCount + 1 }, (_value, index) => itemCode.slice(index));
}

/** A product that is not sold by the gram is taken to be sold by the kilogram. */
export function getLabelQuantity(grams: number, unit: string): Quantity {
  return unit === 'g' ? grams * QUANTITY_SCALE : grams;
}

/**
 * Returns a line whose total is exactly the `amount` on a price label. It keeps the shop's unit
 * price where that can give the amount, and otherwise the estimated quantity.
 */
export function fitLabelAmount(
  amount: Money,
  shopPrice: Money | null,
): { quantity: Quantity; unitPrice: Money } {
  const singleUnit = { quantity: QUANTITY_SCALE, unitPrice: amount };
  if (!shopPrice) return singleUnit;

  const quantity = Math.max(scaleAndRound(amount, QUANTITY_SCALE, shopPrice), 1);
  const unitPrice = [shopPrice, scaleAndRound(amount, QUANTITY_SCALE, quantity)].find(
    price => multiplyPrice(price, quantity) === amount,
  );
  return unitPrice === undefined ? singleUnit : { quantity, unitPrice };
}
