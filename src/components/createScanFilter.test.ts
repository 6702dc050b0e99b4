import { createScanFilter } from './createScanFilter';

function filterReadings(readings: [barcode: string, time: number][]): string[] {
  const filter = createScanFilter();
  return readings
    .filter(([barcode, time]) => filter.acceptReading(barcode, time))
    .map(([barcode]) => barcode);
}

test('a code held in view for several seconds counts once', () => {
  expect(
    filterReadings([
      ['A', 0],
      ['A', 1000],
      ['A', 2000],
      ['A', 3000],
    ]),
  ).toEqual(['A']);
});

test('a code counts again after leaving the view', () => {
  expect(
    filterReadings([
      ['A', 0],
      ['A', 1500],
    ]),
  ).toEqual(['A', 'A']);
});

test('two codes in view together count once each', () => {
  expect(
    filterReadings([
      ['A', 0],
      ['B', 200],
      ['A', 400],
      ['B', 600],
    ]),
  ).toEqual(['A', 'B']);
});

describe('after the camera has been off', () => {
  function createResumedFilter() {
    const filter = createScanFilter();
    filter.acceptReading('earlier', 0);
    filter.acceptReading('held', 5000);
    filter.suspend(5100);
    filter.resume(60_000);
    return filter;
  }

  it('ignores a code that is still in view', () => {
    expect(createResumedFilter().acceptReading('held', 61_500)).toBe(false);
  });

  it('counts that code once it has been absent', () => {
    expect(createResumedFilter().acceptReading('held', 63_000)).toBe(true);
  });

  it('counts at once a code that had left the view before', () => {
    expect(createResumedFilter().acceptReading('earlier', 60_100)).toBe(true);
  });
});
