import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ActiveStoreState {
  /** The store that an owner has switched to. Staff always work in their own. */
  storeId: string | null;
}

const initialState: ActiveStoreState = { storeId: null };

export const activeStoreSlice = createSlice({
  name: 'activeStore',
  initialState,
  reducers: {
    storeSelected(state, action: PayloadAction<string>) {
      state.storeId = action.payload;
    },
  },
});

export const { storeSelected } = activeStoreSlice.actions;
