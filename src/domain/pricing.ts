import { multiplyPrice } from './arithmetic';
import { RETAIL_LEVEL_ID, type Pack, type Prices, type ShopSettings } from './masterRecords';
import type { Money, Rate } from './units';

function isRetailLevel(priceLevelId: string | null): boolean {
  return priceLevelId === null || priceLevelId === RETAIL_LEVEL_ID;
}

/** `priceLevelId` is the customer's level, and `levelPrice` the product's price at that level. */
export function resolveSalePrice(
  product: Prices,
  priceLevelId: string | null,
  levelPrice: Money | null,
): Money | null {
  const wholesalePrice = isRetailLevel(priceLevelId) ? null : product.wholesalePrice;
  return levelPrice ?? wholesalePrice ?? product.retailPrice;
}

function scaleToPack(basePrice: Money | null, pack: Pack): Money | null {
  return basePrice === null ? null : multiplyPrice(basePrice, pack.factor);
}

/** Each price that the pack lacks is the base unit's price times the pack's factor. */
export function getPackPrices(product: Prices, pack: Pack): Prices {
  return {
    retailPrice: pack.retailPrice ?? scaleToPack(product.retailPrice, pack),
    wholesalePrice: pack.wholesalePrice ?? scaleToPack(product.wholesalePrice, pack),
    purchasePrice: pack.purchasePrice ?? scaleToPack(product.purchasePrice, pack),
  };
}

/** A price scaled from the base unit never exceeds the price that the pack itself is offered at. */
export function resolvePackSalePrice(
  product: Prices,
  pack: Pack,
  priceLevelId: string | null,
  levelPrice: Money | null,
): Money | null {
  const packPrices = getPackPrices(product, pack);
  const price = resolveSalePrice(packPrices, priceLevelId, scaleToPack(levelPrice, pack));
  const ownPrice = resolveSalePrice(pack, priceLevelId, null);
  return price === null || ownPrice === null ? price : Math.min(price, ownPrice);
}

/** `productTaxRate` is null for a product that follows the shop's default. */
export function resolveTaxRate(
  settings: Pick<ShopSettings, 'isTaxEnabled' | 'defaultTaxRate'>,
  productTaxRate: Rate | null,
): Rate {
  return settings.isTaxEnabled ? (productTaxRate ?? settings.defaultTaxRate) : 0;
}
