import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { logError } from '~/utils/diagnostics';

export async function openPictureInPictureSettings(): Promise<void> {
  // iOS has no public link to General > Picture in Picture.
  if (Platform.OS !== 'android') return Linking.openSettings();
  try {
    await startActivityAsync(ActivityAction.PICTURE_IN_PICTURE_SETTINGS, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  } catch (error) {
    logError('openPictureInPictureSettings', error);
    // Some manufacturers remove that screen. The app's settings hold the same switch.
    await Linking.openSettings();
  }
}
