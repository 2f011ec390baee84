import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';

import { EMPTY_COUNTS, type CatalogCounts } from '~/db/catalog/counts';
import type { Storage } from '~/db/storage';
import type { ImportProgress } from '~/importer/buildCatalog';
import { importPlaylist, type ImportOptions, type ImportResult } from '~/importer/importPlaylist';
import type { ImportError } from '~/utils/errors';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

export type ImportStage = ImportProgress['stage'] | 'done';
export type ImportState = Omit<ImportProgress, 'stage'> & {
  stage: ImportStage;
  error?: ImportError;
};

const PROGRESS_INTERVAL_MS = 100;

/** Runs `importPlaylist`, and reloads the queries that it changes. */
export async function refreshPlaylist(
  queryClient: QueryClient,
  storage: Storage,
  playlistId: string,
  options: ImportOptions
): Promise<ImportResult> {
  try {
    return await importPlaylist(storage, playlistId, {
      ...options,
      onStart: () => void reloadQueries(queryClient, queryKeys.playlists),
      // Lists keep their rows during the refetch, and with them their scroll position.
      onActivate: () => void reloadQueries(queryClient, queryKeys.getPlaylistKey(playlistId)),
    });
  } finally {
    await reloadQueries(queryClient, queryKeys.playlists);
  }
}

/** Imports the playlist on mount, and cancels the import on unmount. */
export function usePlaylistImport(playlistId: string, acceptedCounts?: CatalogCounts): ImportState {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const [state, setState] = useState<ImportState>({
    stage: 'downloading',
    receivedBytes: 0,
    counts: EMPTY_COUNTS,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = throttle(setState, PROGRESS_INTERVAL_MS);

    function finishImport(result: Partial<ImportState>): void {
      onProgress.flush();
      if (!signal.aborted) setState((current) => ({ ...current, ...result }));
    }

    refreshPlaylist(queryClient, storage, playlistId, { signal, acceptedCounts, onProgress }).then(
      ({ counts }) => finishImport({ stage: 'done', counts }),
      (error: ImportError) => finishImport({ error })
    );
    return () => controller.abort();
  }, [queryClient, storage, playlistId, acceptedCounts]);

  return state;
}
