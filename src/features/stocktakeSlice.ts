import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createId } from '../domain/ids';
import type { CountedLine } from '../domain/stocktake';

export interface StocktakeDraft {
  /** The id of the document that the count becomes, so that posting twice posts once. */
  documentId: string;
  /** The latest count comes first. */
  lines: CountedLine[];
}

interface StocktakeState {
  draftsByStore: Record<string, StocktakeDraft>;
}

interface Count extends CountedLine {
  storeId: string;
  /** `add` increases the earlier count by `quantity`; `set` replaces it. */
  mode: 'set' | 'add';
}

const initialState: StocktakeState = { draftsByStore: {} };

export const stocktakeSlice = createSlice({
  name: 'stocktake',
  initialState,
  reducers: {
    productCounted: {
      prepare: (count: Count) => ({ payload: { ...count, newDocumentId: createId() } }),
      reducer(state, action: PayloadAction<Count & { newDocumentId: string }>) {
        const { storeId, mode, newDocumentId, ...line } = action.payload;
        const draft = state.draftsByStore[storeId] ?? { documentId: newDocumentId, lines: [] };
        const earlierLine = draft.lines.find(({ productId }) => productId === line.productId);
        const quantity = line.quantity + (mode === 'add' ? (earlierLine?.quantity ?? 0) : 0);
        const otherLines = draft.lines.filter(otherLine => otherLine !== earlierLine);
        state.draftsByStore[storeId] = {
          documentId: draft.documentId,
          lines: [{ ...line, quantity }, ...otherLines],
        };
      },
    },
    countRemoved(state, { payload }: PayloadAction<{ storeId: string; productId: string }>) {
      const draft = state.draftsByStore[payload.storeId];
      if (draft) draft.lines = draft.lines.filter(line => line.productId !== payload.productId);
    },
    stocktakeCleared(state, { payload: storeId }: PayloadAction<string>) {
      delete state.draftsByStore[storeId];
    },
  },
});

export const { productCounted, countRemoved, stocktakeCleared } = stocktakeSlice.actions;
