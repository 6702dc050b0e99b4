import { DomainError } from '../errors';
import { indexHeaders } from './headerIndex';
import type { ColumnMapping, ImportKind } from './importFields';
import { matchColumns } from './matchColumns';
import { getCellText, type Table } from './sheet';

/** An item code such as `1042` or `AB-17`, or a blank. */
const CODE_PATTERN = /^([A-Z]{0,4}[-_]?\d[\d\-_./]*[A-Z]?)?$/;

/** Shopify's inventory export repeats each product for every location, and has no prices. */
function isInventoryExport({ headers }: Table, mapping: ColumnMapping): boolean {
  const hasLocation = indexHeaders(headers).findAll('location').length > 0;
  return hasLocation && mapping.handle !== undefined && mapping.retailPrice === undefined;
}

/** Matches the columns by header, then checks that reading against the rows. */
export function matchTable(table: Table, kind: ImportKind): ColumnMapping {
  const { headers, rows } = table;
  const mapping = matchColumns(headers, kind);
  if (isInventoryExport(table, mapping)) throw new DomainError('dataTransfer.inventoryExport');

  // A header such as "Item" or "Customer" can stand over codes, with the names in another column.
  const [nameIndex] = mapping.name ?? [];
  if (nameIndex === undefined) return mapping;
  if (!rows.every(row => CODE_PATTERN.test(getCellText(row.cells[nameIndex])))) return mapping;
  const otherHeaders = headers.map((header, index) => (index === nameIndex ? 'Code' : header));
  const otherMapping = matchColumns(otherHeaders, kind);
  return otherMapping.name ? otherMapping : mapping;
}
