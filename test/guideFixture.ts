import { listItemPage } from '~/db/catalog/itemPages';
import { listEpgEntries, listProgrammes } from '~/db/epg/programmes';
import { openEpgScope } from '~/db/epg/scope';
import { importEpg } from '~/importer/epg/importEpg';
import { findNowNext } from '~/iptv/xmltv/programmes';

import { formatGuide, formatProgramme } from './formatGuide';
import { formatPlaylist } from './formatPlaylist';
import { serveBody } from './testProvider';
import { addM3uPlaylist, createTestStorage, openScope } from './testStorage';

export const NOW_SEC = Date.parse('2030-03-10T12:00:00Z') / 1000;
export const KUZEY_ENTRY = { name: 'Kuzey News', attributes: 'tvg-id="kuzey.tr"' };

export const getTimeSec = (hoursFromNow) => NOW_SEC + hoursFromNow * 3600;
const getHoursFromNow = (timeSec) => (timeSec - NOW_SEC) / 3600;

/** Returns `A 0..1, B 1..2`: each title with its start and end, in hours after `NOW_SEC`. */
export function summarizeSchedule(programmes) {
  return programmes
    .map(
      ({ title, startSec, endSec }) =>
        `${title} ${getHoursFromNow(startSec)}..${getHoursFromNow(endSec)}`
    )
    .join(', ');
}

/** Converts the notation of `summarizeSchedule` to XMLTV. `A 0` has no stop time. */
export function formatScheduleGuide(schedule) {
  const elements = schedule.split(', ').map((programme) => {
    const [title, hours] = programme.split(' ');
    const [startSec, endSec] = hours.split('..').map(Number).map(getTimeSec);
    return formatProgramme({ title, startSec, endSec });
  });
  return formatGuide(elements);
}

export function formatCurrentProgramme(channelId, title = channelId) {
  return formatProgramme({ channelId, title, startSec: NOW_SEC, endSec: getTimeSec(1) });
}

/** Imports a playlist of `entries`, and returns functions that import and read its guide. */
export async function createGuideFixture(entries = [KUZEY_ENTRY], query = '') {
  const storage = await createTestStorage();
  const playlistId = await addM3uPlaylist(storage, serveBody(formatPlaylist(entries)) + query);
  const filter = { kind: 'live', categoryId: null };
  const { items: channels } = await listItemPage(
    { ...(await openScope(storage, playlistId)), mergesVersions: false },
    filter,
    null
  );
  const openGuide = async (overrides = {}) => ({
    ...(await openEpgScope(storage, playlistId, 'en')),
    ...overrides,
  });

  return {
    storage,
    playlistId,
    channels,
    openEpgScope: openGuide,
    importGuides: (bodies, options = {}) =>
      importEpg(storage, playlistId, {
        urls: bodies.map((body) => serveBody(body)),
        nowSec: NOW_SEC,
        ...options,
      }),
    async readSchedule() {
      return summarizeSchedule(await listEpgEntries(await openGuide()));
    },
    async readCurrentTitles() {
      const range = { startSec: NOW_SEC, endSec: NOW_SEC };
      const programmes = await listProgrammes(await openGuide(), channels, range);
      return channels.map(({ id }) => findNowNext(programmes[id], NOW_SEC).current?.title ?? null);
    },
  };
}
