import { DomainError } from '../../domain/errors';
import type { ShopSettings } from '../../domain/masterRecords';
import { type Ledger, runInTransaction } from '../ledger';
import { updateShopSettings } from '../shop/shopSettings';

/** Amounts are stored without a currency, so changing it would relabel every posted document. */
export async function isCurrencyLocked({ database }: Ledger): Promise<boolean> {
  const document = await database.selectFrom('documents').select('id').limit(1).executeTakeFirst();
  return document !== undefined;
}

/** `changes` holds only the edited fields. */
export function saveShopDetails(ledger: Ledger, changes: Partial<ShopSettings>): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    if (changes.currency !== undefined && (await isCurrencyLocked(transaction)))
      throw new DomainError('settings.currencyLocked');
    await updateShopSettings(transaction, changes);
  });
}
