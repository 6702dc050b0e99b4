import { groupBy } from '../collections';
import { normalizeText } from '../text';

/** Loyverse's `Price [Main store]`. */
const BRACKETED_STORE_PATTERN = /\[(.*)\]$/;
/** Square's `Current Quantity Main store`. */
const SUFFIXED_STORE_PATTERN = /^(current quantity|stock alert count) ./;
/** Shopify's `Name (product.metafields.custom.name)`, which the shop defined itself. */
const CUSTOM_FIELD_PATTERN = /\.metafields\./;
/** `Stock (value)` and `Price (total)` are other figures than `Stock` and `Price`. */
const DERIVED_FIGURE_PATTERN = /[(（].*(value|total|worth|valor|importe|金额|总额|合计).*[)）]/i;
const MAX_HEADER_LENGTH = 200;

/** Drops case, accents and punctuation. `?` stays: WooCommerce's `In stock?` is not a quantity. */
export function normalizeHeader(header: string): string {
  return normalizeText(header.replace(/[*_\-.,:/()[\]#%"'：（）]/g, ' '));
}

export function getBracketedStore(header: string): string | undefined {
  return BRACKETED_STORE_PATTERN.exec(header)?.[1];
}

function describeColumn(fullHeader: string, index: number) {
  const header = fullHeader.slice(0, MAX_HEADER_LENGTH);
  const key = normalizeHeader(header);
  const squareKey = SUFFIXED_STORE_PATTERN.exec(key)?.[1];
  const baseHeader = DERIVED_FIGURE_PATTERN.test(header)
    ? header
    : header.replace(/\[.*\]$|[(（].*[)）]|[$€£¥₹]/g, '');
  return {
    index,
    key,
    /** Without a store or a remark such as `(USD)`. */
    baseKey: squareKey ?? normalizeHeader(baseHeader),
    isPerStore: squareKey !== undefined || getBracketedStore(header) !== undefined,
  };
}

export interface HeaderIndex {
  /** The columns of the first alias that occurs: one, or one per store. */
  findFirst(aliases: string): number[];
  /** The columns of every alias that occurs, in the order of `aliases`. */
  findAll(aliases: string): number[];
  /** The columns whose normalized header matches `pattern`, sorted by that header. */
  findByPattern(pattern: RegExp): number[];
}

export function indexHeaders(headers: readonly string[]): HeaderIndex {
  const columns = headers.flatMap((header, index) =>
    CUSTOM_FIELD_PATTERN.test(header) ? [] : describeColumn(header, index),
  );
  const columnsByKey = groupBy(columns, column => column.key);
  const columnsByBaseKey = groupBy(columns, column => column.baseKey);

  function findAlias(alias: string): number[] {
    const matches = columnsByKey.get(alias) ?? columnsByBaseKey.get(alias) ?? [];
    const isPerStore = matches.every(column => column.isPerStore);
    return (isPerStore ? matches : matches.slice(0, 1)).map(column => column.index);
  }
  const findEach = (aliases: string) => aliases.split(/\|\s*/).map(findAlias);

  return {
    findFirst: aliases => findEach(aliases).find(indexes => indexes.length > 0) ?? [],
    findAll: aliases => findEach(aliases).flat(),
    findByPattern: pattern =>
      columns
        .filter(({ key }) => pattern.test(key))
        .sort((first, second) => (first.key < second.key ? -1 : 1))
        .map(({ index }) => index),
  };
}
