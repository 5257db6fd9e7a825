import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export function createNetworkService(apiBaseUrl: string): NetworkService {
  NetInfo.configure({
    // Android would otherwise report its own connectivity check and never probe the server.
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    reachabilityLongTimeout: 30_000,
    reachabilityRequestTimeout: 10_000,
  });

  return {
    subscribeToReachability(listener) {
      let reportedValue: boolean | null = null;
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        // The value is not a boolean while a probe is in flight.
        if (typeof isInternetReachable === 'boolean' && isInternetReachable !== reportedValue) {
          reportedValue = isInternetReachable;
          listener(isInternetReachable);
        }
      });
    },
    async refreshReachability() {
      await NetInfo.refresh();
    },
  };
}
