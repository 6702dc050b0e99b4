import { groupBy } from '../collections';
import { getBracketedStore } from './headerIndex';
import type { ColumnMapping } from './importFields';

/** The digits in the six headers `Option 1 name`, `Option 1 value` … `Option 3 value`. */
const OPTION_DIGITS = '112233';

/**
 * The columns between the options and the first store number 5, or 8 with advanced inventory. A
 * default price before the cost adds one.
 */
const COLUMN_COUNTS_WITHOUT_DEFAULT_PRICE = [5, 8];

/**
 * Loyverse translates its headers into some thirty languages but keeps their order, so a file in
 * any of them is recognized by its six option columns and its `[store]` columns.
 */
export function matchLoyverseLayout(headers: readonly string[]): ColumnMapping {
  const digits = headers.map(header => /\d/.exec(header)?.[0] ?? '-').join('');
  const optionIndex = digits.indexOf(OPTION_DIGITS);
  const columnsByStore = groupBy([...headers.keys()], index =>
    getBracketedStore(headers[index] ?? ''),
  );
  columnsByStore.delete(undefined);
  if (optionIndex < 5 || optionIndex > 6 || columnsByStore.size === 0) return {};

  // Each store has: available for sale, price, in stock, low stock.
  const listStoreColumns = (offset: number) =>
    [...columnsByStore.values()].flatMap(columns => columns[offset] ?? []);
  const optionEndIndex = optionIndex + OPTION_DIGITS.length;
  const columnCount = Math.min(...listStoreColumns(0)) - optionEndIndex;
  // An unknown count leaves the usual rule: only a shop with several stores has a default price.
  const hasDefaultPrice =
    COLUMN_COUNTS_WITHOUT_DEFAULT_PRICE.includes(columnCount - 1) ||
    (!COLUMN_COUNTS_WITHOUT_DEFAULT_PRICE.includes(columnCount) && columnsByStore.size > 1);
  const costIndex = optionEndIndex + (hasDefaultPrice ? 1 : 0);
  return {
    handle: [0],
    sku: [1],
    name: [2],
    category: [3],
    isSoldByWeight: [optionIndex - 1],
    variant: [optionIndex + 1, optionIndex + 3, optionIndex + 5],
    purchasePrice: [costIndex],
    barcode: [costIndex + 1],
    retailPrice: [...listStoreColumns(1), ...(hasDefaultPrice ? [optionEndIndex] : [])],
    stock: listStoreColumns(2),
    safeMin: listStoreColumns(3),
  };
}
