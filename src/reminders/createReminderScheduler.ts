import { openEpgScope } from '~/db/epg/scope';
import { findCatalogDatabase, type Storage } from '~/db/storage';
import { deleteFollowedName, insertFollowedName, listFollowedNames } from '~/db/user/followedNames';
import { describeItem } from '~/db/user/itemTargets';
import { listPlaylists } from '~/db/user/playlists';
import {
  deleteEndedReminders,
  deleteReminders,
  findStoredReminder,
  insertReminder,
  listStoredReminders,
  type StoredReminder,
} from '~/db/user/reminders';
import type { Translator } from '~/i18n/translator';
import type { LockPolicy } from '~/parental/lockPolicy';
import type { NotificationService } from '~/services/notifications';
import type { Clock } from '~/utils/clock';
import { createTaskQueue } from '~/utils/createTaskQueue';
import { createErrorLogger, logError } from '~/utils/diagnostics';

import { findReminderChannels, listActiveReminders } from './listReminders';
import { createReminderFields, getBroadcastKey, getReminderKey, type Broadcast } from './reminder';
import { REPEAT_WINDOW_SEC } from './repeats';
import { parseReminderId, syncNotifications, type NotifiedReminder } from './syncNotifications';
import { applyFollowedNames, moveReminders } from './updateReminders';

type Dependencies = {
  storage: Storage;
  notifications: NotificationService;
  lockPolicy: Pick<LockPolicy, 'openScope'>;
  clock: Clock;
  getTranslator: () => Translator;
  /** Called after the playlist's reminders or followed names may have changed. */
  onChange: (playlistId: string) => void;
};

/** What a tap on a notification opens. */
type ReminderDestination = {
  playlistId: string;
  channelId: string;
  /** The start of the programme when it has ended and its channel is not protected. */
  endedStartSec: number | null;
};

/** Runs its operations one at a time. Each write ends by updating the system's notifications. */
export type ReminderScheduler = {
  setReminder(playlistId: string, broadcast: Broadcast, isOn: boolean): Promise<void>;
  setFollowed(playlistId: string, name: string, isFollowed: boolean): Promise<void>;
  /** Applies the current locks and permission to the notifications. It never rejects. */
  updateNotifications(): Promise<void>;
  /** Also applies each playlist's current guide. It never rejects. */
  updateAll(): Promise<void>;
  /** Resolves to null when the reminder or its channel no longer exists. */
  findDestination(notificationId: string): Promise<ReminderDestination | null>;
};

export function createReminderScheduler({
  storage,
  notifications,
  lockPolicy,
  clock,
  getTranslator,
  onChange,
}: Dependencies): ReminderScheduler {
  const { userDatabase } = storage;
  const enqueueTask = createTaskQueue();
  const getNowSec = () => Math.floor(clock.getNowMs() / 1000);
  let queuedUpdate: Promise<void> | null = null;

  // A notification outlasts an unlock.
  const openUnprotectedScope = async (playlistId: string) =>
    (await findCatalogDatabase(storage, playlistId)) &&
    lockPolicy.openScope(storage, playlistId, { ignoresUnlock: true });

  /** Fails closed: without a readable catalog, every channel counts as protected. */
  async function findUnprotectedChannels(playlistId: string, reminders: StoredReminder[]) {
    try {
      const scope = await openUnprotectedScope(playlistId);
      return scope && (await findReminderChannels(scope, reminders));
    } catch (error) {
      logError('findUnprotectedChannels', error);
      return null;
    }
  }

  async function applyGuide(playlistId: string): Promise<void> {
    const names = await listFollowedNames(userDatabase, playlistId);
    const reminders = await listStoredReminders(userDatabase, playlistId);
    if (names.length === 0 && reminders.length === 0) return;

    const catalogScope = await openUnprotectedScope(playlistId);
    const epgScope = await openEpgScope(storage, playlistId, getTranslator().language);
    if (!catalogScope || !epgScope) return;
    const context = { userDatabase, playlistId, catalogScope, epgScope, nowSec: getNowSec() };
    await moveReminders(context);
    await applyFollowedNames(context);
    onChange(playlistId);
  }

  async function applyReminders(): Promise<void> {
    const notifiedReminders: NotifiedReminder[] = [];
    for (const playlist of await listPlaylists(userDatabase)) {
      const reminders = await listActiveReminders(userDatabase, playlist.id);
      if (reminders.length === 0) continue;
      const channels = await findUnprotectedChannels(playlist.id, reminders);
      for (const reminder of reminders)
        notifiedReminders.push({ ...reminder, channel: channels?.get(reminder.id) });
    }
    await syncNotifications(notifications, getTranslator(), notifiedReminders, getNowSec());
  }

  const updateNotifications = () =>
    enqueueTask(applyReminders).catch(createErrorLogger('updateNotifications'));

  async function runWrite(playlistId: string, write: () => Promise<void>): Promise<void> {
    await enqueueTask(write).finally(() => onChange(playlistId));
    await updateNotifications();
  }

  return {
    updateNotifications,

    setReminder: (playlistId, broadcast, isOn) =>
      runWrite(playlistId, async () => {
        const previousIds = (await listStoredReminders(userDatabase, playlistId))
          .filter((reminder) => getReminderKey(reminder) === getBroadcastKey(broadcast))
          .map(({ id }) => id);
        await insertReminder(userDatabase, playlistId, describeItem(broadcast.channel), {
          ...createReminderFields(broadcast.programme, getTranslator().language, getNowSec()),
          status: isOn ? 'manual' : 'removed',
          followedName: null,
        });
        await deleteReminders(userDatabase, previousIds);
      }),

    setFollowed: (playlistId, name, isFollowed) =>
      runWrite(playlistId, async () => {
        if (isFollowed) await insertFollowedName(userDatabase, playlistId, name);
        else await deleteFollowedName(userDatabase, playlistId, name);
        await applyGuide(playlistId).catch(createErrorLogger('applyGuide'));
      }),

    updateAll() {
      queuedUpdate ??= enqueueTask(async () => {
        queuedUpdate = null;
        await deleteEndedReminders(userDatabase, getNowSec() - REPEAT_WINDOW_SEC);
        for (const { id } of await listPlaylists(userDatabase))
          await applyGuide(id).catch(createErrorLogger('applyGuide'));
        await applyReminders();
      }).catch(createErrorLogger('updateReminders'));
      return queuedUpdate;
    },

    async findDestination(notificationId) {
      const id = parseReminderId(notificationId);
      const reminder = id === null ? null : await findStoredReminder(userDatabase, id);
      if (!reminder?.reference.groupKey) return null;
      const { playlistId, itemId } = reminder.reference;
      const channel = (await findUnprotectedChannels(playlistId, [reminder]))?.get(reminder.id);
      return {
        playlistId,
        channelId: channel?.id ?? itemId,
        endedStartSec: channel && reminder.endSec <= getNowSec() ? reminder.startSec : null,
      };
    },
  };
}
