import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { appState$ } from '~/store/store-appState';

function storeAppState(status: string | null | undefined): void {
  appState$.set(status === 'background' || status === 'inactive' ? status : 'active');
}

/** The app's only `AppState` listener. Other code observes `appState$`. */
export function useAppStateTracking(): void {
  useLayoutEffect(() => {
    storeAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', storeAppState);
    return () => subscription.remove();
  }, []);
}
