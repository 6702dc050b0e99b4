import fc from 'fast-check';
import { formatDecimal, parseDecimal } from './numberInput';

test.each([
  ['1,5', '.', 150],
  ['1.5', ',', 150],
  ['1,000.00', ',', 100_000],
  ['1.000,00', '.', 100_000],
  ['1 000,50', ',', 100_050],
  ['1\u202F000,50', ',', 100_050],
  ["1'000.50", '.', 100_050],
  ['1,00,000', '.', 10_000_000],
  ['1,000,000', ',', 100_000_000],
  ['.5', '.', 50],
  ['12.', '.', 1200],
  ['−3', '.', -300],
  ['１２。５', '.', 1250],
  ['١٢٫٥', '.', 1250],
])('parseDecimal reads the amount %s with locale separator %s as %i', (text, separator, value) => {
  expect(parseDecimal(text, 2, separator)).toEqual({ kind: 'value', value });
});

test.each([
  ['1,500', '.', 1_500_000],
  ['1,500', ',', 1500],
  ['1.500', ',', 1_500_000],
  ['0,455', '.', 455],
])(
  'parseDecimal reads the quantity %s with locale separator %s as %i',
  (text, separator, value) => {
    expect(parseDecimal(text, 3, separator)).toEqual({ kind: 'value', value });
  },
);

test.each([
  ['abc', 'invalidNumber'],
  ['1.2.3', 'invalidNumber'],
  ['1 2', 'invalidNumber'],
  ['1e3', 'invalidNumber'],
  ['-', 'invalidNumber'],
  ['.', 'invalidNumber'],
  ['1.005', 'tooManyDecimals'],
  ['99999999999999999', 'numberTooLarge'],
])('parseDecimal refuses %s with %s', (text, code) => {
  expect(parseDecimal(text, 2, '.')).toEqual({ kind: 'invalid', code });
});

test('parseDecimal reports white space as blank', () => {
  expect(parseDecimal('  ', 2, '.')).toEqual({ kind: 'blank' });
});

test('parseDecimal reads back whatever formatDecimal writes', () => {
  const values = fc.integer({ min: -999_999_999_999, max: 999_999_999_999 });
  const separators = fc.constantFrom('.', ',');
  fc.assert(
    fc.property(values, fc.constantFrom(2, 3), separators, (value, digits, decimalSeparator) => {
      const text = formatDecimal(value, digits, { decimalSeparator, minFractionDigits: 0 });
      expect(parseDecimal(text, digits, decimalSeparator)).toEqual({ kind: 'value', value });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('parseDecimal returns only safe integers for arbitrary text', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,-+ _'e٣５"), maxLength: 24 });
  fc.assert(
    fc.property(texts, text => {
      const result = parseDecimal(text, 2, '.');
      expect(result.kind !== 'value' || Number.isSafeInteger(result.value)).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
