import { Buffer } from 'buffer';
import { NativeModules, Platform } from 'react-native';
import { nativeBluetoothPrinter } from './nativeBluetoothPrinter';

// The library's real JavaScript runs over a mock of its native module.
jest.mock('react-native-bluetooth-classic', () => {
  jest.requireActual('react-native').NativeModules.RNBluetoothClassic = {};
  return jest.requireActual('react-native-bluetooth-classic');
});

const nativeModule = NativeModules.RNBluetoothClassic;
const ADDRESS = '66:22:B3:1A:0C:58';

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(nativeModule, {
    isBluetoothEnabled: jest.fn().mockResolvedValue(true),
    isDeviceConnected: jest.fn().mockResolvedValue(false),
    connectToDevice: jest.fn().mockResolvedValue({ address: ADDRESS }),
    writeToDevice: jest.fn().mockResolvedValue(true),
    disconnectFromDevice: jest.fn().mockRejectedValue(new Error('Not connected')),
  });
});

afterEach(() => jest.restoreAllMocks());

async function printBytes(bytes = Uint8Array.of(0x1b, 0xff)): Promise<unknown> {
  const outcome = nativeBluetoothPrinter.print(ADDRESS, bytes).then(
    () => 'sent',
    error => error.code,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

test.each(['android', 'ios'] as const)(
  'on %s print sends a long job unchanged and stays connected',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const bytes = Uint8Array.from({ length: 10_000 }, (_, index) => index);
    await printBytes(bytes);
    const chunks = nativeModule.writeToDevice.mock.calls.map(([, base64]: [string, string]) =>
      Buffer.from(base64, 'base64'),
    );
    expect(new Uint8Array(Buffer.concat(chunks))).toEqual(bytes);
    expect(nativeModule.disconnectFromDevice).not.toHaveBeenCalled();
  },
);

test('print fails when the connection never completes', async () => {
  nativeModule.connectToDevice.mockReturnValue(new Promise(() => {}));
  expect(await printBytes()).toBe('printing.printerUnreachable');
});

test('a write that resolves false fails and closes the socket', async () => {
  nativeModule.writeToDevice.mockResolvedValue(false);
  expect(await printBytes()).toBe('printing.printerUnreachable');
  expect(nativeModule.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});

test('print reports that Bluetooth is off', async () => {
  nativeModule.isBluetoothEnabled.mockResolvedValue(false);
  expect(await printBytes()).toBe('printing.bluetoothOff');
});

test('print waits for an adapter that is still starting', async () => {
  nativeModule.isBluetoothEnabled.mockResolvedValueOnce(false);
  expect(await printBytes()).toBe('sent');
});

test('getPairedPrinters omits unnamed and low-energy devices', async () => {
  nativeModule.getBondedDevices = async () => [
    { address: ADDRESS, name: 'MTP-II', type: 'DUAL' },
    { address: 'AA', name: 'AA', type: 'CLASSIC' },
    { address: 'BB', name: 'Watch', type: 'LOW_ENERGY' },
  ];
  expect(await nativeBluetoothPrinter.getPairedPrinters()).toEqual([
    { address: ADDRESS, name: 'MTP-II' },
  ]);
});

test('on iOS a long job is one write', async () => {
  await printBytes(new Uint8Array(10_000));
  expect(nativeModule.writeToDevice).toHaveBeenCalledTimes(1);
});
