import { sql } from 'kysely';
import type { Money } from '../../domain/units';
import { countOpenOrders } from '../documentQueries/documentCounts';
import type { Ledger } from '../ledger';
import { countOverdrawnMembers } from '../members/memberQueries';
import { countAlerts } from '../stock/stockAlerts';
import { countDuplicateBarcodes } from '../stock/duplicateBarcodes';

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

function sumPendingOnlineOrders({ database }: Ledger) {
  return database
    .selectFrom('orderStates')
    .crossJoin('documents')
    .whereRef('documents.id', '=', 'orderStates.documentId')
    .where('status', '=', 'pending')
    .where('source', '=', 'online')
    .select([
      sql<number>`count(*)`.as('pendingOnlineOrderCount'),
      sql<Money>`coalesce(sum(total), 0)`.as('pendingOnlineOrderTotal'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getHomeStatus(ledger: Ledger): Promise<HomeStatus> {
  const { isShopEmpty, conflictCount } = await ledger.database
    .selectNoFrom([
      sql<boolean>`NOT EXISTS (SELECT 1 FROM documents)
        AND NOT EXISTS (SELECT 1 FROM products WHERE isDeleted = 0)`.as('isShopEmpty'),
      sql<number>`(SELECT count(*) FROM documentConflicts)`.as('conflictCount'),
    ])
    .executeTakeFirstOrThrow();
  const { lowCount, highCount } = await countAlerts(ledger);
  const onlineOrders = await sumPendingOnlineOrders(ledger);
  return {
    isShopEmpty,
    conflictCount,
    lowStockCount: lowCount,
    highStockCount: highCount,
    ...onlineOrders,
    openOrderCount: (await countOpenOrders(ledger)) - onlineOrders.pendingOnlineOrderCount,
    duplicateBarcodeCount: await countDuplicateBarcodes(ledger),
    overdrawnMemberCount: await countOverdrawnMembers(ledger),
  };
}
