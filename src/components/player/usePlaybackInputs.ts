import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useNetworkState } from '~/data/useNetworkState';

import { usePlayer } from './usePlayback';

const TICK_INTERVAL_MS = 100;

/** Dispatches the time, the network state and the app state. */
export function usePlaybackInputs(): void {
  const { store } = usePlayer();
  const { isConnected } = useNetworkState();

  useEffect(() => {
    const interval = setInterval(() => store.dispatch({ type: 'tick' }), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [store]);

  useEffect(() => {
    store.dispatch({ type: 'network-changed', isOnline: isConnected });
  }, [store, isConnected]);

  useEffect(() => {
    function dispatchAppState(appState: string | null | undefined): void {
      store.dispatch({ type: 'app-state-changed', isInBackground: appState === 'background' });
    }
    dispatchAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', dispatchAppState);
    return () => subscription.remove();
  }, [store]);
}
