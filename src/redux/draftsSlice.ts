import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredFile } from '../device';
import { sessionEnded } from './sessionSlice';

interface DraftEntry {
  values: unknown;
  /** The photos that `values` refers to, which sign-out deletes with the draft. */
  files: StoredFile[];
}

const initialState: Record<string, DraftEntry> = {};

/** Unfinished forms that must survive the app being killed, for example while the camera is open. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ key: string; entry: DraftEntry }>) {
      state[payload.key] = payload.entry;
    },
    draftCleared(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    // redux-persist adds its own `_persist` entry, which has no files.
    selectDraftFiles: state => Object.values(state).flatMap(entry => entry.files ?? []),
  },
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
export const { selectDraftFiles } = draftsSlice.selectors;
