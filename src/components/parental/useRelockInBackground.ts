import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isUnlocked$ } from '~/store/store-lock';

export function useRelockInBackground(): void {
  useEffect(() => {
    let wasInBackground = false;
    // iOS also reports `inactive`, for Control Center and call banners, which leave the app open.
    const subscription = AppState.addEventListener('change', (appState) => {
      const isInBackground = appState === 'background';
      // A PIN check can finish after the app has left, so the return locks too.
      if (isInBackground || wasInBackground) isUnlocked$.set(false);
      wasInBackground = isInBackground;
    });
    return () => subscription.remove();
  }, []);
}
