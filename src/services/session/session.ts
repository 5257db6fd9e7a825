import type { StartListening } from '../../redux/listeners';
import {
  accountLoaded,
  modeChosen,
  selectWorkshopId,
  sessionEnded,
  sessionStarted,
} from '../../redux/sessionSlice';
import type { AppThunk } from '../../redux/store';
import { api } from '../api/generated';
import type { Tokens } from './TokenStore';

/** Resolves when the session holds the current `GET /me`, or when that request has failed. */
export function reloadAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    // A request that is already running may predate the caller's write.
    await dispatch(api.util.getRunningQueryThunk('getMe', undefined));
    await dispatch(
      api.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  };
}

export function startSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.saveTokens(tokens);
    await dispatch(reloadAccount());
    dispatch(sessionStarted());
  };
}

/** Removes the user's tokens and cached data from the device. The write queue stays. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, deviceServices, flushStorage }) => {
    const tokenRemoval = tokenStore.clearTokens();
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await Promise.allSettled([tokenRemoval, flushStorage(), deviceServices.documents.clearCache()]);
  };
}

/** Signs out at once, and revokes the refresh token if the server is reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, apiClient }) => {
    const body = { refresh_token: tokenStore.getTokens()?.refresh_token };
    await dispatch(endSession());
    void Promise.allSettled([
      apiClient.sendRequest({ url: '/auth/logout', method: 'POST', body }, null),
    ]);
  };
}

export function startSessionTracking(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.getMe.matchFulfilled,
    effect: (_action, { dispatch, getState }) => {
      // The cached value keeps its identity while the response is unchanged.
      const { data } = api.endpoints.getMe.select()(getState());
      if (data) dispatch(accountLoaded(data));
    },
  });
  // The workshop travels in a header, not in the cache key, so its data must leave with it.
  startListening({
    predicate: (action, state, previousState) => {
      const previousId = selectWorkshopId(previousState);
      const isFirstWorkshop = previousId === null && !modeChosen.match(action);
      return !isFirstWorkshop && previousId !== selectWorkshopId(state);
    },
    effect: async (_action, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      await extra.flushStorage();
    },
  });
}
