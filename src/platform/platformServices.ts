import type { ComponentType } from 'react';
import type { BillingService } from './billingService';
import type { BluetoothPrinterService } from './bluetoothPrinterService';
import type { BarcodeCameraProps, DatePickerProps } from './componentProps';
import type { CrashReporter, DeviceService, NetworkService } from './deviceServices';
import type { FileService } from './fileService';
import type {
  DocumentPicker,
  ImagePicker,
  PdfService,
  ShareService,
  ViewCaptureService,
} from './mediaServices';
import type { PermissionService } from './permissionService';
import type { PushService } from './pushService';
import type { DatabaseService, KeyValueStorage, TokenStorage } from './storageServices';

/** Everything that the app needs from a device. The entry point passes it to `App`. */
export interface PlatformServices {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  databases: DatabaseService;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  files: FileService;
  documentPicker: DocumentPicker;
  imagePicker: ImagePicker;
  share: ShareService;
  pdf: PdfService;
  viewCapture: ViewCaptureService;
  permissions: PermissionService;
  network: NetworkService;
  device: DeviceService;
  crashReporter: CrashReporter;
  push: PushService;
  bluetoothPrinter: BluetoothPrinterService;
  billing: BillingService;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
