import type { Money, Quantity } from '../../domain/units';
import { listValidRows } from './importPlan';
import type { ImportRows } from './readRows';

/** Sums of the file's own cells, which the user can check against the system that it came from. */
export type ImportTotals =
  | { kind: 'product'; pricedCount: number; barcodeCount: number; stock: Quantity }
  | { kind: 'customer' | 'supplier'; phoneCount: number; balance: Money };

export function getImportTotals(rows: ImportRows): ImportTotals {
  if (rows.kind === 'product') {
    const products = listValidRows(rows.readings).map(row => row.values);
    return {
      kind: rows.kind,
      pricedCount: products.filter(product => product.retailPrice !== undefined).length,
      barcodeCount: products.filter(product => product.barcode !== undefined).length,
      stock: products.reduce((sum, product) => sum + (product.stock ?? 0), 0),
    };
  }
  const parties = listValidRows(rows.readings).map(row => row.values);
  return {
    kind: rows.kind,
    phoneCount: parties.filter(party => party.phone !== undefined).length,
    balance: parties.reduce((sum, party) => sum + (party.balance ?? 0), 0),
  };
}
