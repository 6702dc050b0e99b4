import { formatCsv, toMoneyCell, toQuantityCell, unescapeInnerFormulas } from './csv';

describe('formatCsv', () => {
  it('writes a byte-order mark and CRLF line endings', () => {
    expect(formatCsv([['Name'], ['茶']])).toBe('\uFEFFName\r\n茶');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n1'])('keeps %j as text', text => {
    expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"`);
  });

  it.each([
    ['a;=1+1', "a;'=1+1"],
    ['a\n+1', `"a\n'+1"`],
  ])('keeps the formula inside %j as text', (text, expected) => {
    expect(formatCsv([[text]])).toBe(`\uFEFF${expected}`);
  });

  it.each(['a;=1', "a;'=1", 'a; -2; b'])('escapes %j reversibly', text => {
    expect(unescapeInnerFormulas(formatCsv([[text]]))).toBe(`\uFEFF${text}`);
  });

  it('keeps negative amounts and quantities as numbers', () => {
    expect(formatCsv([[toMoneyCell(-1250), toQuantityCell(-1)]])).toBe('\uFEFF-12.5,-0.001');
  });

  it('writes the largest amount without loss', () => {
    expect(formatCsv([[toMoneyCell(999_999_999_999)]])).toBe('\uFEFF9999999999.99');
  });

  it('leaves a null amount blank', () => {
    expect(formatCsv([['Tea', toMoneyCell(null)]])).toBe('\uFEFFTea,');
  });

  it('quotes commas and quotation marks', () => {
    expect(formatCsv([['Bolt, 3"']])).toBe('\uFEFF"Bolt, 3"""');
  });
});
