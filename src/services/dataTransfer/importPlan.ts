import type { ImportProblem } from '../../domain/importing/importProblem';
import type { RowReading } from '../../domain/importing/rowReader';
import type {
  Category,
  Party,
  PriceLevel,
  Product,
  ProductPrice,
} from '../../domain/masterRecords';

export interface ValidRow<Values> {
  rowNumber: number;
  values: Values;
}

/** The record as the import would leave it. */
export interface PlannedRow<Record> {
  rowNumber: number;
  record: Record;
  action: 'create' | 'update' | 'none';
  problems: ImportProblem[];
}

/** Everything that an import writes. Categories, levels and prices are only new or changed ones. */
export interface ImportPlan {
  products: PlannedRow<Product>[];
  parties: PlannedRow<Party>[];
  categories: Category[];
  priceLevels: PriceLevel[];
  productPrices: ProductPrice[];
}

export function listValidRows<Values>(readings: readonly RowReading<Values>[]): ValidRow<Values>[] {
  return readings.flatMap(({ rowNumber, values }) => (values ? { rowNumber, values } : []));
}

/** Returns `record` with the fields of `changes` that are defined: a blank cell erases nothing. */
export function applyChanges<Record extends object>(
  record: Record,
  changes: Partial<Record>,
): Record {
  const result = { ...record };
  for (const field in changes) result[field] = changes[field] ?? record[field];
  return result;
}

export function getAction<Record extends object>(
  record: Record,
  storedRecord: Record | undefined,
): PlannedRow<Record>['action'] {
  if (!storedRecord) return 'create';
  const fields = Object.keys(record) as (keyof Record)[];
  return fields.some(field => record[field] !== storedRecord[field]) ? 'update' : 'none';
}
