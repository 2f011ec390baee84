import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { openPictureInPictureSettings } from './openPictureInPictureSettings';

jest.mock('react-native', () => ({ Platform: {}, Linking: { openSettings: jest.fn() } }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../../app.json').expo }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { PICTURE_IN_PICTURE_SETTINGS: 'android.settings.PICTURE_IN_PICTURE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it("opens the app's picture-in-picture setting on Android", async () => {
  Platform.OS = 'android';

  await openPictureInPictureSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.PICTURE_IN_PICTURE_SETTINGS', {
    data: 'package:app.seyir.player',
  });
});

it("opens the app's settings when Android has no such screen", async () => {
  Platform.OS = 'android';
  startActivityAsync.mockRejectedValueOnce(new Error('ActivityNotFoundException'));

  await openPictureInPictureSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the Settings app on iOS', async () => {
  Platform.OS = 'ios';

  await openPictureInPictureSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
