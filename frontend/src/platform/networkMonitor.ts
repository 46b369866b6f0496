import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /**
   * Calls listener with the current state and on each change; an unknown state counts as online.
   * Returns the unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    // The default probe contacts a Google server.
    reachabilityUrl: `${apiUrl}/health`,
    // Any response proves connectivity: a failing server must not be shown as "offline".
    reachabilityTest: () => Promise.resolve(true),
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
