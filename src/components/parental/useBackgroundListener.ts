import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `listener` when the app goes to the background, and again when it returns, because a PIN
 * check can finish in between. Ignores iOS's `inactive`, as for Control Center or a call banner.
 */
export function useBackgroundListener(listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      const isInBackground = appState === 'background';
      if (isInBackground || wasInBackground) callListener();
      wasInBackground = isInBackground;
    });
    return () => subscription.remove();
  }, []);
}
