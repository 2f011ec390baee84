import type { QueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';

import type { Storage } from '~/db/storage';
import { saveHistoryEntry } from '~/db/user/history';
import { ALL_CHANNELS, findAdjacentChannelId } from '~/playback/channelLists';
import type { PlaybackLibrary } from '~/playback/createPlaybackController';
import { getHistoryTarget } from '~/playback/playbackItem';
import { saveProgress } from '~/playback/resume';
import { settingsStore$ } from '~/store/store-settings';

import { lockPolicy } from './lockPolicy';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { readPlaybackItem } from './readPlaybackItem';

/** It awaits no query: React Query uses timers, which Android suspends in picture-in-picture. */
export function createPlaybackLibrary(storage: Storage, queryClient: QueryClient): PlaybackLibrary {
  const { userDatabase } = storage;
  return {
    async readItem(request, chosenEngine) {
      const { playlistId } = request;
      const context = {
        storage,
        scope: await lockPolicy.openScope(storage, playlistId),
        // A variant opens without the viewer's choice, so an unlock does not apply to it.
        variantScope: await lockPolicy.openScope(storage, playlistId, {
          ignoresUnlock: true,
        }),
        preferredEngine: chosenEngine ?? settingsStore$.engine.peek(),
        platform: Platform.OS,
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

    async saveHistory(item, progress) {
      const { playlistId } = item;
      const target = getHistoryTarget(item);
      if (progress) await saveProgress(userDatabase, playlistId, target, progress);
      else await saveHistoryEntry(userDatabase, playlistId, target);
      void reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'history'));
    },
  };
}
