import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface OfflineQuery {
  hookId: string;
  /** The key of the route that shows the data. */
  routeKey: string;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

const initialState: Record<string, OfflineQuery> = {};

/** The query hooks that show cached data while the device is offline. */
export const offlineQueriesSlice = createSlice({
  name: 'offlineQueries',
  initialState,
  reducers: {
    offlineQueryRegistered(state, { payload: query }: PayloadAction<OfflineQuery>) {
      state[query.hookId] = query;
    },
    offlineQueryUnregistered(state, { payload: hookId }: PayloadAction<string>) {
      delete state[hookId];
    },
  },
  selectors: {
    /** Returns undefined if the route shows no server data. */
    selectOldestFetchTime(state, routeKey: string): number | undefined {
      const queries = Object.values(state).filter(query => query.routeKey === routeKey);
      return queries.length > 0 ? Math.min(...queries.map(query => query.fetchedAt)) : undefined;
    },
  },
});

export const { offlineQueryRegistered, offlineQueryUnregistered } = offlineQueriesSlice.actions;
export const { selectOldestFetchTime } = offlineQueriesSlice.selectors;
