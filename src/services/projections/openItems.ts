import { sql } from 'kysely';
import { replaceRows } from '../../database/bulkWrite';
import { toSqlList } from '../../database/expressions';
import type { Database } from '../../database/openDatabase';
import type { OpenItem } from '../../database/projectionTables';
import { allocateBalance, type Charge } from '../../domain/allocation';
import { indexBy } from '../../domain/collections';
import type { BusinessDate, Money } from '../../domain/units';

interface PartyBalance {
  partyId: string;
  balance: Money;
  openingDate: BusinessDate | null;
}

const FIRST_PAGE_SIZE = 8;

async function listNewestCharges(
  database: Database,
  partyId: string,
  offset: number,
  limit: number,
): Promise<(Charge & { id: string; businessDate: BusinessDate })[]> {
  const { rows } = await sql<Charge & { id: string; businessDate: BusinessDate }>`
    SELECT documentId AS id, businessDate, amount, (
      SELECT -coalesce(sum(credit.amount), 0)
      FROM partyEntries AS credit INDEXED BY partyEntriesByReference
      WHERE credit.referenceDocumentId = charge.documentId
        AND credit.partyId = charge.partyId AND credit.amount < 0
    ) AS namedCredit
    FROM partyEntries AS charge
    WHERE partyId = ${partyId} AND amount > 0
    ORDER BY businessDate DESC, ledgerTime DESC, documentId DESC
    LIMIT ${limit} OFFSET ${offset}
  `.execute(database);
  return rows;
}

/** Reads charges in growing pages until they cover the balance. The rest is the opening balance. */
async function findOpenItems(database: Database, party: PartyBalance): Promise<OpenItem[]> {
  const { partyId, openingDate } = party;
  const openItems: OpenItem[] = [];
  let remainder = party.balance;
  let offset = 0;

  while (remainder > 0) {
    const limit = Math.max(FIRST_PAGE_SIZE, offset);
    const charges = await listNewestCharges(database, partyId, offset, limit);
    const allocation = allocateBalance(remainder, charges);
    for (const { charge, outstanding } of allocation.openCharges) {
      openItems.push({ id: charge.id, partyId, businessDate: charge.businessDate, outstanding });
    }
    remainder = allocation.remainder;
    offset += limit;
    if (charges.length < limit) break;
  }
  if (remainder > 0 && openingDate !== null) {
    openItems.push({ id: partyId, partyId, businessDate: openingDate, outstanding: remainder });
  }
  return openItems;
}

export async function updateOpenItems(
  database: Database,
  parties: readonly PartyBalance[],
): Promise<void> {
  const storedItems = await database
    .selectFrom('openItems')
    .select(['id', 'businessDate', 'outstanding'])
    .where('partyId', 'in', toSqlList(parties.map(party => party.partyId)))
    .execute();
  const staleItems = indexBy(storedItems, item => item.id);

  const changedItems: OpenItem[] = [];
  for (const party of parties) {
    for (const item of await findOpenItems(database, party)) {
      const stored = staleItems.get(item.id);
      staleItems.delete(item.id);
      if (stored?.outstanding !== item.outstanding || stored.businessDate !== item.businessDate) {
        changedItems.push(item);
      }
    }
  }
  await database
    .deleteFrom('openItems')
    .where('id', 'in', toSqlList([...staleItems.keys()]))
    .execute();
  await replaceRows(database, 'openItems', changedItems);
}
