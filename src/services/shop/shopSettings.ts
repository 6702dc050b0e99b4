import { SHOP_SETTINGS_ID, type ShopSettings, type Store } from '../../domain/masterRecords';
import { requirePermission, type Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import { updateRecord } from '../records/saveRecords';

export function getShopSettings(ledger: Ledger): Promise<ShopSettings> {
  return getRecord(ledger, 'shopSettings', SHOP_SETTINGS_ID);
}

export async function updateShopSettings(
  ledger: Ledger,
  changes: Partial<ShopSettings>,
): Promise<void> {
  requirePermission(ledger, 'settings');
  await updateRecord(ledger, 'shopSettings', SHOP_SETTINGS_ID, changes);
}

/** The default store comes first. */
export function listStores(ledger: Ledger): Promise<Store[]> {
  return ledger.database
    .selectFrom('stores')
    .selectAll()
    .where('isDeleted', '=', false)
    .orderBy('isDefault', 'desc')
    .orderBy('name')
    .execute();
}
