import { incrementRows, insertRows, replaceRows } from '../../database/bulkWrite';
import { toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import type { ProjectionTables } from '../../database/projectionTables';
import { listDistinct } from '../../domain/collections';
import { getPartyBalanceChange } from '../../domain/documentEffects';
import type { LedgerDocument } from '../../domain/documents';
import { mapWithSign, type DocumentChanges } from './documentChanges';
import { updateOpenItems } from './openItems';

function getPartyEntries(document: LedgerDocument): ProjectionTables['partyEntries'][] {
  const { id: documentId, partyId, businessDate, ledgerTime, referenceDocumentId } = document;
  if (partyId === null || document.type === 'order') return [];
  const amount = getPartyBalanceChange(document);
  return [{ partyId, businessDate, ledgerTime, documentId, amount, referenceDocumentId }];
}

/** Recomputes the balance and open items of each party from its record and its entry total. */
export async function updatePartyBalances(
  database: Database,
  partyIds: readonly string[],
): Promise<void> {
  if (partyIds.length === 0) return;
  const emptyRows = partyIds.map(partyId => ({ partyId, entryTotal: 0, balance: 0 }));
  await incrementRows(database, 'partyBalances', ['partyId'], emptyRows);

  const rows = await database
    .selectFrom('partyBalances')
    .leftJoin('parties', 'parties.id', 'partyId')
    .select(['partyId', 'entryTotal', 'parties.kind', 'openingBalance', 'openingDate', 'isDeleted'])
    .where('partyId', 'in', toSqlList(partyIds))
    .execute();
  const parties = rows.map(row => ({
    ...row,
    balance: row.entryTotal + (row.isDeleted ? 0 : (row.openingBalance ?? 0)),
  }));
  await replaceRows(
    database,
    'partyBalances',
    parties.map(({ partyId, kind, entryTotal, balance }) => ({
      partyId,
      kind,
      entryTotal,
      balance,
    })),
  );
  await updateOpenItems(database, parties);
}

export async function updatePartyLedger(
  database: Database,
  changes: DocumentChanges,
): Promise<void> {
  const added = changes.added.flatMap(getPartyEntries);
  const removed = changes.removed.flatMap(getPartyEntries);
  if (removed.length > 0) {
    await database
      .deleteFrom('partyEntries')
      .where('documentId', 'in', toSqlList(removed.map(entry => entry.documentId)))
      .execute();
  }
  await insertRows(database, 'partyEntries', added);

  const increments = mapWithSign({ added, removed }, ({ partyId, amount }, sign) =>
    amount === 0 ? [] : [{ partyId, entryTotal: sign * amount, balance: 0 }],
  );
  await incrementRows(database, 'partyBalances', ['partyId'], increments);
  await updatePartyBalances(database, listDistinct(increments.map(row => row.partyId)));
}
