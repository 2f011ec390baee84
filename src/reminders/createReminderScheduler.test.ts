import { observable } from '@legendapp/state';
import range from 'lodash/range';

import { createTranslator } from '~/i18n/translator';
import { deletePlaylist } from '~/importer/deletePlaylist';
import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';
import { updateCategories } from '~/parental/categories';
import { createLockPolicy } from '~/parental/lockPolicy';

import { createReminderScheduler } from './createReminderScheduler';
import { createFakeClock } from '../../test/fakes/createFakeClock';
import { createFakeNotifications } from '../../test/fakes/createFakeNotifications';
import { formatGuide, formatProgramme } from '../../test/formatGuide';
import { formatPlaylist } from '../../test/formatPlaylist';
import {
  createGuideFixture,
  formatScheduleGuide,
  getTimeSec,
  KUZEY_ENTRY,
  NOW_SEC,
} from '../../test/guideFixture';
import { serveBody } from '../../test/testProvider';
import { purgeCatalog } from '../../test/testStorage';

const VOLTA_ENTRY = { name: 'Volta', group: 'Sports', attributes: 'tvg-id="volta.tr"' };
const MINUTE_MS = 60_000;

/** The local time at `NOW_SEC` is 15:00. */
async function createFixture(schedule) {
  const { storage, playlistId, channels, importGuides } = await createGuideFixture([
    KUZEY_ENTRY,
    VOLTA_ENTRY,
  ]);
  const [channel] = channels;
  const notifications = createFakeNotifications();
  const lockPolicy = createLockPolicy(observable(true));
  const clock = createFakeClock(NOW_SEC * 1000);
  const settings = { language: 'en' };
  const getTranslator = () => createTranslator(settings.language);
  const scheduler = createReminderScheduler({
    storage,
    notifications,
    lockPolicy,
    clock,
    getTranslator,
    onChange: () => {},
  });

  async function importGuide(body) {
    await importGuides([body]);
    await scheduler.updateAll();
  }
  await importGuide(formatScheduleGuide(schedule));

  return {
    storage,
    playlistId,
    notifications,
    lockPolicy,
    clock,
    settings,
    scheduler,
    importGuide,
    importSchedule: (nextSchedule) => importGuide(formatScheduleGuide(nextSchedule)),
    setReminder(title, startHour, isOn = true) {
      const programme = {
        title,
        description: null,
        startSec: getTimeSec(startHour),
        endSec: getTimeSec(startHour + 1),
      };
      return scheduler.setReminder(playlistId, { channel, programme }, isOn);
    },
    setFollowed: (name, isFollowed = true) => scheduler.setFollowed(playlistId, name, isFollowed),
    lockChannel: () =>
      updateCategories(storage, playlistId, [channel.categoryId], { locked: true }),
    listNotifications: () =>
      notifications
        .getAll()
        .map(
          ({ title, timeSec }) => `${getTranslator().formatDate(timeSec * 1000, 'HH:mm')} ${title}`
        ),
  };
}

describe('a reminder', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await createFixture('Derby 2..3');
    await fixture.setReminder('Derby', 2);
  });

  it('notifies five minutes before the start', () => {
    expect(fixture.listNotifications()).toEqual(['16:55 Derby']);
  });

  it('names the start time and the channel', () => {
    expect(fixture.notifications.getAll()).toMatchObject([
      { body: 'Starts at 17:00 · Kuzey News' },
    ]);
  });

  it('notifies at the start when it is set within the last five minutes', async () => {
    await fixture.clock.advanceTime(117 * MINUTE_MS);

    await fixture.setReminder('Derby', 2);

    expect(fixture.listNotifications()).toEqual(['17:00 Derby']);
  });

  it('is not scheduled again after its delivery', async () => {
    await fixture.clock.advanceTime(117 * MINUTE_MS);

    await fixture.scheduler.updateAll();

    expect(fixture.notifications.scheduleNotification).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['is postponed', 'News 2..3, Derby 3..4', '17:55 Derby'],
    ['moves to the next day', 'News 2..3, Derby 25..26', '15:55 Derby'],
    ['starts earlier, and has a repeat', 'Derby 1..2, Derby 9..10', '15:55 Derby'],
    ['has already started', 'Derby -0.5..1', '15:00 Derby'],
    ['gains words, and has a repeat', 'Cup:Derby 2..3, Derby 9..10', '16:55 Cup:Derby'],
    ['is postponed for a preview', 'Derby-Preview 2..3, Derby 3..4', '17:55 Derby'],
    ['is after the end of a shorter guide', 'Derby -1.5..1', '16:55 Derby'],
    ['leaves the guide', 'News 2..3', '16:55 Derby'],
  ])('follows a programme that %s', async (_, schedule, expectedNotification) => {
    await fixture.importSchedule(schedule);

    expect(fixture.listNotifications()).toEqual([expectedNotification]);
  });

  it("does not pass to the next day's episode when its programme ends early", async () => {
    await fixture.clock.advanceTime(170 * MINUTE_MS);

    await fixture.importSchedule('Derby 2..2.5, Derby 26..27');

    expect(fixture.notifications.scheduleNotification).toHaveBeenCalledTimes(1);
  });

  it('follows the language', async () => {
    const titles = '<title lang="en">Derby</title><title lang="tr">Derbi</title>';
    fixture.settings.language = 'tr';

    await fixture.importGuide(
      formatScheduleGuide('Derby 3..4').replace('<title>Derby</title>', titles)
    );

    expect(fixture.listNotifications()).toEqual(['17:55 Derbi']);
  });

  it('opens its channel after a refresh has renamed it', async () => {
    const { storage, playlistId, scheduler, notifications } = fixture;
    const m3uUrl = serveBody(
      formatPlaylist([{ ...KUZEY_ENTRY, name: 'TR: KUZEY NEWS HD', group: 'Haber' }, VOLTA_ENTRY])
    );
    await savePlaylist(storage, { type: 'm3u', name: 'Home', m3uUrl }, playlistId);

    await importPlaylist(storage, playlistId);

    expect(await scheduler.findDestination(notifications.getAll()[0].id)).toMatchObject({
      channelId: 'live;Haber;TR: KUZEY NEWS HD',
    });
  });

  it('is cancelled by its removal', async () => {
    await fixture.setReminder('Derby', 2, false);

    expect(fixture.listNotifications()).toEqual([]);
  });

  it('is cancelled with its playlist', async () => {
    await deletePlaylist(fixture.storage, fixture.playlistId);

    await fixture.scheduler.updateNotifications();

    expect(fixture.listNotifications()).toEqual([]);
  });

  it('loses its title and channel to a later lock, also during an unlock', async () => {
    fixture.lockPolicy.startUnlock();
    await fixture.lockChannel();

    await fixture.scheduler.updateNotifications();

    expect(fixture.notifications.getAll()).toMatchObject([
      { title: 'Programme reminder', body: 'Starts at 17:00' },
    ]);
  });

  it('is dismissed by a lock after its delivery', async () => {
    await fixture.clock.advanceTime(117 * MINUTE_MS);
    await fixture.lockChannel();

    await fixture.scheduler.updateNotifications();

    expect(fixture.listNotifications()).toEqual([]);
  });

  it('has no title while the catalog is missing', async () => {
    await purgeCatalog(fixture.storage, fixture.playlistId);

    await fixture.scheduler.updateAll();

    expect(fixture.listNotifications()).toEqual(['16:55 Programme reminder']);
  });

  it("does not remove the player's notification", async () => {
    await fixture.notifications.scheduleNotification({
      id: 'playback',
      title: 'Radio',
      timeSec: NOW_SEC,
    });

    await fixture.scheduler.updateNotifications();

    expect(fixture.listNotifications()).toEqual(['15:00 Radio', '16:55 Derby']);
  });
});

