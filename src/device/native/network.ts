import NetInfo from '@react-native-community/netinfo';

import { createReachabilityMonitor } from '../reachability';
import type { NetworkService } from '../types';

export function createNetworkService(apiBaseUrl: string): NetworkService {
  // NetInfo's own probe is off: on Android, each refresh or network event overwrites its result
  // with the system's opinion of the internet, even with `useNativeReachability: false`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let hasConnection = true;
  const monitor = createReachabilityMonitor(apiBaseUrl, () => hasConnection);
  NetInfo.addEventListener(({ isConnected }) => {
    hasConnection = isConnected !== false;
    void monitor.refreshReachability();
  });
  return monitor;
}
