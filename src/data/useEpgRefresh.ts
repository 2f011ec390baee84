import { useQuery } from '@tanstack/react-query';

import { importEpg, isEpgStale } from '~/importer/epg/importEpg';
import { settingsStore$ } from '~/store/store-settings';

import { useGuideRange } from './query.epg';
import { useActivePlaylistId, usePlaylist } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useClock } from './useClock';
import { useIsRefreshPaused } from './useIsRefreshPaused';
import { useStorage } from './useStorage';

const RETRY_INTERVAL_MS = 15 * 60_000;

/**
 * Keeps the active playlist's guide current. A new catalog or another playlist cancels a running
 * import. A pause does not, or a viewer who plays a channel at once would never get a guide.
 * `GuideThrottle` slows it while a stream opens.
 */
export function useEpgRefresh(): void {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const playlist = usePlaylist(playlistId);
  const { nowSec } = useClock();
  const guideRange = useGuideRange();
  const isPaused = useIsRefreshPaused() || playlist?.status === 'loading';

  const isFileLost = Boolean(playlist?.epgGeneration) && !guideRange.isFetching && !guideRange.data;
  const isDue = playlist !== undefined && (isEpgStale(playlist, nowSec) || isFileLost);

  useQuery({
    queryKey: queryKeys.getEpgRefreshKey(playlistId, playlist?.catalogGeneration),
    enabled: isDue && !isPaused,
    staleTime: RETRY_INTERVAL_MS,
    gcTime: RETRY_INTERVAL_MS,
    refetchInterval: RETRY_INTERVAL_MS,
    async queryFn({ client, signal }) {
      try {
        await importEpg(storage, playlistId, { language: settingsStore$.language.peek(), signal });
      } catch {
        // As a result, unlike as an error, a failure suppresses attempts for `staleTime`.
        return 'failed';
      }
      void reloadQueries(client, queryKeys.getAreaKey(playlistId, 'epg'));
      await reloadQueries(client, queryKeys.playlists);
      return 'imported';
    },
  });
}
