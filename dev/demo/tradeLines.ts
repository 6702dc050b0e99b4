import { listDistinct } from '../../src/domain/collections';
import type { Prices, Product } from '../../src/domain/masterRecords';
import { calculateTotals, NO_DISCOUNT, type Discount } from '../../src/domain/totals';
import { QUANTITY_SCALE, type Money, type Quantity } from '../../src/domain/units';
import { getStockQuantity } from '../../src/services/balances';
import type { TradeLineInput } from '../../src/services/documents/documentInput';
import { RESERVED_QUANTITY, type DemoShop } from './demoShop';

export function buildLine(
  product: Product,
  quantity: Quantity,
  priceField: keyof Prices,
): TradeLineInput {
  const { id: productId, name, unit } = product;
  return { productId, name, unit, quantity, unitPrice: product[priceField] ?? 0 };
}

/** The demo's prices include any tax, so the rate does not change the total. */
export function getTotal(
  lines: readonly TradeLineInput[],
  discount: Discount = NO_DISCOUNT,
): Money {
  const pricedLines = lines.map(line => ({ ...line, taxRate: 0 }));
  return calculateTotals(pricedLines, discount, true).total;
}

const BASKETS = {
  retailPrice: { maximumLineCount: 6, maximumUnitCount: 3 },
  wholesalePrice: { maximumLineCount: 11, maximumUnitCount: 12 },
};

/** Picks at least one line, from what is in stock. */
export async function pickLines(
  shop: DemoShop,
  priceField: keyof typeof BASKETS,
): Promise<TradeLineInput[]> {
  const { ledger, random, products } = shop;
  const { maximumLineCount, maximumUnitCount } = BASKETS[priceField];
  const pickedProducts = Array.from({ length: random.getInteger(2, maximumLineCount) }, () =>
    random.hasChance(0.5) ? random.pickSkewedItem(products) : random.pickItem(products),
  );

  const lines: TradeLineInput[] = [];
  for (const product of listDistinct(pickedProducts)) {
    const isWeighed = product.unit === 'kg' && priceField === 'retailPrice';
    const quantity = isWeighed
      ? random.getInteger(2, 8) * 250
      : random.getInteger(1, maximumUnitCount) * QUANTITY_SCALE;
    const availableQuantity = (await getStockQuantity(ledger, product.id)) - RESERVED_QUANTITY;
    if (quantity <= availableQuantity) lines.push(buildLine(product, quantity, priceField));
  }
  return lines.length > 0 ? lines : pickLines(shop, priceField);
}
