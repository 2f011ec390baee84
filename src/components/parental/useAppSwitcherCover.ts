import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { isUnlocked$ } from '~/store/store-lock';

const MAX_BLUR_INTENSITY = 1;

const setCover = Platform.select({
  ios: (isCovered: boolean) =>
    isCovered
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync(),
  // FLAG_SECURE, which also blocks screenshots and screen mirroring.
  android: (isCovered: boolean) =>
    isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync(),
});

/** Keeps the screens of an unlock out of the app switcher's snapshot. */
export function useAppSwitcherCover(): void {
  useEffect(() => {
    function updateCover(): void {
      // The background ends the unlock before the system takes its snapshot of the old views.
      if (AppState.currentState === 'background') return;
      // Android rejects while the app has no activity. The next `active` state repeats the call.
      setCover?.(isUnlocked$.peek()).catch(() => undefined);
    }

    const unsubscribeFromUnlock = isUnlocked$.onChange(updateCover);
    const subscription = AppState.addEventListener('change', updateCover);
    return () => {
      unsubscribeFromUnlock();
      subscription.remove();
    };
  }, []);
}
