import { Buffer } from 'buffer';
import type { Bitmap } from './bitmap';
import { DOTS_PER_MILLIMETRE, LABEL_SIZES, type LabelSize } from './papers';
import { createQrBitmap } from './qrCode';

export interface Label {
  name: string;
  /** Empty for a product without a retail price. */
  price: string;
  barcode: string | null;
  copyCount: number;
}

/** `textImage` replaces the name and price of a label for which `canEncodeLabelAsText` is false. */
export type DrawnLabel = Label & { textImage?: Bitmap };

// Distances are in dots.
export const LABEL_MARGIN = 16;
export const LABEL_TEXT_HEIGHT = 96;
const NAME_FONT = { id: '2', width: 12, lineHeight: 26 };
const PRICE_FONT = { id: '4', width: 24, top: 58 };
const CODE_TOP = LABEL_MARGIN + LABEL_TEXT_HEIGHT + 4;
const CODE_CAPTION_HEIGHT = 24;

/** Printable ASCII without `"` and `\`, which printers' TSPL dialects escape differently. */
const QUOTABLE_PATTERN = /^[ !#-[\]-~]*$/;

export function getLabelTextWidth(size: LabelSize): number {
  return LABEL_SIZES[size].width * DOTS_PER_MILLIMETRE - 2 * LABEL_MARGIN;
}

function wrapName(name: string, size: LabelSize): string[] {
  const lineLength = Math.floor(getLabelTextWidth(size) / NAME_FONT.width);
  return name.match(new RegExp(`\\S.{0,${lineLength - 1}}(?=\\s|$)|\\S{${lineLength}}`, 'g')) ?? [];
}

/** False when the printer's fonts lack a character or the text does not fit in them. */
export function canEncodeLabelAsText({ name, price }: Label, size: LabelSize): boolean {
  return (
    QUOTABLE_PATTERN.test(name + price) &&
    wrapName(name, size).length <= 2 &&
    price.length * PRICE_FONT.width <= getLabelTextWidth(size)
  );
}

function encodeCommand(command: string): Buffer {
  return Buffer.from(`${command}\r\n`, 'ascii');
}

function encodeBitmap(x: number, y: number, { bytesPerRow, height, data }: Bitmap): Buffer {
  // In TSPL a 0 bit is black.
  const invertedData = data.map(byte => ~byte);
  return Buffer.concat([
    Buffer.from(`BITMAP ${x},${y},${bytesPerRow},${height},0,`),
    invertedData,
    encodeCommand(''),
  ]);
}

function encodeText(label: DrawnLabel, size: LabelSize): Buffer[] {
  if (label.textImage) return [encodeBitmap(LABEL_MARGIN, LABEL_MARGIN, label.textImage)];
  if (!canEncodeLabelAsText(label, size)) throw new Error('label needs a textImage');
  const encodeLine = (top: number, fontId: string, text: string) =>
    encodeCommand(`TEXT ${LABEL_MARGIN},${LABEL_MARGIN + top},"${fontId}",0,1,1,"${text}"`);
  return [
    ...wrapName(label.name, size).map((line, index) =>
      encodeLine(index * NAME_FONT.lineHeight, NAME_FONT.id, line),
    ),
    ...(label.price ? [encodeLine(PRICE_FONT.top, PRICE_FONT.id, label.price)] : []),
  ];
}

/** An upper bound: 11 modules a symbol, digits in pairs, plus start, check and stop symbols. */
function countCode128Modules(barcode: string): number {
  const isNumeric = /^\d+$/.test(barcode);
  const symbolCount = isNumeric
    ? Math.floor(barcode.length / 2) + 2 * (barcode.length % 2)
    : barcode.length;
  return 11 * (symbolCount + 2) + 13;
}

/** False when the label carries a QR code instead, because bars would be too wide or unquotable. */
export function canEncodeAsBars(barcode: string, size: LabelSize): boolean {
  return (
    QUOTABLE_PATTERN.test(barcode) && 2 * countCode128Modules(barcode) <= getLabelTextWidth(size)
  );
}

/** Always Code 128: for EAN-13 a printer recomputes the check digit and so changes a shop's code. */
function encodeBarcode(barcode: string, size: LabelSize): Buffer {
  const height = LABEL_SIZES[size].height * DOTS_PER_MILLIMETRE - CODE_TOP - LABEL_MARGIN;
  if (!canEncodeAsBars(barcode, size))
    return encodeBitmap(LABEL_MARGIN, CODE_TOP, createQrBitmap(barcode, height));
  const left =
    LABEL_MARGIN + Math.floor(getLabelTextWidth(size) / 2) - countCode128Modules(barcode);
  return encodeCommand(
    `BARCODE ${left},${CODE_TOP},"128",${height - CODE_CAPTION_HEIGHT},1,0,2,2,"${barcode}"`,
  );
}

export function encodeTspl(labels: readonly DrawnLabel[], size: LabelSize): Uint8Array {
  const { width, height } = LABEL_SIZES[size];
  const setup = [`SIZE ${width} mm,${height} mm`, 'GAP 2 mm,0 mm', 'DIRECTION 1'].map(
    encodeCommand,
  );
  const commands = labels.flatMap(label => [
    encodeCommand('CLS'),
    ...encodeText(label, size),
    ...(label.barcode ? [encodeBarcode(label.barcode, size)] : []),
    encodeCommand(`PRINT 1,${label.copyCount}`),
  ]);
  return new Uint8Array(Buffer.concat([...setup, ...commands]));
}
