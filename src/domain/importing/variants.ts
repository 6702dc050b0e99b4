import { groupBy } from '../collections';
import { MAX_NAME_LENGTH } from '../limits';
import { cleanName, countCharacters } from '../text';
import { getFirstText, listTexts, type MappedTable } from './rowReader';
import type { SheetRow } from './sheet';
import { shortenText } from './textCells';

const VARIANT_SEPARATOR = ' - ';
const MIN_PARENT_NAME_LENGTH = 20;

/** How a row relates to the other rows of its product. */
export interface VariantInfo {
  /** The row that has the product's name and category. It may be the row itself. */
  parent: SheetRow;
  /** The row's options, such as `Red / Large`, or empty. */
  variant: string;
  /** The row only groups its variants and is not sold. */
  isGroup?: boolean;
}

type VariantResolver = (row: SheetRow) => VariantInfo;

function joinOptions({ mapping }: MappedTable, row: SheetRow): string {
  const options = listTexts(row, mapping.variant).filter(text => !/^default( title)?$/i.test(text));
  return cleanName(options.join(' / '));
}

/** A variation names its parent by SKU or as `id:44`, and may come before it. */
function createWooCommerceResolver(table: MappedTable): VariantResolver {
  const { mapping, rows } = table;
  const listReferences = (row: SheetRow) =>
    [getFirstText(row, mapping.sku), `id:${getFirstText(row, mapping.sourceId)}`].filter(Boolean);
  const hasType = (row: SheetRow, type: string) =>
    getFirstText(row, mapping.rowType).toLowerCase().includes(type);
  const parents = new Map(
    rows
      .filter(row => hasType(row, 'variable'))
      .flatMap(row => listReferences(row).map(reference => [reference, row] as const)),
  );
  const usedReferences = new Set(rows.map(row => getFirstText(row, mapping.parentReference)));

  return row => {
    if (!hasType(row, 'variation')) {
      const hasVariations =
        hasType(row, 'variable') && listReferences(row).some(key => usedReferences.has(key));
      return { parent: row, variant: '', isGroup: hasVariations || hasType(row, 'grouped') };
    }
    const parent = parents.get(getFirstText(row, mapping.parentReference)) ?? row;
    // WooCommerce usually appends the options to a variation's name itself.
    const name = getFirstText(row, mapping.name);
    const hasOptionsInName = name !== '' && name !== getFirstText(parent, mapping.name);
    const isOrphan = parent === row && name.includes(VARIANT_SEPARATOR);
    return { parent, variant: hasOptionsInName || isOrphan ? '' : joinOptions(table, row) };
  };
}

/** Loyverse and Shopify name a product on one row, and repeat its handle on the others. */
function createHandleResolver(table: MappedTable): VariantResolver {
  const { mapping, rows } = table;
  const rowsByHandle = groupBy(rows, row => getFirstText(row, mapping.handle));
  rowsByHandle.delete('');
  const parents = new Map(
    [...rowsByHandle].map(([handle, group]) => [
      handle,
      group.find(row => getFirstText(row, mapping.name) !== ''),
    ]),
  );
  return row => ({
    parent: parents.get(getFirstText(row, mapping.handle)) ?? row,
    variant: joinOptions(table, row),
  });
}

/** Square repeats the name on every row, and calls an item's only variation "Regular". */
function createFlatResolver(table: MappedTable): VariantResolver {
  const rowsByName = groupBy(table.rows, row => getFirstText(row, table.mapping.name));
  return row => {
    const variant = joinOptions(table, row);
    const isOnlyVariation = rowsByName.get(getFirstText(row, table.mapping.name))?.length === 1;
    const isDefault = isOnlyVariation && /^(regular|normal|standard)( price)?$/i.test(variant);
    return { parent: row, variant: isDefault ? '' : variant };
  };
}

export function createVariantResolver(table: MappedTable): VariantResolver {
  if (table.mapping.rowType) return createWooCommerceResolver(table);
  if (table.mapping.handle) return createHandleResolver(table);
  return table.mapping.variant ? createFlatResolver(table) : row => ({ parent: row, variant: '' });
}

/** A long name loses the end of the parent's part, since the variant is what tells products apart. */
export function buildVariantName(
  parentName: string,
  variant: string,
): { name: string; isShortened: boolean } {
  const suffix = variant === '' || variant === parentName ? '' : VARIANT_SEPARATOR + variant;
  const parentLength = Math.max(MAX_NAME_LENGTH - countCharacters(suffix), MIN_PARENT_NAME_LENGTH);
  const name = shortenText(shortenText(parentName, parentLength) + suffix, MAX_NAME_LENGTH);
  return { name, isShortened: name !== parentName + suffix };
}
