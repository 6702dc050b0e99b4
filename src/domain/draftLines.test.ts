import {
  addLine,
  createFreeTextLine,
  createProductLine,
  insertLine,
  repriceLines,
  setLinePrice,
} from './draftLines';
import type { PriceableProduct, PricingContext } from './draftLines';
import { MAX_LINE_COUNT, MAX_QUANTITY } from './limits';
import { WHOLESALE_LEVEL_ID, type Pack } from './masterRecords';
import { buildProduct } from './recordDefaults';

const RETAIL: PricingContext = {
  side: 'sale',
  priceLevelId: null,
  settings: { isTaxEnabled: false, defaultTaxRate: 0 },
};
const WHOLESALE: PricingContext = { ...RETAIL, priceLevelId: WHOLESALE_LEVEL_ID };

const CARTON: Pack = {
  id: 'carton',
  productId: 'tea',
  name: 'carton',
  factor: 12_000,
  barcode: null,
  retailPrice: null,
  wholesalePrice: null,
  purchasePrice: 3100,
  isDeleted: false,
};
const TEA: PriceableProduct = {
  ...buildProduct({ id: 'tea', name: 'Tea', retailPrice: 1000, wholesalePrice: 800 }),
  packs: [CARTON],
  levelPrices: { vip: 750 },
};

describe('createProductLine', () => {
  test("takes the price of the customer's level", () => {
    expect(createProductLine(TEA, null, { ...RETAIL, priceLevelId: 'vip' }).unitPrice).toBe(750);
  });

  test("takes a pack's unit, factor and own purchase price", () => {
    expect(createProductLine(TEA, CARTON, { ...RETAIL, side: 'purchase' })).toMatchObject({
      unit: 'carton',
      packFactor: 12_000,
      unitPrice: 3100,
    });
  });

  test('marks a blank price as missing', () => {
    expect(createProductLine(TEA, null, { ...RETAIL, side: 'purchase' }).priceSource).toBe(
      'missing',
    );
  });
});

describe('addLine', () => {
  test('a repeat raises the quantity and keeps an overridden price', () => {
    const line = setLinePrice(createProductLine(TEA, null, RETAIL), 900, 1000);

    expect(addLine([line], createProductLine(TEA, null, RETAIL))).toMatchObject([
      { quantity: 2000, unitPrice: 900 },
    ]);
  });

  test('a pack gets a line of its own', () => {
    expect(
      addLine([createProductLine(TEA, null, RETAIL)], createProductLine(TEA, CARTON, RETAIL)),
    ).toHaveLength(2);
  });

  test('free-text lines that differ only in case and spacing merge', () => {
    const createLine = (name: string) =>
      createFreeTextLine({ name, unitPrice: 1500 }, RETAIL.settings);

    expect(addLine([createLine('Hex bolt M8')], createLine('hex bolt  m8'))).toMatchObject([
      { name: 'Hex bolt M8', quantity: 2000 },
    ]);
  });

  test('a typed price that differs keeps the lines apart', () => {
    const createLine = (unitPrice: number) =>
      createFreeTextLine({ name: 'Bolt', unitPrice }, RETAIL.settings);

    expect(addLine([createLine(1500)], createLine(1400))).toHaveLength(2);
  });

  test('refuses a line past the limit', () => {
    const lines = Array.from({ length: MAX_LINE_COUNT }, (_, index) =>
      createFreeTextLine({ name: `Item ${index}` }, RETAIL.settings),
    );

    expect(() => addLine(lines, createProductLine(TEA, null, RETAIL))).toThrow(
      'ledger.tooManyLines',
    );
  });

  test('refuses a quantity past the limit', () => {
    const line = createProductLine(TEA, null, RETAIL, MAX_QUANTITY);

    expect(() => addLine([line], createProductLine(TEA, null, RETAIL))).toThrow(
      'ledger.quantityTooLarge',
    );
  });
});

test('insertLine does not duplicate a line that is already there', () => {
  const line = createProductLine(TEA, null, RETAIL);

  expect(insertLine([line], line, 0)).toEqual([line]);
});

describe('repriceLines', () => {
  test('reprices units and packs', () => {
    const lines = [createProductLine(TEA, null, RETAIL), createProductLine(TEA, CARTON, RETAIL)];

    expect(repriceLines(lines, [TEA], WHOLESALE)).toMatchObject([
      { unitPrice: 800 },
      { unitPrice: 9600 },
    ]);
  });

  test('leaves an overridden price', () => {
    const line = setLinePrice(createProductLine(TEA, null, RETAIL), 900, 1000);

    expect(repriceLines([line], [TEA], WHOLESALE)).toMatchObject([{ unitPrice: 900 }]);
  });

  test('reprices a line whose list price was typed back in', () => {
    const overridden = setLinePrice(createProductLine(TEA, null, RETAIL), 900, 1000);

    expect(repriceLines([setLinePrice(overridden, 1000, 1000)], [TEA], WHOLESALE)).toMatchObject([
      { unitPrice: 800 },
    ]);
  });

  test("does not give a deleted pack's line the price of one unit", () => {
    const line = createProductLine(TEA, CARTON, RETAIL);

    expect(repriceLines([line], [{ ...TEA, packs: [] }], WHOLESALE)).toMatchObject([
      { unitPrice: 12_000 },
    ]);
  });
});
