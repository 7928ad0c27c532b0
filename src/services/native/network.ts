import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check calls a public host, which a warehouse network may not reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so that requests are at least attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
