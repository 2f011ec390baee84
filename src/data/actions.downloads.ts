import { requeueDownload, type Download } from '~/db/user/downloads';
import type { ItemTarget } from '~/db/user/itemTargets';
import { getPlaybackId } from '~/downloads/downloadItem';
import { deleteUnreferencedFiles } from '~/downloads/mediaFiles';
import { queueDownloads } from '~/downloads/queueDownloads';
import { deleteDownload, pauseDownload } from '~/jobs/downloadJobs';

import { useActivePlaylistId } from './query.playlists';
import { useRuntime } from './useRuntime';

type DownloadActions = {
  queueDownloads(targets: ItemTarget[]): Promise<void>;
  pauseDownload(download: Download): Promise<void>;
  /** Also retries a failed download. */
  resumeDownload(download: Download): Promise<void>;
  deleteDownloads(downloads: Download[]): Promise<void>;
  deleteUnreferencedFiles(): Promise<void>;
};

export function useDownloadActions(): DownloadActions {
  const { storage, jobs, jobEnvironment, playback } = useRuntime();
  const playlistId = useActivePlaylistId();

  async function applyChange(change: Promise<void>): Promise<void> {
    try {
      await change;
    } finally {
      void jobs.checkDueJobs();
      await jobEnvironment.reportChange(playlistId, 'downloads');
    }
  }

  async function deleteDownloads(downloads: Download[]): Promise<void> {
    for (const download of downloads) {
      const { request, item } = playback.getState();
      const isFilePlaying =
        item?.streams[0]?.isLocal && request?.itemId === getPlaybackId(download);
      if (isFilePlaying) await playback.stopPlayback();
      await deleteDownload(jobEnvironment, jobs, download.id);
    }
  }

  return {
    queueDownloads: (targets) => applyChange(queueDownloads(storage, playlistId, targets)),
    pauseDownload: ({ id }) => applyChange(pauseDownload(jobEnvironment, jobs, id)),
    resumeDownload: ({ id }) => applyChange(requeueDownload(storage.userDatabase, id)),
    deleteDownloads: (downloads) => applyChange(deleteDownloads(downloads)),
    deleteUnreferencedFiles: () => applyChange(deleteUnreferencedFiles(storage)),
  };
}
