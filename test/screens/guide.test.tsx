import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { ScrollView } from 'react-native';

import * as importThrottle from '~/db/importThrottle';
import { getEpgLocation, openStorage } from '~/db/storage';
import { findPlaylist, updatePlaylist } from '~/db/user/playlists';
import { importEpg } from '~/importer/epg/importEpg';

import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { createTestServices } from '../createTestServices';
import { formatGuide, formatProgramme } from '../formatGuide';
import { formatPlaylist } from '../formatPlaylist';
import { enableParentalControls } from '../parentalActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../renderApp';
import { setAppState } from '../setAppState';
import { provider, serveBody } from '../testProvider';
import { addApiPlaylist } from '../testStorage';
import { findButton, pressButton, queryButton, selectOption } from '../userActions';

const TIMER_NAMES = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'nextTick',
  'queueMicrotask',
  'performance',
  'hrtime',
];

const ENTRIES = [
  {
    name: 'Kuzey News',
    group: 'News',
    attributes:
      'tvg-id="kuzey.tr" catchup="append" catchup-source="?from={H}{M}&minutes={duration:60}"',
  },
  { name: 'Volta Sport', group: 'Sports', attributes: 'tvg-id="volta.tr"' },
  { name: 'Midnight Chess', group: 'Adult', attributes: 'tvg-id="chess.tr"' },
];
const SCHEDULE = [
  ['kuzey.tr', 'Early Edition', '10T19:00', '10T19:30'],
  ['kuzey.tr', 'Tide Tables', '10T20:15', '10T21:00'],
  ['kuzey.tr', 'Evening Bulletin', '10T21:00', '10T21:25:30'],
  ['kuzey.tr', 'Market Watch', '10T21:25:30', '10T23:00'],
  ['kuzey.tr', 'Monday Debate', '11T20:00', '11T22:00'],
  ['volta.tr', 'Warm-up', '10T20:00', '10T21:00'],
  ['volta.tr', 'Cup Final', '10T21:00', '10T23:00'],
  ['chess.tr', 'Endgame', '10T21:00', '10T23:00'],
];

const PLAYER_URL = '/player?itemType=live&itemId=live;News;Kuzey News';

const parseTimeMs = (dayAndTime) => Date.parse(`2030-03-${dayAndTime}+03:00`);
const countRequests = (text) => provider.requests.filter(({ url }) => url.includes(text)).length;

function formatSchedule(schedule) {
  const programmes = schedule.map(([channelId, title, start, end]) =>
    formatProgramme({
      channelId,
      title,
      startSec: parseTimeMs(start) / 1000,
      endSec: parseTimeMs(end) / 1000,
      description: `All about ${title}.`,
    })
  );
  return formatGuide(programmes);
}

function servePlaylistWithGuide(entries = ENTRIES) {
  const guideUrl = serveBody(formatSchedule(SCHEDULE), '/guide.xml');
  return serveBody(formatPlaylist(entries).replace('#EXTM3U', `#EXTM3U url-tvg="${guideUrl}"`));
}

async function installImportedGuide(entries) {
  const installation = await installPlaylist(servePlaylistWithGuide(entries));
  await importEpg(installation.storage, installation.playlistId, { language: 'en' });
  return installation;
}

async function renderWithGuide(initialUrl, entries) {
  const { services } = await installImportedGuide(entries);
  return renderApp({ services, initialUrl });
}

/** Renders Live for an API playlist with one channel, whose `xmltv.php` serves `schedule`. */
async function renderWithApiGuide(schedule) {
  const channel = { stream_id: 101, name: 'Kuzey News', epg_channel_id: 'kuzey.tr' };
  provider.bodiesByAction.set('get_live_streams', JSON.stringify([channel]));
  serveBody(formatSchedule(schedule), '/xmltv.php');
  const services = createTestServices();
  const storage = await openStorage(services);
  const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
  await importEpg(storage, playlistId, { language: 'en' });
  await renderApp({ services });
}

function expectStreamUri({ player }, expectedUri) {
  return waitFor(() => expect(player.props?.source.uri).toBe(expectedUri));
}

