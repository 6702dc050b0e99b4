import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { formatCsv, type CsvCell } from '../domain/csv';
import type { ShareResult } from '../platform/mediaServices';
import type { Ledger } from '../services/ledger';
import { useLedger } from './useLedger';
import { useShowError } from './useShowError';

export interface CsvExport {
  title: string;
  /** Without the extension. */
  baseName: string;
  /** The header row comes first. */
  readRows: (ledger: Ledger) => Promise<CsvCell[][]>;
}

/** Writes a CSV file and opens the share sheet with it. A failure shows as a toast. */
export function useShareCsv(): UseMutationResult<ShareResult, Error, CsvExport> {
  const { files, share } = usePlatform();
  const ledger = useLedger();
  return useMutation<ShareResult, Error, CsvExport>({
    async mutationFn({ title, baseName, readRows }) {
      const path = files.getCachePath(`${baseName}.csv`);
      await files.writeText(path, formatCsv(await readRows(ledger)));
      return share.shareFiles({ paths: [path], mimeType: 'text/csv', title });
    },
    onError: useShowError(),
  });
}
