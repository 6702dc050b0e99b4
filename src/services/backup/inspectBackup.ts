import { toSqlList } from '../../database/expressions';
import type { MasterTableName } from '../../domain/masterRecords';
import type { Ledger } from '../ledger';
import { isLedgerEmpty, requireRestorable, type RestoreInput } from './backupAccess';
import { type BackupEntry, type BackupManifest, openBackup } from './backupEntries';

export const CONTENT_KINDS = ['documents', 'products', 'parties', 'members', 'images'] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];

export interface ContentCount {
  totalCount: number;
  /** How many of them this device lacks. */
  missingCount: number;
}

export interface BackupSummary {
  manifest: BackupManifest;
  counts: Record<ContentKind, ContentCount>;
  isLedgerEmpty: boolean;
}

function isCountedTable(table: MasterTableName): table is ContentKind & MasterTableName {
  return CONTENT_KINDS.some(kind => kind === table);
}

/** Checks the whole file and counts what it holds. It changes nothing. */
export async function inspectBackup(ledger: Ledger, input: RestoreInput): Promise<BackupSummary> {
  const { files, shopId, onProgress } = input;
  const { manifest, visitEntries } = await openBackup(input);
  await requireRestorable(ledger, input, manifest);
  const counts = Object.fromEntries(
    CONTENT_KINDS.map(kind => [kind, { totalCount: 0, missingCount: 0 }]),
  ) as BackupSummary['counts'];

  function addCounts(kind: ContentKind, totalCount: number, storedCount: number) {
    counts[kind].totalCount += totalCount;
    counts[kind].missingCount += totalCount - storedCount;
  }

  async function countRows(table: Exclude<ContentKind, 'images'>, rows: readonly { id: string }[]) {
    const { storedCount } = await ledger.database
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('storedCount'))
      .where('id', 'in', toSqlList(rows.map(row => row.id)))
      .executeTakeFirstOrThrow();
    addCounts(table, rows.length, storedCount);
  }

  async function countEntry(entry: BackupEntry) {
    if (entry.type === 'image') {
      const isStored = await files.exists(files.getImagePath(shopId, entry.fileName));
      addCounts('images', 1, isStored ? 1 : 0);
    } else if (entry.type === 'documents') {
      await countRows('documents', entry.rows);
    } else if (entry.type === 'records' && isCountedTable(entry.table)) {
      const liveRows = entry.rows.filter(row => !row.isDeleted);
      await countRows(entry.table, liveRows);
    }
  }

  await visitEntries(countEntry, onProgress);
  return { manifest, counts, isLedgerEmpty: await isLedgerEmpty(ledger) };
}
