import { AppState } from 'react-native';
import type { Unsubscribe } from '../device';
import { parseApprovalToken } from '../navigation/approvalLink';
import { foregroundChanged, reachabilityChanged } from '../redux/connectionSlice';
import { cacheMarkedStale } from '../redux/freshnessSlice';
import { approvalTokenChanged, sessionStarted } from '../redux/sessionSlice';
import type { AppRuntime } from '../redux/store';
import { startFreshnessTracking } from './api/freshness';
import { applyLanguage } from './language';
import { startLiveUpdates } from './live/liveUpdates';
import { removeSentWrites, startQueueReplay } from './queue/replay';
import { endSession, startSessionTracking } from './session/session';

async function restoreSession({ store, services }: AppRuntime): Promise<void> {
  await services.tokenStore.loadTokens();
  if (services.tokenStore.getTokens()) store.dispatch(sessionStarted());
  else if (store.getState().session.account) await store.dispatch(endSession());
}

async function subscribeToLinks({ store, services }: AppRuntime): Promise<Unsubscribe> {
  const { links } = services.deviceServices;
  const handleUrl = (url: string | null): void => {
    const token = parseApprovalToken(url);
    if (token) store.dispatch(approvalTokenChanged(token));
  };
  handleUrl(await links.getInitialUrl());
  return links.subscribeToUrls(handleUrl);
}

function subscribeToAppState({ store, services }: AppRuntime): Unsubscribe {
  const subscription = AppState.addEventListener('change', appState => {
    // iOS reports `inactive` for a system dialog, during which the app keeps running.
    if (appState === 'inactive') return;
    store.dispatch(foregroundChanged(appState === 'active'));
    void services.flushStorage();
  });
  return () => subscription.remove();
}

/** Restores the stored state and starts the background work. Returns the function that stops it. */
export async function startApp(runtime: AppRuntime): Promise<Unsubscribe> {
  const { store, services, startListening } = runtime;
  await runtime.rehydration;
  await restoreSession(runtime);
  // The link is stored first, because applying the language may restart the app.
  const unsubscribeFromLinks = await subscribeToLinks(runtime);
  await services.flushStorage();
  await store.dispatch(applyLanguage());

  const subscriptions = [
    unsubscribeFromLinks,
    subscribeToAppState(runtime),
    services.deviceServices.network.subscribeToReachability(isOnline => {
      if (isOnline !== store.getState().connection.isOnline) {
        store.dispatch(reachabilityChanged(isOnline));
      }
    }),
    runtime.clearListeners,
  ];
  startSessionTracking(startListening);
  startFreshnessTracking(startListening);
  startQueueReplay(startListening);
  startLiveUpdates(startListening);
  // The first action starts the replay of the restored queue, and the live connection.
  store.dispatch(cacheMarkedStale());
  void store.dispatch(removeSentWrites());
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
