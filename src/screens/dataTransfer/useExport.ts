import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useLedger } from '../../hooks/useLedger';
import { useShowError } from '../../hooks/useShowError';
import { exportData, type ExportKind } from '../../services/dataTransfer/exportData';
import { getToday } from '../../services/ledger';

interface ExportState {
  startExport: (kind: ExportKind) => void;
  pendingKind: ExportKind | null;
  fraction: number;
}

/** Writes a CSV file in parts and opens the share sheet with it. A failure shows as a toast. */
export function useExport(): ExportState {
  const { t } = useTranslation(['dataTransfer', 'common']);
  const { files, share } = usePlatform();
  const ledger = useLedger();
  const [fraction, setFraction] = useState(0);
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(kind: ExportKind) {
      const path = files.getCachePath(`tillbook-${kind}-${getToday(ledger)}.csv`);
      setFraction(0);
      await files.writeText(path, '');
      const appendText = (text: string) => files.appendText(path, text);
      await exportData(ledger, kind, { t, appendText, onProgress: setFraction });
      await share.shareFiles({ paths: [path], mimeType: 'text/csv', title: t(`kinds.${kind}`) });
    },
    onError: useShowError(),
  });
  return { startExport: mutate, pendingKind: isPending ? variables : null, fraction };
}
