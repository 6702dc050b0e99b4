import {
  IconTile,
  ListRow,
  ListSkeleton,
  Notice,
  RowGroup,
  SectionTitle,
} from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import type { Printer } from '../../../features/printersSlice';
import { useShowError } from '../../../hooks/useShowError';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useBluetoothPrinters } from '../hooks/useBluetoothPrinters';
import { useWording } from '../hooks/useWording';

export interface PrinterListProps {
  selectedPrinter: Printer | null;
  onSelect: (printer: Printer) => void;
}

export function BluetoothPrinterList({ selectedPrinter, onSelect }: PrinterListProps) {
  const { t, formatters } = useWording();
  const { permissions, device } = usePlatform();
  const showError = useShowError();
  const { permission, printers, isScanning, error, rescan } = useBluetoothPrinters();

  if (permission === 'unavailable')
    return <Notice icon="bluetooth" message={t('picker.bluetoothUnavailable')} />;
  if (permission === 'denied' || permission === 'blocked') {
    const action = {
      label: t('common:openSettings'),
      onPress: () => void permissions.openSettings().catch(showError),
    };
    return (
      <Notice
        tone="warning"
        icon="bluetooth"
        title={t('picker.deniedTitle')}
        message={t('picker.deniedMessage')}
        action={action}
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={t(isScanning ? 'picker.scanning' : 'picker.bluetooth')}
        action={isScanning ? undefined : { label: t('picker.scanAgain'), onPress: rescan }}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error, formatters)} />}
      {printers.length > 0 && (
        <RowGroup>
          {printers.map(printer => (
            <ListRow
              key={printer.address}
              title={printer.name}
              subtitle={printer.address}
              leading={<IconTile icon="bluetooth" />}
              isSelected={printer.address === selectedPrinter?.address}
              onPress={() => onSelect({ kind: 'bluetooth', ...printer })}
            />
          ))}
        </RowGroup>
      )}
      {isScanning && <ListSkeleton rowCount={1} />}
      {!isScanning && !error && printers.length === 0 && (
        <Notice
          title={t('picker.noneFound')}
          message={t(`picker.noneFoundHint.${device.getPlatform()}`)}
        />
      )}
    </>
  );
}
