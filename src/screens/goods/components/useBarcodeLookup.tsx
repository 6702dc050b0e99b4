import { useState, type ReactNode } from 'react';
import { useLedger } from '../../../hooks/useLedger';
import { useShowError } from '../../../hooks/useShowError';
import {
  findProductsByBarcode,
  type BarcodeMatch,
} from '../../../services/products/findProductsByBarcode';
import { BarcodeMatchSheet } from './BarcodeMatchSheet';

interface BarcodeLookupOptions {
  storeId?: string;
  onMatch: (match: BarcodeMatch) => void;
  onMiss: (barcode: string) => void;
}

interface BarcodeLookup {
  lookUpBarcode: (barcode: string) => void;
  /** Render this: it asks which product is meant when several share the barcode. */
  matchSheet: ReactNode;
}

export function useBarcodeLookup({
  storeId,
  onMatch,
  onMiss,
}: BarcodeLookupOptions): BarcodeLookup {
  const ledger = useLedger();
  const showError = useShowError();
  const [choices, setChoices] = useState<BarcodeMatch[] | null>(null);

  async function resolveBarcode(barcode: string) {
    const matches = await findProductsByBarcode(ledger, barcode, { storeId });
    if (matches.length > 1) setChoices(matches);
    else if (matches[0]) onMatch(matches[0]);
    else onMiss(barcode);
  }

  return {
    lookUpBarcode: barcode => void resolveBarcode(barcode).catch(showError),
    matchSheet: choices && (
      <BarcodeMatchSheet matches={choices} onSelect={onMatch} onClose={() => setChoices(null)} />
    ),
  };
}
