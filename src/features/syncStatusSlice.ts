import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timestamp } from '../domain/units';

interface SyncStatusState {
  lastSyncedAt: Timestamp | null;
}

const initialState: SyncStatusState = { lastSyncedAt: null };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncCompleted(state, action: PayloadAction<Timestamp>) {
      state.lastSyncedAt = action.payload;
    },
  },
});

export const { syncCompleted } = syncStatusSlice.actions;
