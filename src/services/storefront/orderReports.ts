import { milliseconds } from 'date-fns';
import { sql } from 'kysely';
import type { OrderStatus } from '../../domain/documents';
import type { Ledger } from '../ledger';

/** How long a closed order is still compared with its reported status. */
const RETENTION_MS = milliseconds({ days: 60 });

export interface OrderReport {
  documentId: string;
  status: OrderStatus;
  previousStatus: OrderStatus;
}

/**
 * Watches the online orders whose sale was voided after their report expired, or that this device
 * never fetched. An order that is open and has a sale was fulfilled before.
 */
export async function watchReopenedOrders(ledger: Ledger): Promise<void> {
  await sql`
    INSERT OR IGNORE INTO reportedOrders (documentId, status, reportedAt)
    SELECT orders.id, 'fulfilled', ${ledger.getCurrentTime()}
    FROM orderStates CROSS JOIN documents AS orders ON orders.id = orderStates.documentId
    WHERE orderStates.status IN ('pending', 'accepted') AND orders.source = 'online'
      AND EXISTS (SELECT 1 FROM documents WHERE referenceDocumentId = orders.id AND type = 'sale')
  `.execute(ledger.database);
}

/** Returns the online orders whose status has changed since this device reported it. */
export function listDueOrderReports({ database }: Ledger): Promise<OrderReport[]> {
  return (
    database
      .selectFrom('reportedOrders')
      // A cross join fixes the order of the loops, so the shop's other orders are never read.
      .crossJoin('orderStates')
      .select([
        'reportedOrders.documentId',
        'orderStates.status',
        'reportedOrders.status as previousStatus',
      ])
      .whereRef('orderStates.documentId', '=', 'reportedOrders.documentId')
      .whereRef('orderStates.status', '!=', 'reportedOrders.status')
      .execute()
  );
}

export async function markOrderReported(ledger: Ledger, report: OrderReport): Promise<void> {
  await ledger.database
    .updateTable('reportedOrders')
    .set({ status: report.status, reportedAt: ledger.getCurrentTime() })
    .where('documentId', '=', report.documentId)
    .execute();
}

/** Keeps the comparison from growing with history. Call it when no report is due. */
export async function deleteExpiredOrderReports(ledger: Ledger): Promise<void> {
  await ledger.database
    .deleteFrom('reportedOrders')
    .where('status', 'in', ['fulfilled', 'cancelled'])
    .where('reportedAt', '<', ledger.getCurrentTime() - RETENTION_MS)
    .execute();
}
