import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, type PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../device';
import { baseApi, CACHE_STORAGE_KEY } from '../services/api/baseApi';
import { selectEntriesToPersist } from './cachePersistence';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { freshnessSlice } from './freshnessSlice';
import { offlineQueriesSlice } from './offlineQueriesSlice';
import { queueSlice } from './queueSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const CACHE_WRITE_INTERVAL_MS = 500;

const reducers = {
  api: baseApi.reducer,
  connection: connectionSlice.reducer,
  drafts: draftsSlice.reducer,
  freshness: freshnessSlice.reducer,
  offlineQueries: offlineQueriesSlice.reducer,
  queue: queueSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
};

export type RootState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };

/** Each persisted slice has its own storage key, so a large cache cannot endanger the queue. */
export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    config: Partial<PersistConfig<State>> = {},
  ): Reducer<State> {
    // With a timeout, a slow read would start the slice empty and then overwrite what is stored.
    const persistedReducer = persistReducer({ key, storage, timeout: 0, ...config }, reducer);
    return persistedReducer as unknown as Reducer<State>;
  }

  return combineReducers({
    ...reducers,
    api: persistSlice(CACHE_STORAGE_KEY, reducers.api, {
      whitelist: ['queries'],
      transforms: [createTransform(selectEntriesToPersist, null, { whitelist: ['queries'] })],
      throttle: CACHE_WRITE_INTERVAL_MS,
      // RTK Query merges the stored entries itself, through `extractRehydrationInfo`.
      stateReconciler: false,
    }),
    drafts: persistSlice('drafts', reducers.drafts),
    queue: persistSlice('queue', reducers.queue),
    session: persistSlice('session', reducers.session, { blacklist: ['isSignedIn'] }),
    settings: persistSlice('settings', reducers.settings),
  });
}
