import { Buffer } from 'buffer';
import type { Bitmap } from '../../../src/printing/bitmap';

export type TsplItem = { x: number; y: number } & (
  | { type: 'text'; font: string; text: string }
  | { type: 'barcode'; height: number; content: string }
  | { type: 'bitmap'; bitmap: Bitmap }
);

export interface TsplLabel {
  /** In millimetres. */
  width: number;
  height: number;
  copyCount: number;
  items: TsplItem[];
}

/** Reads bytes as a label printer would. Throws on a command that the app should never send. */
export function parseTspl(bytes: Uint8Array): TsplLabel[] {
  let remainder = Buffer.from(bytes).toString('latin1');
  const labels: TsplLabel[] = [];
  let size = { width: 0, height: 0 };
  let items: TsplItem[] = [];

  function takeBitmap(bytesPerRow: number, height: number): Bitmap {
    const length = bytesPerRow * height;
    const data = Uint8Array.from(Buffer.from(remainder.slice(0, length), 'latin1'), byte => ~byte);
    remainder = remainder.slice(length + '\r\n'.length);
    return { bytesPerRow, height, data };
  }

  const commands: [RegExp, (...groups: string[]) => unknown][] = [
    [/^SIZE (\d+) mm,(\d+) mm\r\n/, (width, height) => (size = { width: +width, height: +height })],
    [/^(?:GAP \d+ mm,0 mm|DIRECTION 1)\r\n/, () => undefined],
    [/^CLS\r\n/, () => (items = [])],
    [
      /^TEXT (\d+),(\d+),"(\d)",0,1,1,"([^"\r\n]*)"\r\n/,
      (x, y, font, text) => items.push({ type: 'text', x: +x, y: +y, font, text }),
    ],
    [
      /^BARCODE (\d+),(\d+),"128",(\d+),1,0,2,2,"([^"\r\n]*)"\r\n/,
      (x, y, height, content) =>
        items.push({ type: 'barcode', x: +x, y: +y, height: +height, content }),
    ],
    [
      /^BITMAP (\d+),(\d+),(\d+),(\d+),0,/,
      (x, y, bytesPerRow, height) =>
        items.push({ type: 'bitmap', x: +x, y: +y, bitmap: takeBitmap(+bytesPerRow, +height) }),
    ],
    [/^PRINT 1,(\d+)\r\n/, copyCount => labels.push({ ...size, copyCount: +copyCount, items })],
  ];

  while (remainder !== '') {
    const [pattern, execute] = commands.find(([candidate]) => candidate.test(remainder)) ?? [];
    const match = pattern?.exec(remainder);
    if (!match || !execute)
      throw new Error(`Unknown TSPL command ${JSON.stringify(remainder.slice(0, 40))}`);
    remainder = remainder.slice(match[0].length);
    execute(...match.slice(1));
  }
  return labels;
}
