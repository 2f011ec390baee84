import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { getLanguageCountry } from '~/iptv/names/regions';
import type { ChangedData, JobEnvironment } from '~/jobs/job';
import { settingsStore$ } from '~/store/store-settings';

import { reloadQueries } from './queryClient';
import { queryKeys, type QueryArea } from './queryKeys';

const EPISODE_AREAS: QueryArea[] = ['episodes', 'history', 'favorites'];

function listChangedQueryKeys(playlistId: string, data: ChangedData): QueryKey[] {
  switch (data) {
    case 'playlists':
      return [queryKeys.playlists];
    case 'catalog':
      return [queryKeys.getPlaylistKey(playlistId)];
    case 'guide':
      return [queryKeys.getAreaKey(playlistId, 'epg')];
    case 'downloads':
      return [queryKeys.getAreaKey(playlistId, 'downloads')];
    case 'episodes':
      return EPISODE_AREAS.map((area) => queryKeys.getAreaKey(playlistId, area));
  }
}

function listDeviceCountries(): string[] {
  const [{ regionCode, languageCode }] = getLocales();
  const languages = [settingsStore$.language.peek(), languageCode ?? ''];
  return [regionCode, ...languages.map(getLanguageCountry)].filter((code) => code !== null);
}

export function createJobEnvironment(
  { storage, mediaTransfers }: Pick<JobEnvironment, 'storage' | 'mediaTransfers'>,
  queryClient: QueryClient,
  onChange: (playlistId: string, data: ChangedData) => void
): JobEnvironment {
  return {
    storage,
    mediaTransfers,
    launchedAtMs: Date.now(),
    getSettings: () => settingsStore$.peek(),
    listDeviceCountries,
    // Lists keep their rows during the refetch, and with them their scroll position.
    async reportChange(playlistId, data) {
      onChange(playlistId, data);
      const changedKeys = listChangedQueryKeys(playlistId, data);
      await Promise.all(changedKeys.map((queryKey) => reloadQueries(queryClient, queryKey)));
    },
  };
}
