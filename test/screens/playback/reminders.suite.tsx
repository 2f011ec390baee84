import { act, screen, waitFor } from '@testing-library/react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { insertFollowedName } from '~/db/user/followedNames';
import { createTranslator } from '~/i18n/translator';
import { updateCategories } from '~/parental/categories';
import { createReminderScheduler } from '~/reminders/createReminderScheduler';
import { settingsStore$ } from '~/store/store-settings';
import { systemClock } from '~/utils/clock';

import {
  ENTRIES,
  expectStreamUri,
  fakeScheduleDate,
  installImportedGuide,
  parseTimeMs,
  renderWithGuide,
  servePlaylistWithGuide,
} from './guideSchedule';
import { enableParentalControls } from '../../parentalActions';
import { findItemByTitle, waitForConnection } from '../../playerActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { leaveAppAndReturn } from '../../setAppState';
import { getDemoPlaylistUrl } from '../../testProvider';
import { addM3uPlaylist } from '../../testStorage';
import { findButton, listButtonLabels, pressButton, typeText } from '../../userActions';

const DEBATE = {
  title: 'Monday Debate',
  description: null,
  startSec: parseTimeMs('11T20:00') / 1000,
  endSec: parseTimeMs('11T22:00') / 1000,
};

function expectNotificationTitles({ notifications }, expectedTitles) {
  return waitFor(() =>
    expect(notifications.getAll().map(({ title }) => title)).toEqual(expectedTitles)
  );
}

/** Creates an installation with a reminder for `DEBATE`, without rendering it. */
async function installReminder() {
  const installation = await installImportedGuide();
  const {
    storage,
    playlistId,
    services: { notifications },
  } = installation;
  const channel = await findItemByTitle(installation, 'live', 'Kuzey News');
  await createReminderScheduler({
    storage,
    notifications,
    lockPolicy,
    clock: systemClock,
    getTranslator: () => createTranslator('en'),
    onChange: () => {},
  }).setReminder(playlistId, { channel, programme: DEBATE }, true);
  return {
    ...installation,
    tapNotification: () => notifications.tapNotification(notifications.getAll()[0].id),
    lockChannel: () =>
      updateCategories(storage, playlistId, [channel.categoryId], { locked: true }),
  };
}

describe('On TV', () => {
  beforeEach(fakeScheduleDate);

  it('plays a running programme', async () => {
    const services = await renderWithGuide('/search?query=cup');

    await pressButton('Watch channel live · Cup Final · 1 h 42 min left · Volta Sport');

    await expectStreamUri(services, 'http://tv.example/live/1.m3u8');
  });

  it('replays a past programme', async () => {
    const services = await renderWithGuide('/search?query=tide');

    await pressButton(/^Play programme · Tide Tables/);

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2015&minutes=45');
  });

  it('lists event channels with the programmes', async () => {
    await renderWithGuide('/search?query=cup', [
      ...ENTRIES,
      { name: 'PPV 1: Cup Draw', group: 'Events' },
    ]);

    await pressButton('On TV · 2');

    await findButton('PPV 1: Cup Draw · Events');
    expect(listButtonLabels(/^Cup Final/)).toEqual(['Cup Final · 1 h 42 min left · Volta Sport']);
  });

  it('omits the programmes and event channels of a locked category', async () => {
    const { services } = await installImportedGuide([
      ...ENTRIES,
      { name: 'PPV 1: Endgame', group: 'Adult' },
    ]);
    await enableParentalControls(services);

    await renderApp({ services, initialUrl: '/search?query=endgame' });

    expect(await findButton('On TV · 0')).toBeOnTheScreen();
  });
});

