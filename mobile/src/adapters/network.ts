import NetInfo from '@react-native-community/netinfo';
import type { NetworkAdapter } from '../types/adapters';

export function createNetworkAdapter(serverUrl: string): NetworkAdapter {
  // The default probe goes to Google. Any status from the own server proves a connection.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityTest: async () => true });

  return {
    subscribe: (listener) =>
      // Null means not known yet, which counts as online.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
