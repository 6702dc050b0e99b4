import { Button, Sheet } from '../../../components';
import { printerSelected, type Printer, type PrinterRole } from '../../../features/printersSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useWording } from '../hooks/useWording';
import { BluetoothPrinterList } from './BluetoothPrinterList';
import { CloudPrinterList } from './CloudPrinterList';

export function PrinterSheet({ role, onClose }: { role: PrinterRole; onClose: () => void }) {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const selectedPrinter = useAppSelector(state => state.printers.printersByRole[role]);

  function selectPrinter(printer: Printer | null) {
    dispatch(printerSelected({ role, printer }));
    onClose();
  }

  return (
    <Sheet title={t(`printerRoles.${role}`)} onClose={onClose}>
      <BluetoothPrinterList selectedPrinter={selectedPrinter} onSelect={selectPrinter} />
      {role === 'receipt' && (
        <CloudPrinterList selectedPrinter={selectedPrinter} onSelect={selectPrinter} />
      )}
      {selectedPrinter && (
        <Button variant="text" label={t('picker.useNone')} onPress={() => selectPrinter(null)} />
      )}
    </Sheet>
  );
}
