import { useMutation } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import { useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { usePlatform } from '../../context/PlatformContext';
import { createId } from '../../domain/ids';
import type { Product } from '../../domain/masterRecords';
import { useApi } from '../../hooks/useApi';
import { useSession } from '../../hooks/useSession';
import { useShopSettings } from '../../hooks/useShopSettings';
import { useShowError } from '../../hooks/useShowError';

export interface LookupResult {
  status: 'found' | 'notFound' | 'unavailable';
  prefill: Partial<Product>;
}

export interface ProductLookup {
  startLookup: (barcode: string) => void;
  isPending: boolean;
  /** The oldest result that the user has not dealt with. A hardware scanner can queue several. */
  result: LookupResult | undefined;
  /** Drops that result, and its picture unless the saved product uses it. */
  finishResult: (savedProduct?: Product) => void;
}

/** Asks the server's catalogue about a barcode that the shop does not have. */
export function useProductLookup(): ProductLookup {
  const api = useApi();
  const { network, files, crashReporter } = usePlatform();
  const { shop } = useSession();
  const { currency } = useShopSettings();
  const showError = useShowError();
  const [results, setResults] = useState<LookupResult[]>([]);

  async function storeImage(jpegBase64: string): Promise<string> {
    const fileName = `${createId()}.jpg`;
    await files.writeBytes(
      files.getImagePath(shop.id, fileName),
      Buffer.from(jpegBase64, 'base64'),
    );
    return fileName;
  }

  async function lookUpBarcode(barcode: string): Promise<LookupResult> {
    if (!(await network.isOnline())) return { status: 'unavailable', prefill: { barcode } };
    try {
      const { name, price, imageJpegBase64 } = await api.get('/lookup/barcode/{code}', {
        path: { code: barcode },
      });
      const retailPrice = price?.currency === currency ? price.amount : null;
      const imageFileName = imageJpegBase64 && (await storeImage(imageJpegBase64));
      return { status: 'found', prefill: { barcode, name, retailPrice, imageFileName } };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.status === 404 ? 'notFound' : 'unavailable', prefill: { barcode } };
    }
  }

  const lookup = useMutation({
    mutationFn: lookUpBarcode,
    onSuccess: result =>
      setResults(queued =>
        queued.some(({ prefill }) => prefill.barcode === result.prefill.barcode)
          ? queued
          : [...queued, result],
      ),
    onError: showError,
  });

  function finishResult(savedProduct?: Product): void {
    const fileName = results[0]?.prefill.imageFileName;
    if (fileName && fileName !== savedProduct?.imageFileName) {
      files.remove(files.getImagePath(shop.id, fileName)).catch(crashReporter.recordError);
    }
    setResults(queued => queued.slice(1));
  }

  return {
    startLookup: lookup.mutate,
    isPending: lookup.isPending,
    result: results[0],
    finishResult,
  };
}
