import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The default probe goes to a third party, and says nothing about the server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both are null until the first probe ends; a request is worth trying meanwhile.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
