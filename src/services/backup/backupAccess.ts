import { DomainError } from '../../domain/errors';
import type { Ledger } from '../ledger';
import type { BackupManifest, ProgressListener } from './backupEntries';
import type { BackupFile } from './backupFrames';

export interface BackupInput extends BackupFile {
  shopId: string;
  onProgress?: ProgressListener;
}

export interface RestoreInput extends BackupInput {
  /** The server holds books that this device cannot pull, so an empty ledger proves nothing. */
  hasUnreachableLedger?: boolean;
}

const CONTENT_TABLE_NAMES = ['products', 'parties', 'members'] as const;

/** A backup holds costs, funds and voids, which no single staff permission covers. */
export function requireOwner({ actor }: Ledger): void {
  if (actor.role !== 'owner') throw new DomainError('ledger.permissionDenied');
}

/** True with no documents, products, contacts or members, whatever the settings are. */
export async function isLedgerEmpty({ database }: Ledger): Promise<boolean> {
  const queries = CONTENT_TABLE_NAMES.map(table =>
    database.selectFrom(table).select('id').where('isDeleted', '=', false),
  );
  for (const query of queries) {
    if (await query.limit(1).executeTakeFirst()) return false;
  }
  return !(await database.selectFrom('documents').select('id').limit(1).executeTakeFirst());
}

/** Refuses a restore that would mix the books of two shops. */
export async function requireRestorable(
  ledger: Ledger,
  { shopId, hasUnreachableLedger }: RestoreInput,
  manifest: BackupManifest,
): Promise<void> {
  requireOwner(ledger);
  if (manifest.shopId !== shopId && (hasUnreachableLedger || !(await isLedgerEmpty(ledger))))
    throw new DomainError('backup.otherShop', { shopName: manifest.shopName });
}
