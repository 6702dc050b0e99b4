import {
  ADDRESS_PART_ALIASES,
  CUSTOMER_ALIASES,
  FORMATTED_ADDRESS_ALIASES,
  HOME_ADDRESS_PART_ALIASES,
  PARTY_ALIASES,
  PHONE_ALIASES,
  PRODUCT_ALIASES,
  WOOCOMMERCE_ALIASES,
  type HeaderAliases,
} from './headerAliases';
import { indexHeaders, type HeaderIndex } from './headerIndex';
import type { ColumnMapping, ImportKind } from './importFields';
import { matchLoyverseLayout } from './loyverseLayout';

const OPTION_PATTERN =
  /^(option ?\d value|option value \d|attribute \d+ value s|opcion \d valor|valor es del atributo \d+)$/;
const VYAPAR_HEADERS = 'current stock quantity|opening stock quantity|minimum stock quantity|hsn';
const LEVEL_PRICE_PATTERN = /^(level price|precio de nivel|等级价) ./;

function omitUnmatched(mapping: ColumnMapping): ColumnMapping {
  return Object.fromEntries(Object.entries(mapping).filter(([, columns]) => columns?.length > 0));
}

function matchAliases(index: HeaderIndex, aliasesByField: HeaderAliases): ColumnMapping {
  const entries = Object.entries(aliasesByField).map(([field, aliases]) => [
    field,
    index.findFirst(aliases),
  ]);
  return omitUnmatched(Object.fromEntries(entries));
}

/** Square's `Price Main store` has the suffix of its `Enabled Main store`. */
function findSquareStorePrices(headers: readonly string[]): number[] {
  const keys = headers.map(header => header.toLowerCase());
  return keys
    .filter(key => key.startsWith('enabled '))
    .map(key => keys.indexOf(key.replace('enabled ', 'price ')))
    .filter(index => index >= 0);
}

function matchProductColumns(headers: readonly string[]): ColumnMapping {
  const index = indexHeaders(headers);
  const mapping = matchAliases(index, PRODUCT_ALIASES);
  mapping.variant ??= index.findByPattern(OPTION_PATTERN);
  mapping.levelPrice = index.findByPattern(LEVEL_PRICE_PATTERN);

  // English headers are all known, and so survive a column that was moved or deleted.
  const isEnglish = index.findAll('option 1 value').length > 0;
  const loyverseMapping = isEnglish ? {} : matchLoyverseLayout(headers);
  if (loyverseMapping.name) return loyverseMapping;

  const fallbackPrices = [...index.findAll('default price'), ...findSquareStorePrices(headers)];
  mapping.retailPrice = [...new Set([...(mapping.retailPrice ?? []), ...fallbackPrices])];

  const wooCommerceMapping = matchAliases(index, WOOCOMMERCE_ALIASES);
  const hasAttributes = index.findAll('attribute 1 value s').length > 0;
  if (wooCommerceMapping.rowType && (wooCommerceMapping.parentReference || hasAttributes)) {
    return { ...mapping, ...wooCommerceMapping };
  }
  // Shopify's "Type" is the shop's own grouping; "Product category" is Shopify's taxonomy.
  if (mapping.handle) mapping.category = [...index.findAll('type'), ...(mapping.category ?? [])];

  const isVyapar = index.findAll(VYAPAR_HEADERS).length > 0;
  const itemCode = index.findAll('item code');
  if (isVyapar && !mapping.barcode && itemCode.length > 0) {
    return { ...mapping, barcode: itemCode, sku: index.findAll('sku') };
  }
  return mapping;
}

function matchPartyColumns(headers: readonly string[], kind: ImportKind): ColumnMapping {
  const index = indexHeaders(headers);
  const mapping = matchAliases(index, {
    ...PARTY_ALIASES,
    ...(kind === 'customers' && CUSTOMER_ALIASES),
    address: FORMATTED_ADDRESS_ALIASES,
  });
  // Beside a last name, "Name" and "Nombre" hold the first name.
  if (mapping.lastName && !mapping.firstName) {
    mapping.firstName = mapping.name;
    delete mapping.name;
  }
  mapping.firstName &&= [...mapping.firstName, ...index.findAll('middle name')];
  mapping.address ??= index.findAll(ADDRESS_PART_ALIASES);
  mapping.homeAddress = index.findAll(HOME_ADDRESS_PART_ALIASES);
  mapping.phone = index.findAll(PHONE_ALIASES);
  return mapping;
}

export function matchColumns(headers: readonly string[], kind: ImportKind): ColumnMapping {
  return omitUnmatched(
    kind === 'products' ? matchProductColumns(headers) : matchPartyColumns(headers, kind),
  );
}
