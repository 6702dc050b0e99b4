import { getBarcodeKey } from '../../domain/barcode';
import { getProductPriceId } from '../../domain/ids';
import type { CellProblemCode, ImportProblem } from '../../domain/importing/importProblem';
import { matchRecords, type Identity } from '../../domain/importing/matchRecords';
import type { ProductValues } from '../../domain/importing/readProductRow';
import { restoreLeadingZeros } from '../../domain/importing/textCells';
import type { Product, ProductPrice } from '../../domain/masterRecords';
import { buildProduct } from '../../domain/recordDefaults';
import { normalizeText } from '../../domain/text';
import type { Ledger } from '../ledger';
import { listCategories } from '../products/categories';
import { isBuiltInLevel } from '../products/priceLevels';
import { createBarcodeClaim, type BarcodeClaim } from './barcodeOwners';
import {
  applyChanges,
  getAction,
  type ImportPlan,
  type PlannedRow,
  type ValidRow,
} from './importPlan';
import { mapInChunks } from './mapInChunks';
import { createNameRegistry, type NameRegistry } from './nameRegistry';
import {
  listSharedLevels,
  listStoredProducts,
  loadLevelPrices,
  type StoredProduct,
} from './storedRecords';

interface PlanContext {
  storeId: string;
  categories: NameRegistry;
  claimBarcode: BarcodeClaim;
}

function getIdentity(product: Product | ProductValues, category = ''): Identity {
  return {
    id: product.id ?? '',
    name: normalizeText(product.name),
    codes: [product.sku ?? '', getBarcodeKey(product.barcode ?? '')],
    detail: normalizeText(category),
  };
}

function toProduct({ quantity, isInDocuments, ...product }: StoredProduct): Product {
  return product;
}

function planRow(
  { rowNumber, values }: ValidRow<ProductValues>,
  stored: StoredProduct | undefined,
  { storeId, categories, claimBarcode }: PlanContext,
): PlannedRow<Product> {
  const { id, category, stock, levelPrices, barcode, sku, openingUnitCost, ...fields } = values;
  const problems: ImportProblem[] = [];
  const report = (code: CellProblemCode, value?: string) =>
    problems.push({ rowNumber, code, name: values.name, value });

  const previous = stored ? toProduct(stored) : buildProduct({ name: '', openingStoreId: storeId });
  const record = applyChanges(previous, {
    ...fields,
    barcode: barcode && restoreLeadingZeros(barcode, previous.barcode),
    sku: sku && restoreLeadingZeros(sku, previous.sku),
    categoryId: category && categories.resolveId(category, previous.categoryId),
    // Changing either would rewrite the stock and cost of documents already posted.
    ...(!stored?.isInDocuments && { openingQuantity: stock, openingUnitCost }),
  });

  if (stored && stored.id !== id && stored.normalizedName !== normalizeText(record.name)) {
    report('renamed', stored.name);
  }
  if (stored?.isInDocuments && stock !== undefined && stock !== stored.quantity) {
    report('stockLocked');
  }
  if (record.safeMin !== null && record.safeMax !== null && record.safeMax < record.safeMin) {
    report('invalidSafeRange');
    record.safeMin = previous.safeMin;
    record.safeMax = previous.safeMax;
  }
  const barcodeOwnerName = claimBarcode(record, stored);
  if (barcodeOwnerName !== null) {
    report('duplicateBarcode', barcodeOwnerName);
    record.barcode = previous.isArchived ? null : previous.barcode;
  }
  return { rowNumber, record, action: getAction(record, stored && previous), problems };
}

export async function planProducts(
  ledger: Ledger,
  rows: readonly ValidRow<ProductValues>[],
): Promise<ImportPlan> {
  const storedProducts = await listStoredProducts(ledger);
  const categories = createNameRegistry(await listCategories(ledger));
  const sharedLevels = await listSharedLevels(ledger);
  const levels = createNameRegistry(sharedLevels.filter(level => !isBuiltInLevel(level.id)));
  const getLevelPrice = await loadLevelPrices(ledger);
  const claimBarcode = await createBarcodeClaim(ledger, storedProducts);
  const context = { storeId: ledger.actor.storeId, categories, claimBarcode };

  const matches = matchRecords(
    await mapInChunks(rows, ({ values }) => getIdentity(values, values.category)),
    await mapInChunks(storedProducts, product =>
      getIdentity(product, categories.getName(product.categoryId)),
    ),
    true,
  );

  const productPrices = new Map<string, ProductPrice>();
  const products = await mapInChunks(rows, (row, index) => {
    const plannedRow = planRow(row, storedProducts[matches[index] ?? -1], context);
    const productId = plannedRow.record.id;
    for (const { levelName, price } of row.values.levelPrices) {
      const priceLevelId = levels.resolveId(levelName);
      if (getLevelPrice(productId, priceLevelId) === price) continue;
      const id = getProductPriceId(productId, priceLevelId);
      productPrices.set(id, { id, productId, priceLevelId, price, isDeleted: false });
      if (plannedRow.action === 'none') plannedRow.action = 'update';
    }
    return plannedRow;
  });

  return {
    products,
    parties: [],
    categories: categories.createdRecords,
    priceLevels: levels.createdRecords.map(level => ({ ...level, partyId: null })),
    productPrices: [...productPrices.values()],
  };
}
