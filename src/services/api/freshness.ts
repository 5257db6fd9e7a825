import {
  createAction,
  isAnyOf,
  isFulfilled,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { foregroundChanged, reachabilityChanged } from '../../redux/connectionSlice';
import { cacheMarkedStale } from '../../redux/freshnessSlice';
import type { StartListening } from '../../redux/listeners';
import type { AppThunk } from '../../redux/store';
import { baseApi } from './baseApi';
import { toApiError } from './errors';

/** Lets React render first: a closing screen then skips its refetch, and a shown one starts it. */
const RENDER_DELAY_MS = 40;

/** The statuses of a refusal which means that the screen shows outdated data. */
const OUTDATED_STATUSES = [403, 404, 409];

/** Bounds the refetches of a burst of changes, and lets the response to our own write come first. */
const LIVE_REFETCH_DELAY_MS = 200;

/** Dispatched when a live event or a refused write shows that visible data has changed. */
export const serverDataChanged = createAction('live/serverDataChanged');

function isEvidenceOfChange(action: UnknownAction): boolean {
  if (isAnyOf(reachabilityChanged, foregroundChanged)(action)) return action.payload;
  if (!action.type.startsWith(`${baseApi.reducerPath}/executeMutation/`)) return false;
  if (!isRejectedWithValue(action)) return isFulfilled(action);
  return OUTDATED_STATUSES.includes(toApiError(action.payload).status ?? 0);
}

/** Marks all cached data stale, and resolves when the shown screen has refetched its own. */
export function refetchVisibleQueries(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(cacheMarkedStale());
    await new Promise<void>(resolve => setTimeout(resolve, RENDER_DELAY_MS));
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  };
}

/** Marks the cache stale after every write, live event and reconnect, so that no endpoint needs tags. */
export function startFreshnessTracking(startListening: StartListening): void {
  startListening({
    predicate: isEvidenceOfChange,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await api.delay(RENDER_DELAY_MS);
      api.dispatch(cacheMarkedStale());
    },
  });
  startListening({
    actionCreator: serverDataChanged,
    effect: async (_action, api) => {
      api.unsubscribe();
      await api.delay(LIVE_REFETCH_DELAY_MS);
      api.subscribe();
      api.dispatch(cacheMarkedStale());
    },
  });
}
