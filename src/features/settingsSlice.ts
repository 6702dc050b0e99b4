import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LanguagePreference } from '../i18n';
import type { ThemePreference } from '../theme';

interface SettingsState {
  theme: ThemePreference;
  language: LanguagePreference;
}

const initialState: SettingsState = { theme: 'system', language: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    languageSelected(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload;
    },
  },
});

export const { themeSelected, languageSelected } = settingsSlice.actions;
