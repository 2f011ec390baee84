import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import { readBackupFile, writeBackupFile } from '~/backup/backupFiles';
import { createBackup } from '~/backup/createBackup';
import { MAX_BACKUP_BYTES, type Backup } from '~/backup/format';
import { planRestore, type PlannedPlaylist } from '~/backup/planRestore';
import { preferencesSchema, type Preferences } from '~/backup/preferences';
import { restoreBackup } from '~/backup/restoreBackup';
import { getPlaylist } from '~/db/user/playlists';
import { stageFile } from '~/importer/openedFiles';
import { savePlaylist } from '~/importer/savePlaylist';
import type { PlaylistForm } from '~/iptv/playlistForm';
import { createImportJob } from '~/jobs/catalogJobs';
import { backupStore$ } from '~/store/store-backup';
import { hidesWatched$, sortOrders$ } from '~/store/store-browsing';
import { playerStore$ } from '~/store/store-player';
import { settingsStore$ } from '~/store/store-settings';
import { subtitleStore$ } from '~/store/store-subtitles';
import { versionStore$ } from '~/store/store-versions';

import { resetScopedQueries } from './actions.categories';
import { useStartImport } from './actions.imports';
import { activatePlaylist } from './actions.playlists';
import { lockPolicy } from './lockPolicy';
import { SINGLE_READ_OPTIONS } from './query.files';
import { useActivePlaylistId, useHasPlaylist } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';
import { useServices } from './useServices';

type Store = { peek(): object; assign(values: object): unknown };

export type OpenedBackup = { backup: Backup; plan: PlannedPlaylist[] };

/** `forms` has the playlists whose password or link the viewer entered, by their planned id. */
type RestoreRequest = { backup: Backup; forms: Map<string, PlaylistForm> };

const STORES: Record<keyof Preferences, Store> = {
  settings: settingsStore$,
  sortOrders: sortOrders$,
  hidesWatched: hidesWatched$,
  player: playerStore$,
  subtitles: subtitleStore$,
  versions: versionStore$,
};

/** The caller must have verified the PIN. */
export function useShareBackup(): UseMutationResult<void, Error, void> {
  const { documents } = useServices();
  const { storage } = useRuntime();
  return useMutation({
    async mutationFn() {
      const backup = await createBackup(storage, {
        hasParentalControls: lockPolicy.isEnabled(),
        activePlaylistId: settingsStore$.activePlaylistId.peek(),
        preferences: mapValues(STORES, (store$) => store$.peek()),
      });
      await documents.shareJsonFile(await writeBackupFile(storage.files, backup));
      backupStore$.lastSharedAt.set(backup.createdAt);
    },
  });
}

/** Opens the file picker. Resolves to the staged file's id, or to null when the viewer cancels. */
export function usePickBackup(): UseMutationResult<string | null, Error, void> {
  const { documents, files } = useServices();
  return useMutation({
    async mutationFn() {
      const source = await documents.pickFile();
      return source && stageFile(files, source, MAX_BACKUP_BYTES);
    },
  });
}

export function useOpenedBackup(fileId: string | undefined): UseQueryResult<OpenedBackup | null> {
  const { storage } = useRuntime();
  return useQuery({
    ...SINGLE_READ_OPTIONS,
    queryKey: ['backup', fileId],
    async queryFn() {
      if (!fileId) return null;
      const backup = await readBackupFile(storage.files, fileId);
      return { backup, plan: await planRestore(storage, backup) };
    },
  });
}

/**
 * Restores a backup, and starts the import of each playlist that has a form. Resolves to the id of
 * the one that Loading should display, if any. The caller must have verified the PIN.
 */
export function useRestoreBackup(): UseMutationResult<string | null, Error, RestoreRequest> {
  const queryClient = useQueryClient();
  const { storage, jobs, jobEnvironment } = useRuntime();
  const startImport = useStartImport();
  const hasPlaylist = useHasPlaylist();
  const activePlaylistId = useActivePlaylistId();

  function runWithoutJobs([id, ...otherIds]: string[], task: () => Promise<void>): Promise<void> {
    return id ? jobs.runWithoutJobs(id, () => runWithoutJobs(otherIds, task)) : task();
  }

  async function writePlaylists(plan: PlannedPlaylist[], forms: RestoreRequest['forms']) {
    const playlistIds = plan.map(({ target }) => target.id);
    try {
      await runWithoutJobs(playlistIds, async () => {
        await restoreBackup(storage, plan);
        for (const [id, form] of forms) await savePlaylist(storage, form, id);
      });
    } finally {
      resetScopedQueries(queryClient);
      await reloadQueries(queryClient, queryKeys.playlists);
      for (const id of playlistIds) void reloadQueries(queryClient, queryKeys.getPlaylistKey(id));
    }
  }

  return useMutation({
    async mutationFn({ backup, forms }) {
      const plan = await planRestore(storage, backup);
      const ids = sortBy(plan, ({ source }) => source.playlist.id !== backup.activePlaylistId).map(
        ({ target }) => target.id
      );
      // Without a stored id the oldest playlist is active, and a restored one can be older.
      const activeId = hasPlaylist ? activePlaylistId : ids[0];
      if (activeId) activatePlaylist(activeId);

      await writePlaylists(plan, forms);
      for (const name of preferencesSchema.keyof().options)
        STORES[name].assign(backup.preferences[name]);

      const [displayedId = null, ...otherIds] = ids.filter((id) => forms.has(id));
      if (displayedId) startImport(displayedId);
      for (const id of otherIds) {
        const playlist = await getPlaylist(storage.userDatabase, id);
        void jobs.startJob(createImportJob(jobEnvironment, playlist));
      }
      return displayedId;
    },
  });
}
