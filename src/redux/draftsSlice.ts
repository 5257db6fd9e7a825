import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState: Record<string, unknown> = {};

/** Unfinished forms that must survive the app being killed, for example while the camera is open. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, action: PayloadAction<{ key: string; draft: unknown }>) {
      state[action.payload.key] = action.payload.draft;
    },
    draftCleared(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
