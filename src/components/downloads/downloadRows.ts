import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getDownloadType, getTitleKey } from '~/downloads/downloadItem';
import type { ListedDownload } from '~/downloads/listDownloads';

export type DownloadRow = { id: string } & (
  | { type: 'transfersHeading' | 'savedHeading' }
  | { type: 'transfer' | 'movie'; download: ListedDownload }
  | { type: 'series'; download: ListedDownload; episodes: ListedDownload[] }
);

/** Returns the unsaved `downloads` in queue order, then the saved titles, the newest first. */
export function createDownloadRows(downloads: ListedDownload[]): DownloadRow[] {
  const [saved, unsaved] = partition(downloads, ({ status }) => status === 'saved');
  const savedByTitle = groupBy(saved, getTitleKey);
  const rows: DownloadRow[] = [];

  if (unsaved.length > 0) rows.push({ id: 'transfersHeading', type: 'transfersHeading' });
  for (const download of unsaved)
    rows.push({ id: `transfer:${download.id}`, type: 'transfer', download });

  if (saved.length > 0) rows.push({ id: 'savedHeading', type: 'savedHeading' });
  for (const download of uniqBy([...saved].reverse(), getTitleKey)) {
    const id = getTitleKey(download);
    const episodes = sortBy(savedByTitle[id], ['reference.season', 'reference.number']);
    if (getDownloadType(download) === 'movie') rows.push({ id, type: 'movie', download });
    else rows.push({ id, type: 'series', download, episodes });
  }
  return rows;
}
