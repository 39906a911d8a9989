import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(isOnline)` on each change, and returns the unsubscribe function. */
export function subscribeToConnectivity(apiUrl, listener) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any response proves that the server is reachable, including a 503 for one dependency.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  // Both fields are null until the first check completes.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
