import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { LiveChannel } from '~/db/catalog/items';
import type { StoredReminder } from '~/db/user/reminders';
import type { Translator } from '~/i18n/translator';
import type { LocalNotification, NotificationService } from '~/services/notifications';
import { createErrorLogger } from '~/utils/diagnostics';
import { joinCaption } from '~/utils/text';

import { MAX_NOTIFICATION_COUNT } from './reminder';

/** `channel` is undefined when it is protected, or when no catalog exists to tell. */
export type NotifiedReminder = StoredReminder & { channel: LiveChannel | undefined };

const ID_PREFIX = 'reminder-';

/** Returns null for another notification, such as Android's playback controls. */
export function parseReminderId(notificationId: string): number | null {
  return notificationId.startsWith(ID_PREFIX)
    ? Number(notificationId.slice(ID_PREFIX.length))
    : null;
}

/** Makes the system's notifications equal to `reminders`, which must be those of every playlist. */
export async function syncNotifications(
  service: NotificationService,
  translator: Translator,
  reminders: NotifiedReminder[],
  nowSec: number
): Promise<void> {
  const [upcoming, due] = partition(reminders, ({ notifyAtSec }) => notifyAtSec > nowSec);
  const pendingNotifications = sortBy(upcoming, ({ status }) => status !== 'manual', 'notifyAtSec')
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((reminder) => createNotification(translator, reminder));
  const dueNotifications = due.map((reminder) => createNotification(translator, reminder));
  const expectedTitles = new Map(
    [...pendingNotifications, ...dueNotifications].map(({ id, title }) => [id, title])
  );

  // Comparing titles also removes a displayed notification whose channel has since been locked.
  for (const { id, title } of await service.listNotifications()) {
    if (parseReminderId(id) !== null && expectedTitles.get(id) !== title)
      await service.removeNotification(id);
  }

  if (pendingNotifications.length === 0) return;
  await service.setChannelName(translator.t('reminders.title'));
  const permission = await service.getPermission();
  if (permission === 'requestable' || permission === 'denied') return;
  // Unchanged ones too: Android still lists an alarm that a force stop has cancelled, and an alarm
  // stays inexact until it is scheduled again.
  for (const notification of pendingNotifications)
    await service
      .scheduleNotification(notification)
      .catch(createErrorLogger('scheduleNotification'));
}

function createNotification(
  { t, formatDate }: Translator,
  { id, title, startSec, notifyAtSec, channel }: NotifiedReminder
): LocalNotification {
  const time = formatDate(startSec * 1000, 'HH:mm');
  return {
    id: ID_PREFIX + id,
    title: channel ? title : t('reminders.lockedTitle'),
    body: joinCaption([t('reminders.startsAt', { time }), channel?.name]),
    timeSec: notifyAtSec,
  };
}
