import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService, NetworkState } from '~/services/connectivity';

export function createDeviceConnectivity(): ConnectivityService {
  const listeners = new Set<() => void>();
  let state: NetworkState = { isConnected: true, isMetered: true };

  // By default, netinfo probes a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((netInfo) => {
    // An unknown state counts as connected and metered: it blocks no playback and starts no refresh.
    const isConnected = netInfo.isConnected !== false;
    const isMetered = netInfo.details?.isConnectionExpensive ?? true;
    if (isConnected === state.isConnected && isMetered === state.isMetered) return;
    state = { isConnected, isMetered };
    listeners.forEach((listener) => listener());
  });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
