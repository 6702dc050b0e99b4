import { suggestCashAmounts } from './cashSuggestions';

test.each([
  [2700, [3000, 4000, 5000]],
  [700, [1000, 2000, 5000]],
  [150, [500, 1000, 2000]],
  [2000, [5000, 10_000, 20_000]],
  [8620, [9000, 10_000, 20_000]],
  [12_700_000, [15_000_000, 20_000_000, 50_000_000]],
  [0, []],
])('suggestCashAmounts(%i) returns %j', (amountDue, expectedAmounts) => {
  expect(suggestCashAmounts(amountDue)).toEqual(expectedAmounts);
});
