export interface BluetoothPrinter {
  address: string;
  name: string;
}

/**
 * Needs the `bluetooth` permission. Expected failures reject with DomainError
 * `printing.bluetoothOff` or `printing.printerUnreachable`.
 */
export interface BluetoothPrinterService {
  getPairedPrinters(): Promise<BluetoothPrinter[]>;
  /** Takes about 12 seconds on Android. iOS cannot discover and resolves an empty list. */
  discoverPrinters(): Promise<BluetoothPrinter[]>;
  /** Connects if needed. Resolving means that the bytes were sent; printers do not confirm. */
  print(address: string, bytes: Uint8Array): Promise<void>;
}
