import { hasPermission } from '../../domain/permissions';
import type { DocumentSummary } from '../documentQueries/documentSummaries';
import { listDocuments } from '../documentQueries/listDocuments';
import type { Ledger } from '../ledger';
import { listStores } from '../shop/shopSettings';
import { getHomeFigures, type HomeFigures } from './getHomeFigures';
import { getHomeStatus, type HomeStatus } from './getHomeStatus';

const RECENT_DOCUMENT_COUNT = 3;

export interface Home {
  /** The actor's store; null in a shop that has only one. */
  storeName: string | null;
  status: HomeStatus;
  /** Null without the `reports` permission. */
  figures: HomeFigures | null;
  recentDocuments: DocumentSummary[];
}

export async function getHome(ledger: Ledger): Promise<Home> {
  const recentPage = await listDocuments(ledger, {}, null, RECENT_DOCUMENT_COUNT);
  const stores = await listStores(ledger);
  const store = stores.find(({ id }) => id === ledger.actor.storeId);
  return {
    storeName: store && stores.length > 1 ? store.name : null,
    status: await getHomeStatus(ledger),
    figures: hasPermission(ledger.actor, 'reports') ? await getHomeFigures(ledger) : null,
    recentDocuments: recentPage.documents,
  };
}
