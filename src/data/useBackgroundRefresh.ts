import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createBackgroundRefresh } from '~/importer/backgroundRefresh';

import { refreshPlaylist } from './actions.imports';
import { useActivePlaylistId } from './query.playlists';
import { useIsRefreshPaused } from './useIsRefreshPaused';
import { useNetworkState } from './useNetworkState';
import { useStorage } from './useStorage';

/** Refreshes the active playlist when it is due. A pause or a switch cancels a running refresh. */
export function useBackgroundRefresh(): void {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { isMetered } = useNetworkState();
  const isPaused = useIsRefreshPaused();
  const [refreshIfDue] = useState(() =>
    createBackgroundRefresh(storage, (id, signal) =>
      refreshPlaylist(queryClient, storage, id, { signal })
    )
  );

  useEffect(() => {
    if (isPaused) return;
    const controller = new AbortController();
    void refreshIfDue({ playlistId, isMetered, signal: controller.signal });
    return () => controller.abort();
  }, [refreshIfDue, playlistId, isMetered, isPaused]);
}
