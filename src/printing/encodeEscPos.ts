import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { Buffer } from 'buffer';
import type { Bitmap } from './bitmap';
import { RECEIPT_PAPERS, type ReceiptFormat } from './papers';
import { getReceiptRows, type PrintField, type PrintLayout } from './printLayout';

/** Code page 437 is the only one that every printer numbers alike. */
const PRINTABLE_TEXT_PATTERN = /^[ -~ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥áíóúñÑ¿¡·°ß]*$/;
const ASCII_PATTERN = /^[ -~]*$/;
/** Small printers drop a raster image that is taller than their buffer. */
const BAND_HEIGHT = 128;

function createEncoder(format: ReceiptFormat): ReceiptPrinterEncoder {
  const { columnCount } = RECEIPT_PAPERS[format];
  return new ReceiptPrinterEncoder({ columns: columnCount, newline: '\n', feedBeforeCut: 4 });
}

/** Replaces the typographic signs that the formatters produce with their ASCII forms. */
function simplifyText(text: string): string {
  return text
    .replace(/[−–]/g, '-')
    .replace(/×/g, 'x')
    .replace(/’/g, "'")
    .replace(/[\u00a0\u202f]/g, ' ');
}

/** False when the layout has to be drawn, because the printer's font lacks a character. */
export function canEncodeAsText(layout: PrintLayout): boolean {
  const fieldTexts = [...layout.details, ...layout.totals].flatMap(({ label, value }) => [
    label,
    value,
  ]);
  const { shopName, shopAddress, title, reference, stamp, note, table } = layout;
  const texts = [
    shopName,
    shopAddress,
    title,
    reference,
    stamp,
    note,
    table.detailSeparator,
    ...fieldTexts,
    ...table.rows.flat(),
  ];
  // The library writes a QR code's content as Latin-1, which phones read as UTF-8.
  return (
    ASCII_PATTERN.test(layout.qrCodeContent) &&
    PRINTABLE_TEXT_PATTERN.test(simplifyText(texts.join('')))
  );
}

function addField(encoder: ReceiptPrinterEncoder, field: PrintField): void {
  const [label, value] = [simplifyText(field.label), simplifyText(field.value)];
  const { columns } = encoder;
  const availableWidth = Math.max(columns - label.length - 1, Math.ceil(columns * 0.6));
  const valueWidth = Math.max(1, Math.min(value.length, availableWidth, columns - 2));
  const createCell = (text: string) => (cell: ReceiptPrinterEncoder) =>
    cell
      .bold(field.isStrong ?? false)
      .height(field.isStrong ? 2 : 1)
      .text(text);
  encoder.table(
    [
      { width: columns - valueWidth - 1, marginRight: 1 },
      { width: valueWidth, align: 'right' },
    ],
    [[createCell(label), createCell(value)]],
  );
}

function addHeader(encoder: ReceiptPrinterEncoder, layout: PrintLayout): void {
  encoder
    .align('center')
    .bold(true)
    .height(2)
    .line(simplifyText(layout.shopName))
    .height(1)
    .bold(false);
  if (layout.shopAddress) encoder.line(simplifyText(layout.shopAddress));
  encoder
    .newline()
    .bold(true)
    .line(simplifyText(layout.title))
    .bold(false)
    .line(simplifyText(layout.reference));
  if (layout.stamp)
    encoder
      .height(2)
      .line(`*** ${simplifyText(layout.stamp)} ***`)
      .height(1);
  encoder.align('left').rule();
  layout.details.forEach(field => addField(encoder, field));
}

export function encodeEscPosText(layout: PrintLayout, format: ReceiptFormat): Uint8Array {
  if (!canEncodeAsText(layout)) throw new Error('layout has text outside code page 437');
  const encoder = createEncoder(format).initialize().codepage('cp437');
  addHeader(encoder, layout);

  const rows = getReceiptRows(layout.table);
  if (rows.length > 0) encoder.rule();
  for (const { description, detail, amount } of rows) {
    if (detail) encoder.bold(true).line(simplifyText(description)).bold(false);
    addField(encoder, { label: detail || description, value: amount });
  }

  if (layout.totals.length > 0) encoder.rule();
  layout.totals.forEach(field => addField(encoder, field));
  if (layout.note) encoder.rule().line(simplifyText(layout.note));
  if (layout.qrCodeContent) {
    encoder.newline().align('center').qrcode(layout.qrCodeContent, { size: 5, errorlevel: 'm' });
  }
  return encoder.cut().encode();
}

/** `GS v 0` takes the packed rows as they are. The library's `image()` would dither them again. */
function encodeRasterBands({ bytesPerRow, height, data }: Bitmap): Uint8Array[] {
  const parts: Uint8Array[] = [];
  for (let top = 0; top < height; top += BAND_HEIGHT) {
    const bandHeight = Math.min(BAND_HEIGHT, height - top);
    parts.push(
      Uint8Array.of(0x1d, 0x76, 0x30, 0, bytesPerRow, 0, bandHeight, 0),
      data.subarray(top * bytesPerRow, (top + bandHeight) * bytesPerRow),
    );
  }
  return parts;
}

/** Prints `strips` one under the other, as one receipt. */
export function encodeEscPosRaster(strips: readonly Bitmap[], format: ReceiptFormat): Uint8Array {
  const parts = [
    createEncoder(format).initialize().encode(),
    ...strips.flatMap(encodeRasterBands),
    createEncoder(format).cut().encode(),
  ];
  return new Uint8Array(Buffer.concat(parts));
}
