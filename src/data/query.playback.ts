import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { diagnoseAccount, type AccountProblem } from '~/api/xtreamAccount';
import type { PlaybackItem, PlaybackRequest } from '~/playback/playbackItem';
import type { EngineName } from '~/services/player';
import { settingsStore$ } from '~/store/store-settings';

import { lockPolicy } from './lockPolicy';
import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { readPlaybackItem } from './readPlaybackItem';
import { useCatalogAccess } from './useCatalogAccess';
import { useStorage } from './useStorage';

// The provider would count the stream that has just been closed as another device.
const DIAGNOSIS_DELAY_MS = 800;

type PlaybackItemReader = (
  request: PlaybackRequest,
  chosenEngine: EngineName | null
) => Promise<PlaybackItem | null>;

/**
 * Not a query, for two reasons: a refresh or a relock must not restart playback, and React Query
 * notifies through timers, which Android suspends in picture-in-picture.
 */
export function usePlaybackItemReader(): PlaybackItemReader {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { openScope } = useCatalogAccess();

  return async (request, chosenEngine) => {
    const { engine } = settingsStore$.peek();
    const scope = await openScope();
    // A variant opens without the viewer's choice, so an unlock does not apply to it.
    const variantScope = await lockPolicy.openScope(storage, playlistId, {
      ignoresUnlock: true,
    });
    return readPlaybackItem(
      {
        storage,
        playlistId,
        scope,
        variantScope,
        preferredEngine: chosenEngine ?? engine,
        platform: Platform.OS,
      },
      request
    );
  };
}

/** Asks the provider, once per mount, why it refuses streams. */
export function useAccountProblem(): AccountProblem | null {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { data = null } = useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'details', 'accountProblem'),
    gcTime: 0,
    async queryFn() {
      await new Promise<void>((resolve) => setTimeout(resolve, DIAGNOSIS_DELAY_MS));
      return diagnoseAccount(storage, playlistId);
    },
  });
  return data;
}
