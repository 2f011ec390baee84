import { openXtreamClient } from '~/api/xtreamAccount';
import { findProviderDetails, saveProviderInfo } from '~/db/catalog/providerDetails';
import type { Database } from '~/db/database';
import type { Storage } from '~/db/storage';
import { findPlaylist } from '~/db/user/playlists';
import { getStreamId } from '~/iptv/ids';
import type { ProviderDetails } from '~/iptv/xtream/details';

type ItemReference = { kind: 'movie' | 'series'; itemId: string };
type PendingLoads = Map<string, Promise<ProviderDetails | null>>;

// A series screen asks for its details, seasons and next episode at once. They share one request.
const pendingLoadsByCatalog = new WeakMap<Database, PendingLoads>();

/**
 * Stores the episodes of an API series in the catalog, where they stay until the next refresh.
 * Call it before reading episodes. Does nothing for an M3U series. Rejects with `ImportError`.
 */
export async function ensureSeriesEpisodes(
  storage: Storage,
  playlistId: string,
  seriesId: string
): Promise<void> {
  await loadProviderDetails(storage, playlistId, { kind: 'series', itemId: seriesId });
}

/** Reads the details from the catalog, or fetches them. Resolves to null for an M3U playlist. */
export async function loadProviderDetails(
  storage: Storage,
  playlistId: string,
  item: ItemReference
): Promise<ProviderDetails | null> {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  // An API catalog stays active after a change to an M3U link, until that link has been imported.
  const isApiSeries = item.kind === 'series' && getStreamId(item.itemId) !== null;
  if (!playlist || (playlist.type !== 'api' && !isApiSeries)) return null;

  const catalog = await storage.catalogs.getDatabase(playlistId);
  const pendingLoads: PendingLoads = pendingLoadsByCatalog.get(catalog) ?? new Map();
  pendingLoadsByCatalog.set(catalog, pendingLoads);

  let load = pendingLoads.get(item.itemId);
  if (!load) {
    load = findProviderDetails(catalog, item.itemId)
      .then((row) => (row ? row.details : importProviderInfo(storage, playlistId, item)))
      .finally(() => pendingLoads.delete(item.itemId));
    pendingLoads.set(item.itemId, load);
  }
  return load;
}

async function importProviderInfo(
  storage: Storage,
  playlistId: string,
  { kind, itemId }: ItemReference
): Promise<ProviderDetails | null> {
  const providerId = getStreamId(itemId);
  if (providerId === null) return null;
  const client = await openXtreamClient(storage, playlistId);
  const info =
    kind === 'series'
      ? await client.getSeriesInfo(providerId)
      : { details: await client.getMovieDetails(providerId), episodes: [] };

  // An overloaded provider sends empty responses, so those are requested again next time.
  const isEmpty = kind === 'series' ? info.episodes.length === 0 : info.details === null;
  if (isEmpty) return info.details;

  // A refresh can replace the catalog during the request, so the catalog is opened afterwards.
  const catalog = await storage.catalogs.getDatabase(playlistId);
  await saveProviderInfo(catalog, itemId, info);
  return info.details;
}
