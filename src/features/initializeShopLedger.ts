import { i18n } from '../i18n';
import type { Ledger } from '../services/ledger';
import { initializeLedger } from '../services/shop/initializeLedger';
import { setInitialSyncPending } from '../sync/initialSync';
import type { Session } from './sessionSlice';

/** Creates the default records of empty books, named in the app's language. */
export async function initializeShopLedger(ledger: Ledger, shop: Session['shop']): Promise<void> {
  await initializeLedger(ledger, {
    name: shop.name,
    address: shop.address,
    currency: shop.currency,
    storeName: shop.firstStoreName,
    cashAccountName: i18n.t('auth:defaults.cashAccount'),
    retailLevelName: i18n.t('auth:defaults.retailLevel'),
    wholesaleLevelName: i18n.t('auth:defaults.wholesaleLevel'),
  });
  // A first sync that a lapsed plan interrupted must no longer hold the books closed.
  await setInitialSyncPending(ledger, false);
}
