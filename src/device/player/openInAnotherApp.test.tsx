import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, Share } from 'react-native';

import { openInAnotherApp } from './openInAnotherApp';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it('offers the encoded URL to video players on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openInAnotherApp('http://tv.example/a b.mkv');

  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.intent.action.VIEW',
    expect.objectContaining({ data: 'http://tv.example/a%20b.mkv', type: 'video/*' })
  );
});

it.each([
  [true, 'sharedAction'],
  [false, 'dismissedAction'],
])("resolves to %s after the share sheet's %s on iOS", async (expected, action) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await openInAnotherApp('http://tv.example/1.mkv')).toBe(expected);
});
