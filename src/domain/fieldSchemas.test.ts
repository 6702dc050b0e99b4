import { createFieldSchemas } from './fieldSchemas';

const fields = createFieldSchemas('.');

test.each([
  ['money', '1,5', 150],
  ['money', '0', 0],
  ['money', '9,999,999,999.99', 999_999_999_999],
  ['money', '12500000', 1_250_000_000],
  ['optionalMoney', ' ', null],
  ['signedMoney', '-5', -500],
  ['signedMoney', '', 0],
  ['quantity', '0.455', 455],
  ['countedQuantity', '0', 0],
  ['rate', '12.5', 1250],
  ['name', '  Hex   bolt ', 'Hex bolt'],
  ['name', '🍎'.repeat(60), '🍎'.repeat(60)],
  ['barcode', ' 00123 ', '00123'],
  ['barcode', '', null],
] as const)('the %s schema reads "%s" as %s', (field, text, expected) => {
  expect(fields[field].parse(text)).toBe(expected);
});

test.each([
  ['money', '', 'invalidNumber'],
  ['money', 'abc', 'invalidNumber'],
  ['money', '-1', 'negativeNumber'],
  ['money', '1.005', 'amountTooPrecise'],
  ['money', '10,000,000,000', 'amountTooLarge'],
  ['money', '6901234567890', 'barcodeInNumberField'],
  ['money', '96385074', 'barcodeInNumberField'],
  ['quantity', '036000291452', 'barcodeInNumberField'],
  ['quantity', '0', 'zeroNumber'],
  ['quantity', '0.0001', 'quantityTooPrecise'],
  ['quantity', '10000000', 'quantityTooLarge'],
  ['rate', '100.01', 'percentTooLarge'],
  ['name', '   ', 'nameRequired'],
  ['name', '米'.repeat(61), 'nameTooLong'],
] as const)('the %s schema refuses "%s" with %s', (field, text, code) => {
  expect(fields[field].safeParse(text).error?.issues.map(issue => issue.message)).toEqual([code]);
});
