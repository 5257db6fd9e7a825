import { isAnyOf } from '@reduxjs/toolkit';
import { reachabilityChanged, selectIsOnline } from '../../redux/connectionSlice';
import type { AppListenerApi, StartListening } from '../../redux/listeners';
import {
  requestConfirmed,
  selectNextWrite,
  selectUserWrites,
  writeRefused,
  writeRetried,
} from '../../redux/queueSlice';
import type { AppThunk, RootState } from '../../redux/store';
import { isRetryableError, toApiError, type ApiError } from '../api/errors';
import { refetchVisibleQueries } from '../api/freshness';
import { calculateBackoffMs } from '../backoff';
import type { QueuedWrite } from './types';
import { removeWrites } from './writes';

/** After this many 500s in a row, a write stops blocking the writes behind it. */
const MAX_INTERNAL_ERROR_COUNT = 5;

function selectSendableWrite(state: RootState): QueuedWrite | undefined {
  return selectIsOnline(state) ? selectNextWrite(state) : undefined;
}

/** Keeps sent writes until the screen has the server's data, so that it never shows the old. */
export function removeSentWrites(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sentWrites = selectUserWrites(getState()).filter(write => write.requests.length === 0);
    if (sentWrites.length === 0) return;
    await dispatch(refetchVisibleQueries());
    await dispatch(removeWrites(sentWrites));
  };
}

/** Sends the next request of `write`, and returns the error if it fails. */
async function sendNextRequest(write: QueuedWrite, api: AppListenerApi): Promise<ApiError | null> {
  const [request] = write.requests;
  try {
    if (request) await api.extra.apiClient.sendRequest(request, write.workshopId);
  } catch (error) {
    return toApiError(error);
  }
  api.dispatch(requestConfirmed(write.id));
  if (write.requests.length === 1) void api.dispatch(removeSentWrites());
  return null;
}

async function drainQueue(api: AppListenerApi): Promise<void> {
  let failureCount = 0;
  let internalErrorCount = 0;
  let write = selectSendableWrite(api.getState());
  while (write) {
    const error = await api.pause(sendNextRequest(write, api));
    failureCount = error ? failureCount + 1 : 0;
    internalErrorCount = error?.status === 500 ? internalErrorCount + 1 : 0;
    const isStuck = internalErrorCount >= MAX_INTERNAL_ERROR_COUNT;
    if (error && (isStuck || !isRetryableError(error))) {
      api.dispatch(writeRefused({ writeId: write.id, refusal: error }));
      failureCount = 0;
      internalErrorCount = 0;
    } else if (error) {
      await api.take(isAnyOf(reachabilityChanged, writeRetried), calculateBackoffMs(failureCount));
    }
    write = selectSendableWrite(api.getState());
  }
}

/** Sends queued writes one request at a time, whenever there is a connection. */
export function startQueueReplay(startListening: StartListening): void {
  let isDraining = false;
  startListening({
    predicate: (_action, state) => !isDraining && selectSendableWrite(state) !== undefined,
    effect: async (_action, api) => {
      isDraining = true;
      try {
        await drainQueue(api);
      } finally {
        isDraining = false;
      }
    },
  });
}
