import type { NetworkService } from '../../../src/device';
import { createReachabilityMonitor } from '../../../src/device/reachability';
import { deviceControls } from './deviceControls';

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

export function createNetworkService(apiBaseUrl: string): NetworkService {
  const monitor = createReachabilityMonitor(
    apiBaseUrl,
    () => navigator.onLine && deviceControls.isOnline(),
  );
  failRequestsWhileOffline();
  window.addEventListener('online', monitor.refreshReachability);
  window.addEventListener('offline', monitor.refreshReachability);
  void monitor.refreshReachability();
  return monitor;
}
