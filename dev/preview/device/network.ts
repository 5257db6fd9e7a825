import type { NetworkService } from '../../../src/device';
import { deviceControls } from './deviceControls';

const RETRY_INTERVAL_MS = 2000;

/** Makes the app's requests fail with a network error while the switch is off. */
function failRequestsWhileOffline(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (deviceControls.isOnline()) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
}

function hasConnection(): boolean {
  return navigator.onLine && deviceControls.isOnline();
}

async function probeServer(apiBaseUrl: string): Promise<boolean> {
  if (!hasConnection()) {
    return false;
  }
  const response = await fetch(`${apiBaseUrl}/health`).catch(() => null);
  return response?.ok === true && hasConnection();
}

export function createNetworkService(apiBaseUrl: string): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = hasConnection();
  let retryTimer: number | undefined;

  async function refreshReachability(): Promise<void> {
    const isReachable = await probeServer(apiBaseUrl);
    window.clearTimeout(retryTimer);
    if (!isReachable) {
      retryTimer = window.setTimeout(refreshReachability, RETRY_INTERVAL_MS);
    }
    if (isReachable !== isOnline) {
      isOnline = isReachable;
      listeners.forEach(listener => listener(isOnline));
    }
  }

  failRequestsWhileOffline();
  window.addEventListener('online', refreshReachability);
  window.addEventListener('offline', refreshReachability);
  refreshReachability();

  return {
    subscribeToReachability(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    refreshReachability,
  };
}
