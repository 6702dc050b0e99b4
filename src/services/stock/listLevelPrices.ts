import { RETAIL_LEVEL_ID, WHOLESALE_LEVEL_ID } from '../../domain/masterRecords';
import { resolveSalePrice } from '../../domain/pricing';
import type { Money } from '../../domain/units';
import type { Ledger } from '../ledger';
import { listProducts } from '../products/listProducts';
import { addPacksAndPrices, type SellableProduct } from '../products/productQueries';

export interface LevelPrice {
  product: SellableProduct;
  /** The price set for this level, if any. */
  ownPrice: Money | null;
  /** What the level's customers pay. */
  price: Money | null;
}

function getOwnPrice(product: SellableProduct, priceLevelId: string): Money | null {
  if (priceLevelId === RETAIL_LEVEL_ID) return product.retailPrice;
  if (priceLevelId === WHOLESALE_LEVEL_ID) return product.wholesalePrice;
  return product.levelPrices[priceLevelId] ?? null;
}

export async function listLevelPrices(
  ledger: Ledger,
  { priceLevelId, query }: { priceLevelId: string; query: string },
  offset: number,
  limit: number,
): Promise<LevelPrice[]> {
  const products = await addPacksAndPrices(
    ledger,
    await listProducts(ledger, { query }, offset, limit),
  );
  return products.map(product => {
    const ownPrice = getOwnPrice(product, priceLevelId);
    return { product, ownPrice, price: resolveSalePrice(product, priceLevelId, ownPrice) };
  });
}
