import UPNG from 'upng-js';
import { convertPngToBitmap } from './bitmap';

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

function createPng(rows: number[][][]): Uint8Array {
  return new Uint8Array(
    UPNG.encode([Uint8Array.from(rows.flat(2)).buffer], rows[0]?.length ?? 0, rows.length, 0),
  );
}

function repeatRow(row: number[][]): number[][][] {
  return Array.from({ length: 32 }, () => row);
}

test('only opaque dark pixels become dots, the leftmost in the highest bit', () => {
  const png = createPng(repeatRow([BLACK, WHITE, TRANSPARENT, BLACK, WHITE, WHITE, WHITE, WHITE]));
  expect(convertPngToBitmap(png, 8).data[0]).toBe(0b1001_0000);
});

test('a capture that is a pixel too wide is cropped', () => {
  const png = createPng(repeatRow(Array.from({ length: 9 }, () => BLACK)));
  expect(convertPngToBitmap(png, 8)).toMatchObject({ bytesPerRow: 1, height: 32 });
});