async function chooseTomorrow() {
  await pressButton('Choose a day');
  await selectOption('Tomorrow · 11 Mar');
  await findButton(/^Monday Debate/);
}

const createCopies = (count) =>
  range(count).map((index) => ({ ...ENTRIES[0], name: `Copy ${index}` }));

// Only the date is faked: SQLite and HTTP need real timers.
beforeEach(() => {
  jest.useFakeTimers({ now: parseTimeMs('10T21:18'), advanceTimers: true, doNotFake: TIMER_NAMES });
});
afterEach(() => jest.useRealTimers());

// A native scroll view reports a programmatic scroll, and the preset's mock does not.
ScrollView.prototype.scrollTo = function emitScroll(contentOffset) {
  if (this.props.horizontal) this.props.onScroll?.({ nativeEvent: { contentOffset } });
};

describe('Live', () => {
  it('changes the title when the programme ends', async () => {
    await renderWithGuide('/');
    await screen.findByText('Evening Bulletin');

    jest.setSystemTime(parseTimeMs('10T21:25:29.800'));
    await setAppState('active');

    expect(await screen.findByText('Market Watch')).toBeOnTheScreen();
  });

  it('reads the programmes of a page with one query', async () => {
    const { services } = await installImportedGuide(createCopies(60));
    const { openConnection } = services.sql;
    const executeSpies = [];
    services.sql.openConnection = async (location) => {
      const connection = await openConnection(location);
      executeSpies.push(jest.spyOn(connection, 'executeSql'));
      return connection;
    };

    await renderApp({ services });
    await screen.findAllByText('Evening Bulletin');

    const statements = executeSpies.flatMap(({ mock }) => mock.calls.map(([sql]) => sql));
    expect(statements.filter((sql) => sql.includes('channel_keys'))).toHaveLength(1);
  });

  it('has no Guide button without a guide', async () => {
    await renderAppWithPlaylist({ playlistUrl: serveBody(formatPlaylist(ENTRIES)) });

    await findButton(/^Kuzey News/);

    expect(queryButton('Guide')).toBeNull();
  });
});

describe('short EPG', () => {
  it('is requested once per channel without XMLTV', async () => {
    await renderWithApiGuide([]);

    await pressButton('Guide');

    await findButton(/· Kuzey News · .* · On now$/);
    expect(countRequests('get_short_epg&stream_id=101')).toBe(1);
  });

  it('replaces an XMLTV guide that has ended', async () => {
    await renderWithApiGuide([['kuzey.tr', 'Tide Tables', '09T20:15', '09T21:00']]);

    expect(await findButton(/^Kuzey News · ./)).toBeOnTheScreen();
  });

  it('is not requested beside a current XMLTV guide', async () => {
    await renderWithApiGuide(SCHEDULE);

    await screen.findByText('Evening Bulletin');

    expect(countRequests('get_short_epg')).toBe(0);
  });
});

describe('Player', () => {
  it('displays now and next', async () => {
    await renderWithGuide(PLAYER_URL);

    expect(await screen.findByText('21:00 – 21:25 · Next: Market Watch')).toBeOnTheScreen();
  });

  it('offers no Start over without an archive', async () => {
    await renderWithGuide('/player?itemType=live&itemId=live;Sports;Volta Sport');

    await screen.findByText('Cup Final');

    expect(queryButton('Start over')).toBeNull();
  });

  it('starts the current programme over', async () => {
    const services = await renderWithGuide(PLAYER_URL);

    await pressButton('Start over');

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2100&minutes=26');
  });
});