describe('Reminders', () => {
  beforeEach(fakeScheduleDate);

  it('requests the permission at the first bell, and then schedules', async () => {
    const services = await renderWithGuide('/search?query=debate');
    services.notifications.permission = 'requestable';

    await pressButton('Remind me · Monday Debate · Mon 20:00 · Kuzey News');

    await expectNotificationTitles(services, ['Monday Debate']);
  });

  it('explains a denied permission', async () => {
    const { notifications, dialogs } = await renderWithGuide('/search?query=debate');
    notifications.permission = 'denied';

    await pressButton(/^Remind me/);

    await waitFor(() =>
      expect(dialogs.requestConfirmation).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Notifications are off' })
      )
    );
  });

  it('explains inexact alarms at the first reminder only', async () => {
    const { notifications, dialogs } = await renderWithGuide('/search?query=debate');
    notifications.permission = 'inexact';
    await pressButton(/^Remind me/);
    await pressButton(/^Remove reminder/);

    await pressButton(/^Remind me/);
    await findButton(/^Remove reminder/);
    await expectNotificationTitles({ notifications }, ['Monday Debate']);

    expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('withdraws its warning once notifications are allowed in the settings', async () => {
    const { services } = await installReminder();
    services.notifications.permission = 'denied';
    await renderApp({ services, initialUrl: '/reminders' });
    await screen.findByText('Notifications are off');

    services.notifications.permission = 'granted';
    await leaveAppAndReturn();

    await waitFor(() => expect(screen.queryAllByText('Notifications are off').length).toBe(0));
  });

  it("marks the Guide's cell after Remind me in its sheet", async () => {
    await renderWithGuide('/guide');
    await pressButton(/^Market Watch/);

    await pressButton('Remind me');
    await pressButton('Close');

    expect(await findButton(/^Market Watch.*Reminder set$/)).toBeOnTheScreen();
  });

  it('restores a removed reminder with Undo', async () => {
    const { services } = await installReminder();
    await renderApp({ services, initialUrl: '/settings' });
    await pressButton('Reminders');
    await pressButton(/^Remove reminder · Monday Debate/);
    await screen.findByText('No reminders yet');

    await pressButton('Undo');

    expect(await findButton(/^Monday Debate/)).toBeOnTheScreen();
  });

  it('follows the text of a search', async () => {
    const services = await renderWithGuide('/search?query=debate');

    await pressButton('Follow “debate”');

    await expectNotificationTitles(services, ['Monday Debate']);
  });

  it('follows a typed name', async () => {
    await renderWithGuide('/reminders');
    await pressButton('Follow a name');

    await typeText('Team, series or programme', ' Debate ');
    await pressButton('Follow');

    expect(await screen.findByText('1 upcoming')).toBeOnTheScreen();
  });

  it('schedules a followed name when the guide is imported', async () => {
    const { services, storage, playlistId } = await installPlaylist(servePlaylistWithGuide());
    await insertFollowedName(storage.userDatabase, playlistId, 'Debate');

    await renderApp({ services });

    await expectNotificationTitles(services, ['Monday Debate']);
  });

  it('removes the title from a notification when parental controls are turned on', async () => {
    const { services, lockChannel } = await installReminder();
    await lockChannel();
    await renderApp({ services, initialUrl: '/reminders' });
    await findButton(/^Monday Debate/);

    await act(() => enableParentalControls(services));

    await expectNotificationTitles(services, ['Programme reminder']);
  });

  it('omits the reminder of a locked channel', async () => {
    const { services, lockChannel } = await installReminder();
    await lockChannel();
    await enableParentalControls(services);

    await renderApp({ services, initialUrl: '/reminders' });

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });

  it('cancels the notifications of a deleted playlist', async () => {
    const { services } = await installReminder();
    await renderApp({ services, initialUrl: '/playlists' });

    await pressButton(/^Delete/);

    await expectNotificationTitles(services, []);
  });
});

describe('A tap on a notification', () => {
  beforeEach(fakeScheduleDate);

  it('opens the channel from a cold start', async () => {
    const { services, tapNotification } = await installReminder();

    tapNotification();
    await renderApp({ services });

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8');
  });

  it('replaces the playback of another playlist', async () => {
    const { services, storage, tapNotification } = await installReminder();
    settingsStore$.activePlaylistId.set(
      await addM3uPlaylist(storage, getDemoPlaylistUrl(), 'Other')
    );
    await renderApp({ services });
    await pressButton(/^Kuzey News/);
    await waitForConnection(services.player, 1);

    await act(tapNotification);

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8');
  });

  it.each([
    ['11T20:30', 'Start over'],
    ['11T23:00', 'Play programme'],
  ])('at %s offers %j', async (time, label) => {
    const { services, tapNotification } = await installReminder();
    jest.setSystemTime(parseTimeMs(time));
    tapNotification();
    await renderApp({ services });

    await pressButton(label);

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2000&minutes=120');
  });

  it('asks for the PIN of a locked channel', async () => {
    const { services, tapNotification, lockChannel } = await installReminder();
    await lockChannel();
    await enableParentalControls(services);

    tapNotification();
    await renderApp({ services });

    expect(await screen.findByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });
});
