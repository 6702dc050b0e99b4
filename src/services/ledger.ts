import type { Database } from '../database/openDatabase';
import { toBusinessDate } from '../domain/businessDate';
import type { Authorship } from '../domain/documents';
import { DomainError } from '../domain/errors';
import { hasPermission, type Access, type Permission } from '../domain/permissions';
import type { BusinessDate, Timestamp } from '../domain/units';

/** The signed-in user on this device. */
export interface Actor extends Access {
  userId: string;
  name: string;
  /** The store that the user is working in. */
  storeId: string;
  /** The device's letter in document numbers; empty on the shop's first device. */
  seriesCode: string;
}

/** One shop's books, as every service receives them. */
export interface Ledger {
  database: Database;
  actor: Actor;
  getCurrentTime: () => Timestamp;
}

/**
 * Runs `work` in a transaction, or in the one that is already open. `work` must use the ledger that
 * it is given: a statement on the outer database waits for this transaction and deadlocks.
 */
export function runInTransaction<Result>(
  ledger: Ledger,
  work: (transaction: Ledger) => Promise<Result>,
): Promise<Result> {
  if (ledger.database.isTransaction) return work(ledger);
  return ledger.database.transaction().execute(database => work({ ...ledger, database }));
}

export function requirePermission(ledger: Ledger, permission: Permission): void {
  if (!hasPermission(ledger.actor, permission)) throw new DomainError('ledger.permissionDenied');
}

export function getToday(ledger: Ledger): BusinessDate {
  return toBusinessDate(ledger.getCurrentTime());
}

export function getAuthorship({ actor, getCurrentTime }: Ledger): Authorship {
  return { createdAt: getCurrentTime(), createdBy: actor.userId, createdByName: actor.name };
}
