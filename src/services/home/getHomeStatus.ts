import { sql } from 'kysely';
import type { Money } from '../../domain/units';
import type { Ledger } from '../ledger';

/** What Home shows to every user, whatever their permissions. */
export interface HomeStatus {
  isShopEmpty: boolean;
  lowStockCount: number;
  highStockCount: number;
  pendingOnlineOrderCount: number;
  pendingOnlineOrderTotal: Money;
  /** Pending or accepted, apart from the pending online orders. */
  openOrderCount: number;
  conflictCount: number;
  duplicateBarcodeCount: number;
  overdrawnMemberCount: number;
}

export function getHomeStatus({ database, actor }: Ledger): Promise<HomeStatus> {
  const countAlerts = (kind: string) =>
    sql<number>`(SELECT count(*) FROM stockLevels WHERE alertKind = ${kind} AND storeId = ${actor.storeId})`;
  const isPendingOnline = sql`(status = 'pending' AND source = 'online')`;

  return database
    .selectFrom('orderStates')
    .crossJoin('documents')
    .whereRef('documents.id', '=', 'orderStates.documentId')
    .where('status', 'in', ['pending', 'accepted'])
    .select([
      sql<boolean>`NOT EXISTS (SELECT 1 FROM documents)
        AND NOT EXISTS (SELECT 1 FROM products WHERE isDeleted = 0)`.as('isShopEmpty'),
      countAlerts('low').as('lowStockCount'),
      countAlerts('high').as('highStockCount'),
      sql<number>`count(*) FILTER (WHERE ${isPendingOnline})`.as('pendingOnlineOrderCount'),
      sql<Money>`coalesce(sum(total) FILTER (WHERE ${isPendingOnline}), 0)`.as(
        'pendingOnlineOrderTotal',
      ),
      sql<number>`count(*) FILTER (WHERE NOT ${isPendingOnline})`.as('openOrderCount'),
      sql<number>`(SELECT count(*) FROM documentConflicts)`.as('conflictCount'),
      sql<number>`(SELECT count(*) FROM duplicateBarcodes)`.as('duplicateBarcodeCount'),
      sql<number>`(SELECT count(*) FROM memberBalances WHERE storedValue < 0)`.as(
        'overdrawnMemberCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}
