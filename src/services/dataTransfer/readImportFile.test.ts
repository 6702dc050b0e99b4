import { strToU8 } from 'fflate';
import {
  buildSheetXml,
  buildXlsx,
  readFixture,
  readValues,
} from '../../../dev/testing/importSteps';
import { readImportFile } from './readImportFile';
import { readRows } from './readRows';

const PLAIN_TEXT = 'Name,Price,Stock\nTea,1250.50,3\nJam,0.99,2.5\n';

test.each([
  ['a byte-order mark', `\uFEFF${PLAIN_TEXT}`],
  ['mixed line endings', 'Name,Price,Stock\r\nTea,1250.50,3\rJam,0.99,2.5\n'],
  ['tabs', PLAIN_TEXT.replace(/,/g, '\t')],
  ['semicolons and decimal commas', 'sep=;\nName;Price;Stock\nTea;1.250,50;3\nJam;0,99;2,5'],
  ['currency signs', 'Name,Price (USD),Stock\nTea,"$1,250.50",3\nJam,0.99 €,2.5'],
  ['header case and spaces', PLAIN_TEXT.replace('Name,Price', ' NAME , price')],
  ['empty rows', '\nName,Price,Stock\n,,\nTea,1250.50,3\n\nJam,0.99,2.5\n,,'],
  ['a title', `Products\nHarbour Street, March\n\n${PLAIN_TEXT}`],
  ['a total row', `${PLAIN_TEXT}Total,1251.49,5.5`],
  ['a total row with a longer label', `${PLAIN_TEXT}Total stock value:,1251.49,`],
  ['a row that counts the products', `${PLAIN_TEXT}Total: 2 items,,`],
  ['a repeated header', PLAIN_TEXT.replace('Jam', 'Name,Price,Stock\nJam')],
])('a file with %s gives the same products', async (_variation, text) => {
  expect((await readValues(text)).values).toMatchObject([
    { name: 'Tea', retailPrice: 125_050, stock: 3000 },
    { name: 'Jam', retailPrice: 99, stock: 2500 },
  ]);
});

test('row numbers count title rows and empty rows', async () => {
  expect((await readValues('Stock list\n\nName,Price\n\n,2')).problems).toEqual(['5:missingName']);
});

test('a product called Total is kept when it has a barcode', async () => {
  const { values } = await readValues('Name,Barcode\nTea,1\nTotal,5201054017418');
  expect(values.map(({ name }) => name)).toEqual(['Tea', 'Total']);
});

test('a row that an unquoted comma has shifted is listed, not misread', async () => {
  expect(await readValues('Name,Price,Stock\nTea,1,250,3')).toEqual({
    values: [],
    problems: ['2:extraCells'],
  });
});

test('a row that is wider than the others by a blank cell is imported with a warning', async () => {
  const { problems } = await readValues('Name,Price,Stock\nTea,1,250,\nJam,2,\nOil,3,');
  expect(problems).toEqual(['2:extraBlankCells']);
});

test.each([
  ['1,500 alone', 'Tea;1,500'],
  ['1.500 beside a price with no decimals', 'Tea;1.500\nJam;900'],
])('the price %s is fifteen hundred', async (_description, rows) => {
  expect((await readValues(`Name;Price\n${rows}`)).values[0]).toMatchObject({
    retailPrice: 150_000,
  });
});

test.each([
  ['Rs. 1,25,000.00', 12_500_000, []],
  ['R$ 4,5', 450, []],
  ['500/-', 50_000, []],
  ['0.125', 13, ['2:rounded']],
  ['-0.125', undefined, ['2:negativeNumber']],
  ['1,999.995', 200_000, ['2:rounded']],
  ['12345670', 1_234_567_000, []],
  ['-3', undefined, ['2:negativeNumber']],
  ['(3.00)', undefined, ['2:negativeNumber']],
  ['5k', undefined, ['2:invalidNumber']],
  ['12.03.2025', undefined, ['2:invalidNumber']],
  ['5012345678900', undefined, ['2:numberTooLarge']],
])('the price %s is read as %s', async (text, retailPrice, problems) => {
  expect(await readValues(`Name,Price\nTea,"${text}"`)).toMatchObject({
    values: [{ name: 'Tea', retailPrice }],
    problems,
  });
});

