import { parseTspl } from '../../dev/fakes/printouts/parseTspl';
import { createBitmap } from './bitmap';
import { canEncodeLabelAsText, encodeTspl, type DrawnLabel } from './encodeTspl';

function buildLabel(fields: Partial<DrawnLabel> = {}): DrawnLabel {
  return { name: 'Olive oil', price: '$8.90', barcode: '6901234567890', copyCount: 1, ...fields };
}

function getItems(fields: Partial<DrawnLabel>) {
  return parseTspl(encodeTspl([buildLabel(fields)], '40x30')).flatMap(label => label.items);
}

test('a label has its name, its price and the barcode with its own check digit', () => {
  expect(getItems({})).toMatchObject([
    { text: 'Olive oil' },
    { text: '$8.90' },
    { type: 'barcode', content: '6901234567890' },
  ]);
});

test('each label of a delivery has its size and number of copies', () => {
  const labels = parseTspl(
    encodeTspl([buildLabel({ copyCount: 12 }), buildLabel({ copyCount: 3 })], '60x40'),
  );
  expect(labels).toMatchObject([
    { width: 60, height: 40, copyCount: 12 },
    { width: 60, height: 40, copyCount: 3 },
  ]);
});

test('a long name wraps between words', () => {
  expect(
    getItems({ name: 'Extra virgin olive oil from Crete 500 ml', price: '', barcode: null }),
  ).toMatchObject([{ text: 'Extra virgin olive oil' }, { text: 'from Crete 500 ml' }]);
});

test.each(['3" nail', 'a\\b', 'x\r\nPRINT 9', '六角螺栓', 'W'.repeat(60)])(
  'the name %p must be drawn',
  name => {
    expect(canEncodeLabelAsText(buildLabel({ name }), '40x30')).toBe(false);
  },
);

test('a drawn name reads back dot for dot', () => {
  const textImage = createBitmap(288, 96, (x, y) => x < y);
  expect(getItems({ name: '六角螺栓', textImage })[0]).toEqual({
    type: 'bitmap',
    x: 16,
    y: 16,
    bitmap: textImage,
  });
});

test.each(['1"\r\nPRINT 9', 'A'.repeat(64)])('the barcode %p becomes a QR code', barcode => {
  expect(getItems({ barcode }).map(item => item.type)).toEqual(['text', 'text', 'bitmap']);
});
