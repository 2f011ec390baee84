import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { observePinExpiry } from '~/parental/lockPolicy';
import { appState$ } from '~/store/store-appState';
import { createErrorLogger } from '~/utils/diagnostics';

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
function updateCover(): void {
  // The background ends the unlock before the system takes its snapshot of the old views.
  if (appState$.peek() === 'background') return;
  // Android rejects while the app has no activity. The next `active` state repeats the call.
  setCover?.(lockPolicy.isUnlocked()).catch(createErrorLogger('setAppSwitcherCover'));
}

export function useRelockInBackground(): void {
  useEffect(() => observePinExpiry(lockPolicy.endUnlock), []);
  useEffect(() => lockPolicy.observeLocks(updateCover), []);
  useEffect(() => appState$.onChange(updateCover), []);
}
