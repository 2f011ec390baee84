import uniqBy from 'lodash/uniqBy';

import type { LiveChannel } from '~/db/catalog/items';
import type { CatalogScope } from '~/db/catalog/scope';
import type { Database } from '~/db/database';
import { listStoredReminders, type StoredReminder } from '~/db/user/reminders';
import { resolveTargets } from '~/db/user/resolveTargets';

import { getReminderKey, type Broadcast } from './reminder';

export type Reminder = Broadcast & Pick<StoredReminder, 'notifyAtSec' | 'followedName'>;

/** Returns the channel of each reminder that has one in `scope`, by the reminder's id. */
export async function findReminderChannels(
  scope: CatalogScope,
  reminders: StoredReminder[]
): Promise<Map<number, LiveChannel>> {
  const targets = reminders.map(({ id, reference }) => ({ ...reference, reminderId: id }));
  const channels = new Map<number, LiveChannel>();
  for (const { target, item } of await resolveTargets(scope, targets))
    if (item.kind === 'live') channels.set(target.reminderId, item);
  return channels;
}

/** Omits removed and unlisted reminders. A refresh or a move can give one programme two rows. */
export async function listActiveReminders(
  userDatabase: Database,
  playlistId: string
): Promise<StoredReminder[]> {
  const reminders = await listStoredReminders(userDatabase, playlistId);
  return uniqBy(
    reminders.filter(
      ({ status, reference }) => status !== 'removed' && reference.groupKey !== null
    ),
    getReminderKey
  );
}

/** Lists the reminders that `scope` does not lock, earliest first. */
export async function listReminders(
  userDatabase: Database,
  playlistId: string,
  scope: CatalogScope
): Promise<Reminder[]> {
  const reminders = await listActiveReminders(userDatabase, playlistId);
  const channels = await findReminderChannels(scope, reminders);
  return reminders.flatMap((reminder) => {
    const { id, title, description, startSec, endSec, notifyAtSec, followedName } = reminder;
    const channel = channels.get(id);
    const programme = { title, description, startSec, endSec };
    return channel ? { channel, programme, notifyAtSec, followedName } : [];
  });
}
