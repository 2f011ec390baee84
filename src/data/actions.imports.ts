import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';

import { EMPTY_COUNTS } from '~/db/catalog/counts';
import { importPlaylist, type ImportProgress } from '~/importer/importPlaylist';
import { toImportError, type ImportFailure } from '~/utils/errors';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

export type ImportStage = ImportProgress['stage'] | 'done';
export type ImportState = Omit<ImportProgress, 'stage'> & {
  stage: ImportStage;
  failure?: ImportFailure;
};

const PROGRESS_INTERVAL_MS = 100;

/** Imports the playlist on mount, and cancels the import on unmount. */
export function usePlaylistImport(playlistId: string): ImportState {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const [state, setState] = useState<ImportState>({
    stage: 'downloading',
    receivedBytes: 0,
    counts: EMPTY_COUNTS,
  });

  useEffect(() => {
    const controller = new AbortController();
    const onProgress = throttle(setState, PROGRESS_INTERVAL_MS);

    async function runImport(): Promise<Partial<ImportState>> {
      try {
        const { counts } = await importPlaylist(storage, playlistId, {
          signal: controller.signal,
          onProgress,
        });
        await reloadQueries(queryClient, queryKeys.getPlaylistKey(playlistId));
        return { stage: 'done', counts };
      } catch (error) {
        return { failure: toImportError(error, 'unexpected').failure };
      } finally {
        await reloadQueries(queryClient, queryKeys.playlists);
        onProgress.flush();
      }
    }

    void runImport().then((result) => setState((current) => ({ ...current, ...result })));
    return () => controller.abort();
  }, [queryClient, storage, playlistId]);

  return state;
}
