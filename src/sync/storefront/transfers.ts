import { hasErrorCode } from '../../api/ApiError';
import type { LedgerDocument } from '../../domain/documents';
import { DomainError } from '../../domain/errors';
import {
  findListingChanges,
  markListingUnconfirmed,
  markListingUploaded,
  type ListingChanges,
} from '../../services/storefront/listingChanges';
import {
  getListingProfile,
  isProfileOutdated,
  markProfileUploaded,
} from '../../services/storefront/listingProfile';
import {
  deleteExpiredOrderReports,
  listDueOrderReports,
  markOrderReported,
  watchReopenedOrders,
} from '../../services/storefront/orderReports';
import { getOrderCursor, storeOnlineOrders } from '../../services/storefront/storeOnlineOrders';
import type { SyncContext } from '../syncContext';

export type StorefrontContext = Pick<SyncContext, 'ledger' | 'api' | 'signal'> & { shopId: string };

/** Calls `onOrdersStored` after each page that had orders, with those still pending. */
export async function fetchOnlineOrders(
  { ledger, api, signal, shopId }: StorefrontContext,
  onOrdersStored: (pendingOrders: LedgerDocument[]) => void,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const since = await getOrderCursor(ledger);
    const page = await api.get('/storefront/orders', { query: { since }, signal });
    // The tokens and the session are stored apart, so a failed write can leave them mismatched.
    if (page.shopId !== shopId) throw new DomainError('sync.shopMismatch');
    const pendingOrders = page.cursor > since ? await storeOnlineOrders(ledger, page) : [];
    if (page.orders.length > 0) onOrdersStored(pendingOrders);
    hasMore = page.hasMore;
  }
}

export async function reportOrderStatuses({
  ledger,
  api,
  signal,
}: StorefrontContext): Promise<void> {
  await watchReopenedOrders(ledger);
  const reports = await listDueOrderReports(ledger);
  for (const report of reports) {
    const { documentId, ...body } = report;
    await api
      .put('/storefront/orders/{order_id}/status', { path: { order_id: documentId }, body, signal })
      .catch((error: unknown) => {
        // An order that the server has lost must not hold up the others.
        if (!hasErrorCode(error, 'notFound')) throw error;
      });
    await markOrderReported(ledger, report);
  }
  if (reports.length > 0) await deleteExpiredOrderReports(ledger);
}

/** Resolves whether there was anything to upload. */
export async function uploadListing({ ledger, api, signal }: StorefrontContext): Promise<boolean> {
  const profile = await getListingProfile(ledger);

  async function uploadBatch(changes: ListingChanges): Promise<void> {
    const { changedEntries, removedProductIds } = changes;
    const entries = changedEntries.map(({ entry }) => entry);
    await markListingUnconfirmed(ledger, changes);
    await api.post('/storefront/listing', {
      body: { profile, entries, removedProductIds },
      signal,
    });
    await markListingUploaded(ledger, changes);
    await markProfileUploaded(ledger, profile);
  }

  let changes = await findListingChanges(ledger);
  if (changes === null) {
    if (!(await isProfileOutdated(ledger, profile))) return false;
    changes = { changedEntries: [], removedProductIds: [] };
  }
  while (changes !== null) {
    await uploadBatch(changes);
    changes = await findListingChanges(ledger);
  }
  return true;
}
