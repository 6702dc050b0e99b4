export type ImportKind = 'products' | 'customers' | 'suppliers';

const PRODUCT_FIELDS = [
  'name',
  'variant',
  'barcode',
  'sku',
  'category',
  'unit',
  'retailPrice',
  'wholesalePrice',
  'purchasePrice',
  'stock',
  'openingUnitCost',
  'safeMin',
  'safeMax',
  'taxRate',
  'isArchived',
  'isPublishedOnline',
] as const;

const PARTY_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'company',
  'phone',
  'address',
  'balance',
  'receivable',
  'payable',
  'openingDate',
  'isArchived',
] as const;

/** The fields whose column the user can choose. */
export const SELECTABLE_FIELDS = {
  products: PRODUCT_FIELDS,
  customers: [...PARTY_FIELDS, 'creditLimit', 'priceLevel'],
  suppliers: PARTY_FIELDS,
} as const;

export type SelectableField = (typeof SELECTABLE_FIELDS)[ImportKind][number];

/** Fields that only a particular export format has. */
type FormatField =
  | 'id'
  | 'levelPrice'
  | 'handle'
  | 'isSoldByWeight'
  | 'rowType'
  | 'sourceId'
  | 'parentReference'
  | 'homeAddress';

export type ImportField = SelectableField | FormatField;

/**
 * The column indexes of each field. Of several columns, stock takes the sum; a variant, first name
 * or address joins them; and any other field takes the first that is not blank.
 */
export type ColumnMapping = Partial<Record<ImportField, number[]>>;

export function hasNameColumn({ name, firstName, lastName, company }: ColumnMapping): boolean {
  return [name, firstName, lastName, company].some(columns => columns !== undefined);
}

/** Gives `field` one column, or none. A column feeds one field, so any other field loses it. */
export function assignColumn(
  mapping: ColumnMapping,
  field: SelectableField,
  columnIndex: number | null,
): ColumnMapping {
  const otherFields = Object.entries(mapping)
    .map(([name, columns]) => [name, columns.filter(index => index !== columnIndex)] as const)
    .filter(([name, columns]) => name !== field && columns.length > 0);
  return {
    ...Object.fromEntries(otherFields),
    ...(columnIndex !== null && { [field]: [columnIndex] }),
  };
}
