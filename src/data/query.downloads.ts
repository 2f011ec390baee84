import { useValue } from '@legendapp/state/react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import difference from 'lodash/difference';
import map from 'lodash/map';

import { findEpisode, type Episode } from '~/db/catalog/episodes';
import type { Download } from '~/db/user/downloads';
import { getPlaybackId, isDownloadable } from '~/downloads/downloadItem';
import { listDownloads, type ListedDownload } from '~/downloads/listDownloads';
import { readMediaUsage, type MediaUsage } from '~/downloads/mediaFiles';
import { getDownloadJobKey } from '~/jobs/downloadJobs';
import { getDownloadState, type DownloadState } from '~/jobs/downloadState';
import { settingsStore$ } from '~/store/store-settings';

import { lockPolicy } from './lockPolicy';
import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useCatalogAccess } from './useCatalogAccess';
import { useCatalogQuery } from './useCatalogQuery';
import { useJobState } from './useJobState';
import { useNetworkState } from './useNetworkState';
import { useStorage } from './useStorage';

const NEXT_EPISODE_COUNT = 3;
// A transfer and other apps change the usage without a write.
const USAGE_REFRESH_INTERVAL_MS = 5000;

/** Reads the active playlist's downloads, without the locked ones. All callers share one query. */
export function useDownloads<Selection = ListedDownload[]>(
  select?: (downloads: ListedDownload[]) => Selection
): UseQueryResult<Selection> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const isLockActive = useValue(lockPolicy.isLockActive);
  return useQuery({
    ...useCatalogAccess().getQueryOptions('downloads', ['list']),
    queryFn: () => listDownloads({ storage, lockPolicy, isLockActive }, playlistId),
    select,
  });
}

/** Returns the download of one version of a movie or episode. */
export function useItemDownload(itemId: string): ListedDownload | undefined {
  return useDownloads((downloads) =>
    downloads.find((download) => getPlaybackId(download) === itemId)
  ).data;
}

export function useDownloadState(download: Download): DownloadState {
  const allowsMetered = useValue(settingsStore$.allowsMeteredDownloads);
  const jobState = useJobState(getDownloadJobKey(download, allowsMetered));
  return getDownloadState(download, jobState, { ...useNetworkState(), allowsMetered });
}

/** Returns the first of `candidates` that have no download, as far as they can be downloaded. */
export function useNextEpisodes(candidates: Pick<Episode, 'id'>[]): Episode[] {
  const { data: downloadedIds = [], isSuccess } = useDownloads((downloads) =>
    downloads.map(getPlaybackId)
  );
  const episodeIds = difference(map(candidates, 'id'), downloadedIds).slice(0, NEXT_EPISODE_COUNT);
  const { data = [] } = useCatalogQuery({
    area: 'episodes',
    keyParts: ['downloadable', episodeIds],
    enabled: isSuccess,
    async read(scope) {
      const matches = await Promise.all(episodeIds.map((id) => findEpisode(scope, id)));
      return matches.flatMap((match) => match?.episode ?? []).filter(isDownloadable);
    },
  });
  return data;
}

export function useMediaUsage(): MediaUsage | undefined {
  const storage = useStorage();
  return useQuery({
    queryKey: queryKeys.getAreaKey(useActivePlaylistId(), 'downloads', 'usage'),
    queryFn: () => readMediaUsage(storage),
    gcTime: 0,
    refetchInterval: USAGE_REFRESH_INTERVAL_MS,
  }).data;
}
