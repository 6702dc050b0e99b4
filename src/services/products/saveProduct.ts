import { indexBy } from '../../domain/collections';
import { DomainError } from '../../domain/errors';
import type { Prices } from '../../domain/masterRecords';
import { pickChangedFields } from '../../domain/pickChangedFields';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { saveRecords, updateRecord } from '../records/saveRecords';
import { getProduct } from './getProducts';
import { setLevelPrice } from './priceLevels';
import type { ProductDraft } from './productDraft';
import type { SellableProduct } from './productQueries';
import { checkBarcodes, hasDocuments } from './productRules';

export interface SaveProductInput {
  /** Validated by the product form's schema. */
  draft: ProductDraft;
  /** What the form opened with; null for a new product. */
  original: ProductDraft | null;
}

function requirePricePermission(ledger: Ledger, changes: Partial<Prices>): void {
  const prices = [changes.retailPrice, changes.wholesalePrice, changes.purchasePrice];
  if (prices.some(price => price !== undefined)) requirePermission(ledger, 'settings');
}

async function saveProductRecord(ledger: Ledger, { draft, original }: SaveProductInput) {
  if (!original) return saveRecords(ledger, 'products', [draft.product]);
  const { id } = draft.product;
  const changes = pickChangedFields(draft.product, original.product);
  requirePricePermission(ledger, changes);
  const isOpeningChanged = 'openingQuantity' in changes || 'openingStoreId' in changes;
  if (isOpeningChanged && (await hasDocuments(ledger, id)))
    throw new DomainError('goods.openingStockLocked');
  return updateRecord(ledger, 'products', id, changes);
}

async function savePacks(ledger: Ledger, { draft, original }: SaveProductInput) {
  const unmatchedPacks = indexBy(original?.packs ?? [], pack => pack.id);
  for (const pack of draft.packs) {
    const originalPack = unmatchedPacks.get(pack.id);
    unmatchedPacks.delete(pack.id);
    if (originalPack) {
      const changes = pickChangedFields(pack, originalPack);
      requirePricePermission(ledger, changes);
      await updateRecord(ledger, 'packs', pack.id, changes);
    } else {
      await saveRecords(ledger, 'packs', [pack]);
    }
  }
  for (const packId of unmatchedPacks.keys())
    await updateRecord(ledger, 'packs', packId, { isDeleted: true });
}

async function saveLevelPrices(ledger: Ledger, { draft, original }: SaveProductInput) {
  for (const [priceLevelId, price] of Object.entries(draft.levelPrices)) {
    if (price === (original?.levelPrices[priceLevelId] ?? null)) continue;
    await setLevelPrice(ledger, { productId: draft.product.id, priceLevelId, price });
  }
}

/** Writes only what the user changed, so that an edit synced while the form was open survives. */
export function saveProduct(ledger: Ledger, input: SaveProductInput): Promise<SellableProduct> {
  return runInTransaction(ledger, async transaction => {
    await checkBarcodes(transaction, input.draft, input.original);
    await saveProductRecord(transaction, input);
    await savePacks(transaction, input);
    await saveLevelPrices(transaction, input);
    return getProduct(transaction, input.draft.product.id);
  });
}
