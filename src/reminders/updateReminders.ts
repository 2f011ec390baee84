import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';

import type { LiveChannel } from '~/db/catalog/items';
import { createFullScope, type CatalogScope } from '~/db/catalog/scope';
import type { Database } from '~/db/database';
import { findProgrammeDetails, listProgrammes } from '~/db/epg/programmes';
import type { EpgScope } from '~/db/epg/scope';
import { searchProgrammes } from '~/db/epg/search';
import { listFollowedNames } from '~/db/user/followedNames';
import { describeItem } from '~/db/user/itemTargets';
import {
  deleteReminders,
  insertReminder,
  listStoredReminders,
  updateReminder,
  type StoredReminder,
} from '~/db/user/reminders';
import { GUIDE_DAY_COUNT, type ProgrammeDetails, type TimeRange } from '~/iptv/xmltv/programmes';
import { DAY_SEC, HOUR_SEC } from '~/utils/clock';

import { findReminderChannels } from './listReminders';
import {
  createReminderFields,
  getBroadcastKey,
  getReminderKey,
  LEAD_TIME_SEC,
  MAX_NOTIFICATION_COUNT,
  type Broadcast,
} from './reminder';
import { createRepeatFilter, foldProgrammeTitle } from './repeats';

type GuideContext = {
  userDatabase: Database;
  playlistId: string;
  epgScope: EpgScope;
  /** Must ignore an unlock. */
  catalogScope: CatalogScope;
  nowSec: number;
};

type FollowedBroadcast = Broadcast & { followedName: string };

/** Before repeats are removed. */
const MAX_MATCHES_PER_NAME = 500;
/** Leaves time to schedule the notification of a programme that has moved into the past. */
const IMMEDIATE_DELAY_SEC = 10;
const MAX_NEAR_MOVE_SEC = 3 * HOUR_SEC;

function getUpcomingRange(nowSec: number): TimeRange {
  return { startSec: nowSec + 1, endSec: nowSec + GUIDE_DAY_COUNT * DAY_SEC };
}

/** Each update derives these from the guide again. */
function isDerived({ status, notifyAtSec }: StoredReminder, nowSec: number): boolean {
  return status === 'followed' && notifyAtSec > nowSec;
}

/** Gives each reminder its programme's current time and title. One that the guide lacks stays. */
export async function moveReminders(context: GuideContext): Promise<void> {
  const { userDatabase, playlistId, epgScope, catalogScope, nowSec } = context;
  const reminders = (await listStoredReminders(userDatabase, playlistId)).filter(
    (reminder) => reminder.endSec > nowSec && !isDerived(reminder, nowSec)
  );
  const channels = await findReminderChannels(createFullScope(catalogScope.database), reminders);

  for (const reminder of reminders) {
    const channel = channels.get(reminder.id);
    const programme = channel && (await findNearestProgramme(context, channel, reminder));
    if (!programme) continue;
    await updateReminder(userDatabase, reminder.id, {
      ...createReminderFields(programme, epgScope.language, nowSec),
      notifyAtSec: getMovedNotifyAtSec(reminder, programme.startSec, nowSec),
    });
  }
}

function getMovedNotifyAtSec(reminder: StoredReminder, startSec: number, nowSec: number): number {
  if (startSec === reminder.startSec) return reminder.notifyAtSec;
  if (startSec - LEAD_TIME_SEC > nowSec) return startSec - LEAD_TIME_SEC;
  const isDelivered = reminder.notifyAtSec <= nowSec;
  return isDelivered ? reminder.notifyAtSec : nowSec + IMMEDIATE_DELAY_SEC;
}

/** Finds the programme with the reminder's title whose start is nearest to the stored one. */
async function findNearestProgramme(
  { epgScope, nowSec }: GuideContext,
  channel: LiveChannel,
  { title, language, startSec }: StoredReminder
): Promise<ProgrammeDetails | null> {
  const range = getUpcomingRange(nowSec);
  const schedules = await listProgrammes({ ...epgScope, language }, [channel], range);
  const titleKey = foldProgrammeTitle(title);
  const programmes = schedules[channel.id] ?? [];
  const getDistanceSec = (programme: TimeRange) => Math.abs(programme.startSec - startSec);
  const exactMatch = minBy(
    programmes.filter((programme) => foldProgrammeTitle(programme.title) === titleKey),
    getDistanceSec
  );
  // A guide can add words to a title, while a distant exact match can be a repeat.
  const retitled = programmes.find(
    (programme) =>
      programme.startSec === startSec && foldProgrammeTitle(programme.title).includes(titleKey)
  );
  const isExactMatchNear = exactMatch && getDistanceSec(exactMatch) <= MAX_NEAR_MOVE_SEC;
  // Where the programme can have ended, or the guide ends before it, a distant one is another episode.
  const isDisplaced = startSec > nowSec && programmes.some(({ endSec }) => endSec > startSec);
  const distantMatch = isDisplaced ? exactMatch : undefined;
  const nearest = isExactMatchNear ? exactMatch : (retitled ?? distantMatch);
  return nearest ? findProgrammeDetails(epgScope, channel, nearest.startSec) : null;
}

/** Adds a reminder for each programme of a followed name, and deletes those that no longer apply. */
export async function applyFollowedNames(context: GuideContext): Promise<void> {
  const { userDatabase, playlistId, epgScope, nowSec } = context;
  const [derivedReminders, fixedReminders] = partition(
    await listStoredReminders(userDatabase, playlistId),
    (reminder) => isDerived(reminder, nowSec)
  );
  const broadcasts = await listFollowedBroadcasts(context, fixedReminders);
  const obsoleteIds = new Set(derivedReminders.map(({ id }) => id));
  const derivedByKey = keyBy(derivedReminders, getReminderKey);

  for (const broadcast of broadcasts) {
    const { programme, channel, followedName } = broadcast;
    const stored = derivedByKey[getBroadcastKey(broadcast)];
    if (stored?.title === programme.title && stored.endSec === programme.endSec) {
      obsoleteIds.delete(stored.id);
    } else {
      await insertReminder(userDatabase, playlistId, describeItem(channel), {
        ...createReminderFields(programme, epgScope.language, nowSec),
        status: 'followed',
        followedName,
      });
    }
  }
  await deleteReminders(userDatabase, [...obsoleteIds]);
}

/** Omits the programmes of `reminders`, and every repeat of those or of an earlier result. */
async function listFollowedBroadcasts(
  { userDatabase, playlistId, epgScope, catalogScope, nowSec }: GuideContext,
  reminders: StoredReminder[]
): Promise<FollowedBroadcast[]> {
  const reminderKeys = new Set(reminders.map(getReminderKey));
  const addIfNew = createRepeatFilter(reminders);
  const broadcasts: FollowedBroadcast[] = [];
  for (const name of await listFollowedNames(userDatabase, playlistId)) {
    const matches = await searchProgrammes(epgScope, catalogScope, {
      text: name,
      range: getUpcomingRange(nowSec),
      startsInRange: true,
      limit: MAX_MATCHES_PER_NAME,
    });
    const newMatches = matches.filter(
      (match) => addIfNew(match.programme) && !reminderKeys.has(getBroadcastKey(match))
    );
    for (const match of newMatches.slice(0, MAX_NOTIFICATION_COUNT))
      broadcasts.push({ ...match, followedName: name });
  }
  return broadcasts;
}
