import { useState, type ReactNode } from 'react';
import { ScannerSheet } from './ScannerSheet';

interface ScannerSheetControls {
  openScanner: () => void;
  /** The caller renders this. */
  scannerSheet: ReactNode;
}

/** A scanner sheet that closes after one barcode. */
export function useScannerSheet(onScan: (barcode: string) => void): ScannerSheetControls {
  const [isVisible, setIsVisible] = useState(false);

  function acceptBarcode(barcode: string) {
    setIsVisible(false);
    onScan(barcode);
  }

  return {
    openScanner: () => setIsVisible(true),
    scannerSheet: (
      <ScannerSheet
        isVisible={isVisible}
        onScan={acceptBarcode}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
