import { DomainError } from '../../src/domain/errors';
import type { BluetoothPrinterService } from '../../src/platform/bluetoothPrinterService';
import type { FakeDevice } from './fakeDevice';

const FAKE_RECEIPT_PRINTER = { address: '66:22:B3:1A:0C:58', name: 'MTP-II Receipt' };
const FAKE_LABEL_PRINTER = { address: 'DC:0D:30:7E:41:90', name: 'XP-365B Label' };

export function createFakeBluetoothPrinter(device: FakeDevice): BluetoothPrinterService {
  function assertAvailable() {
    const { isBluetoothOn, permissions } = device.getState();
    if (permissions.bluetooth !== 'granted') throw new Error('BLUETOOTH_CONNECT is not granted');
    if (!isBluetoothOn) throw new DomainError('printing.bluetoothOff');
  }

  return {
    async getPairedPrinters() {
      assertAvailable();
      return [FAKE_RECEIPT_PRINTER];
    },
    async discoverPrinters() {
      assertAvailable();
      return device.getState().isPrinterOn ? [FAKE_RECEIPT_PRINTER, FAKE_LABEL_PRINTER] : [];
    },
    async print(address, bytes) {
      assertAvailable();
      if (!device.getState().isPrinterOn) throw new DomainError('printing.printerUnreachable');
      device.record('prints', { address, bytes });
    },
  };
}
