import { useRootNavigationState } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useNetworkState } from './useNetworkState';

// Playback needs the bandwidth. The editor and Loading start an import of their own.
const PAUSING_ROUTE_NAMES = ['player', 'modals/playlist-editor', 'loading'];

/** Returns true while no catalog or guide may refresh in the background. */
export function useIsRefreshPaused(): boolean {
  const { isConnected } = useNetworkState();
  // `usePathname` would miss a Player that is under a sheet or a modal.
  const stackRoutes = useRootNavigationState().routes[0]?.state?.routes ?? [];
  const hasPausingRoute = stackRoutes.some(({ name }) => PAUSING_ROUTE_NAMES.includes(name));

  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  // The system suspends the download of a background app, which would count as a timeout.
  return !isConnected || hasPausingRoute || appState === 'background';
}
