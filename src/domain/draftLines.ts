import { indexBy } from './collections';
import { DomainError } from './errors';
import { createId } from './ids';
import { MAX_LINE_COUNT, MAX_QUANTITY } from './limits';
import type { Pack, Product, ShopSettings } from './masterRecords';
import { getPackPrices, resolvePackSalePrice, resolveSalePrice, resolveTaxRate } from './pricing';
import { DEFAULT_UNIT } from './recordDefaults';
import { normalizeText } from './text';
import { QUANTITY_SCALE, type Money, type Quantity, type Rate } from './units';

/** A line of a draft or of the checkout cart. It is accepted as a `TradeLineInput`. */
export interface DraftLine {
  id: string;
  /** Null for a free-text line, which creates its product when the document is posted. */
  productId: string | null;
  packId: string | null;
  name: string;
  imageFileName: string | null;
  unit: string;
  packFactor: Quantity;
  quantity: Quantity;
  unitPrice: Money;
  /** An `override` survives repricing. With `missing` the product has no price: `unitPrice` is 0. */
  priceSource: 'list' | 'override' | 'missing';
  taxRate: Rate;
  /** The unknown barcode that started a free-text line. Its product will get it. */
  barcode?: string;
}

export interface PriceableProduct extends Product {
  packs: readonly Pack[];
  levelPrices: Readonly<Record<string, Money>>;
}

export interface PricingContext {
  side: 'sale' | 'purchase';
  /** The customer's level; null means Retail. */
  priceLevelId: string | null;
  settings: Pick<ShopSettings, 'isTaxEnabled' | 'defaultTaxRate'>;
}

export function getListPrice(
  product: PriceableProduct,
  pack: Pack | null,
  { side, priceLevelId }: PricingContext,
): Money | null {
  if (side === 'purchase') return (pack ? getPackPrices(product, pack) : product).purchasePrice;
  const levelPrice = priceLevelId === null ? null : (product.levelPrices[priceLevelId] ?? null);
  return pack
    ? resolvePackSalePrice(product, pack, priceLevelId, levelPrice)
    : resolveSalePrice(product, priceLevelId, levelPrice);
}

function toLinePrice(listPrice: Money | null): Pick<DraftLine, 'unitPrice' | 'priceSource'> {
  return { unitPrice: listPrice ?? 0, priceSource: listPrice === null ? 'missing' : 'list' };
}

export function createProductLine(
  product: PriceableProduct,
  pack: Pack | null,
  context: PricingContext,
  quantity: Quantity = QUANTITY_SCALE,
): DraftLine {
  return {
    id: createId(),
    productId: product.id,
    packId: pack?.id ?? null,
    name: product.name,
    imageFileName: product.imageFileName,
    unit: pack?.name ?? product.unit,
    packFactor: pack?.factor ?? QUANTITY_SCALE,
    quantity,
    ...toLinePrice(getListPrice(product, pack, context)),
    taxRate: resolveTaxRate(context.settings, product.taxRate),
  };
}

export function createFreeTextLine(
  fields: Pick<DraftLine, 'name'> & Partial<DraftLine>,
  settings: PricingContext['settings'],
): DraftLine {
  return {
    id: createId(),
    productId: null,
    packId: null,
    imageFileName: null,
    unit: DEFAULT_UNIT,
    packFactor: QUANTITY_SCALE,
    quantity: QUANTITY_SCALE,
    unitPrice: 0,
    priceSource: fields.unitPrice === undefined ? 'missing' : 'override',
    taxRate: resolveTaxRate(settings, null),
    ...fields,
  };
}

export function isSameUnit(typedUnit: string, productUnit: string): boolean {
  return normalizeText(typedUnit) === normalizeText(productUnit);
}

/** A price that differs from both the line's former price and `listPrice` is an override. */
export function setLinePrice(
  line: DraftLine,
  unitPrice: Money,
  listPrice: Money | null,
): DraftLine {
  if (unitPrice === line.unitPrice && line.priceSource !== 'missing') return line;
  return { ...line, unitPrice, priceSource: unitPrice === listPrice ? 'list' : 'override' };
}

/** A repeat at the list price joins the line whatever its price, so a haggled price is kept. */
function isRepeatOf(line: DraftLine, added: DraftLine): boolean {
  if (line.productId !== added.productId) return false;
  if (line.packFactor !== added.packFactor || line.unit !== added.unit) return false;
  if (added.priceSource === 'override' && added.unitPrice !== line.unitPrice) return false;
  return added.productId !== null || normalizeText(line.name) === normalizeText(added.name);
}

/** Returns the line that `addLine` would merge `added` into. */
export function findRepeatedLine<Line extends DraftLine>(
  lines: readonly Line[],
  added: DraftLine,
): Line | undefined {
  return lines.find(line => isRepeatOf(line, added));
}

/** Appends `added`, or raises the quantity of the line that it repeats. Throws past a limit. */
export function addLine(lines: readonly DraftLine[], added: DraftLine): DraftLine[] {
  const repeated = findRepeatedLine(lines, added);
  if (!repeated) return insertLine(lines, added, lines.length);

  const quantity = repeated.quantity + added.quantity;
  if (quantity > MAX_QUANTITY) {
    throw new DomainError('ledger.quantityTooLarge', { name: added.name, quantity: MAX_QUANTITY });
  }
  return replaceLine(lines, { ...repeated, quantity });
}

/** Inserts without merging, as Undo needs. Throws past `MAX_LINE_COUNT`. */
export function insertLine(
  lines: readonly DraftLine[],
  inserted: DraftLine,
  index: number,
): DraftLine[] {
  if (lines.length >= MAX_LINE_COUNT) {
    throw new DomainError('ledger.tooManyLines', { limit: MAX_LINE_COUNT });
  }
  const otherLines = removeLine(lines, inserted.id);
  return [...otherLines.slice(0, index), inserted, ...otherLines.slice(index)];
}

export function replaceLine(lines: readonly DraftLine[], changed: DraftLine): DraftLine[] {
  return lines.map(line => (line.id === changed.id ? changed : line));
}

export function removeLine(lines: readonly DraftLine[], lineId: string): DraftLine[] {
  return lines.filter(line => line.id !== lineId);
}

/** Gives each line that is not overridden its list price in `context`. */
export function repriceLines(
  lines: readonly DraftLine[],
  products: readonly PriceableProduct[],
  context: PricingContext,
): DraftLine[] {
  const productsById = indexBy(products, product => product.id);
  return lines.map(line => {
    const product = productsById.get(line.productId ?? '');
    if (!product || line.priceSource === 'override') return line;
    const pack = product.packs.find(({ id }) => id === line.packId) ?? null;
    // A pack that has been deleted has no list price.
    if (line.packId !== null && pack === null) return line;
    return { ...line, ...toLinePrice(getListPrice(product, pack, context)) };
  });
}
