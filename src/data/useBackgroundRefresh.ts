import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isRefreshDue } from '~/importer/isRefreshDue';

import { refreshPlaylist } from './actions.imports';
import { useActivePlaylistId } from './query.playlists';
import { useNetworkState } from './useNetworkState';
import { useStorage } from './useStorage';

// Playback needs the bandwidth. The editor and Loading start an import of their own.
const PAUSING_PATHNAMES = ['/player', '/modals/playlist-editor', '/loading'];

// Providers block clients that request the whole playlist repeatedly.
const RETRY_DELAY_AFTER_CANCEL_MS = 5 * 60 * 1000;
const RETRY_DELAY_AFTER_FAILURE_MS = 60 * 60 * 1000;

/**
 * Refreshes the active playlist when `isRefreshDue`: at launch, on foreground, and after a switch,
 * a network change or playback. Playback and a metered connection cancel a running refresh.
 */
export function useBackgroundRefresh(): void {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { isConnected, isMetered } = useNetworkState();
  const isPaused = PAUSING_PATHNAMES.includes(usePathname()) || !isConnected;
  const [retryTimesByPlaylistId] = useState(() => new Map<string, number>());

  useEffect(() => {
    if (isPaused) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function refreshIfDue(): Promise<void> {
      if (Date.now() < (retryTimesByPlaylistId.get(playlistId) ?? 0)) return;
      try {
        const isDue = await isRefreshDue(storage, playlistId, { isMetered });
        if (!isDue || signal.aborted || storage.imports.isImporting(playlistId, 'catalog')) return;
        await refreshPlaylist(queryClient, storage, playlistId, { signal });
      } catch {
        // The Playlists screen displays the failure from `lastError`.
        const delayMs = signal.aborted ? RETRY_DELAY_AFTER_CANCEL_MS : RETRY_DELAY_AFTER_FAILURE_MS;
        retryTimesByPlaylistId.set(playlistId, Date.now() + delayMs);
      }
    }

    void refreshIfDue();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshIfDue();
    });
    return () => {
      subscription.remove();
      controller.abort();
    };
  }, [queryClient, storage, playlistId, isMetered, isPaused, retryTimesByPlaylistId]);
}
