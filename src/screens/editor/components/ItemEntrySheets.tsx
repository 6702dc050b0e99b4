import { useTranslation } from 'react-i18next';
import { ScannerSheet } from '../../../components';
import { BarcodeMatchSheet } from '../../goods/components/BarcodeMatchSheet';
import { ProductFormSheet } from '../../goods/form/ProductFormSheet';
import type { ItemEntry } from '../useItemEntry';

/** Shows one sheet at a time: a lookup can finish while the user is already scanning again. */
export function ItemEntrySheets({ entry }: { entry: ItemEntry }) {
  const { t } = useTranslation('editor');
  const { result, finishResult } = entry.lookup;
  if (entry.ambiguousMatches) {
    return (
      <BarcodeMatchSheet
        matches={entry.ambiguousMatches}
        onSelect={entry.addProduct}
        onClose={entry.clearAmbiguousMatches}
      />
    );
  }
  if (result) {
    return (
      <ProductFormSheet
        key={result.prefill.barcode}
        prefill={result.prefill}
        notice={t(`lookup.${result.status}`)}
        onSaved={product => {
          finishResult(product);
          entry.addProduct({ product, pack: null });
        }}
        onClose={() => finishResult()}
      />
    );
  }
  return (
    <ScannerSheet
      isVisible={entry.isScannerOpen}
      feedback={entry.scanFeedback}
      onScan={entry.scanBarcode}
      onClose={() => entry.setIsScannerOpen(false)}
    />
  );
}
