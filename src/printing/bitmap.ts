import UPNG from 'upng-js';

/** One bit per dot, rows padded to whole bytes, the most significant bit first, 1 for black. */
export interface Bitmap {
  bytesPerRow: number;
  height: number;
  data: Uint8Array;
}

/** Above the midpoint, so that thin anti-aliased strokes still print. */
const BLACK_THRESHOLD = 160;

export function createBitmap(
  width: number,
  height: number,
  isBlack: (x: number, y: number) => boolean,
): Bitmap {
  const bytesPerRow = Math.ceil(width / 8);
  const data = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * bytesPerRow + (x >> 3);
      if (isBlack(x, y)) data[index] = (data[index] ?? 0) | (0x80 >> (x & 7));
    }
  }
  return { bytesPerRow, height, data };
}

/** Reads a black-on-white capture. One that rounding made wider than `width` is cropped. */
export function convertPngToBitmap(png: Uint8Array, width: number): Bitmap {
  const image = UPNG.decode(png.slice().buffer);
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0] ?? new ArrayBuffer(0));
  return createBitmap(Math.min(width, image.width), image.height, (x, y) => {
    const offset = (y * image.width + x) * 4;
    const green = pixels[offset + 1] ?? 0xff;
    const alpha = pixels[offset + 3] ?? 0;
    return green < BLACK_THRESHOLD && alpha > 0x80;
  });
}
