import { createSlice, isPending } from '@reduxjs/toolkit';

interface FreshnessState {
  /** The requests that started after the last known change on the server. */
  freshRequestIds: Record<string, true>;
}

const initialState: FreshnessState = { freshRequestIds: {} };

export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState,
  reducers: {
    cacheMarkedStale: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isPending, (state, action) => {
      state.freshRequestIds[action.meta.requestId] = true;
    });
  },
  selectors: {
    selectIsRequestStale: (state, requestId: string | undefined) =>
      requestId !== undefined && !state.freshRequestIds[requestId],
  },
});

export const { cacheMarkedStale } = freshnessSlice.actions;
export const { selectIsRequestStale } = freshnessSlice.selectors;
