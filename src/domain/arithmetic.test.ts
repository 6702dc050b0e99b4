import fc from 'fast-check';
import { multiplyPrice, scaleAndRound, splitProportionally, sumValues } from './arithmetic';

test.each([
  [201, 500, 101],
  [299, 455, 136],
  [999_999_999_999, 999, 998_999_999_999],
])('multiplyPrice rounds %i × %i thousandths to %i', (unitPrice, quantity, expected) => {
  expect(multiplyPrice(unitPrice, quantity)).toBe(expected);
});

test('scaleAndRound rounds a negative half away from zero', () => {
  expect(scaleAndRound(-201, 500, 1000)).toBe(-101);
});

test('splitProportionally gives a tied remainder to the earlier line', () => {
  expect(splitProportionally(7000, [20_000, 15_000, 20_000])).toEqual([2546, 1909, 2545]);
});

test('splitProportionally returns shares that sum to the amount', () => {
  const weightLists = fc.array(fc.integer({ min: 1, max: 1e11 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(), weightLists, (amount, weights) => {
      expect(sumValues(splitProportionally(amount, weights))).toBe(amount);
    }),
    { seed: 1 },
  );
});
