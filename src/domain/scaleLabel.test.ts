import fc from 'fast-check';
import { multiplyPrice } from './arithmetic';
import {
  buildScaleLayout,
  fitLabelAmount,
  getLabelQuantity,
  listItemCodeForms,
  parseScaleLabel,
  parseScaleLayout,
} from './scaleLabel';

describe('parseScaleLabel', () => {
  it('reads 2012345017504 as item 12345 weighing 1.750 kg', () => {
    expect(parseScaleLabel('2012345017504', 'PPIIIIIWWWWWC')).toEqual({
      itemCode: '12345',
      kind: 'weight',
      grams: 1750,
    });
  });

  it('reads a 12-digit label with a price check digit', () => {
    expect(parseScaleLabel('212345704995', 'PPIIIIICMMMMC')).toEqual({
      itemCode: '12345',
      kind: 'price',
      amount: 499,
    });
  });

  it('reads a price in whole units', () => {
    expect(parseScaleLabel('2012345017504', 'PPIIIIIUUUUUC')).toMatchObject({ amount: 175_000 });
  });

  it.each([
    ['another prefix', '6901234567890'],
    ['another length', '20123450'],
    ['a zero value', '2012345000004'],
  ])('returns null for %s', (_reason, barcode) => {
    expect(parseScaleLabel(barcode, 'PPIIIIIWWWWWC')).toBeNull();
  });
});

test('parseScaleLayout inverts buildScaleLayout', () => {
  const format = { pattern: 'PPIIIIICVVVVC', valueKind: 'price' } as const;
  expect(parseScaleLayout(buildScaleLayout(format))).toEqual(format);
});

test('listItemCodeForms removes one leading zero at a time', () => {
  expect(listItemCodeForms('00420')).toEqual(['00420', '0420', '420']);
});

test('getLabelQuantity counts grams for a product sold by the gram', () => {
  expect(getLabelQuantity(250, 'g')).toBe(250_000);
});

describe('fitLabelAmount', () => {
  it('derives the weight from the shop price', () => {
    expect(fitLabelAmount(500, 400)).toEqual({ quantity: 1250, unitPrice: 400 });
  });

  it('sells one unit of a product with no price', () => {
    expect(fitLabelAmount(500, null)).toEqual({ quantity: 1000, unitPrice: 500 });
  });

  it('always totals the amount on the label', () => {
    const amounts = fc.integer({ min: 1, max: 99_999 });
    fc.assert(
      fc.property(amounts, amounts, (amount, shopPrice) => {
        const { quantity, unitPrice } = fitLabelAmount(amount, shopPrice);
        expect(multiplyPrice(unitPrice, quantity)).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});
