import { useSyncExternalStore } from 'react';

import type { NetworkState } from '~/services/connectivity';

import { useServices } from './useServices';

export function useNetworkState(): NetworkState {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.getState);
}
