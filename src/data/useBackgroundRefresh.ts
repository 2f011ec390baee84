import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createBackgroundRefresh } from '~/importer/backgroundRefresh';

import { refreshPlaylist } from './actions.imports';
import { useActivePlaylistId } from './query.playlists';
import { useIsRouteOpen } from './useIsRouteOpen';
import { useNetworkState } from './useNetworkState';
import { useStorage } from './useStorage';

// Playback needs the bandwidth. The editor and Loading start an import of their own.
const PAUSING_ROUTE_NAMES = ['player', 'modals/playlist-editor', 'loading'];

/** Refreshes the active playlist when it is due. A pause or a switch cancels a running refresh. */
export function useBackgroundRefresh(): void {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { isConnected, isMetered } = useNetworkState();
  // The system suspends the download of an app that is not visible, which would count as a timeout.
  const isAppVisible = useIsAppVisible();
  const isPaused = useIsRouteOpen(PAUSING_ROUTE_NAMES) || !isConnected || !isAppVisible;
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

function useIsAppVisible(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}
