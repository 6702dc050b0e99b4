import { PROJECTION_TABLE_NAMES } from '../../database/projectionTables';
import { splitIntoChunks } from '../../domain/collections';
import { getDocuments } from '../documents/getDocuments';
import { runInTransaction, type Ledger } from '../ledger';
import { updateDocumentProjections } from './updateDocumentProjections';
import { updateRecordProjections } from './updateRecordProjections';

const BATCH_SIZE = 1000;

function splitIds(rows: readonly { id: string }[]): string[][] {
  const ids = rows.map(row => row.id);
  return splitIntoChunks(ids, BATCH_SIZE);
}

/** Recomputes every projection from the master data, documents and events. */
export function rebuildProjections(ledger: Ledger): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const { database } = transaction;
    for (const table of PROJECTION_TABLE_NAMES) await database.deleteFrom(table).execute();

    for (const table of ['products', 'parties'] as const) {
      const records = await database.selectFrom(table).select('id').execute();
      for (const ids of splitIds(records)) await updateRecordProjections(transaction, table, ids);
    }

    const rows = await database
      .selectFrom('documents')
      .select('id')
      .orderBy('ledgerTime')
      .execute();
    for (const ids of splitIds(rows)) {
      const inserted = await getDocuments(transaction, ids);
      await updateDocumentProjections(transaction, { inserted });
    }
  });
}
