import { buildTestLayout } from '../../dev/testing/printFactories';
import { getFileBaseName } from './printLayout';

test('the address is omitted when its toggle is off', () => {
  expect(buildTestLayout({}, { isAddressPrinted: false }).shopAddress).toBe('');
});

test('the note is omitted when its toggle is off', () => {
  expect(buildTestLayout({ note: 'Call first' }, { isNotePrinted: false }).note).toBe('');
});

test.each([
  [{ isQrCodePrinted: false, qrCodeContent: 'https://pay.test' }, ''],
  [{ isQrCodePrinted: true, qrCodeContent: 'https://pay.test' }, 'https://pay.test'],
  [{ isQrCodePrinted: true, qrCodeContent: null }, 'SO-20250314-001'],
])('settings %j give the QR content %p', (settings, expected) => {
  expect(buildTestLayout({}, settings).qrCodeContent).toBe(expected);
});

test('control characters become a space', () => {
  expect(buildTestLayout({ note: 'a\r\n\x00\x1b\x9bb' }).note).toBe('a b');
});

test('getFileBaseName keeps letters of any script and no separator', () => {
  expect(getFileBaseName(buildTestLayout({ title: 'Statement', reference: '../Café 王' }))).toBe(
    'Statement-Café-王',
  );
});
