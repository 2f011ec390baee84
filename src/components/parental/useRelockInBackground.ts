import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isUnlocked$ } from '~/store/store-lock';

export function useRelockInBackground(): void {
  useEffect(() => {
    // iOS also reports `inactive`, for Control Center and call banners, which leave the app open.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') isUnlocked$.set(false);
    });
    return () => subscription.remove();
  }, []);
}
