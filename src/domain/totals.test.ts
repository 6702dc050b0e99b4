import { calculateTotals, NO_DISCOUNT } from './totals';

const buildLine = (unitPrice, taxRate = 0) => ({ quantity: 1000, unitPrice, taxRate });
const percentOff = percent => ({ kind: 'percentage', rateOff: percent * 100 });

test('a percentage discount rounds the amount to pay', () => {
  expect(calculateTotals([buildLine(230)], percentOff(5), true).total).toBe(219);
});

test('inclusive tax is computed per rate after the discount', () => {
  const lines = [buildLine(136), buildLine(432), buildLine(210, 500), buildLine(600, 2000)];

  expect(calculateTotals(lines, percentOff(10), true)).toMatchObject({ total: 1240, tax: 99 });
});

test('exclusive tax adds to the total', () => {
  const totals = calculateTotals([buildLine(1000, 2000)], NO_DISCOUNT, false);

  expect(totals).toMatchObject({ subtotal: 1000, tax: 200, total: 1200 });
});

test('tax is rounded once per rate, not once per line', () => {
  const lines = [buildLine(5, 1000), buildLine(5, 1000), buildLine(5, 1000)];

  const totals = calculateTotals(lines, NO_DISCOUNT, false);

  expect(totals.lines.map(line => line.taxAmount)).toEqual([1, 1, 0]);
});

test('lines with a zero price give a zero total', () => {
  expect(calculateTotals([buildLine(0, 2000)], percentOff(10), false).total).toBe(0);
});
