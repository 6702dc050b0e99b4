import { MAX_BARCODE_LENGTH, MAX_NAME_LENGTH, MAX_QUANTITY, MAX_UNIT_LENGTH } from '../limits';
import { cleanName } from '../text';
import type { Money, Quantity, Rate } from '../units';
import { normalizeHeader } from './headerIndex';
import {
  createRowReader,
  findFilledColumn,
  getFirstText,
  type MappedTable,
  type RowReader,
  type RowReading,
} from './rowReader';
import type { SheetRow } from './sheet';
import { findSkipCode, skipRow } from './skippedRows';
import { parseFlag, shortenText } from './textCells';
import { resolveUnit } from './unitAliases';
import { buildVariantName, type VariantInfo } from './variants';

/** A field is undefined when its column is absent or its cell is blank or bad. */
export interface ProductValues {
  name: string;
  id?: string;
  barcode?: string;
  sku?: string;
  category?: string;
  unit?: string;
  retailPrice?: Money;
  wholesalePrice?: Money;
  purchasePrice?: Money;
  openingUnitCost?: Money;
  stock?: Quantity;
  safeMin?: Quantity;
  safeMax?: Quantity;
  taxRate?: Rate;
  isArchived?: boolean;
  isPublishedOnline?: boolean;
  levelPrices: { levelName: string; price: Money }[];
}

/** These columns hold lists of paths, such as `Clothing > Hoodies, Sale`. */
const CATEGORY_PATH_HEADERS = ['categories', 'categorias', 'product category'];

function hasProductCells({ mapping }: MappedTable, row: SheetRow): boolean {
  const { variant, barcode, sku, retailPrice, purchasePrice, stock } = mapping;
  return [variant, barcode, sku, retailPrice, purchasePrice, stock].some(
    columns => findFilledColumn(row, columns) !== undefined,
  );
}

function getCategory({ mapping, headers }: MappedTable, row: SheetRow): string {
  const text = getFirstText(row, mapping.category);
  if (!/[>,]/.test(text)) return text;
  const header = headers[findFilledColumn(row, mapping.category) ?? -1] ?? '';
  if (!CATEGORY_PATH_HEADERS.includes(normalizeHeader(header))) return text;
  const [firstPath = ''] = mapping.handle ? [text] : text.replace(/\\,/g, '').split(', ');
  return cleanName(firstPath.slice(firstPath.lastIndexOf('>') + 1));
}

function getUnit({ mapping }: MappedTable, row: SheetRow, parent: SheetRow): string {
  const unit = getFirstText(row, mapping.unit);
  // Tillbook's own export holds units exactly as they were typed.
  if (unit !== '') return mapping.id ? unit : resolveUnit(unit);
  return mapping.isSoldByWeight && parseFlag(getFirstText(parent, mapping.isSoldByWeight))
    ? 'kg'
    : '';
}

function readStock(reader: RowReader, columns: number[] = []): Quantity | undefined {
  const quantities = columns.flatMap(columnIndex => reader.readNumber('stock', columnIndex) ?? []);
  if (quantities.length === 0) return undefined;
  const total = quantities.reduce((sum, quantity) => sum + quantity);
  if (Math.abs(total) <= MAX_QUANTITY) return total;
  reader.report('numberTooLarge', 'stock');
  return undefined;
}

function readLevelPrices({ mapping, headers }: MappedTable, reader: RowReader) {
  return (mapping.levelPrice ?? []).flatMap(columnIndex => {
    const price = reader.readNumber('levelPrice', columnIndex);
    if (price === undefined) return [];
    const levelName = cleanName((headers[columnIndex] ?? '').replace(/^[^:：]*[:：](?=\s*\S)/, ''));
    return { levelName: shortenText(levelName, MAX_NAME_LENGTH), price };
  });
}

export function readProductRow(
  table: MappedTable,
  row: SheetRow,
  { parent, variant, isGroup }: VariantInfo,
): RowReading<ProductValues> {
  const { mapping } = table;
  const parentName = getFirstText(row, mapping.name) || getFirstText(parent, mapping.name);
  const skipCode = isGroup ? 'parentRow' : findSkipCode(table, row);
  if (skipCode) return skipRow(row, skipCode, parentName);
  // Shopify has a row for each further picture, and Loyverse one for each component.
  const isContinuation = parent !== row || (parentName === '' && mapping.handle !== undefined);
  if (isContinuation && !hasProductCells(table, row)) return skipRow(row, 'detailRow', parentName);
  if (parentName === '') return skipRow(row, 'missingName', '');

  const { name, isShortened } = buildVariantName(parentName, variant);
  const reader = createRowReader(table, row, name);
  if (isShortened) {
    const column = table.headers[mapping.name?.[0] ?? -1];
    reader.problems.push({ rowNumber: row.rowNumber, code: 'shortened', name, column });
  }
  const category = getCategory(table, row) || getCategory(table, parent);
  const values: ProductValues = {
    name,
    id: getFirstText(row, mapping.id) || undefined,
    // A program that read the column as numbers has appended `.0`.
    barcode: reader.readCode('barcode', MAX_BARCODE_LENGTH)?.replace(/^(\d{8,})[.,]0+$/, '$1'),
    sku: reader.readCode('sku', MAX_BARCODE_LENGTH),
    category: reader.shorten(category, 'category', MAX_NAME_LENGTH),
    unit: reader.shorten(getUnit(table, row, parent), 'unit', MAX_UNIT_LENGTH),
    retailPrice: reader.readNumber('retailPrice'),
    wholesalePrice: reader.readNumber('wholesalePrice'),
    purchasePrice: reader.readNumber('purchasePrice'),
    openingUnitCost: reader.readNumber('openingUnitCost'),
    stock: readStock(reader, mapping.stock),
    safeMin: reader.readNumber('safeMin'),
    safeMax: reader.readNumber('safeMax'),
    taxRate: reader.readNumber('taxRate'),
    isArchived: reader.readFlag('isArchived'),
    isPublishedOnline: reader.readFlag('isPublishedOnline'),
    levelPrices: readLevelPrices(table, reader),
  };
  // Other systems have one cost, which values the stock on hand. Their 0 means unknown.
  if (!mapping.openingUnitCost && values.stock) {
    values.openingUnitCost = values.purchasePrice || undefined;
  }
  return { rowNumber: row.rowNumber, values, problems: reader.problems };
}
