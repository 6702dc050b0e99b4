import { create } from 'qrcode';
import { createBitmap, type Bitmap } from './bitmap';

/** Draws the largest code with whole dots per module that fits a square of `maximumSize` dots. */
export function createQrBitmap(content: string, maximumSize: number): Bitmap {
  const { modules } = create(content);
  const scale = Math.max(1, Math.floor(maximumSize / modules.size));
  const size = modules.size * scale;
  return createBitmap(size, size, (x, y) =>
    Boolean(modules.get(Math.floor(y / scale), Math.floor(x / scale))),
  );
}

export function createQrSvg(content: string): string {
  const { size, data } = create(content).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${squares.join('')}"/></svg>`;
}
