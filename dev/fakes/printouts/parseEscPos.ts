import { Buffer } from 'buffer';
import type { Bitmap } from '../../../src/printing/bitmap';

export type EscPosItem =
  | { type: 'line'; text: string; isBold: boolean; isTall: boolean }
  | { type: 'qrCode'; content: string }
  | { type: 'bitmap'; bitmap: Bitmap }
  | { type: 'cut' };

/** Bytes 0x80 to 0xFF. */
const CODE_PAGE_437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■ ';

/** Commands that change nothing in the parsed result, with their lengths. */
const IGNORED_COMMANDS: Record<string, number> = {
  '\x1b@': 2,
  '\x1c.': 2,
  '\x1bM': 3,
  '\x1bt': 3,
  '\x1ba': 3,
};
const QR_STORE_FUNCTION = 0x50;

/** Reads bytes as a receipt printer would. Throws on a command that the app should never send. */
export function parseEscPos(bytes: Uint8Array): EscPosItem[] {
  const buffer = Buffer.from(bytes);
  const items: EscPosItem[] = [];
  const style = { isBold: false, isTall: false };
  let line = { text: '', ...style };
  let offset = 0;

  /** Returns the number of bytes consumed. */
  function readNext(): number {
    const byte = buffer.readUInt8(offset);
    if (byte === 0x0a) {
      items.push({ type: 'line', ...line, text: line.text.trimEnd() });
      line = { text: '', isBold: false, isTall: false };
      return 1;
    }
    if (byte >= 0x20) {
      const character = byte < 0x80 ? String.fromCharCode(byte) : CODE_PAGE_437[byte - 0x80];
      line = {
        text: line.text + character,
        isBold: line.isBold || style.isBold,
        isTall: line.isTall || style.isTall,
      };
      return 1;
    }
    const command = buffer.toString('latin1', offset, offset + 2);
    switch (command) {
      case '\x1bE':
        style.isBold = buffer[offset + 2] === 1;
        return 3;
      case '\x1d!':
        style.isTall = buffer[offset + 2] === 1;
        return 3;
      case '\x1dV':
        items.push({ type: 'cut' });
        return 3;
      case '\x1d(': {
        const length = 5 + buffer.readUInt16LE(offset + 3);
        if (buffer[offset + 6] === QR_STORE_FUNCTION) {
          items.push({
            type: 'qrCode',
            content: buffer.toString('utf8', offset + 8, offset + length),
          });
        }
        return length;
      }
      case '\x1dv': {
        const [bytesPerRow, height] = [
          buffer.readUInt16LE(offset + 4),
          buffer.readUInt16LE(offset + 6),
        ];
        const length = 8 + bytesPerRow * height;
        items.push({
          type: 'bitmap',
          bitmap: { bytesPerRow, height, data: bytes.slice(offset + 8, offset + length) },
        });
        return length;
      }
    }
    const length = IGNORED_COMMANDS[command];
    if (length === undefined)
      throw new Error(`Unknown ESC/POS command ${JSON.stringify(command)} at offset=${offset}`);
    return length;
  }

  while (offset < buffer.length) offset += readNext();
  return items;
}

/** The printed lines, with each run of spaces as one and without rules or empty lines. */
export function readReceiptLines(bytes: Uint8Array): string[] {
  return parseEscPos(bytes)
    .flatMap(item =>
      item.type === 'line' ? [item.text.replace(/─/g, '').trim().replace(/ +/g, ' ')] : [],
    )
    .filter(Boolean);
}
