import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '~/services/notifications';

const CHANNEL_ID = 'reminders';

async function getPermission(): Promise<NotificationPermission> {
  // On Android, `granted` ignores the app's notification switch, and `status` is already `denied`
  // before the first prompt.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'requestable' : 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

export const deviceNotificationService: NotificationService = {
  getPermission,

  async requestPermission() {
    const permission = await getPermission();
    if (permission === 'requestable') await Notifications.requestPermissionsAsync();
    if (permission === 'inexact') await Notifications.requestExactAlarmPermissionsAsync();
    if (permission === 'denied') await Linking.openSettings();
  },

  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: AndroidImportance.HIGH,
    });
  },

  async scheduleNotification({ id, title, body, timeSec }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timeSec * 1000,
        channelId: CHANNEL_ID,
      },
    });
  },

  async listNotifications() {
    const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
    const displayedNotifications = await Notifications.getPresentedNotificationsAsync();
    return [...pendingRequests, ...displayedNotifications.map(({ request }) => request)].map(
      ({ identifier, content }) => ({ id: identifier, title: content.title ?? '' })
    );
  },

  async removeNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  observeTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