describe('1.500', () => {
  test.each([
    ['its own column has a decimal comma', 'Tea;;1.500\nJam;;2,5', 1_500_000],
    ['its own column has a decimal point', 'Tea;2,50;1.500\nJam;;0.000', 1500],
    ['a quantity column disagrees with the prices', 'Tea;2,50;1.500;0.000', 1500],
    ['only another column has a decimal comma', 'Tea;2,50;1.500', 1_500_000],
  ])('follows the file when %s', async (_evidence, rows, stock) => {
    expect((await readValues(`Name;Price;Stock;Minimum\n${rows}`)).values[0]).toMatchObject({
      stock,
    });
  });

  test('follows a price that groups thousands', async () => {
    const { values } = await readValues('Name;Price;Stock\nTea;12.000;1.500\nJam;900;4');
    expect(values[0]).toMatchObject({ stock: 1_500_000 });
  });

  test('is reported when nothing in the file decides it', async () => {
    expect(await readValues('Name,Price\nTea,1.500')).toMatchObject({
      values: [{ retailPrice: undefined }],
      problems: ['2:ambiguousNumber'],
    });
  });

  test("follows the user's choice", async () => {
    const source = await readImportFile(strToU8('Name,Price\nTea,1.500'), 'products');
    const { readings } = await readRows({ ...source, decimalSeparator: ',' });
    expect(readings[0]?.values).toMatchObject({ retailPrice: 150_000 });
  });
});

test('the sheet whose header matches best is read', async () => {
  const bytes = buildXlsx({
    Help: buildSheetXml([['Fill in the next sheet']]),
    Items: buildSheetXml([
      ['Name', 'Price'],
      ['Tea', 2],
    ]),
  });
  expect(await readImportFile(bytes, 'products')).toMatchObject({ sheetName: 'Items' });
});

test('a workbook of several batches keeps each shared string and row number', async () => {
  const names = ['Name', ...Array.from({ length: 6000 }, (_, index) => `Tea ${index}`)];
  const rows = names.map(
    (_, index) =>
      `<row r="${index + 3}"><c r="A${index + 3}" t="s"><v>${names.length - 1 - index}</v></c></row>`,
  );
  const bytes = buildXlsx({ A: rows.join('') }, [...names].reverse());

  const { table } = await readImportFile(bytes, 'products');

  expect(table.rows).toEqual(
    names.slice(1).map((name, index) => ({ rowNumber: index + 4, cells: [name] })),
  );
});

function buildRows(rowCount: number): string[][] {
  return [['Name'], ...Array.from({ length: rowCount }, () => ['Tea'])];
}

test('a file of exactly 50,000 rows is accepted', async () => {
  const { table } = await readImportFile(strToU8(buildRows(50_000).join('\n')), 'products');
  expect(table.rows).toHaveLength(50_000);
});

function declareUnpackedSize(archive: Uint8Array, size: number): Uint8Array {
  const bytes = Buffer.from(archive);
  // The last central directory entry, whose uncompressed size is at offset 24.
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

const distantCellXml = '<row r="900000"><c r="XFD900000"><v>1</v></c></row>';

test.each<[string, string, () => Uint8Array]>([
  ['Windows-1252', 'dataTransfer.notUtf8', () => Buffer.from('Name\nCafé', 'latin1')],
  ['UTF-16', 'dataTransfer.notUtf8', () => Buffer.from(PLAIN_TEXT, 'utf16le')],
  ['no rows', 'dataTransfer.noRows', () => strToU8('Name,Price\n')],
  ['an unclosed quote', 'dataTransfer.unbalancedQuote', () => strToU8('Name\n"Tea\nJam')],
  ['more than 20 MB', 'fileTooLarge', () => new Uint8Array(20 * 2 ** 20 + 1)],
  ['50,001 rows', 'dataTransfer.tooManyRows', () => strToU8(buildRows(50_001).join('\n'))],
  [
    '60,000 workbook rows',
    'dataTransfer.tooManyRows',
    () => buildXlsx({ A: buildSheetXml(buildRows(60_000)) }),
  ],
  ['a distant cell', 'dataTransfer.workbookTooLarge', () => buildXlsx({ A: distantCellXml })],
  [
    'a row past the last',
    'dataTransfer.workbookTooLarge',
    () => buildXlsx({ A: '<row r="4000000000"><c r="A1"><v>1</v></c></row>' }),
  ],
  [
    'an entry that unpacks to 101 MB',
    'dataTransfer.workbookTooLarge',
    () => buildXlsx({ A: ' '.repeat(101 * 2 ** 20) }),
  ],
  [
    'an entry larger than it declares',
    'dataTransfer.unreadableWorkbook',
    () => declareUnpackedSize(buildXlsx({ A: buildSheetXml(buildRows(100)) }), 200),
  ],
  [
    'a truncated archive',
    'dataTransfer.unreadableWorkbook',
    () => buildXlsx({ A: buildSheetXml([[readFixture('square.csv')]]) }).slice(0, 400),
  ],
])('a file with %s is refused with %s', async (_description, code, buildBytes) => {
  await expect(readImportFile(buildBytes(), 'products')).rejects.toMatchObject({ code });
});
