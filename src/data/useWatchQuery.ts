import type { UseQueryResult } from '@tanstack/react-query';

import type { WatchContext } from '~/playback/seriesRecords';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogQuery } from './useCatalogQuery';
import { useStorage } from './useStorage';

/** Reads from the active playlist's catalog and history, and again after each history write. */
export function useWatchQuery<Result>(
  keyParts: unknown[],
  read: (context: WatchContext) => Promise<Result>
): UseQueryResult<Result> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogQuery({
    area: 'history',
    keyParts,
    read: (scope) => read({ scope, userDatabase, playlistId }),
  });
}
