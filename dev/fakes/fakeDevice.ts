import { createEmitter } from '../../src/platform/createEmitter';
import type { DeviceLocale, Unsubscribe } from '../../src/platform/deviceServices';
import type { PdfRequest } from '../../src/platform/mediaServices';
import type { DevicePermission, PermissionStatus } from '../../src/platform/permissionService';
import type { PurchaseReceipt } from '../../src/platform/billingService';
import type { LocalNotification } from '../../src/platform/pushService';

export type BillingOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unreachable';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

export interface RecordedShare {
  title?: string;
  message?: string;
  mimeType?: string;
  files: FakeFile[];
}

export interface FakeDeviceState {
  // Switches.
  isOnline: boolean;
  isBluetoothOn: boolean;
  isPrinterOn: boolean;
  /** A request leaves the status as it is, as if the user gave the same answer again. */
  permissions: Record<DevicePermission, PermissionStatus>;
  billingOutcome: BillingOutcome;
  entitlement: PurchaseReceipt | null;
  locale: DeviceLocale;
  /** What the pickers resolve. `null` is a user who cancels. */
  nextImage: Uint8Array | null;
  nextFile: FakeFile | null;
  isShareCancelled: boolean;

  // Recordings, oldest first.
  shares: RecordedShare[];
  notifications: LocalNotification[];
  prints: { address: string; bytes: Uint8Array }[];
  pdfs: PdfRequest[];
  systemPrints: FakeFile[];
  /** The text that each captured view showed. */
  capturedTexts: string[];
  crashReports: unknown[];
  finishedPurchases: PurchaseReceipt[];
  permissionRequests: DevicePermission[];
  settingsOpenCount: number;
  pushRegistrationCount: number;
}

type RecordingName = {
  [Name in keyof FakeDeviceState]: FakeDeviceState[Name] extends unknown[] ? Name : never;
}[keyof FakeDeviceState];

/** The state that all fakes share. It is replaced on each change, as `useSyncExternalStore` needs. */
export interface FakeDevice {
  getState(): FakeDeviceState;
  setState(changes: Partial<FakeDeviceState>): void;
  record<Name extends RecordingName>(name: Name, entry: FakeDeviceState[Name][number]): void;
  subscribe(listener: () => void): Unsubscribe;
}

const defaultState: FakeDeviceState = {
  isOnline: true,
  isBluetoothOn: true,
  isPrinterOn: true,
  permissions: { camera: 'granted', bluetooth: 'granted', notifications: 'granted' },
  billingOutcome: 'purchased',
  entitlement: null,
  locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
  nextImage: null,
  nextFile: null,
  isShareCancelled: false,
  shares: [],
  notifications: [],
  prints: [],
  pdfs: [],
  systemPrints: [],
  capturedTexts: [],
  crashReports: [],
  finishedPurchases: [],
  permissionRequests: [],
  settingsOpenCount: 0,
  pushRegistrationCount: 0,
};

export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}): FakeDevice {
  let state = { ...defaultState, ...initialState };
  const stateChanges = createEmitter();

  function setState(changes: Partial<FakeDeviceState>) {
    state = { ...state, ...changes };
    stateChanges.emit();
  }

  return {
    getState: () => state,
    setState,
    record: (name, entry) => setState({ [name]: [...state[name], entry] }),
    subscribe: stateChanges.subscribe,
  };
}
