import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { findItems, type Movie, type Series } from '~/db/catalog/items';
import { findCatalogDatabase, type Storage } from '~/db/storage';
import { listPlaylistDownloads, type Download } from '~/db/user/downloads';
import { getCatalogItemId } from '~/db/user/itemTargets';
import type { LockPolicy } from '~/parental/lockPolicy';

import { getDownloadType, getTitleKey, isListed, parseDownloadName } from './downloadItem';
import { findDownloadLock } from './downloadLock';
import { getPosterLocation } from './mediaFiles';

/** For an episode, the three fields are those of its series. */
export type ListedDownload = Download & {
  title: string;
  label: string | null;
  posterUrl: string | null;
};

type ListContext = { storage: Storage; lockPolicy: LockPolicy; isLockActive: boolean };

/** Returns the playlist's downloads in queue order, without the locked ones. It needs no catalog. */
export async function listDownloads(
  context: ListContext,
  playlistId: string
): Promise<ListedDownload[]> {
  const { storage, lockPolicy, isLockActive } = context;
  const { files, userDatabase } = storage;
  const allDownloads = await listPlaylistDownloads(userDatabase, playlistId);
  const openItemsById = await findOpenItems(context, playlistId, allDownloads.filter(isListed));
  const fileNames = new Set(await files.listFileNames('media'));

  const listedDownloads: ListedDownload[] = [];
  for (const downloads of Object.values(groupBy(allDownloads, getTitleKey))) {
    const [first] = downloads;
    if (!first) continue;
    const item = isListed(first) ? openItemsById.get(getCatalogItemId(first.reference)) : undefined;
    if (!item && isLockActive && (await findDownloadLock(storage, lockPolicy, first))) continue;
    const { title, label } = parseDownloadName(first);
    const poster = getPosterLocation(first);
    const posterUrl = fileNames.has(poster.name)
      ? files.getFileUri(poster)
      : (item?.posterUrl ?? null);
    listedDownloads.push(
      ...downloads.map((download) => ({ ...download, title, label, posterUrl }))
    );
  }
  return sortBy(listedDownloads, 'queuePosition');
}

/** Returns the movies and series of `downloads` that the catalog has and no lock hides, by id. */
async function findOpenItems(
  { storage, lockPolicy, isLockActive }: ListContext,
  playlistId: string,
  downloads: Download[]
): Promise<Map<string, Movie | Series>> {
  if (downloads.length === 0 || !(await findCatalogDatabase(storage, playlistId))) return new Map();
  const scope = await lockPolicy.openScope(storage, playlistId, { ignoresUnlock: isLockActive });
  const listIds = (type: 'movie' | 'episode') =>
    downloads
      .filter((download) => getDownloadType(download) === type)
      .map(({ reference }) => getCatalogItemId(reference));
  const items = [
    ...(await findItems(scope, 'movie', listIds('movie'))),
    ...(await findItems(scope, 'series', listIds('episode'))),
  ];
  return new Map(items.map((item) => [item.id, item]));
}
