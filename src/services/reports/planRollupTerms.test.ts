import { listMonths } from './planRangeSum';
import { planRollupTerms } from './planRollupTerms';

const LATE_DATE = '2030-01-01';

test('a few months stay months', () => {
  expect(planRollupTerms(['2024-12', '2025-01'], LATE_DATE)).toEqual([
    { unit: 'month', period: '2024-12', sign: 1 },
    { unit: 'month', period: '2025-01', sign: 1 },
  ]);
});

test('the three months of a quarter become that quarter', () => {
  expect(planRollupTerms(listMonths('2025-03-01', '2025-06-30'), LATE_DATE)).toEqual([
    { unit: 'month', period: '2025-03', sign: 1 },
    { unit: 'quarter', period: '2025-Q2', sign: 1 },
  ]);
});

test('most of a year becomes the year less its other months', () => {
  expect(planRollupTerms(listMonths('2025-04-01', '2025-12-31'), LATE_DATE)).toEqual([
    { unit: 'year', period: '2025', sign: 1 },
    { unit: 'quarter', period: '2025-Q1', sign: -1 },
  ]);
});

test('months after the last document are not subtracted', () => {
  expect(planRollupTerms(listMonths('2025-01-01', '2025-05-31'), '2025-05-20')).toEqual([
    { unit: 'year', period: '2025', sign: 1 },
  ]);
});
