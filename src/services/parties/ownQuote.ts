import { createId } from '../../domain/ids';
import type { PriceLevel } from '../../domain/masterRecords';
import { runInTransaction, type Ledger } from '../ledger';
import { savePriceLevel } from '../products/priceLevels';
import { getRecord } from '../records/getRecords';
import { updateRecord } from '../records/saveRecords';

export function findOwnQuote(
  { database }: Ledger,
  partyId: string,
): Promise<PriceLevel | undefined> {
  return database
    .selectFrom('priceLevels')
    .select(['id', 'name', 'partyId', 'isDeleted'])
    .where('partyId', '=', partyId)
    .where('isDeleted', '=', false)
    .orderBy('id')
    .executeTakeFirst();
}

/** Puts the customer on their own price level, which is created once, and returns its id. */
export function assignOwnQuote(ledger: Ledger, partyId: string): Promise<string> {
  return runInTransaction(ledger, async transaction => {
    const { name } = await getRecord(transaction, 'parties', partyId);
    const id = (await findOwnQuote(transaction, partyId))?.id ?? createId();
    await savePriceLevel(transaction, { id, name, partyId });
    await updateRecord(transaction, 'parties', partyId, { priceLevelId: id });
    return id;
  });
}
