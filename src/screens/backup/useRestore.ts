import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { useLedger } from '../../hooks/useLedger';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useSession } from '../../hooks/useSession';
import { type BackupSummary, inspectBackup } from '../../services/backup/inspectBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';
import type { Ledger } from '../../services/ledger';
import { setInitialSyncPending } from '../../sync/initialSync';
import { restoreReferencedRecords } from '../../sync/referencedRecords';
import { useProgress } from './useProgress';

export interface Restore {
  inspection: UseQueryResult<BackupSummary>;
  /** Of the inspection, and then of the restore. */
  progress: number;
  isRestoring: boolean;
  restoreError: Error | null;
  startRestore: () => void;
  /** Removes the picker's copy of the file from the cache. */
  removeFile: () => void;
}

/** The steps with which a pull ends. */
async function finishPull(transaction: Ledger): Promise<void> {
  await restoreReferencedRecords(transaction);
  await setInitialSyncPending(transaction, false);
}

/** Inspects the file at `path` at once, and restores it on request. */
export function useRestore(path: string, onRestored?: () => void): Restore {
  const { t } = useTranslation('backup');
  const { files, crashReporter } = usePlatform();
  const { showToast } = useToast();
  const ledger = useLedger();
  const { id: shopId, planTier, hasSyncedLedger } = useSession().shop;
  const [progress, onProgress] = useProgress();
  const hasUnreachableLedger = hasSyncedLedger && planTier === 'free';
  const input = { files, path, shopId, hasUnreachableLedger, onProgress };
  const removeFile = () => void files.remove(path).catch(crashReporter.recordError);

  // Not a ledger query, which would read the whole file again after every write.
  const inspection = useQuery({
    queryKey: ['backupInspection', path],
    queryFn: () => inspectBackup(ledger, input),
    staleTime: Infinity,
  });
  const restoration = useLedgerMutation(
    (currentLedger: Ledger) => {
      onProgress(0);
      return restoreBackup(currentLedger, input, finishPull);
    },
    {
      onSuccess() {
        removeFile();
        showToast({ message: t('restore.done'), tone: 'success' });
        onRestored?.();
      },
      // The view shows the error in place.
      onError: () => onProgress(0),
    },
  );

  return {
    inspection,
    progress,
    isRestoring: restoration.isPending,
    restoreError: restoration.error,
    startRestore: () => restoration.mutate(),
    removeFile,
  };
}
