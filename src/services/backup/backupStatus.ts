import { getLocalValue, setLocalValue } from '../../database/localValues';
import type { Timestamp } from '../../domain/units';
import type { Ledger } from '../ledger';

const LAST_BACKUP_KEY = 'lastBackup';
const REMINDER_DELAY_MS = 7 * 24 * 60 * 60 * 1000;

export interface BackupMark {
  createdAt: Timestamp;
  /** The backup holds every outbox entry up to this one. */
  outboxSequence: number;
}

export interface BackupStatus {
  lastBackupTime: Timestamp | null;
  /** The oldest change that is in neither a backup nor the cloud. */
  oldestChangeTime: Timestamp | null;
  /** That change is a week old. */
  isDue: boolean;
}

export async function getOutboxSequence({ database }: Ledger): Promise<number> {
  const { sequence } = await database
    .selectFrom('outbox')
    .select(({ fn }) => fn.max<number | null>('sequence').as('sequence'))
    .executeTakeFirstOrThrow();
  return sequence ?? 0;
}

/** Call it once the file has left the app. */
export function recordBackup({ database }: Ledger, mark: BackupMark): Promise<void> {
  return setLocalValue(database, LAST_BACKUP_KEY, mark);
}

/** Only sync empties the outbox, so it lists every change that exists on this device alone. */
export async function getBackupStatus(ledger: Ledger): Promise<BackupStatus> {
  const mark = await getLocalValue<BackupMark>(ledger.database, LAST_BACKUP_KEY);
  const oldestChange = await ledger.database
    .selectFrom('outbox')
    .select('queuedAt')
    .where('sequence', '>', mark?.outboxSequence ?? 0)
    // The default records, queued with time 0, are not the user's work.
    .where('editedAt', 'is not', 0)
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  const oldestChangeTime = oldestChange?.queuedAt ?? null;
  return {
    lastBackupTime: mark?.createdAt ?? null,
    oldestChangeTime,
    isDue:
      oldestChangeTime !== null && ledger.getCurrentTime() - oldestChangeTime >= REMINDER_DELAY_MS,
  };
}
