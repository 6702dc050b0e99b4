import type { TFunction } from 'i18next';
import { isBuiltInUnit } from '../domain/builtInUnits';
import { formatDecimal, type DecimalSeparator } from '../domain/numberInput';
import { MONEY_SCALE, QUANTITY_SCALE, RATE_SCALE } from '../domain/units';
import type { Money, Quantity, Rate } from '../domain/units';

export interface NumberFormatters {
  decimalSeparator: DecimalSeparator;
  /** `−$1,284.50` */
  formatMoney: (amount: Money) => string;
  /** `+$8.70` */
  formatSignedMoney: (amount: Money) => string;
  /** `$50` for a whole amount, otherwise as `formatMoney`. */
  formatShortMoney: (amount: Money) => string;
  /** `1.25`, or `−2 boxes` when `unit` is given. */
  formatQuantity: (quantity: Quantity, unit?: string) => string;
  /** `+1`, or `+1 bag` when `unit` is given. */
  formatSignedQuantity: (quantity: Quantity, unit?: string) => string;
  /** The unit alone, singular unless `quantity` is given. */
  formatUnit: (unit: string, quantity?: Quantity) => string;
  /** `12.5%` */
  formatRate: (rate: Rate) => string;
  /** An unscaled integer: `1,114` */
  formatCount: (count: number) => string;
  // The text of an editable field: no symbol or grouping, and empty for null.
  formatMoneyInput: (amount: Money | null) => string;
  formatQuantityInput: (quantity: Quantity | null) => string;
  formatRateInput: (rate: Rate | null) => string;
}

// Signs are added by hand, since Hermes on iOS ignores `signDisplay`.
function addMinusSign(value: number, magnitude: string): string {
  return value < 0 ? `−${magnitude}` : magnitude;
}

function addPlusSign(value: number, text: string): string {
  return value > 0 ? `+${text}` : text;
}

/** Dividing by a scale is exact for display: a double holds 15 digits and the limits need 12. */
export function createNumberFormatters(
  locale: string,
  currency: string,
  t: TFunction<'common'>,
): NumberFormatters {
  const createMoneyFormat = (digits?: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const fractionalMoneyFormat = createMoneyFormat(2);
  const wholeMoneyFormat = createMoneyFormat(0);
  const hasMinorUnit = createMoneyFormat().resolvedOptions().maximumFractionDigits !== 0;
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });

  function formatScaled(format: Intl.NumberFormat, value: number, scale: number): string {
    return addMinusSign(value, format.format(Math.abs(value) / scale));
  }

  function formatShortMoney(amount: Money): string {
    const isWhole = amount % MONEY_SCALE === 0;
    return formatScaled(isWhole ? wholeMoneyFormat : fractionalMoneyFormat, amount, MONEY_SCALE);
  }

  function formatMoney(amount: Money): string {
    return hasMinorUnit
      ? formatScaled(fractionalMoneyFormat, amount, MONEY_SCALE)
      : formatShortMoney(amount);
  }

  function formatUnit(unit: string, quantity: Quantity = QUANTITY_SCALE): string {
    if (!isBuiltInUnit(unit)) return unit;
    return t(`units.${unit}`, { count: Math.abs(quantity) / QUANTITY_SCALE });
  }

  function formatQuantity(quantity: Quantity, unit?: string): string {
    const text = formatScaled(decimalFormat, quantity, QUANTITY_SCALE);
    return unit ? `${text} ${formatUnit(unit, quantity)}` : text;
  }

  const decimalSeparator = decimalFormat.format(1.5).includes(',') ? ',' : '.';

  function formatInput(
    value: number | null,
    fractionDigits: number,
    minFractionDigits = 0,
  ): string {
    return value === null
      ? ''
      : formatDecimal(value, fractionDigits, { decimalSeparator, minFractionDigits });
  }

  return {
    decimalSeparator,
    formatMoneyInput: amount => formatInput(amount, 2, hasMinorUnit ? 2 : 0),
    formatQuantityInput: quantity => formatInput(quantity, 3),
    formatRateInput: rate => formatInput(rate, 2),
    formatMoney,
    formatSignedMoney: amount => addPlusSign(amount, formatMoney(amount)),
    formatShortMoney,
    formatQuantity,
    formatSignedQuantity: (quantity, unit) => addPlusSign(quantity, formatQuantity(quantity, unit)),
    formatUnit,
    formatRate: rate => formatScaled(percentFormat, rate, RATE_SCALE),
    formatCount: count => formatScaled(decimalFormat, count, 1),
  };
}
