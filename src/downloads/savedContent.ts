import sortBy from 'lodash/sortBy';

import { findEpisode, findNextEpisode, type Episode } from '~/db/catalog/episodes';
import { findItem, type CatalogScope, type Series } from '~/db/catalog/items';
import { createFullScope } from '~/db/catalog/scope';
import { findCatalogDatabase, type Storage } from '~/db/storage';
import { listItemDownloads, listPlaylistDownloads, type Download } from '~/db/user/downloads';
import { getCatalogItemId, getNumbering } from '~/db/user/itemTargets';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { getFirstCopyKey, parseEpisodeId } from '~/iptv/ids';
import type { LockPolicy } from '~/parental/lockPolicy';
import type { PlaybackContent } from '~/playback/playbackItem';
import type { PlaybackRequest } from '~/playback/playbackRequest';
import { createErrorLogger } from '~/utils/diagnostics';
import { runWithTimeout } from '~/utils/runWithTimeout';

import {
  getDownloadType,
  getPlaybackId,
  getTitleKey,
  isListed,
  parseDownloadName,
} from './downloadItem';
import { findDownloadLock } from './downloadLock';
import { findPosterUri } from './mediaFiles';

type SavedContext = { storage: Storage; lockPolicy: LockPolicy; isOnline: boolean };

/** A saved episode waits only this long for the provider to name the next one. */
const EPISODE_LIST_TIMEOUT_MS = 1500;

async function listSavedDownloads(
  { userDatabase }: Storage,
  playlistId: string
): Promise<Download[]> {
  const downloads = await listPlaylistDownloads(userDatabase, playlistId);
  return downloads.filter(({ status }) => status === 'saved');
}

async function findFullScope(storage: Storage, playlistId: string): Promise<CatalogScope | null> {
  const catalog = await findCatalogDatabase(storage, playlistId);
  return catalog && createFullScope(catalog);
}

/**
 * Returns the saved file of the requested version, also when it is locked. Offline, another saved
 * version replaces it, unless that one is protected.
 */
export async function findSavedDownload(
  { storage, lockPolicy, isOnline }: SavedContext,
  { playlistId, itemType, itemId }: PlaybackRequest
): Promise<Download | null> {
  if (itemType === 'live') return null;
  const ownDownload = (await listItemDownloads(storage.userDatabase, playlistId, itemId)).find(
    (download) => download.status === 'saved' && getPlaybackId(download) === itemId
  );
  if (ownDownload || isOnline) return ownDownload ?? null;

  const episode = itemType === 'episode' ? parseEpisodeId(itemId) : null;
  const scope = await findFullScope(storage, playlistId);
  const item =
    scope && (await findItem(scope, episode ? 'series' : 'movie', episode?.seriesId ?? itemId));
  for (const download of await listSavedDownloads(storage, playlistId)) {
    const { groupKey, episodeKey } = download.reference;
    const isVersion =
      groupKey === item?.groupKey && episodeKey === (episode && getFirstCopyKey(episode.key));
    if (isVersion && !(await findDownloadLock(storage, lockPolicy, download))) return download;
  }
  return null;
}

/** Describes a saved file, with or without a catalog. The caller must check its lock. */
export async function readSavedContent(
  context: SavedContext,
  download: Download
): Promise<PlaybackContent> {
  const { storage, isOnline } = context;
  const { reference } = download;
  const scope = isListed(download) ? await findFullScope(storage, reference.playlistId) : null;
  const posterUri = await findPosterUri(storage.files, download);
  const storedTitle = { ...describeStoredTitle(download), posterUrl: posterUri };

  if (getDownloadType(download) === 'movie') {
    const movie = scope && (await findItem(scope, 'movie', reference.itemId));
    if (movie)
      return { kind: 'movie', movie: { ...movie, posterUrl: posterUri ?? movie.posterUrl } };
    return {
      kind: 'movie',
      movie: { ...storedTitle, kind: 'movie', streamUrl: '', streamOptions: null },
      storedTarget: reference,
    };
  }

  if (scope && isOnline) {
    await runWithTimeout({ timeoutMs: EPISODE_LIST_TIMEOUT_MS }, () =>
      ensureSeriesEpisodes(storage, reference.playlistId, getCatalogItemId(reference))
    ).catch(createErrorLogger('fetchSavedSeries'));
  }
  const match = scope && (await findEpisode(scope, reference.itemId));
  const nextEpisode =
    (scope && match && isOnline ? await findNextEpisode(scope, match.episode) : null) ??
    (await findNextSavedEpisode(storage, download));
  if (match) {
    const series = { ...match.series, posterUrl: posterUri ?? match.series.posterUrl };
    return { kind: 'episode', series, episode: match.episode, nextEpisode };
  }
  return {
    kind: 'episode',
    series: { ...storedTitle, kind: 'series', seasonCount: 0 },
    episode: describeStoredEpisode(download),
    nextEpisode,
    storedTarget: reference,
  };
}

async function findNextSavedEpisode(storage: Storage, download: Download): Promise<Episode | null> {
  const { season, number } = getNumbering(download.reference);
  const laterEpisodes = (await listSavedDownloads(storage, download.reference.playlistId))
    .filter((other) => getTitleKey(other) === getTitleKey(download))
    .map(describeStoredEpisode)
    .filter((episode) => (episode.season - season || episode.number - number) > 0);
  return sortBy(laterEpisodes, ['season', 'number'])[0] ?? null;
}

function describeStoredTitle(
  download: Download
): Omit<Series, 'kind' | 'seasonCount' | 'posterUrl'> {
  const { groupKey, categoryName, providerName, tmdbId } = download.reference;
  const { title, year, label, code, quality, translation } = parseDownloadName(download);
  return {
    id: isListed(download) ? getCatalogItemId(download.reference) : getPlaybackId(download),
    groupKey: groupKey ?? '',
    position: 0,
    categoryId: '',
    categoryName,
    providerName: providerName ?? '',
    cleanName: title,
    title,
    year,
    label,
    code,
    quality,
    translation,
    tmdbId,
    rating: null,
    versions: { count: 1, bestQuality: quality, hasCatchup: false },
  };
}

function describeStoredEpisode(download: Download): Episode {
  const { reference } = download;
  return {
    ...getNumbering(reference),
    id: getPlaybackId(download),
    seriesId: getCatalogItemId(reference),
    title: reference.title ?? '',
    position: 0,
    streamUrl: '',
    streamOptions: null,
    durationSec: null,
    imageUrl: null,
    synopsis: null,
    airDate: null,
    addedAtSec: null,
  };
}
