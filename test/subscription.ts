import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { countCatalog } from '~/db/catalog/counts';
import { listEpisodePage } from '~/db/catalog/episodes';
import { findItemsByTitle } from '~/db/catalog/itemPages';
import { listFavoriteItemPage } from '~/db/user/favoriteItems';
import { addFavorites } from '~/db/user/favorites';
import { saveHistoryEntry } from '~/db/user/history';
import { listHistoryPage } from '~/db/user/historyPages';
import { describeEpisode, describeItem } from '~/db/user/itemTargets';
import { importPlaylist } from '~/importer/importPlaylist';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { savePlaylist } from '~/importer/savePlaylist';
import { CONTENT_KINDS } from '~/iptv/types';
import { openCatalog, updateCategories } from '~/parental/categories';

import { provider } from './testProvider';
import { createDataDirectory, createTestStorage, openScope } from './testStorage';
import { DEMO_ACCOUNT } from '../dev/provider/accounts';
import { getPlaylistUrl } from '../dev/provider/urls';

export const PLAYLIST_TYPES = ['m3u', 'api'];

/** What `readViewerData` returns for a new subscription. */
export const VIEWER_DATA = {
  favorites: ['Kuzey News', 'Deep Hush', 'Ninety Pines'],
  history: ['Ninety Pines at 120 s', 'Deep Hush at 300 s'],
  lockedChannelCategories: ['Adult 18+', 'Kids'],
};

export function createPlaylistForm(type, serverUrl, { username, password }, name = 'Home') {
  return type === 'api'
    ? { name, type, serverUrl, username, password }
    : { name, type, m3uUrl: getPlaylistUrl(serverUrl, { username, password }) };
}

/** Imports the demo library, then adds favorites, progress and a category lock. */
export async function createSubscription(type, password = 'Zx9-secret') {
  const account = { ...DEMO_ACCOUNT, username: 'deniz', password };
  provider.accounts.push(account);
  const dataDirectory = createDataDirectory();
  const storage = await createTestStorage(dataDirectory);
  const playlistId = await savePlaylist(storage, createPlaylistForm(type, provider.url, account));
  await importPlaylist(storage, playlistId);
  await addViewerData(storage, playlistId);
  return { storage, playlistId, account, dataDirectory };
}

export async function findByTitle(storage, playlistId, kind, title) {
  const [item] = await findItemsByTitle(await openScope(storage, playlistId), kind, title);
  return item;
}

export async function findFirstEpisode(storage, playlistId, seriesTitle) {
  const { id: seriesId } = await findByTitle(storage, playlistId, 'series', seriesTitle);
  await ensureSeriesEpisodes(storage, playlistId, seriesId);
  const scope = await openScope(storage, playlistId);
  return (await listEpisodePage(scope, { seriesId, season: 1 }, null)).items[0];
}

export async function describeFirstEpisode(storage, playlistId, seriesTitle) {
  return describeEpisode(
    await findByTitle(storage, playlistId, 'series', seriesTitle),
    await findFirstEpisode(storage, playlistId, seriesTitle)
  );
}

export async function addFavoriteByTitle(storage, playlistId, kind, title) {
  const item = await findByTitle(storage, playlistId, kind, title);
  await addFavorites(storage.userDatabase, playlistId, [describeItem(item)]);
}

async function addViewerData(storage, playlistId) {
  const { userDatabase } = storage;
  const movie = await findByTitle(storage, playlistId, 'movie', 'Deep Hush');
  const favoriteItems = [
    await findByTitle(storage, playlistId, 'live', 'Kuzey News'),
    movie,
    await findByTitle(storage, playlistId, 'series', 'Ninety Pines'),
  ];
  await addFavorites(userDatabase, playlistId, favoriteItems.map(describeItem));

  await saveHistoryEntry(userDatabase, playlistId, describeItem(movie), {
    positionSec: 300,
    durationSec: 3600,
    updatedAt: '2027-01-05T18:00:00.000Z',
  });
  await saveHistoryEntry(
    userDatabase,
    playlistId,
    await describeFirstEpisode(storage, playlistId, 'Ninety Pines'),
    { positionSec: 120, durationSec: 2400, updatedAt: '2027-01-06T18:00:00.000Z' }
  );

  const { categoryId } = await findByTitle(storage, playlistId, 'live', 'Pofuduk Kids');
  await updateCategories(storage, playlistId, [categoryId], { locked: true });
}

/** Resolves favorites, history and locks through the active catalog, as the screens do. */
export async function readViewerData(storage, playlistId) {
  const { userDatabase } = storage;
  const scope = await openScope(storage, playlistId);
  const favoriteItems = [];
  for (const kind of CONTENT_KINDS) {
    const page = await listFavoriteItemPage(scope, { userDatabase, playlistId, kind }, null);
    favoriteItems.push(...page.items.map(({ item }) => item));
  }
  const historyPage = await listHistoryPage(userDatabase, playlistId, scope, null);
  const { categories } = await openCatalog(storage, playlistId);
  return {
    favorites: favoriteItems.map((item) => item.name ?? item.title),
    history: historyPage.items.map(({ item, entry }) => `${item.title} at ${entry.positionSec} s`),
    lockedChannelCategories: categories
      .filter(({ kind, locked }) => kind === 'live' && locked)
      .map(({ name }) => name)
      .sort(),
  };
}

export async function countLibrary(storage, playlistId) {
  return countCatalog(await storage.catalogs.getDatabase(playlistId));
}

/** Returns the paths of all files, relative to `dataDirectory`. */
export function listFiles(dataDirectory) {
  return readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(dataDirectory, path.join(entry.parentPath, entry.name)))
    .sort();
}

export function listFilesContaining(dataDirectory, text) {
  return listFiles(dataDirectory).filter((filePath) =>
    readFileSync(path.join(dataDirectory, filePath)).includes(text)
  );
}

/** Pauses the next import before it reads its download. `paused` resolves at that point. */
export function pauseNextRead(files) {
  const { readChunks } = files;
  const pause = {};
  const resumed = new Promise((resolve) => (pause.resume = resolve));
  pause.paused = new Promise((resolve) => {
    files.readChunks = async function* readAfterPause(...inputs) {
      files.readChunks = readChunks;
      resolve();
      await resumed;
      yield* readChunks(...inputs);
    };
  });
  return pause;
}
