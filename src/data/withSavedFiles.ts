import type { Storage } from '~/db/storage';
import type { Download } from '~/db/user/downloads';
import { getPlaybackId } from '~/downloads/downloadItem';
import { findDownloadLock } from '~/downloads/downloadLock';
import { getVideoLocation } from '~/downloads/mediaFiles';
import { findSavedDownload, readSavedContent } from '~/downloads/savedContent';
import type { LockPolicy } from '~/parental/lockPolicy';
import type { PlaybackLibrary } from '~/playback/playbackLibrary';
import type { ConnectivityService } from '~/services/connectivity';
import type { EngineName } from '~/services/player';

import { readLocalItem } from './readPlaybackItem';

type Dependencies = {
  storage: Storage;
  lockPolicy: LockPolicy;
  connectivity: ConnectivityService;
  platform: string;
  getDefaultEngine: () => EngineName;
  getMergesVersions: () => boolean;
};

/** Returns `library` with saved files in place of their streams. They need no catalog or secrets. */
export function withSavedFiles(
  library: PlaybackLibrary,
  dependencies: Dependencies
): PlaybackLibrary {
  const { storage, lockPolicy, connectivity, platform, getDefaultEngine } = dependencies;
  const getContext = () => ({ storage, lockPolicy, isOnline: connectivity.getState().isConnected });
  const findLock = (download: Download) => findDownloadLock(storage, lockPolicy, download);
  return {
    ...library,

    async readItem(request, chosenEngine) {
      const context = getContext();
      const download = await findSavedDownload(context, request);
      if (!download) return library.readItem(request, chosenEngine);
      if (lockPolicy.isLockActive() && (await findLock(download))) return null;
      return readLocalItem(
        {
          storage,
          platform,
          preferredEngine: chosenEngine ?? getDefaultEngine(),
          mergesVersions: dependencies.getMergesVersions(),
        },
        { ...request, itemId: getPlaybackId(download) },
        await readSavedContent(context, download),
        storage.files.getFileUri(getVideoLocation(download))
      );
    },

    async findProtectingCategory(request) {
      const download = await findSavedDownload(getContext(), request);
      return download ? findLock(download) : library.findProtectingCategory(request);
    },
  };
}
