import { useEffect } from 'react';
import { DomainError } from '../../../domain/errors';
import { MAX_LINE_COUNT } from '../../../domain/limits';
import type { CountedLine } from '../../../domain/stocktake';
import type { Quantity } from '../../../domain/units';
import { countRemoved, productCounted, stocktakeCleared } from '../../../features/stocktakeSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useLedger } from '../../../hooks/useLedger';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useShowError } from '../../../hooks/useShowError';
import { getDocuments } from '../../../services/documents/getDocuments';
import { reserveLedgerTime } from '../../../services/documents/ledgerClock';

const NO_LINES: CountedLine[] = [];

interface StocktakeDraftControls {
  /** Undefined until the first product is counted. */
  documentId: string | undefined;
  lines: CountedLine[];
  /** A draft becomes one document, so it holds at most `MAX_LINE_COUNT` products. */
  isFull: boolean;
  countProduct: (productId: string, quantity: Quantity, mode: 'set' | 'add') => void;
  removeCount: (productId: string) => void;
  clearDraft: () => void;
}

export function useStocktakeDraft(storeId: string): StocktakeDraftControls {
  const ledger = useLedger();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const { documentId, lines = NO_LINES } =
    useAppSelector(state => state.stocktake.draftsByStore[storeId]) ?? {};
  const { data: isPosted } = useLedgerQuery(
    ['isStocktakePosted', documentId],
    async currentLedger =>
      documentId !== undefined && (await getDocuments(currentLedger, [documentId])).length > 0,
  );

  // If the app stopped between posting and clearing, counts added to that draft could never post.
  useEffect(() => {
    if (isPosted) dispatch(stocktakeCleared(storeId));
  }, [isPosted, storeId, dispatch]);

  const isFull = lines.length >= MAX_LINE_COUNT;

  async function recordCount(productId: string, quantity: Quantity, mode: 'set' | 'add') {
    if (isFull && !lines.some(line => line.productId === productId)) {
      throw new DomainError('stock.countFull', { limit: MAX_LINE_COUNT });
    }
    const countedLedgerTime = await reserveLedgerTime(ledger);
    dispatch(productCounted({ storeId, productId, quantity, mode, countedLedgerTime }));
  }

  return {
    documentId,
    lines,
    isFull,
    countProduct: (productId, quantity, mode) =>
      void recordCount(productId, quantity, mode).catch(showError),
    removeCount: productId => dispatch(countRemoved({ storeId, productId })),
    clearDraft: () => dispatch(stocktakeCleared(storeId)),
  };
}
