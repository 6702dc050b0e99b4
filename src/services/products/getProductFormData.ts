import type { Store } from '../../domain/masterRecords';
import type { Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import { listStores } from '../shop/shopSettings';
import { getProduct } from './getProducts';
import { isBuiltInLevel, listPriceLevels, type PriceLevelSummary } from './priceLevels';
import type { ProductDraft } from './productDraft';
import { hasDocuments } from './productRules';

export interface ProductFormData {
  /** Null for a new product. */
  original: ProductDraft | null;
  hasDocuments: boolean;
  /** The levels that get a price field: the shared ones, and quotes that price this product. */
  priceLevels: PriceLevelSummary[];
  stores: Store[];
}

async function getProductDraft(ledger: Ledger, productId: string): Promise<ProductDraft> {
  const { packs, levelPrices } = await getProduct(ledger, productId);
  return { product: await getRecord(ledger, 'products', productId), packs, levelPrices };
}

export async function getProductFormData(
  ledger: Ledger,
  productId?: string,
): Promise<ProductFormData> {
  const original = productId ? await getProductDraft(ledger, productId) : null;
  const priceLevels = (await listPriceLevels(ledger)).filter(
    ({ id, partyId }) =>
      !isBuiltInLevel(id) && (partyId === null || original?.levelPrices[id] !== undefined),
  );
  return {
    original,
    hasDocuments: productId !== undefined && (await hasDocuments(ledger, productId)),
    priceLevels,
    stores: await listStores(ledger),
  };
}
