import { findEpisode } from '~/db/catalog/episodes';
import { findItem, type CatalogScope } from '~/db/catalog/items';
import { createFullScope } from '~/db/catalog/scope';
import type { Storage } from '~/db/storage';
import type { Download } from '~/db/user/downloads';
import { getCatalogItemId } from '~/db/user/itemTargets';
import { findPlaylist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { unmaskPassword } from '~/iptv/credentials';
import { getUserAgent } from '~/iptv/userAgents';
import { readListedDurationSec } from '~/playback/listedDuration';
import { createStreamSource, type StoredStream } from '~/playback/streamSource';
import type { StreamSource } from '~/services/player';

import { isDownloadable, isListed } from './downloadItem';
import { DownloadError } from './errors';

type Listing = { stream: StoredStream; posterUrl: string | null; listedDurationSec: number | null };

/** It holds the password, so it is never stored. */
export type DownloadSource = StreamSource & Omit<Listing, 'stream'> & { userAgent: string };

export async function readDownloadSource(
  storage: Storage,
  download: Download
): Promise<DownloadSource> {
  const { playlistId } = download.reference;
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  const secrets = playlist && (await readPlaylistSecrets(storage.secrets, playlist));
  if (!playlist || !secrets)
    throw new DownloadError(
      { code: 'credentials-missing' },
      `playlistId=${playlistId} has no secrets`
    );

  const scope = createFullScope(await storage.catalogs.getDatabase(playlistId));
  const listing = isListed(download) ? await findListing(storage, scope, download) : null;
  if (!listing)
    throw new DownloadError({ code: 'unlisted' }, `The catalog lacks downloadId=${download.id}`);
  if (!isDownloadable(listing.stream))
    throw new DownloadError({ code: 'stream-only' }, `downloadId=${download.id} is not a file`);

  const source = createStreamSource(listing.stream, playlist, secrets.password);
  return {
    ...source,
    userAgent: source.headers['User-Agent'] ?? getUserAgent(playlist),
    posterUrl: listing.posterUrl && unmaskPassword(listing.posterUrl, secrets.password),
    listedDurationSec: listing.listedDurationSec,
  };
}

async function findListing(
  storage: Storage,
  scope: CatalogScope,
  { reference }: Download
): Promise<Listing | null> {
  const kind = reference.itemType === 'movie' ? 'movie' : 'series';
  const item = await findItem(scope, kind, getCatalogItemId(reference));
  // A refresh can renumber the catalog after `reference` was read.
  if (item?.providerName !== reference.providerName) return null;
  const { posterUrl } = item;
  if (item.kind === 'movie') {
    const listedDurationSec = await readListedDurationSec(
      { storage, scope },
      { kind: 'movie', movie: item }
    );
    return { stream: item, posterUrl, listedDurationSec };
  }
  await ensureSeriesEpisodes(storage, reference.playlistId, item.id);
  const episode = (await findEpisode(scope, reference.itemId))?.episode;
  return episode ? { stream: episode, posterUrl, listedDurationSec: episode.durationSec } : null;
}
