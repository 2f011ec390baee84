import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { findItem } from '~/db/catalog/items';
import { createFullScope } from '~/db/catalog/scope';
import { findCatalogDatabase, type Storage } from '~/db/storage';
import { listPlaylistDownloads, type Download } from '~/db/user/downloads';
import { getCatalogItemId } from '~/db/user/itemTargets';
import type { LockPolicy } from '~/parental/lockPolicy';

import { getDownloadType, getTitleKey, isListed, parseDownloadName } from './downloadItem';
import { findDownloadLock } from './downloadLock';
import { findPosterUri } from './mediaFiles';

/** For an episode, the three fields are those of its series. */
export type ListedDownload = Download & {
  title: string;
  label: string | null;
  posterUrl: string | null;
};

type ListContext = { storage: Storage; lockPolicy: LockPolicy; isLockActive: boolean };

/** Returns the playlist's downloads in queue order, without the locked ones. It needs no catalog. */
export async function listDownloads(
  { storage, lockPolicy, isLockActive }: ListContext,
  playlistId: string
): Promise<ListedDownload[]> {
  const downloadsByTitle = groupBy(
    await listPlaylistDownloads(storage.userDatabase, playlistId),
    getTitleKey
  );
  const listedDownloads: ListedDownload[] = [];
  for (const downloads of Object.values(downloadsByTitle)) {
    const [first] = downloads;
    if (!first || (isLockActive && (await findDownloadLock(storage, lockPolicy, first)))) continue;
    const { title, label } = parseDownloadName(first);
    const posterUrl =
      (await findPosterUri(storage.files, first)) ?? (await findCatalogPosterUrl(storage, first));
    listedDownloads.push(
      ...downloads.map((download) => ({ ...download, title, label, posterUrl }))
    );
  }
  return sortBy(listedDownloads, 'queuePosition');
}

async function findCatalogPosterUrl(storage: Storage, download: Download): Promise<string | null> {
  const { reference } = download;
  const catalog = isListed(download) && (await findCatalogDatabase(storage, reference.playlistId));
  if (!catalog) return null;
  const kind = getDownloadType(download) === 'movie' ? 'movie' : 'series';
  const item = await findItem(createFullScope(catalog), kind, getCatalogItemId(reference));
  return item?.posterUrl ?? null;
}
