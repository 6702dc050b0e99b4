import type { PlatformServices } from '../platformServices';
import { apiUrl } from './apiUrl';
import { createCrashReporter } from './createCrashReporter';
import { createNativePush } from './createNativePush';
import { NativeBarcodeCamera } from './NativeBarcodeCamera';
import { nativeBilling } from './nativeBilling';
import { nativeBluetoothPrinter } from './nativeBluetoothPrinter';
import { nativeDatabases } from './nativeDatabases';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDevice, nativeNetwork } from './nativeDevice';
import { nativeFiles } from './nativeFiles';
import { nativeKeyValueStorage } from './nativeKeyValueStorage';
import { nativePdf, nativeShare, nativeViewCapture } from './nativeOutput';
import { nativePermissions } from './nativePermissions';
import { nativeDocumentPicker, nativeImagePicker } from './nativePickers';
import { nativeTokenStorage } from './nativeTokenStorage';

export function createNativeServices(): PlatformServices {
  return {
    apiUrl,
    crashReporter: createCrashReporter(),
    databases: nativeDatabases,
    tokenStorage: nativeTokenStorage,
    keyValueStorage: nativeKeyValueStorage,
    files: nativeFiles,
    documentPicker: nativeDocumentPicker,
    imagePicker: nativeImagePicker,
    share: nativeShare,
    pdf: nativePdf,
    viewCapture: nativeViewCapture,
    permissions: nativePermissions,
    network: nativeNetwork,
    device: nativeDevice,
    push: createNativePush(apiUrl),
    bluetoothPrinter: nativeBluetoothPrinter,
    billing: nativeBilling,
    BarcodeCamera: NativeBarcodeCamera,
    DatePicker: NativeDatePicker,
  };
}
