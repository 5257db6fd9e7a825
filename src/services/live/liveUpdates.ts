import type { AppListenerApi, StartListening } from '../../redux/listeners';
import { selectUserId, selectWorkshopId } from '../../redux/sessionSlice';
import type { RootState } from '../../redux/store';
import { serverDataChanged } from '../api/freshness';
import { prefetchOfflineData } from '../api/prefetch';
import { calculateBackoffMs } from '../backoff';
import { CLOSE_CODES, runSocket } from './socket';

/** Identifies the socket that the app needs now, or is null if it needs none. */
function selectConnectionKey(state: RootState): string | null {
  const { isOnline, isInForeground } = state.connection;
  const userId = selectUserId(state);
  return userId && isOnline && isInForeground ? `${userId}/${selectWorkshopId(state)}` : null;
}

/** Reconnects until the listener is cancelled. */
async function maintainConnection(api: AppListenerApi): Promise<void> {
  const { apiClient, tokenStore, deviceServices } = api.extra;
  let failureCount = 0;
  while (!api.signal.aborted) {
    const sentTokens = tokenStore.getTokens();
    const closeCode = await api.pause(
      runSocket({
        url: apiClient.resolveUrl('/live').replace(/^http/, 'ws'),
        subscription: {
          access_token: sentTokens?.access_token,
          workshop_id: selectWorkshopId(api.getState()),
        },
        signal: api.signal,
        onMessage: type => {
          // `ready` counts as a change, because changes before it were not reported.
          if (type !== 'heartbeat') api.dispatch(serverDataChanged());
          if (type === 'ready') {
            failureCount = 0;
            api.dispatch(prefetchOfflineData());
          }
        },
      }),
    );
    if (closeCode === CLOSE_CODES.membershipChanged) {
      api.dispatch(serverDataChanged());
    } else if (closeCode !== CLOSE_CODES.unauthorized) {
      void deviceServices.network.refreshReachability();
    } else if (tokenStore.getTokens() === sentTokens) {
      await Promise.allSettled([apiClient.refreshTokens()]);
    }
    // The first attempt after a working connection is immediate, as when the token expired.
    await api.delay(failureCount === 0 ? 0 : calculateBackoffMs(failureCount));
    failureCount += 1;
  }
}

/** Keeps a socket open while the user is signed in, online and looking at the app. */
export function startLiveUpdates(startListening: StartListening): void {
  let connectionKey: string | null = null;
  startListening({
    predicate: (_action, state) => selectConnectionKey(state) !== connectionKey,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      connectionKey = selectConnectionKey(api.getState());
      if (connectionKey) await maintainConnection(api);
    },
  });
}
