import { getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '../services';

export function createExpoNetworkMonitor(): NetworkMonitor {
  return {
    // An unknown state counts as online, so that the request is still sent.
    isOffline: () =>
      getNetworkStateAsync().then(
        ({ isConnected }) => isConnected === false,
        () => false,
      ),
  };
}
