import { getPresetRange } from './dateRange';

test.each([
  ['yesterday', '2024-03-30', '2024-03-30'],
  ['last7Days', '2024-03-25', '2024-03-31'],
  ['thisMonth', '2024-03-01', '2024-03-31'],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['lastYear', '2023-01-01', '2023-12-31'],
] as const)('on 31 March 2024, %s runs from %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2024-03-31')).toEqual({ from, to });
});
