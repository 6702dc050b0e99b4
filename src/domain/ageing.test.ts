import { calculateAgeing } from './ageing';

test.each([
  ['2025-03-02', [100, 0, 0, 0]],
  ['2025-03-01', [0, 100, 0, 0]],
  ['2025-01-31', [0, 100, 0, 0]],
  ['2025-01-30', [0, 0, 100, 0]],
  ['2025-01-01', [0, 0, 100, 0]],
  ['2024-12-31', [0, 0, 0, 100]],
])('on 1 April, calculateAgeing puts an item of %s in %j', (businessDate, expected) => {
  expect(calculateAgeing([{ businessDate, outstanding: 100 }], '2025-04-01')).toEqual(expected);
});
