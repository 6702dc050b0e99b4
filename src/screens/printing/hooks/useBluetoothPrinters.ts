import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../../../context/PlatformContext';
import { indexBy } from '../../../domain/collections';
import { useResumeEffect } from '../../../hooks/useResumeEffect';
import type { BluetoothPrinter } from '../../../platform/bluetoothPrinterService';
import type { PermissionStatus } from '../../../platform/permissionService';

const PERMISSION_KEY = ['bluetooth', 'permission'];
const QUERY_OPTIONS = { staleTime: Infinity };

interface BluetoothPrinters {
  /** Undefined until the user has answered. */
  permission: PermissionStatus | undefined;
  printers: BluetoothPrinter[];
  isScanning: boolean;
  error: Error | null;
  rescan: () => void;
}

/** Asks for the permission on mount. Paired printers come at once; nearby ones follow. */
export function useBluetoothPrinters(): BluetoothPrinters {
  const { bluetoothPrinter, permissions, crashReporter } = usePlatform();
  const queryClient = useQueryClient();
  const permission = useQuery({
    ...QUERY_OPTIONS,
    queryKey: PERMISSION_KEY,
    queryFn: () => permissions.request('bluetooth'),
  });
  const scanOptions = { ...QUERY_OPTIONS, enabled: permission.data === 'granted' };
  const paired = useQuery({
    ...scanOptions,
    queryKey: ['bluetooth', 'paired'],
    queryFn: () => bluetoothPrinter.getPairedPrinters(),
  });
  const nearby = useQuery({
    ...scanOptions,
    queryKey: ['bluetooth', 'nearby'],
    queryFn: () => bluetoothPrinter.discoverPrinters(),
  });

  // The user may come back from the system settings. Asking again here would loop on Android.
  useResumeEffect(() => {
    permissions
      .check('bluetooth')
      .then(status => queryClient.setQueryData(PERMISSION_KEY, status), crashReporter.recordError);
  });

  const printersByAddress = indexBy(
    [...(paired.data ?? []), ...(nearby.data ?? [])],
    printer => printer.address,
  );
  return {
    permission: permission.data,
    printers: [...printersByAddress.values()],
    isScanning: permission.isPending || paired.isFetching || nearby.isFetching,
    error: permission.error ?? paired.error ?? nearby.error,
    rescan: () => void Promise.all([paired.refetch(), nearby.refetch()]),
  };
}
