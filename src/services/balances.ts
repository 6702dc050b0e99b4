import type { Money, Quantity } from '../domain/units';
import type { Ledger } from './ledger';
import { getRecord } from './records/getRecords';

export async function getFundBalance(ledger: Ledger, fundAccountId: string): Promise<Money> {
  const account = await getRecord(ledger, 'fundAccounts', fundAccountId);
  const totals = await ledger.database
    .selectFrom('fundTotals')
    .select('entryTotal')
    .where('fundAccountId', '=', fundAccountId)
    .executeTakeFirst();
  return account.openingBalance + (totals?.entryTotal ?? 0);
}

/** Positive when a customer owes the shop, or the shop owes a supplier. */
export async function getPartyBalance({ database }: Ledger, partyId: string): Promise<Money> {
  const row = await database
    .selectFrom('partyBalances')
    .select('balance')
    .where('partyId', '=', partyId)
    .executeTakeFirst();
  return row?.balance ?? 0;
}

export async function getMemberBalance(
  { database }: Ledger,
  memberId: string,
): Promise<{ storedValue: Money; points: number }> {
  const row = await database
    .selectFrom('memberBalances')
    .select(['storedValue', 'points'])
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return row ?? { storedValue: 0, points: 0 };
}

/** In `storeId`, which defaults to the actor's store. */
export async function getStockQuantity(
  ledger: Ledger,
  productId: string,
  storeId: string = ledger.actor.storeId,
): Promise<Quantity> {
  const level = await ledger.database
    .selectFrom('stockLevels')
    .select('quantity')
    .where('productId', '=', productId)
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  return level?.quantity ?? 0;
}
