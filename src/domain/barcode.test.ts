import fc from 'fast-check';
import { getBarcodeKey } from './barcode';

test.each(['036000291452', '0036000291452', '00036000291452'])(
  'getBarcodeKey gives %s the 14-digit key',
  barcode => {
    expect(getBarcodeKey(barcode)).toBe('00036000291452');
  },
);

test('getBarcodeKey keeps the leading zeros of a short code', () => {
  expect(getBarcodeKey('00123')).toBe('00123');
});

test('getBarcodeKey leaves a key unchanged', () => {
  const barcodes = fc.oneof(fc.string(), fc.stringMatching(/^ ?\d{10,15}$/));
  fc.assert(
    fc.property(barcodes, barcode => {
      expect(getBarcodeKey(getBarcodeKey(barcode))).toBe(getBarcodeKey(barcode));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
