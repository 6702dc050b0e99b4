import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ScannerView, type ScanFeedback, type SearchField } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { isNumericBarcode } from '../../../domain/isNumericBarcode';
import { useIsVisible } from '../../../hooks/useIsVisible';
import type { BarcodeMatch } from '../../../services/products/findProductsByBarcode';
import { HardwareScannerInput } from '../../checkout/scanning/HardwareScannerInput';
import { useBarcodeLookup } from '../../goods/components/useBarcodeLookup';

interface ProductFinderOptions {
  storeId: string;
  /** Suspends the camera while a sheet is open. */
  isPaused: boolean;
  onScan: (match: BarcodeMatch) => void;
}

interface ProductFinder {
  /** For the screen's header. Submitting a barcode in it counts as a scan. */
  search: ComponentProps<typeof SearchField>;
  isCameraOpen: boolean;
  /** Render this above the list: the camera, the scanner gun's field and the duplicate chooser. */
  scanner: ReactNode;
}

export function useProductFinder({
  storeId,
  isPaused,
  onScan,
}: ProductFinderOptions): ProductFinder {
  const { t } = useTranslation('goods');
  const { showToast } = useToast();
  const isVisible = useIsVisible();
  const [searchText, setSearchText] = useState('');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);

  const { lookUpBarcode, matchSheet } = useBarcodeLookup({
    storeId,
    onMatch: match => {
      setFeedback({ message: match.product.name, tone: 'success' });
      onScan(match);
    },
    onMiss: barcode => {
      setFeedback(null);
      showToast({ message: t('list.unknownBarcode', { barcode }), tone: 'error' });
    },
  });

  const isListening = isVisible && !isPaused && matchSheet === null;

  function submitSearch(text: string) {
    if (!isNumericBarcode(text)) return Keyboard.dismiss();
    setSearchText('');
    lookUpBarcode(text.trim());
  }

  return {
    search: {
      value: searchText,
      onChangeText: setSearchText,
      placeholder: t('list.searchPlaceholder'),
      onSubmit: submitSearch,
      onScanPress: () => setIsCameraOpen(!isCameraOpen),
    },
    isCameraOpen,
    scanner: (
      <>
        {isCameraOpen && (
          <ScannerView
            isCameraOn={isVisible}
            onScan={lookUpBarcode}
            onHide={() => setIsCameraOpen(false)}
            feedback={feedback}
            isPaused={!isListening}
          />
        )}
        {isListening && <HardwareScannerInput onScan={lookUpBarcode} shouldKeepFocus={false} />}
        {matchSheet}
      </>
    ),
  };
}
