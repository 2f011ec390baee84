import isEqual from 'lodash/isEqual';

import { openXtreamClient } from '~/api/xtreamAccount';
import {
  findProviderDetails,
  findProviderInfo,
  saveProviderInfo,
} from '~/db/catalog/providerDetails';
import type { Database } from '~/db/database';
import type { Storage } from '~/db/storage';
import { findPlaylist } from '~/db/user/playlists';
import { getStreamId } from '~/iptv/ids';
import type { ProviderDetails } from '~/iptv/xtream/details';

import { dateAddedEpisodes } from './addedEpisodes';

type ProviderItem = { kind: 'movie' | 'series'; itemId: string };
type FetchResult = { details: ProviderDetails | null; haveEpisodesChanged: boolean };
type PendingFetches = Map<string, Promise<FetchResult>>;

// A series screen asks for its details, its episodes and a check at once. They share one request.
const pendingFetchesByCatalog = new WeakMap<Database, PendingFetches>();

/** An API catalog stays active after a change to an M3U link, so the id decides, not the playlist. */
export function isApiSeries(seriesId: string): boolean {
  return getStreamId(seriesId) !== null;
}

/**
 * Fetches the episodes of an API series unless the catalog has them. Call it before reading
 * episodes. Does nothing for an M3U series. Rejects with `ImportError`.
 */
export async function ensureSeriesEpisodes(
  storage: Storage,
  playlistId: string,
  seriesId: string
): Promise<void> {
  await loadProviderDetails(storage, playlistId, { kind: 'series', itemId: seriesId });
}

/** Replaces the stored episodes, and resolves to whether they changed. A failure keeps them. */
export async function checkSeriesEpisodes(
  storage: Storage,
  playlistId: string,
  seriesId: string
): Promise<boolean> {
  const item = { kind: 'series', itemId: seriesId } as const;
  return (await fetchOnce(storage, playlistId, item)).haveEpisodesChanged;
}

/** Reads the details from the catalog, or fetches them. Resolves to null for an M3U playlist. */
export async function loadProviderDetails(
  storage: Storage,
  playlistId: string,
  item: ProviderItem
): Promise<ProviderDetails | null> {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  const hasApi = item.kind === 'series' ? isApiSeries(item.itemId) : playlist?.type === 'api';
  if (!playlist || !hasApi) return null;

  const catalog = await storage.catalogs.getDatabase(playlistId);
  const row = await findProviderDetails(catalog, item.itemId);
  return (row ?? (await fetchOnce(storage, playlistId, item))).details;
}

async function fetchOnce(
  storage: Storage,
  playlistId: string,
  item: ProviderItem
): Promise<FetchResult> {
  const catalog = await storage.catalogs.getDatabase(playlistId);
  const pendingFetches: PendingFetches = pendingFetchesByCatalog.get(catalog) ?? new Map();
  pendingFetchesByCatalog.set(catalog, pendingFetches);

  let result = pendingFetches.get(item.itemId);
  if (!result) {
    result = importProviderInfo(storage, playlistId, item, catalog).finally(() =>
      pendingFetches.delete(item.itemId)
    );
    pendingFetches.set(item.itemId, result);
  }
  return result;
}

async function importProviderInfo(
  storage: Storage,
  playlistId: string,
  item: ProviderItem,
  catalog: Database
): Promise<FetchResult> {
  const { kind, itemId } = item;
  const providerId = getStreamId(itemId);
  if (providerId === null) return { details: null, haveEpisodesChanged: false };
  const client = await openXtreamClient(storage, playlistId);
  const { details, episodes: fetchedEpisodes } =
    kind === 'series'
      ? await client.getSeriesInfo(providerId)
      : { details: await client.getMovieDetails(providerId), episodes: [] };

  // The catalog that replaced this one during the request can belong to another account.
  if (catalog !== (await storage.catalogs.getDatabase(playlistId)))
    return fetchOnce(storage, playlistId, item);

  // An overloaded provider sends empty responses, so those are requested again next time.
  const isEmpty = kind === 'series' ? fetchedEpisodes.length === 0 : details === null;
  if (isEmpty) return { details, haveEpisodesChanged: false };

  const storedEpisodes = (await findProviderInfo(catalog, itemId))?.episodes ?? [];
  const episodes = dateAddedEpisodes(fetchedEpisodes, storedEpisodes);
  await saveProviderInfo(catalog, { itemId, details, episodes, fetchedAtMs: Date.now() });
  return { details, haveEpisodesChanged: !isEqual(episodes, storedEpisodes) };
}
