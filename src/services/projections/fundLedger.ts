import { incrementRows, insertRows } from '../../database/bulkWrite';
import type { Database } from '../../database/openDatabase';
import type { ProjectionTables } from '../../database/projectionTables';
import { getFundChanges } from '../../domain/documentEffects';
import type { LedgerDocument } from '../../domain/documents';
import { mapWithSign, type DocumentChanges } from './documentChanges';

function getFundEntries(document: LedgerDocument): ProjectionTables['fundEntries'][] {
  const { id: documentId, businessDate, ledgerTime } = document;
  return [...getFundChanges(document)].map(([fundAccountId, amount]) => ({
    fundAccountId,
    businessDate,
    ledgerTime,
    documentId,
    amount,
  }));
}

export async function updateFundLedger(
  database: Database,
  changes: DocumentChanges,
): Promise<void> {
  const added = changes.added.flatMap(getFundEntries);
  const removed = changes.removed.flatMap(getFundEntries);
  for (const entry of removed) {
    await database
      .deleteFrom('fundEntries')
      .where(expression => expression.and(entry))
      .execute();
  }
  await insertRows(database, 'fundEntries', added);

  const increments = mapWithSign({ added, removed }, ({ fundAccountId, amount }, sign) => [
    { fundAccountId, entryTotal: sign * amount },
  ]);
  await incrementRows(database, 'fundTotals', ['fundAccountId'], increments);
}
