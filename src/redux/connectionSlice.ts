import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOnline: boolean;
  isInForeground: boolean;
}

const initialState: ConnectionState = { isOnline: true, isInForeground: true };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const { reachabilityChanged, foregroundChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
