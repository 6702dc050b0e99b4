import { multiplyPrice, scaleAndRound, splitProportionally, sumBy, sumValues } from './arithmetic';
import { groupBy } from './collections';
import { RATE_SCALE, type Money, type Quantity, type Rate } from './units';

export type Discount = { kind: 'amount'; amount: Money } | { kind: 'percentage'; rateOff: Rate };

export const NO_DISCOUNT: Discount = { kind: 'amount', amount: 0 };

export interface PricedLine {
  quantity: Quantity;
  unitPrice: Money;
  taxRate: Rate;
}

export interface LineAmounts {
  lineTotal: Money;
  discountShare: Money;
  taxAmount: Money;
}

export interface Totals<Line> {
  lines: (Line & LineAmounts)[];
  subtotal: Money;
  discount: Money;
  tax: Money;
  total: Money;
}

/** For a percentage, the amount to pay is rounded, not the discount. */
export function getDiscountAmount(discount: Discount, subtotal: Money): Money {
  if (discount.kind === 'amount') return discount.amount;
  return subtotal - scaleAndRound(subtotal, RATE_SCALE - discount.rateOff, RATE_SCALE);
}

export function sumLineAmounts<Line extends LineAmounts>(
  lines: Line[],
  isTaxInclusive: boolean,
): Totals<Line> {
  const subtotal = sumBy(lines, line => line.lineTotal);
  const discount = sumBy(lines, line => line.discountShare);
  const tax = sumBy(lines, line => line.taxAmount);
  return {
    lines,
    subtotal,
    discount,
    tax,
    total: subtotal - discount + (isTaxInclusive ? 0 : tax),
  };
}

/**
 * Rounds once per line, spreads the discount, then computes tax once per rate and spreads it.
 * A discount above the subtotal is capped here, so that a draft can be shown; posting refuses it.
 */
export function calculateTotals<Line extends PricedLine>(
  pricedLines: readonly Line[],
  discount: Discount,
  isTaxInclusive: boolean,
): Totals<Line> {
  const lineTotals = pricedLines.map(line => multiplyPrice(line.unitPrice, line.quantity));
  const subtotal = sumValues(lineTotals);
  const discountAmount = Math.min(getDiscountAmount(discount, subtotal), subtotal);
  const discountShares = splitProportionally(discountAmount, lineTotals);
  const lines = pricedLines.map((line, index) => ({
    ...line,
    lineTotal: lineTotals[index] ?? 0,
    discountShare: discountShares[index] ?? 0,
    taxAmount: 0,
  }));

  for (const [taxRate, rateLines] of groupBy(lines, line => line.taxRate)) {
    const taxableAmounts = rateLines.map(line => line.lineTotal - line.discountShare);
    const denominator = isTaxInclusive ? RATE_SCALE + taxRate : RATE_SCALE;
    const tax = scaleAndRound(sumValues(taxableAmounts), taxRate, denominator);
    const taxShares = splitProportionally(tax, taxableAmounts);
    rateLines.forEach((line, index) => {
      line.taxAmount = taxShares[index] ?? 0;
    });
  }
  return sumLineAmounts(lines, isTaxInclusive);
}

/** The line's amount after discount, without tax. */
export function getNetAmount(line: LineAmounts, isTaxInclusive: boolean): Money {
  return line.lineTotal - line.discountShare - (isTaxInclusive ? line.taxAmount : 0);
}

/** The line's amount after discount, with tax: what was really paid for it. */
export function getGrossAmount(line: LineAmounts, isTaxInclusive: boolean): Money {
  return getNetAmount(line, isTaxInclusive) + line.taxAmount;
}
