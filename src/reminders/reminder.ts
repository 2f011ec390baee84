import type { LiveChannel } from '~/db/catalog/items';
import type { ReminderFields, StoredReminder } from '~/db/user/reminders';
import type { ProgrammeDetails } from '~/iptv/xmltv/programmes';

/** A programme on one channel. */
export type Broadcast = { programme: ProgrammeDetails; channel: LiveChannel };

export const LEAD_TIME_SEC = 5 * 60;

/** iOS discards an app's pending notifications above this number. */
export const MAX_NOTIFICATION_COUNT = 64;

/** Returns the start itself once the lead time has passed. */
export function getNotifyAtSec(startSec: number, nowSec: number): number {
  return startSec - LEAD_TIME_SEC > nowSec ? startSec - LEAD_TIME_SEC : startSec;
}

/** Equal for one programme on every version of a channel. */
export function getBroadcastKey({ channel, programme }: Broadcast): string {
  return `${programme.startSec} ${channel.groupKey}`;
}

/** Equals the `getBroadcastKey` of the reminder's programme. */
export function getReminderKey({ reference, startSec }: StoredReminder): string {
  return `${startSec} ${reference.groupKey ?? reference.id}`;
}

export function createReminderFields(
  { title, description, startSec, endSec }: ProgrammeDetails,
  language: string,
  nowSec: number
): Omit<ReminderFields, 'status' | 'followedName'> {
  const notifyAtSec = getNotifyAtSec(startSec, nowSec);
  return { title, description, language, startSec, endSec, notifyAtSec };
}
