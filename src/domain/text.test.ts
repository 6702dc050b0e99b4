import { countCharacters, normalizeText } from './text';

test.each([
  [' Hex  Bolt M8 ', 'hex bolt m8'],
  ['Café', 'cafe'],
  ['Đường trắng', 'duong trang'],
  ['大米５ＫＧ', '大米5kg'],
  ['한국', '한국'],
])('normalizeText turns %s into %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('countCharacters counts a character outside the basic plane once', () => {
  expect(countCharacters('𠮷野家')).toBe(3);
});