describe('a followed name', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await createFixture(
      'Lodos-Live -1..1, Lodos-Poyraz 2..3, News 3..4, Lodos-Poyraz 9..10'
    );
    await fixture.setFollowed('lodos');
  });

  it('adds its upcoming programmes, without repeats', () => {
    expect(fixture.listNotifications()).toEqual(['16:55 Lodos-Poyraz']);
  });

  it('adds the programmes of the next guide', async () => {
    await fixture.importSchedule('Lodos-Poyraz 3..4, Yayla-Lodos 5..6');

    expect(fixture.listNotifications()).toEqual(['17:55 Lodos-Poyraz', '19:55 Yayla-Lodos']);
  });

  it('adds a programme on two channels once', async () => {
    const programme = { title: 'Yayla-Lodos', startSec: getTimeSec(2), endSec: getTimeSec(3) };

    await fixture.importGuide(
      formatGuide(
        ['kuzey.tr', 'volta.tr'].map((channelId) => formatProgramme({ ...programme, channelId }))
      )
    );

    expect(fixture.listNotifications()).toEqual(['16:55 Yayla-Lodos']);
  });

  it('does not add the repeat of a programme that has ended', async () => {
    await fixture.clock.advanceTime(240 * MINUTE_MS);

    await fixture.importSchedule('Lodos-Poyraz 9..10');

    expect(fixture.listNotifications()).toEqual(['16:55 Lodos-Poyraz']);
  });

  it('does not restore a removed reminder after its programme moves', async () => {
    await fixture.setReminder('Lodos-Poyraz', 2, false);

    await fixture.importSchedule('Lodos-Poyraz 3..4');

    expect(fixture.listNotifications()).toEqual([]);
  });

  it('adds nothing from a locked channel', async () => {
    await fixture.lockChannel();

    await fixture.scheduler.updateAll();

    expect(fixture.listNotifications()).toEqual([]);
  });

  it('leaves only manual reminders when it is unfollowed', async () => {
    await fixture.setReminder('News', 3);

    await fixture.setFollowed('lodos', false);

    expect(fixture.listNotifications()).toEqual(['17:55 News']);
  });

  describe('with 70 programmes', () => {
    const listTitles = () => fixture.notifications.getAll().map(({ title }) => title);
    beforeEach(() =>
      fixture.importSchedule(
        range(1, 71)
          .map((hour) => `Lodos-${hour} ${hour}..${hour + 1}`)
          .join(', ')
      )
    );

    it('schedules the earliest 64', () => {
      expect(listTitles().slice(62)).toEqual(['Lodos-63', 'Lodos-64']);
    });

    it('gives a manual reminder priority', async () => {
      await fixture.setReminder('News', 100);

      expect(listTitles().slice(62)).toEqual(['Lodos-63', 'News']);
    });

    it('schedules the next one after a delivery', async () => {
      await fixture.clock.advanceTime(60 * MINUTE_MS);

      await fixture.scheduler.updateAll();

      expect(listTitles().at(-1)).toBe('Lodos-65');
    });
  });
});
