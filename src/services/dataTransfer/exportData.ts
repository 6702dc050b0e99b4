import type { ImportKind } from '../../domain/importing/importFields';
import type { Ledger } from '../ledger';
import type { ExportTarget } from './csvExport';
import { countDocuments, exportDocuments } from './exportDocuments';
import { exportParties, exportProducts } from './exportRecords';

export type ExportKind = ImportKind | 'documents';

export function exportData(ledger: Ledger, kind: ExportKind, target: ExportTarget): Promise<void> {
  if (kind === 'documents') return exportDocuments(ledger, target);
  if (kind === 'products') return exportProducts(ledger, target);
  return exportParties(ledger, kind === 'customers' ? 'customer' : 'supplier', target);
}

export async function getExportCounts(ledger: Ledger): Promise<Record<ExportKind, number>> {
  const { productCount } = await ledger.database
    .selectFrom('products')
    .select(({ fn }) => fn.countAll<number>().as('productCount'))
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
  const partyCounts = await ledger.database
    .selectFrom('parties')
    .select(({ fn }) => ['kind', fn.countAll<number>().as('partyCount')])
    .where('isDeleted', '=', false)
    .groupBy('kind')
    .execute();
  return {
    products: productCount,
    customers: partyCounts.find(({ kind }) => kind === 'customer')?.partyCount ?? 0,
    suppliers: partyCounts.find(({ kind }) => kind === 'supplier')?.partyCount ?? 0,
    documents: await countDocuments(ledger),
  };
}
