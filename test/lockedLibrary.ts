import { screen } from '@testing-library/react-native';

import { listEpisodePage } from '~/db/catalog/episodes';
import { listItemPage } from '~/db/catalog/itemPages';
import { addFavorites } from '~/db/user/favorites';
import { saveHistoryEntry } from '~/db/user/history';
import { describeEpisode, describeItem } from '~/db/user/itemTargets';
import { importEpg } from '~/importer/epg/importEpg';
import { CONTENT_KINDS } from '~/iptv/types';

import { createTmdbDetails } from './fakes/createFakeTmdb';
import { formatGuide, formatProgramme } from './formatGuide';
import { formatPlaylist } from './formatPlaylist';
import { enableParentalControls } from './parentalActions';
import { installPlaylist } from './renderApp';
import { serveBody } from './testProvider';
import { openScope } from './testStorage';

// Every title and image URL of a locked category contains "Midnight", and no other one does.
const LOCKED_PATTERN = /Midnight/;

const ENTRIES = [
  { name: 'Harbor TV', group: 'News' },
  { name: 'Midnight Harbor TV', group: 'XXX' },
  { name: 'Kuzey News', group: 'News' },
  { name: 'Harbor Film', group: 'Drama', kind: 'movie' },
  { name: 'Quince Summer', group: 'Drama', kind: 'movie' },
  { name: 'Midnight Harbor Film', group: 'YETİŞKİN', kind: 'movie' },
  { name: 'Harbor Show S01E01', group: 'Drama', kind: 'series' },
  { name: 'Midnight Harbor Show S01E01', group: '+18', kind: 'series' },
  { name: 'Midnight Harbor Show S01E02', group: '+18', kind: 'series' },
].map((entry) => {
  const key = entry.name.replaceAll(' ', '');
  return { ...entry, attributes: `tvg-id="${key}" tvg-logo="http://tv.example/${key}.png"` };
});

/** Installs `formatPlaylist` entries with parental controls on. */
export async function installLockedPlaylist(entries) {
  const playlistUrl = serveBody(formatPlaylist(entries));
  const installation = await installPlaylist(playlistUrl);
  await enableParentalControls(installation.services);
  return { ...installation, playlistUrl };
}

/**
 * Installs a library with parental controls on, whose open and locked items are all in Favorites,
 * History, the guide and similar titles. `ids` maps a title, or `<series> E<number>`, to its id.
 */
export async function installLockedLibrary() {
  const installation = await installLockedPlaylist(ENTRIES);
  const ids = await addFavoritesAndHistory(installation);
  await importGuide(installation);
  addSimilarTitles(installation.services.tmdb);
  return { ...installation, ids };
}

/** Returns the locked titles, labels and image URLs that are mounted, on covered screens too. */
export function listLockedContent(pattern = LOCKED_PATTERN) {
  return screen.container
    .queryAll(() => true)
    .flatMap(({ props, children }) => [
      ...children,
      props['aria-label'] ?? props.accessibilityLabel,
      JSON.stringify(props.source),
    ])
    .filter((value) => typeof value === 'string' && pattern.test(value));
}

async function addFavoritesAndHistory({ storage, playlistId }) {
  const { userDatabase } = storage;
  const scope = await openScope(storage, playlistId);
  const saveProgress = (target) =>
    saveHistoryEntry(userDatabase, playlistId, target, { positionSec: 300, durationSec: 3600 });
  const ids = {};

  for (const kind of CONTENT_KINDS) {
    const { items } = await listItemPage(scope, { kind, categoryId: null }, null);
    for (const item of items) {
      const { id, title, name } = item;
      const target = describeItem(item);
      ids[title ?? name] = id;
      await addFavorites(userDatabase, playlistId, [target]);
      if (kind === 'series') {
        const { items: episodes } = await listEpisodePage(scope, { seriesId: id, season: 1 }, null);
        for (const episode of episodes) ids[`${title} E${episode.number}`] = episode.id;
        await saveProgress(describeEpisode(item, episodes[0]));
      } else {
        await saveProgress(target);
      }
    }
  }
  return ids;
}

async function importGuide({ storage, playlistId }) {
  const nowSec = Math.floor(Date.now() / 1000);
  const timeRange = { startSec: nowSec - 600, endSec: nowSec + 3000 };
  const guide = formatGuide([
    formatProgramme({ channelId: 'HarborTV', title: 'Morning Report', ...timeRange }),
    formatProgramme({ channelId: 'MidnightHarborTV', title: 'Midnight Report', ...timeRange }),
  ]);
  await importEpg(storage, playlistId, { urls: [serveBody(guide)], nowSec });
}

function addSimilarTitles(tmdb) {
  const similarTitles = ['Harbor Film', 'Midnight Harbor Film'].map((title, index) =>
    createTmdbDetails({ id: 2 + index, title })
  );
  tmdb.addTitle('movie', { id: 1, title: 'Quince Summer', similarTitles });
}
