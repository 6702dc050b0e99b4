import { applyKeypadKey } from './applyKeypadKey';

test.each([
  ['', ',', '0,'],
  ['0', '5', '5'],
  ['1,5', ',', '1,5'],
  ['1,5', '0', '1,50'],
  ['1,50', '7', '1,50'],
  ['1234567890', '1', '1234567890'],
  ['1,5', 'backspace', '1,'],
])('"%s" followed by the key "%s" gives "%s"', (text, key, expected) => {
  expect(applyKeypadKey(text, key, { decimalSeparator: ',', fractionDigits: 2 })).toBe(expected);
});
