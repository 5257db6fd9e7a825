import type { Action } from '@reduxjs/toolkit';
import type { StoredFile } from '../../device';
import { selectDraftFiles } from '../../redux/draftsSlice';
import type { StartListening } from '../../redux/listeners';
import { listPhotoFiles, selectUserWrites } from '../../redux/queueSlice';
import {
  accountLoaded,
  modeChosen,
  selectRoles,
  selectWorkshopId,
  sessionEnded,
  sessionStarted,
} from '../../redux/sessionSlice';
import type { AppThunk, RootState } from '../../redux/store';
import { api } from '../api/generated';
import { removeWrites } from '../queue/writes';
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

/** Removes the server data that the device holds: query results and documents. */
export function clearCachedData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices, flushStorage }) => {
    dispatch(api.util.resetApiState());
    await Promise.allSettled([flushStorage(), deviceServices.documents.clearCache()]);
  };
}

/** A draft and the queue share a photo from the moment of saving until the draft is cleared. */
function selectUnqueuedDraftFiles(state: RootState): StoredFile[] {
  const queuedPaths = listPhotoFiles(state.queue.writes).map(file => file.path);
  return selectDraftFiles(state).filter(file => !queuedPaths.includes(file.path));
}

/** Removes the user's tokens, drafts and cached data from the device. The write queue stays. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore, deviceServices }) => {
    const draftFiles = selectUnqueuedDraftFiles(getState());
    const tokenRemoval = tokenStore.clearTokens();
    dispatch(sessionEnded());
    await Promise.allSettled([
      tokenRemoval,
      dispatch(clearCachedData()),
      ...draftFiles.map(file => deviceServices.files.deleteFile(file)),
    ]);
  };
}

/** Also removes the user's queued writes, which a deleted account can never send. */
export function forgetDeletedAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const writes = selectUserWrites(getState());
    await Promise.all([dispatch(removeWrites(writes)), dispatch(endSession())]);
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

/** The workshop and the roles decide what a response holds, but are no part of its cache key. */
function hasAccessChanged(action: Action, state: RootState, previousState: RootState): boolean {
  const previousId = selectWorkshopId(previousState);
  if (previousId !== selectWorkshopId(state)) {
    const isFirstWorkshop = previousId === null && !modeChosen.match(action);
    return !isFirstWorkshop;
  }
  if (!accountLoaded.match(action)) return false;
  const roles = selectRoles(state);
  return selectRoles(previousState).some(role => !roles.includes(role));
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
  startListening({
    predicate: hasAccessChanged,
    effect: (_action, { dispatch }) => dispatch(clearCachedData()),
  });
}
