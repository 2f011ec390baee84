import { waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { importEpg } from '~/importer/epg/importEpg';

import { formatGuide, formatProgramme } from '../../formatGuide';
import { formatPlaylist } from '../../formatPlaylist';
import { installPlaylist, renderApp } from '../../renderApp';
import { provider, serveBody } from '../../testProvider';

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

export const ENTRIES = [
  {
    name: 'Kuzey News',
    group: 'News',
    attributes:
      'tvg-id="kuzey.tr" catchup="append" catchup-source="?from={H}{M}&minutes={duration:60}"',
  },
  { name: 'Volta Sport', group: 'Sports', attributes: 'tvg-id="volta.tr"' },
  { name: 'Midnight Chess', group: 'Adult', attributes: 'tvg-id="chess.tr"' },
];
export const SCHEDULE = [
  ['kuzey.tr', 'Early Edition', '10T19:00', '10T19:30'],
  ['kuzey.tr', 'Tide Tables', '10T20:15', '10T21:00'],
  ['kuzey.tr', 'Evening Bulletin', '10T21:00', '10T21:25:30'],
  ['kuzey.tr', 'Market Watch', '10T21:25:30', '10T23:00'],
  ['kuzey.tr', 'Monday Debate', '11T20:00', '11T22:00'],
  ['volta.tr', 'Warm-up', '10T20:00', '10T21:00'],
  ['volta.tr', 'Cup Final', '10T21:00', '10T23:00'],
  ['chess.tr', 'Endgame', '10T21:00', '10T23:00'],
];

export const PLAYER_URL = '/player?itemType=live&itemId=live;News;Kuzey News';

export const parseTimeMs = (dayAndTime) => Date.parse(`2030-03-${dayAndTime}+03:00`);
export const countRequests = (text) =>
  provider.requests.filter(({ url }) => url.includes(text)).length;

export function formatSchedule(schedule) {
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

export function servePlaylistWithGuide(entries = ENTRIES) {
  const guideUrl = serveBody(formatSchedule(SCHEDULE), '/guide.xml');
  return serveBody(formatPlaylist(entries).replace('#EXTM3U', `#EXTM3U url-tvg="${guideUrl}"`));
}

export async function installImportedGuide(entries) {
  const installation = await installPlaylist(servePlaylistWithGuide(entries));
  await importEpg(installation.storage, installation.playlistId);
  return installation;
}

export async function renderWithGuide(initialUrl, entries) {
  const { services } = await installImportedGuide(entries);
  return renderApp({ services, initialUrl });
}

export function expectStreamUri({ player }, expectedUri) {
  return waitFor(() => expect(player.props?.source.uri).toBe(expectedUri));
}

export const createCopies = (count) =>
  range(count).map((index) => ({ ...ENTRIES[0], name: `Copy ${index}` }));

/** Sets the date to the evening of `SCHEDULE`. SQLite and HTTP need real timers. */
export function fakeScheduleDate() {
  jest.useFakeTimers({ now: parseTimeMs('10T21:18'), advanceTimers: true, doNotFake: TIMER_NAMES });
}
