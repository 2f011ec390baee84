import * as Notifications from 'expo-notifications';

import { deviceNotificationService } from './deviceNotificationService';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

it.each([
  ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, true, 'requestable'],
  ['Android before the prompt', { status: 'denied', canAskAgain: true }, true, 'requestable'],
  ['a refusal', { status: 'denied', canAskAgain: false }, true, 'denied'],
  [
    "Android's switch turned off",
    { status: 'denied', granted: true, canAskAgain: true },
    true,
    'denied',
  ],
  ['Android without exact alarms', { status: 'granted', granted: true }, false, 'inexact'],
  ['both permissions', { status: 'granted', granted: true }, true, 'granted'],
])('reads the permission for %s', async (_, response, hasExactAlarms, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: hasExactAlarms });

  expect(await deviceNotificationService.getPermission()).toBe(expectedPermission);
});

it('schedules with a date trigger in milliseconds', async () => {
  await deviceNotificationService.scheduleNotification({
    id: 'a',
    title: 'Derby',
    body: 'Soon',
    timeSec: 2,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Derby', body: 'Soon', sound: true },
    trigger: { type: 'date', date: 2000, channelId: 'reminders' },
  });
});

it('reports the tap that launched the app once', () => {
  const listener = jest.fn();
  let lastResponse = { notification: { request: { identifier: 'a' } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));

  deviceNotificationService.observeTaps(listener);
  deviceNotificationService.observeTaps(listener);

  expect(listener.mock.calls).toEqual([['a']]);
});
