import { toSqlList } from '../../database/expressions';
import { groupBy, indexBy, listDistinct } from '../../domain/collections';
import type { TradeDocumentType } from '../../domain/documents';
import { getPurchasesSign } from '../../domain/documentTypes';
import { validateTextLength } from '../../domain/documentValidation';
import { isSameUnit } from '../../domain/draftLines';
import { DomainError } from '../../domain/errors';
import { MAX_BARCODE_LENGTH, MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../domain/limits';
import type { Product } from '../../domain/masterRecords';
import { buildProduct } from '../../domain/recordDefaults';
import { cleanName, normalizeText } from '../../domain/text';
import type { Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { saveRecords } from '../records/saveRecords';
import type { TradeLineInput } from './documentInput';

/** Returns the active products with each of `names`, keyed by normalized name. */
export async function findProductsByName(
  { database }: Ledger,
  names: readonly string[],
): Promise<Map<string, Product[]>> {
  if (names.length === 0) return new Map();
  const products = await database
    .selectFrom('products')
    .selectAll()
    .where('isDeleted', '=', false)
    .where('isArchived', '=', false)
    .where('normalizedName', 'in', toSqlList(names.map(normalizeText)))
    .execute();
  return groupBy(products, product => product.normalizedName);
}

function buildLineProduct(ledger: Ledger, type: TradeDocumentType, line: TradeLineInput): Product {
  const name = cleanName(line.name);
  const unit = cleanName(line.unit);
  const barcode = line.barcode?.trim() || null;
  if (name === '' || unit === '') throw new DomainError('ledger.nameAndUnitRequired');
  validateTextLength(name, MAX_NAME_LENGTH);
  validateTextLength(unit, MAX_UNIT_LENGTH);
  validateTextLength(barcode ?? '', MAX_BARCODE_LENGTH);

  const priceField = getPurchasesSign(type) === 0 ? 'retailPrice' : 'purchasePrice';
  const openingStoreId = ledger.actor.storeId;
  return buildProduct({ name, unit, barcode, openingStoreId, [priceField]: line.unitPrice });
}

/**
 * Pairs each line with its product. A free-text line takes the product of its name, which must
 * have its unit, or creates one. A product that was deleted while it sat in a draft is restored.
 */
export async function resolveLineProducts(
  ledger: Ledger,
  type: TradeDocumentType,
  lines: readonly TradeLineInput[],
): Promise<{ line: TradeLineInput; product: Product }[]> {
  const productIds = listDistinct(lines.map(line => line.productId));
  const productsById = indexBy(await getRecords(ledger, 'products', productIds), ({ id }) => id);
  const freeTextNames = lines.filter(line => line.productId === null).map(line => line.name);
  const productsByName = await findProductsByName(ledger, freeTextNames);
  const changedProducts = new Map<string, Product>();

  function resolveFreeTextLine(line: TradeLineInput): Product {
    const normalizedName = normalizeText(line.name);
    const matches = productsByName.get(normalizedName) ?? [];
    if (matches.length > 1) throw new DomainError('ledger.ambiguousProduct', { name: line.name });

    const [match] = matches;
    const newProduct = buildLineProduct(ledger, type, line);
    if (match && !isSameUnit(line.unit, match.unit)) {
      throw new DomainError('ledger.unitMismatch', { name: match.name });
    }
    if (match && (match.barcode !== null || newProduct.barcode === null)) return match;

    // A match without a barcode takes the scanned one, so that the next scan finds it.
    const product = match ? { ...match, barcode: newProduct.barcode } : newProduct;
    productsByName.set(normalizedName, [product]);
    changedProducts.set(product.id, product);
    return product;
  }

  const resolvedLines = lines.map(line => {
    if (line.productId === null) {
      const product = resolveFreeTextLine(line);
      return { line: { ...line, unit: product.unit }, product };
    }
    const product = productsById.get(line.productId);
    if (!product) throw new DomainError('ledger.productNotFound', { name: line.name });
    if (product.isDeleted) changedProducts.set(product.id, { ...product, isDeleted: false });
    return { line, product };
  });
  if (changedProducts.size > 0)
    await saveRecords(ledger, 'products', [...changedProducts.values()]);
  return resolvedLines;
}
