import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Storage } from '~/db/storage';
import type { ChangedData, JobEnvironment } from '~/jobs/job';
import { settingsStore$ } from '~/store/store-settings';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';

function getChangedQueryKey(playlistId: string, data: ChangedData): QueryKey {
  switch (data) {
    case 'playlists':
      return queryKeys.playlists;
    case 'catalog':
      return queryKeys.getPlaylistKey(playlistId);
    case 'guide':
      return queryKeys.getAreaKey(playlistId, 'epg');
    case 'episodes':
      return queryKeys.getAreaKey(playlistId, 'history', 'continueWatching');
  }
}

export function createJobEnvironment(storage: Storage, queryClient: QueryClient): JobEnvironment {
  return {
    storage,
    getSettings: () => settingsStore$.peek(),
    // Lists keep their rows during the refetch, and with them their scroll position.
    reportChange: (playlistId, data) =>
      reloadQueries(queryClient, getChangedQueryKey(playlistId, data)),
  };
}
