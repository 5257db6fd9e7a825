import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n';

interface SettingsState {
  /** Null until the user chooses; the device's language applies until then. */
  language: Language | null;
}

const initialState: SettingsState = { language: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const { languageChosen } = settingsSlice.actions;
