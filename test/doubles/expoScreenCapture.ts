import { Platform } from 'react-native';

export let isSnapshotCovered = false;

const addCover = async () => (isSnapshotCovered = true);
const removeCover = async () => (isSnapshotCovered = false);

/** Has only the functions that cover the app switcher's snapshot on the current platform. */
export const expoScreenCapture = Platform.select({
  ios: {
    enableAppSwitcherProtectionAsync: addCover,
    disableAppSwitcherProtectionAsync: removeCover,
  },
  android: { preventScreenCaptureAsync: addCover, allowScreenCaptureAsync: removeCover },
});
