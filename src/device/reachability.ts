import type { NetworkService } from './types';

const PROBE_TIMEOUT_MS = 10_000;
const ONLINE_PROBE_INTERVAL_MS = 30_000;
const OFFLINE_PROBE_INTERVAL_MS = 3000;

async function probeServer(apiBaseUrl: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    return (await fetch(`${apiBaseUrl}/health`, { signal: controller.signal })).status === 200;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Probes the server periodically, from the first `refreshReachability` on. Call that function
 * whenever the result of `hasConnection`, the device's link to any network, changes.
 */
export function createReachabilityMonitor(
  apiBaseUrl: string,
  hasConnection: () => boolean,
): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | undefined;
  let pendingProbe: Promise<void> | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function reportReachability(isReachable: boolean): void {
    clearTimeout(probeTimer);
    const interval = isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
    probeTimer = setTimeout(refreshReachability, interval);
    if (isReachable === isOnline) return;
    isOnline = isReachable;
    listeners.forEach(listener => listener(isReachable));
  }

  async function refreshReachability(): Promise<void> {
    if (!hasConnection()) return reportReachability(false);
    pendingProbe ??= probeServer(apiBaseUrl).then(isReachable => {
      pendingProbe = null;
      reportReachability(isReachable && hasConnection());
    });
    return pendingProbe;
  }

  return {
    refreshReachability,
    subscribeToReachability(listener) {
      listeners.add(listener);
      if (isOnline !== undefined) listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
