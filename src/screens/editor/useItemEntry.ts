import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanFeedback } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { getBarcodeKey } from '../../domain/barcode';
import { createFreeTextLine, createProductLine } from '../../domain/draftLines';
import type { DraftLine, PricingContext } from '../../domain/draftLines';
import { isNumericBarcode } from '../../domain/isNumericBarcode';
import { cleanName } from '../../domain/text';
import { QUANTITY_SCALE } from '../../domain/units';
import { useLedger } from '../../hooks/useLedger';
import { useShowError } from '../../hooks/useShowError';
import { findLineCandidates } from '../../services/documentQueries/lineQueries';
import { findProductsByBarcode } from '../../services/products/findProductsByBarcode';
import type { BarcodeMatch } from '../../services/products/findProductsByBarcode';
import type { DraftControls } from './useDraft';
import type { DraftLineControls } from './useDraftLines';
import { useProductLookup, type ProductLookup } from './useProductLookup';

export interface ItemEntry {
  searchText: string;
  setSearchText: (text: string) => void;
  isScannerOpen: boolean;
  setIsScannerOpen: (isOpen: boolean) => void;
  scanFeedback: ScanFeedback | null;
  lookup: ProductLookup;
  /** The products that share the scanned barcode, until the user has chosen one. */
  ambiguousMatches: BarcodeMatch[] | null;
  clearAmbiguousMatches: () => void;
  addProduct: (match: BarcodeMatch) => void;
  startFreeTextLine: (name: string) => void;
  scanBarcode: (barcode: string) => void;
  /** Enter in the search field, from the keyboard or a hardware scanner. */
  submitSearch: (text: string) => void;
}

/** Turns what is typed, picked or scanned into lines. */
export function useItemEntry(
  { draft, getDraft }: DraftControls,
  { addDraftLine, openLine }: DraftLineControls,
  pricing: PricingContext,
): ItemEntry {
  const { t } = useTranslation('editor');
  const ledger = useLedger();
  const showError = useShowError();
  const { formatQuantity } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const [scanFeedback, setScanFeedback] = useState<ScanFeedback | null>(null);
  const [ambiguousMatches, setAmbiguousMatches] = useState<BarcodeMatch[] | null>(null);
  const lookup = useProductLookup();

  function showLineSheet(line: DraftLine): void {
    setIsScannerOpen(false);
    openLine(line);
  }

  function addItem(added: DraftLine): void {
    const line = addDraftLine(added);
    const message = t('scan.added', { name: line.name, quantity: formatQuantity(line.quantity) });
    setScanFeedback({ message, tone: 'success' });
    if (line.priceSource === 'missing') showLineSheet(line);
  }

  function addProduct({ product, pack }: BarcodeMatch): void {
    setSearchText('');
    try {
      addItem(createProductLine(product, pack, pricing));
    } catch (error) {
      showError(error);
    }
  }

  function startFreeTextLine(name: string, barcode?: string): void {
    setSearchText('');
    showLineSheet(createFreeTextLine({ name: cleanName(name), barcode }, pricing.settings));
  }

  /** Returns false when neither a product nor a free-text line has the barcode. */
  async function addByBarcode(barcode: string): Promise<boolean> {
    const matches = await findProductsByBarcode(ledger, barcode, { storeId: draft.storeId });
    const freeTextLine = getDraft().lines.find(
      line => line.barcode && getBarcodeKey(line.barcode) === getBarcodeKey(barcode),
    );
    if (matches.length > 1) {
      setIsScannerOpen(false);
      setAmbiguousMatches(matches);
    } else if (matches[0]) addItem(createProductLine(matches[0].product, matches[0].pack, pricing));
    else if (freeTextLine) addItem({ ...freeTextLine, quantity: QUANTITY_SCALE });
    else return false;
    return true;
  }

  async function handleBarcode(barcode: string): Promise<void> {
    if (await addByBarcode(barcode)) return;
    if (draft.type !== 'purchase') return startFreeTextLine('', barcode);
    setIsScannerOpen(false);
    lookup.startLookup(barcode);
  }

  async function handleSearch(text: string): Promise<void> {
    // Cleared at once, so that the keys of a fast second scan are not appended to this one.
    setSearchText('');
    if (isNumericBarcode(text)) return handleBarcode(text);
    if (text === '' || (await addByBarcode(text))) return;

    const { products, exactMatchCount } = await findLineCandidates(ledger, text, draft.storeId);
    const [product] = products;
    if (!product) startFreeTextLine(text);
    else if (exactMatchCount === 1) addProduct({ product, pack: null });
    else setSearchText(text);
  }

  return {
    searchText,
    setSearchText,
    isScannerOpen,
    setIsScannerOpen: isOpen => {
      setScanFeedback(null);
      setIsScannerOpen(isOpen);
    },
    scanFeedback,
    lookup,
    ambiguousMatches,
    clearAmbiguousMatches: () => setAmbiguousMatches(null),
    addProduct,
    startFreeTextLine,
    scanBarcode: barcode => void handleBarcode(barcode).catch(showError),
    submitSearch: text => void handleSearch(text.trim()).catch(showError),
  };
}
