import uniqBy from 'lodash/uniqBy';

import { findCatalogDatabase, type Storage } from '~/db/storage';
import {
  deleteDownloadRow,
  findDownload,
  listPlaylistDownloads,
  listQueuedDownloads,
  updateDownload,
  type Download,
} from '~/db/user/downloads';
import { getPosterLocation, getVideoLocation } from '~/downloads/mediaFiles';
import { runDownload } from '~/downloads/runDownload';

import type { JobRunner } from './createJobRunner';
import type { FindDueJob, JobEnvironment } from './job';

const RETRY_DELAY_MS = 30_000;

/**
 * With `queuePosition`, Resume and Retry start without a backoff. With `allowsMetered`, a change of
 * that setting replaces the running transfer.
 */
export function getDownloadJobKey({ id, queuePosition }: Download, allowsMetered: boolean): string {
  return `download:${id}:${queuePosition}:${allowsMetered}`;
}

/** A download needs its playlist's catalog, which holds the URL. */
async function findNextDownload(storage: Storage): Promise<Download | null> {
  const downloads = await listQueuedDownloads(storage.userDatabase);
  for (const download of uniqBy(downloads, 'reference.playlistId')) {
    if (await findCatalogDatabase(storage, download.reference.playlistId)) return download;
  }
  return null;
}

/** All playlists share one queue, and only its first download is due. */
export const findDueDownload: FindDueJob = async (environment, playlist) => {
  const { storage, mediaTransfers, getSettings, reportChange } = environment;
  const download = await findNextDownload(storage);
  if (download?.reference.playlistId !== playlist.id) return null;

  const allowsMetered = getSettings().allowsMeteredDownloads;
  return {
    key: getDownloadJobKey(download, allowsMetered),
    name: 'runDownload',
    playlist,
    priority: 'normal',
    usesProviderConnection: true,
    allowsMetered,
    retryDelayMs: RETRY_DELAY_MS,
    run: (context) =>
      runDownload(
        {
          storage,
          mediaTransfers,
          allowsMetered,
          signal: context.signal,
          scheduler: context,
          onProgress: (progress) => context.reportProgress({ download: progress }),
        },
        download
      ).finally(() => reportChange(playlist.id, 'downloads')),
  };
};

/** Keeps the partial data. Resolves when the transfer has stopped. */
export async function pauseDownload(
  { storage: { userDatabase }, getSettings }: JobEnvironment,
  jobs: JobRunner,
  downloadId: number
): Promise<void> {
  await updateDownload(userDatabase, downloadId, { status: 'paused', failure: null }, ['queued']);
  const download = await findDownload(userDatabase, downloadId);
  if (download)
    await jobs.cancelJob(getDownloadJobKey(download, getSettings().allowsMeteredDownloads));
}

export async function deleteDownload(
  environment: JobEnvironment,
  jobs: JobRunner,
  downloadId: number
): Promise<void> {
  const { storage, mediaTransfers } = environment;
  await pauseDownload(environment, jobs, downloadId);
  const download = await findDownload(storage.userDatabase, downloadId);
  if (!download) return;
  // The files go first: on a full disk, deleting the row needs their space.
  await mediaTransfers.discardTransfer(getVideoLocation(download));
  await storage.files.deleteFile(getPosterLocation(download));
  await deleteDownloadRow(storage.userDatabase, downloadId);
}

/** iOS keeps partial data outside the playlist's files. No job of the playlist may be running. */
export async function discardPlaylistTransfers(
  { storage, mediaTransfers }: JobEnvironment,
  playlistId: string
): Promise<void> {
  for (const download of await listPlaylistDownloads(storage.userDatabase, playlistId)) {
    if (download.status !== 'saved')
      await mediaTransfers.discardTransfer(getVideoLocation(download));
  }
}
