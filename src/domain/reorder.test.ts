import { suggestReorder, type StockPosition } from './reorder';

function suggest(position: Partial<StockPosition>) {
  return suggestReorder(
    { quantity: 0, safeMin: null, safeMax: null, soldQuantity: 0, ...position },
    { salesDayCount: 30, horizonDayCount: 14 },
  );
}

test('10 left at 2 a day run out in 5 days, and 50 more cover 30 days', () => {
  expect(suggest({ quantity: 10_000, soldQuantity: 60_000 })).toEqual({
    remainingDayCount: 5,
    suggestedQuantity: 50_000,
  });
});

test('stock that outlasts the horizon is not reordered', () => {
  expect(suggest({ quantity: 28_000, soldQuantity: 60_000 })).toBeNull();
});

test('stock that will fall below the safe minimum is reordered with the minimum on top', () => {
  expect(
    suggest({ quantity: 28_000, soldQuantity: 60_000, safeMin: 5000 })?.suggestedQuantity,
  ).toBe(37_000);
});

test('a suggestion never passes the safe maximum', () => {
  expect(
    suggest({ quantity: 2500, soldQuantity: 60_000, safeMax: 20_000 })?.suggestedQuantity,
  ).toBe(17_000);
});

test('stock at the safe maximum is not reordered however fast it sells', () => {
  expect(suggest({ quantity: 20_000, soldQuantity: 600_000, safeMax: 20_000 })).toBeNull();
});

test('a fraction is rounded up to a whole unit', () => {
  expect(suggest({ soldQuantity: 1250 })?.suggestedQuantity).toBe(2000);
});

test('unsold stock at the safe minimum is not reordered', () => {
  expect(suggest({ quantity: 5000, safeMin: 5000 })).toBeNull();
});

test('unsold stock below the safe minimum has no day count', () => {
  expect(suggest({ quantity: 4000, safeMin: 5000 })).toEqual({
    remainingDayCount: null,
    suggestedQuantity: 1000,
  });
});

test('negative stock counts as none', () => {
  expect(suggest({ quantity: -200_000, soldQuantity: 3000 })).toEqual({
    remainingDayCount: 0,
    suggestedQuantity: 3000,
  });
});
