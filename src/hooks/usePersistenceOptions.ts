import { useMemo } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useToast } from '../context/ToastContext';
import type { PersistenceOptions } from '../features/persistence';
import { i18n } from '../i18n';

export function usePersistenceOptions(): Pick<PersistenceOptions, 'storage' | 'onWriteError'> {
  const { keyValueStorage, crashReporter } = usePlatform();
  const { showToast } = useToast();

  return useMemo(
    () => ({
      storage: keyValueStorage,
      onWriteError(error) {
        crashReporter.recordError(error);
        showToast({ message: i18n.t('auth:recovery.writeFailed'), tone: 'error' });
      },
    }),
    [keyValueStorage, crashReporter, showToast],
  );
}
