import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import Bluetooth, { type BluetoothDevice } from 'react-native-bluetooth-classic';
import { DomainError } from '../../domain/errors';
import type { BluetoothPrinter, BluetoothPrinterService } from '../bluetoothPrinterService';
import { sleep, withTimeout } from './timing';

const ADAPTER_STARTUP_MS = 500;
/** The library has no timeouts. Connecting includes the time to type a pairing PIN. */
const CONNECT_TIMEOUT_MS = 20_000;
const WRITE_TIMEOUT_MS = 20_000;
/** Small enough that a slow printer takes each chunk well within the write timeout. */
const ANDROID_CHUNK_SIZE = 4096;

async function assertBluetoothOn(): Promise<void> {
  if (await Bluetooth.isBluetoothEnabled()) return;
  // On iOS the first call creates the central manager, which reports "off" until it has started.
  await sleep(ADAPTER_STARTUP_MS);
  if (!(await Bluetooth.isBluetoothEnabled())) throw new DomainError('printing.bluetoothOff');
}

/** Printers often report a wrong device class, so every named Classic device is offered. */
function selectPrinters(devices: BluetoothDevice[]): BluetoothPrinter[] {
  return devices
    .filter(device => device.type !== 'LOW_ENERGY' && device.name && device.name !== device.address)
    .map(({ address, name }) => ({ address, name }));
}

async function sendBytes(address: string, bytes: Uint8Array): Promise<void> {
  if (!(await Bluetooth.isDeviceConnected(address))) {
    await withTimeout(Bluetooth.connectToDevice(address), CONNECT_TIMEOUT_MS);
  }
  // On iOS each call writes to the stream even when it is full, and drops what does not fit.
  const chunkSize = Platform.OS === 'ios' ? bytes.length : ANDROID_CHUNK_SIZE;
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    // A string would be re-encoded as UTF-8.
    const chunk = Buffer.from(bytes.subarray(offset, offset + chunkSize));
    const isSent = await withTimeout(Bluetooth.writeToDevice(address, chunk), WRITE_TIMEOUT_MS);
    if (!isSent) throw new Error(`writeToDevice resolved false, offset=${offset}`);
  }
}

export const nativeBluetoothPrinter: BluetoothPrinterService = {
  async getPairedPrinters() {
    await assertBluetoothOn();
    return selectPrinters(await Bluetooth.getBondedDevices());
  },

  async discoverPrinters() {
    if (Platform.OS === 'ios') return [];
    await assertBluetoothOn();
    return selectPrinters(await Bluetooth.startDiscovery());
  },

  // The connection stays open afterwards: closing it would drop bytes that are still buffered.
  async print(address, bytes) {
    await assertBluetoothOn();
    try {
      await sendBytes(address, bytes);
    } catch {
      // A dead socket still counts as connected. Closing it rejects when there is none.
      await Promise.allSettled([Bluetooth.disconnectFromDevice(address)]);
      throw new DomainError('printing.printerUnreachable');
    }
  },
};
