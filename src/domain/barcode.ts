/**
 * The form in which barcodes are compared. UPC-A, EAN-13 and GTIN-14 differ only by leading zeros.
 * The check digit is never validated: shops print their own codes.
 */
export function getBarcodeKey(barcode: string): string {
  const code = barcode.trim();
  return /^\d{12,13}$/.test(code) ? code.padStart(14, '0') : code;
}
