import {
  getGrossMargin,
  getPreviousRange,
  getRelativeChange,
  splitForChart,
} from './reportPeriods';

describe('getPreviousRange', () => {
  it('compares a week with the seven days before it', () => {
    expect(getPreviousRange({ from: '2025-03-08', to: '2025-03-14' }, 'week')).toEqual({
      from: '2025-03-01',
      to: '2025-03-07',
    });
  });

  it('compares a month in progress with the same days of the month before', () => {
    expect(getPreviousRange({ from: '2025-03-01', to: '2025-03-14' }, 'month')).toEqual({
      from: '2025-02-01',
      to: '2025-02-14',
    });
  });

  it('stops at the end of a shorter previous month', () => {
    expect(getPreviousRange({ from: '2025-03-01', to: '2025-03-31' }, 'month').to).toBe(
      '2025-02-28',
    );
  });
});

describe('splitForChart', () => {
  it('draws a month by day', () => {
    expect(splitForChart({ from: '2025-03-01', to: '2025-03-31' }).ranges).toHaveLength(31);
  });

  it('clips the outer months to the range', () => {
    expect(splitForChart({ from: '2025-01-20', to: '2025-03-14' })).toEqual({
      unit: 'month',
      ranges: [
        { from: '2025-01-20', to: '2025-01-31' },
        { from: '2025-02-01', to: '2025-02-28' },
        { from: '2025-03-01', to: '2025-03-14' },
      ],
    });
  });

  it('draws more than two years by year', () => {
    expect(splitForChart({ from: '2022-06-01', to: '2025-03-14' }).unit).toBe('year');
  });
});

test('getGrossMargin rounds to a tenth of a percent', () => {
  expect(getGrossMargin(1000, 3000)).toBe(3330);
});

test('getRelativeChange has no value against a period without sales', () => {
  expect(getRelativeChange(1000, 0)).toBeNull();
});
