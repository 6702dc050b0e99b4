import { Buffer } from 'buffer';
import { escapeHtml } from '../../../src/domain/escapeHtml';
import type { Bitmap } from '../../../src/printing/bitmap';
import { createQrBitmap } from '../../../src/printing/qrCode';
import { parseEscPos } from './parseEscPos';
import { parseTspl, type TsplItem } from './parseTspl';

// All distances are in dots.
const MARGIN = 24;
const RECEIPT_FONT = { width: 12, height: 24 };
const LARGE_LABEL_FONT = { width: 24, height: 32 };
const SMALL_LABEL_FONT = { width: 12, height: 20 };
const LINE_GAP = 6;
const QR_CODE_SIZE = 130;

function drawText(
  x: number,
  y: number,
  text: string,
  cell: typeof RECEIPT_FONT,
  isBold = false,
): string {
  // A monospace glyph at size 20 fills a cell of 12 by 24.
  const transform = `translate(${x} ${y}) scale(${cell.width / 12} ${cell.height / 24})`;
  return `<text y="19" transform="${transform}" font-weight="${isBold ? 700 : 400}">${escapeHtml(text)}</text>`;
}

function drawBitmap(x: number, y: number, { bytesPerRow, data }: Bitmap): string {
  const dots = Array.from(data, (byte, index) =>
    [0, 1, 2, 3, 4, 5, 6, 7]
      .filter(bit => byte & (0x80 >> bit))
      .map(
        bit =>
          `M${x + (index % bytesPerRow) * 8 + bit} ${y + Math.floor(index / bytesPerRow)}h1v1h-1z`,
      )
      .join(''),
  );
  return `<path d="${dots.join('')}"/>`;
}

function createSvg(width: number, height: number, background: string, shapes: string[]): string {
  const [outerWidth, outerHeight] = [width + 2 * MARGIN, height + 2 * MARGIN];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${outerWidth}" height="${outerHeight}" viewBox="0 0 ${outerWidth} ${outerHeight}" font-family="monospace" font-size="20" xml:space="preserve"><rect width="100%" height="100%" fill="${background}"/><g transform="translate(${MARGIN} ${MARGIN})">${shapes.join('')}</g></svg>`;
}

function drawReceipt(bytes: Uint8Array): string {
  const shapes: string[] = [];
  let [width, y] = [0, 0];
  for (const item of parseEscPos(bytes)) {
    if (item.type === 'line') {
      const cell = { ...RECEIPT_FONT, height: RECEIPT_FONT.height * (item.isTall ? 2 : 1) };
      shapes.push(drawText(0, y, item.text, cell, item.isBold));
      width = Math.max(width, item.text.length * cell.width);
      y += cell.height + LINE_GAP;
    } else if (item.type !== 'cut') {
      const bitmap =
        item.type === 'bitmap' ? item.bitmap : createQrBitmap(item.content, QR_CODE_SIZE);
      width = Math.max(width, bitmap.bytesPerRow * 8);
      shapes.push(drawBitmap(width / 2 - bitmap.bytesPerRow * 4, y, bitmap));
      y += bitmap.height;
    }
  }
  return createSvg(width, y, '#fff', shapes);
}

function drawLabelItem(item: TsplItem, labelWidth: number): string {
  if (item.type === 'bitmap') return drawBitmap(item.x, item.y, item.bitmap);
  if (item.type === 'text')
    return drawText(
      item.x,
      item.y,
      item.text,
      item.font === '4' ? LARGE_LABEL_FONT : SMALL_LABEL_FONT,
    );
  // The printer encodes the bars itself; these show only the area that they take.
  const bars = `<path d="M${item.x} ${item.y + item.height / 2}H${labelWidth - item.x}" stroke="#000" stroke-width="${item.height}" stroke-dasharray="4 2 2 4 6 2 2 2 8 4"/>`;
  return bars + drawText(item.x, item.y + item.height + 2, item.content, SMALL_LABEL_FONT);
}

function drawLabels(bytes: Uint8Array): string {
  const labels = parseTspl(bytes);
  const [width, height] = [(labels[0]?.width ?? 0) * 8, (labels[0]?.height ?? 0) * 8];
  const pitch = height + 2 * MARGIN;
  const shapes = labels.map(({ items, copyCount }, index) => {
    const content = items.map(item => drawLabelItem(item, width)).join('');
    const caption = drawText(0, height + LINE_GAP, `× ${copyCount}`, SMALL_LABEL_FONT);
    return `<g transform="translate(0 ${index * pitch})"><rect width="${width}" height="${height}" rx="12" fill="#fff"/>${content}${caption}</g>`;
  });
  return createSvg(width, labels.length * pitch, '#e7e5e4', shapes);
}

/** Returns an SVG picture of what a printer would make of ESC/POS or TSPL `bytes`. */
export function drawPrintout(bytes: Uint8Array): string {
  const isTspl = Buffer.from(bytes.subarray(0, 4)).toString() === 'SIZE';
  return isTspl ? drawLabels(bytes) : drawReceipt(bytes);
}
