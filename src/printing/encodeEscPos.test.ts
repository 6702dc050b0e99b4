import fc from 'fast-check';
import { parseEscPos, readReceiptLines } from '../../dev/fakes/printouts/parseEscPos';
import { buildItemTable, buildTestLayout } from '../../dev/testing/printFactories';
import { createBitmap } from './bitmap';
import { canEncodeAsText, encodeEscPosRaster, encodeEscPosText } from './encodeEscPos';

test('a receipt reads back as its layout', () => {
  const layout = buildTestLayout({
    details: [{ label: 'Customer', value: 'Café Muñoz' }],
    table: buildItemTable('Hex bolt M8'),
    totals: [
      { label: 'Discount', value: '−£5.00' },
      { label: 'Total', value: '£25.00', isStrong: true },
    ],
    note: 'Thank you',
  });
  expect(readReceiptLines(encodeEscPosText(layout, 'receipt58'))).toEqual([
    'Test Shop',
    '1 Quay Road',
    'Sale',
    'SO-20250314-001',
    'Customer Café Muñoz',
    'Hex bolt M8',
    '2 boxes x $15.00 $30.00',
    'Discount -£5.00',
    'Total £25.00',
    'Thank you',
  ]);
});

test.each([
  ['receipt58', 32],
  ['receipt80', 48],
] as const)('%s ends amounts at column %i', (format, columnCount) => {
  const items = parseEscPos(
    encodeEscPosText(
      buildTestLayout({ totals: [{ label: 'Total', value: '$9,999,999,999.99' }] }),
      format,
    ),
  );
  expect(items).toContainEqual(
    expect.objectContaining({ text: 'Total'.padEnd(columnCount - 17) + '$9,999,999,999.99' }),
  );
});

test('the QR code carries the configured content', () => {
  const layout = buildTestLayout(
    {},
    { isQrCodePrinted: true, qrCodeContent: 'https://pay.test/?a=1' },
  );
  expect(parseEscPos(encodeEscPosText(layout, 'receipt80'))).toContainEqual({
    type: 'qrCode',
    content: 'https://pay.test/?a=1',
  });
});

test('a name holding the cash-drawer command, quotes and HTML prints as text', () => {
  const layout = buildTestLayout({ table: buildItemTable('A\x1bp\x00"<b>\x1dV') });
  expect(readReceiptLines(encodeEscPosText(layout, 'receipt58'))).toContain('A p "<b> V');
});

test('any ASCII text stays within the paper and gives one cut', () => {
  const text = fc.string({ unit: 'binary-ascii', maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(text, text, (label, value) => {
      const layout = buildTestLayout(
        { details: [{ label, value }], table: buildItemTable(label), note: value },
        { name: value },
      );
      const items = parseEscPos(encodeEscPosText(layout, 'receipt58'));
      expect(items.filter(item => item.type === 'line' && item.text.length > 32)).toEqual([]);
      expect(items.filter(item => item.type === 'cut')).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test.each(['Phở bò', 'أرز بسمتي', '六角螺栓', '€5'])('%s cannot be sent as text', name => {
  expect(canEncodeAsText(buildTestLayout({ table: buildItemTable(name) }))).toBe(false);
});

test('a QR code with an accent cannot be sent as text', () => {
  expect(
    canEncodeAsText(buildTestLayout({}, { isQrCodePrinted: true, qrCodeContent: 'Café' })),
  ).toBe(false);
});

test('a raster receipt reads back dot for dot, in bands', () => {
  const strip = createBitmap(384, 200, (x, y) => (x + y) % 3 === 0);
  const bands = parseEscPos(encodeEscPosRaster([strip], 'receipt58')).flatMap(item =>
    item.type === 'bitmap' ? [item.bitmap] : [],
  );
  expect(bands.map(band => band.height)).toEqual([128, 72]);
  expect(bands.flatMap(band => [...band.data])).toEqual([...strip.data]);
});
