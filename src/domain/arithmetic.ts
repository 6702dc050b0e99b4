import { QUANTITY_SCALE, type Money, type Quantity } from './units';

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns `value × numerator ÷ denominator`, rounded half away from zero. `denominator` > 0. */
export function scaleAndRound(value: number, numerator: number, denominator: number): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const halfStep = product < 0n ? -divisor : divisor;
  return Number((2n * product + halfStep) / (2n * divisor));
}

export function multiplyPrice(unitPrice: Money, quantity: Quantity): Money {
  return scaleAndRound(unitPrice, quantity, QUANTITY_SCALE);
}

export function toBaseQuantity(line: { quantity: Quantity; packFactor: Quantity }): Quantity {
  return scaleAndRound(line.quantity, line.packFactor, QUANTITY_SCALE);
}

/** Splits `amount` in proportion to `weights` by largest remainder; ties go to the lower index. */
export function splitProportionally(amount: Money, weights: readonly number[]): Money[] {
  const weightTotal = BigInt(sumValues(weights));
  if (amount === 0 || weightTotal === 0n) return weights.map(() => 0);

  const parts = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, share: Number(product / weightTotal), remainder: product % weightTotal };
  });
  const unassignedAmount = amount - sumBy(parts, part => part.share);
  const partsByRemainder = [...parts].sort(
    (first, second) => Number(second.remainder - first.remainder) || first.index - second.index,
  );
  for (const part of partsByRemainder.slice(0, unassignedAmount)) part.share += 1;
  return parts.map(part => part.share);
}
