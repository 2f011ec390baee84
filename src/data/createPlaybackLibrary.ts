import { createFullScope } from '~/db/catalog/scope';
import type { Storage } from '~/db/storage';
import { saveHistoryEntry } from '~/db/user/history';
import { resolveTargets } from '~/db/user/resolveTargets';
import type { LockPolicy } from '~/parental/lockPolicy';
import { ALL_CHANNELS, findAdjacentChannelId } from '~/playback/channelLists';
import { getCatchupTarget, getHistoryTarget } from '~/playback/playbackItem';
import type { PlaybackLibrary } from '~/playback/playbackLibrary';
import { saveCatchupProgress, saveProgress } from '~/playback/resume';
import type { EngineName } from '~/services/player';

import { readPlaybackItem } from './readPlaybackItem';

type Dependencies = {
  storage: Storage;
  lockPolicy: LockPolicy;
  platform: string;
  getDefaultEngine: () => EngineName;
  getLanguage: () => string;
  onHistoryChange: (playlistId: string) => void;
};

/** It awaits no query: React Query uses timers, which Android suspends in picture-in-picture. */
export function createPlaybackLibrary(dependencies: Dependencies): PlaybackLibrary {
  const { storage, lockPolicy, platform, getDefaultEngine, getLanguage, onHistoryChange } =
    dependencies;
  const { userDatabase } = storage;
  return {
    async readItem(request, chosenEngine) {
      const { playlistId } = request;
      const context = {
        storage,
        scope: await lockPolicy.openScope(storage, playlistId),
        unprotectedScope: await lockPolicy.openScope(storage, playlistId, { ignoresUnlock: true }),
        preferredEngine: chosenEngine ?? getDefaultEngine(),
        platform,
        getLanguage,
      };
      return readPlaybackItem(context, request);
    },

    findProtectingCategory: (request) => lockPolicy.findProtectingCategory(storage, request),

    async findAdjacentChannelId({ playlistId, itemId, channelList = ALL_CHANNELS }, direction) {
      const scope = await lockPolicy.openScope(storage, playlistId);
      return findAdjacentChannelId({ userDatabase, playlistId, scope }, channelList, {
        channelId: itemId,
        direction,
      });
    },

    async findCurrentItemId(item) {
      // The scope includes locked items, so that the controller can find their lock.
      const scope = createFullScope(await storage.catalogs.getDatabase(item.playlistId));
      const [match] = await resolveTargets(scope, [getHistoryTarget(item)]);
      return match?.target.itemId ?? null;
    },

    async saveHistory(item, progress) {
      const { playlistId } = item;
      const target = getHistoryTarget(item);
      if (progress && item.kind === 'catchup')
        await saveCatchupProgress(userDatabase, playlistId, getCatchupTarget(item), progress);
      else if (progress) await saveProgress(userDatabase, playlistId, target, progress, item);
      else await saveHistoryEntry(userDatabase, playlistId, target);
      onHistoryChange(playlistId);
    },
  };
}
