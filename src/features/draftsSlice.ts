import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isDraftEmpty, type Draft } from '../domain/draft';

interface DraftsState {
  /** The most recently edited comes first. */
  drafts: Draft[];
}

const initialState: DraftsState = { drafts: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** Stores the draft, or drops it when nothing is left in it. */
    draftChanged(state, { payload: draft }: PayloadAction<Draft>) {
      const otherDrafts = state.drafts.filter(({ id }) => id !== draft.id);
      state.drafts = isDraftEmpty(draft) ? otherDrafts : [draft, ...otherDrafts];
    },
    draftRemoved(state, { payload: draftId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({ id }) => id !== draftId);
    },
  },
  selectors: { selectDrafts: state => state.drafts },
});

export const { draftChanged, draftRemoved } = draftsSlice.actions;
export const { selectDrafts } = draftsSlice.selectors;