describe('refresh', () => {
  it('imports a guide that is over 12 hours old', async () => {
    const { services, storage, playlistId } = await installImportedGuide();
    await updatePlaylist(storage.userDatabase, playlistId, {
      lastRefreshedAt: '2030-03-10T05:00:00Z',
      epgRefreshedAt: '2030-03-10T06:00:00Z',
    });
    serveBody(
      formatSchedule([['kuzey.tr', 'Breaking News', '10T21:00', '10T22:00']]),
      '/guide.xml'
    );

    await renderApp({ services });

    expect(await screen.findByText('Breaking News')).toBeOnTheScreen();
  });

  it('imports the guide again after the system purged its file', async () => {
    const { services, storage, playlistId } = await installImportedGuide();
    const { epgGeneration } = await findPlaylist(storage.userDatabase, playlistId);
    await storage.files.deleteFile(getEpgLocation(playlistId, epgGeneration));

    await renderApp({ services });

    expect(await screen.findByText('Evening Bulletin')).toBeOnTheScreen();
  });

  it('starts no import during playback', async () => {
    const { services } = await renderAppWithPlaylist({
      playlistUrl: servePlaylistWithGuide(),
      initialUrl: PLAYER_URL,
    });

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8');

    expect(countRequests('/guide.xml')).toBe(0);
  });

  it('is throttled until a stream has started', async () => {
    const { services } = await installImportedGuide();
    const releaseThrottle = jest.fn();
    jest
      .spyOn(importThrottle, 'createImportThrottle')
      .mockReturnValueOnce({ engage: () => releaseThrottle });
    await renderApp({ services, initialUrl: PLAYER_URL });
    await expectStreamUri(services, 'http://tv.example/live/0.m3u8');
    expect(releaseThrottle).not.toHaveBeenCalled();

    await services.player.startStream();

    expect(releaseThrottle).toHaveBeenCalledTimes(1);
  });
});

describe('Guide', () => {
  it('plays the channel of a current programme', async () => {
    const services = await renderWithGuide('/guide');

    await pressButton('Cup Final · Volta Sport · 21:00 – 23:00 · On now');

    await expectStreamUri(services, 'http://tv.example/live/1.m3u8');
  });

  it('describes a past programme without an archive, and offers no replay', async () => {
    await renderWithGuide('/guide');

    await pressButton(/^Warm-up/);

    expect(await screen.findByText('All about Warm-up.')).toBeOnTheScreen();
    expect(queryButton('Play programme')).toBeNull();
  });

  it('plays a past programme from the archive', async () => {
    const services = await renderWithGuide('/guide');

    await pressButton(/^Tide Tables/);
    await pressButton('Play programme');

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2015&minutes=45');
  });

  it('starts the current programme over from its details', async () => {
    const services = await renderWithGuide('/guide');

    await fireEvent(await findButton(/^Evening Bulletin/), 'longPress');
    await pressButton('Start over');

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2100&minutes=26');
  });

  it('moves between a chosen day and the current time, repeatedly', async () => {
    await renderWithGuide('/guide');
    await chooseTomorrow();
    await pressButton('Now');
    await findButton(/^Evening Bulletin/);

    await chooseTomorrow();

    expect(queryButton(/^Evening Bulletin/)).toBeNull();
  });

  it('lists only the channels of the selected category', async () => {
    await renderWithGuide('/guide');

    await pressButton('Sports');

    await findButton(/^Cup Final/);
    expect(queryButton(/^Evening Bulletin/)).toBeNull();
  });

  it('lists only favorite channels under Favorites', async () => {
    await renderWithGuide('/guide');
    await fireEvent(await findButton('Volta Sport'), 'longPress');

    await pressButton('Favorites');

    await findButton(/^Cup Final/);
    expect(queryButton(/^Evening Bulletin/)).toBeNull();
  });

  it("does not open a locked channel's programme from a link", async () => {
    const { services } = await installImportedGuide();
    await enableParentalControls(services);
    const query = `itemId=live;Adult;Midnight Chess&startSec=${parseTimeMs('10T21:00') / 1000}`;

    await renderApp({ services, initialUrl: `/sheets/programme?${query}` });

    expect(await screen.findByText('Programme not available')).toBeOnTheScreen();
  });

  it('mounts only the cells near the screen, for 10,000 channels', async () => {
    await renderWithGuide('/guide', createCopies(10_000));

    await findButton(/^Evening Bulletin · Copy 10 ·/);

    expect(screen.getAllByLabelText(/Copy \d/).length).toBeLessThan(100);
    expect(screen.queryAllByText('Early Edition')).toHaveLength(0);
  });
});
