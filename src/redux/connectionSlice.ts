import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOnline: boolean;
}

const initialState: ConnectionState = { isOnline: true };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const { reachabilityChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
