import { createEmitter } from '../../src/platform/createEmitter';
import type { PushSocket } from '../../src/platform/createPushSocket';
import type { DevicePermission, PermissionStatus } from '../../src/platform/permissionService';
import type { PlatformServices } from '../../src/platform/platformServices';
import type { DatabaseService, KeyValueStorage } from '../../src/platform/storageServices';
import { createFakeCamera } from './createFakeCamera';
import { createFakeBilling } from './fakeBilling';
import { createFakeBluetoothPrinter } from './fakeBluetoothPrinter';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeDevice, type FakeDevice, type FakeDeviceState } from './fakeDevice';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { createFakeFileService, type FileStore } from './fakeFiles';
import { createFakeMediaServices, type ViewRenderer } from './fakeMedia';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeKeyValueStorage, createFakeTokenStorage } from './fakeStorage';

export interface FakeServicesOptions {
  databases: DatabaseService;
  apiUrl?: string;
  initialState?: Partial<FakeDeviceState>;
  /** Also holds the fake keychain. In memory by default. */
  keyValueStorage?: KeyValueStorage;
  fileStore?: FileStore;
  renderView?: ViewRenderer;
  pushSocket?: PushSocket;
}

export interface FakeControls extends FakeDevice, Omit<FakePush, 'service'> {
  /** Shows `barcode` to every mounted camera for one frame. */
  scanBarcode(barcode: string): void;
  setPermission(permission: DevicePermission, status: PermissionStatus): void;
}

export interface FakeServices {
  services: PlatformServices;
  controls: FakeControls;
}

export function createFakeServices(options: FakeServicesOptions): FakeServices {
  const device = createFakeDevice(options.initialState);
  const keyValueStorage = options.keyValueStorage ?? createFakeKeyValueStorage();
  const files = createFakeFileService(options.fileStore ?? new Map());
  const { service: push, ...pushControls } = createFakePush(device, options.pushSocket);
  const scans = createEmitter<string>();

  return {
    services: {
      apiUrl: options.apiUrl ?? 'http://127.0.0.1:8000',
      databases: options.databases,
      tokenStorage: createFakeTokenStorage(keyValueStorage),
      keyValueStorage,
      files,
      ...createFakeMediaServices(device, files, options.renderView),
      ...createFakeDeviceServices(device),
      push,
      bluetoothPrinter: createFakeBluetoothPrinter(device),
      billing: createFakeBilling(device),
      BarcodeCamera: createFakeCamera(scans),
      DatePicker: FakeDatePicker,
    },
    controls: {
      ...device,
      ...pushControls,
      scanBarcode: scans.emit,
      setPermission: (permission, status) =>
        device.setState({
          permissions: { ...device.getState().permissions, [permission]: status },
        }),
    },
  };
}
