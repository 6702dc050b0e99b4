import { RETAIL_LEVEL_ID, WHOLESALE_LEVEL_ID } from './masterRecords';
import { resolvePackSalePrice, resolveSalePrice, resolveTaxRate } from './pricing';

const product = { retailPrice: 1000, wholesalePrice: 800, purchasePrice: null };
const carton = { factor: 12_000, retailPrice: null, wholesalePrice: null, purchasePrice: null };

test.each([
  ['a walk-in customer', null, null, 1000],
  ['a Retail customer', RETAIL_LEVEL_ID, null, 1000],
  ['a Wholesale customer', WHOLESALE_LEVEL_ID, null, 800],
  ['a level without its own price', 'vip', null, 800],
  ['a level with its own price', 'vip', 750, 750],
  ['a level whose own price is zero', 'vip', 0, 0],
])('resolveSalePrice prices %s', (_, priceLevelId, levelPrice, expected) => {
  expect(resolveSalePrice(product, priceLevelId, levelPrice)).toBe(expected);
});

test('a Wholesale customer pays retail when the wholesale price is blank', () => {
  const quickProduct = { retailPrice: 1500, wholesalePrice: null, purchasePrice: null };

  expect(resolveSalePrice(quickProduct, WHOLESALE_LEVEL_ID, null)).toBe(1500);
});

test('a pack without a price costs its factor times the base price', () => {
  expect(resolvePackSalePrice(product, carton, null, null)).toBe(12_000);
});

test('a pack with a price costs that price', () => {
  expect(resolvePackSalePrice(product, { ...carton, retailPrice: 11_000 }, null, null)).toBe(
    11_000,
  );
});

test("a Wholesale customer never pays more than the pack's own retail price", () => {
  const cheapCarton = { ...carton, retailPrice: 9000 };

  expect(resolvePackSalePrice(product, cheapCarton, WHOLESALE_LEVEL_ID, null)).toBe(9000);
});

test('resolveTaxRate is zero while tax is off', () => {
  expect(resolveTaxRate({ isTaxEnabled: false, defaultTaxRate: 2000 }, 500)).toBe(0);
});
