import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { toBusinessDate } from '../../domain/businessDate';
import type { Timestamp } from '../../domain/units';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useSession } from '../../hooks/useSession';
import { getBackupStatus, recordBackup } from '../../services/backup/backupStatus';
import { createBackup } from '../../services/backup/createBackup';
import type { Ledger } from '../../services/ledger';
import { useProgress } from './useProgress';

interface BackupSaving {
  saveBackup: () => void;
  /** Null unless a backup is being saved. */
  progress: number | null;
}

/** Writes a backup and opens the share sheet with it. A cancelled share does not count. */
export function useSaveBackup(): BackupSaving {
  const { t } = useTranslation('backup');
  const { files, share } = usePlatform();
  const { showToast } = useToast();
  const shopId = useSession().shop.id;
  const [progress, onProgress] = useProgress();
  const getPath = (time: Timestamp) =>
    files.getCachePath(`backup-${toBusinessDate(time)}.tillbook`);

  const saving = useLedgerMutation(async (ledger: Ledger) => {
    onProgress(0);
    // The receiving app may read a shared file late, so it stays in the cache until the next one.
    const { lastBackupTime } = await getBackupStatus(ledger);
    if (lastBackupTime !== null) await files.remove(getPath(lastBackupTime));

    const path = getPath(ledger.getCurrentTime());
    const mark = await createBackup(ledger, { files, path, shopId, onProgress });
    const mimeType = 'application/octet-stream';
    const result = await share.shareFiles({ paths: [path], mimeType, title: t('shareTitle') });
    if (result === 'cancelled') return;
    await recordBackup(ledger, mark);
    showToast({ message: t('saved'), tone: 'success' });
  });

  return { saveBackup: () => saving.mutate(), progress: saving.isPending ? progress : null };
}
