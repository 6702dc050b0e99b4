/** A number shorter than an EAN-8 is more likely the start of a name or code than a whole barcode. */
export function isNumericBarcode(text: string): boolean {
  return /^\d{8,}$/.test(text.trim());
}
