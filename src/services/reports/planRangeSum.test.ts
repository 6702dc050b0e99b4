import { planRangeSum } from './planRangeSum';

const LATE_DATE = '2030-01-01';

describe('planRangeSum', () => {
  it('reads whole months without a correction', () => {
    expect(planRangeSum({ from: '2025-01-01', to: '2025-02-28' }, LATE_DATE)).toEqual({
      months: ['2025-01', '2025-02'],
      dayCorrections: [],
    });
  });

  it('subtracts the few days that the outer months have beyond the range', () => {
    expect(planRangeSum({ from: '2025-01-04', to: '2025-02-26' }, LATE_DATE)).toEqual({
      months: ['2025-01', '2025-02'],
      dayCorrections: [
        { range: { from: '2025-01-01', to: '2025-01-03' }, sign: -1 },
        { range: { from: '2025-02-27', to: '2025-02-28' }, sign: -1 },
      ],
    });
  });

  it('adds the few days that the range has beyond its whole months', () => {
    expect(planRangeSum({ from: '2025-01-30', to: '2025-03-02' }, LATE_DATE)).toEqual({
      months: ['2025-02'],
      dayCorrections: [
        { range: { from: '2025-01-30', to: '2025-01-31' }, sign: 1 },
        { range: { from: '2025-03-01', to: '2025-03-02' }, sign: 1 },
      ],
    });
  });

  it('reads a short range directly', () => {
    const range = { from: '2025-03-12', to: '2025-03-18' };
    expect(planRangeSum(range, LATE_DATE)).toEqual({
      months: [],
      dayCorrections: [{ range, sign: 1 }],
    });
  });

  it('takes the current month whole when no document is dated later', () => {
    expect(planRangeSum({ from: '2025-03-01', to: '2025-03-14' }, '2025-03-14')).toEqual({
      months: ['2025-03'],
      dayCorrections: [],
    });
  });
});
