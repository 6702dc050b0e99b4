import { createScanFilter } from './createScanFilter';

function filterReadings(readings: [barcode: string, time: number][]): string[] {
  const isNewScan = createScanFilter();
  return readings.filter(([barcode, time]) => isNewScan(barcode, time)).map(([barcode]) => barcode);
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
