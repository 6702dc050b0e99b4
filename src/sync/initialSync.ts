import { getLocalValue, setLocalValue } from '../database/localValues';
import { SHOP_SETTINGS_ID, type ShopSettings } from '../domain/masterRecords';
import type { Ledger } from '../services/ledger';
import { getRecords } from '../services/records/getRecords';

const INITIAL_SYNC_KEY = 'isInitialSyncPending';

/** Marks a ledger that started empty and has not yet pulled all that the server holds. */
export function setInitialSyncPending(ledger: Ledger, isPending: boolean): Promise<void> {
  return setLocalValue(ledger.database, INITIAL_SYNC_KEY, isPending);
}

/** Returns null while the ledger is empty or only partly pulled, when its figures would be wrong. */
export async function findReadyShopSettings(ledger: Ledger): Promise<ShopSettings | null> {
  const [settings] = await getRecords(ledger, 'shopSettings', [SHOP_SETTINGS_ID]);
  const isPending = await getLocalValue<boolean>(ledger.database, INITIAL_SYNC_KEY);
  return settings && !isPending ? settings : null;
}
