import type { QueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';

import type { Storage } from '~/db/storage';
import { isSameAccount } from '~/db/user/playlists';
import { createJobRunner, type JobRunner } from '~/jobs/createJobRunner';
import type { JobEnvironment } from '~/jobs/job';
import { listDueJobs } from '~/jobs/listDueJobs';
import {
  createPlaybackController,
  type PlaybackController,
} from '~/playback/createPlaybackController';
import type { Services } from '~/services/services';
import { appState$ } from '~/store/store-appState';
import { settingsStore$ } from '~/store/store-settings';
import { systemClock } from '~/utils/clock';

import { createJobEnvironment } from './createJobEnvironment';
import { createPlaybackLibrary } from './createPlaybackLibrary';
import { createReminders, type Reminders } from './createReminders';
import { lockPolicy } from './lockPolicy';
import { getCachedPlaylists } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { startSnapshotRenewal } from './startSnapshotRenewal';
import { withSavedFiles } from './withSavedFiles';

/** The objects that outlive every screen. They are created once, when the storage is open. */
export type Runtime = {
  storage: Storage;
  jobs: JobRunner;
  jobEnvironment: JobEnvironment;
  playback: PlaybackController;
  reminders: Reminders;
  /** Starts observing the app state and the network. Returns a function that stops all work. */
  start(): () => void;
};

type RuntimeDependencies = { services: Services; storage: Storage; queryClient: QueryClient };

export function createRuntime({ services, storage, queryClient }: RuntimeDependencies): Runtime {
  const reminders = createReminders(storage, services.notifications, queryClient);
  const jobEnvironment = createJobEnvironment(
    { storage, mediaTransfers: services.mediaTransfers },
    queryClient,
    (playlistId, data) => {
      if (data === 'catalog') void playback.applyCatalogChange(playlistId);
      if (data === 'catalog' || data === 'guide') void reminders.updateAll();
    }
  );
  const jobs = createJobRunner({
    clock: systemClock,
    connectivity: services.connectivity,
    appState$,
    isSameAccount: (...playlistIds) =>
      isSameAccount(getCachedPlaylists(queryClient), ...playlistIds),
    listDueJobs: (conditions) => listDueJobs(jobEnvironment, conditions),
  });
  const libraryDependencies = {
    storage,
    lockPolicy,
    connectivity: services.connectivity,
    platform: Platform.OS,
    getDefaultEngine: () => settingsStore$.engine.peek(),
    getMergesVersions: () => settingsStore$.mergesVersions.peek(),
    getLanguage: () => settingsStore$.language.peek(),
    onHistoryChange: (playlistId: string) =>
      void reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'history')),
  };
  const playback = createPlaybackController({
    activePlaylistId$: settingsStore$.activePlaylistId,
    clock: systemClock,
    connectivity: services.connectivity,
    library: withSavedFiles(createPlaybackLibrary(libraryDependencies), libraryDependencies),
    lockPolicy,
    reserveConnection: jobs.reserveConnection,
  });

  return {
    storage,
    jobs,
    jobEnvironment,
    playback,
    reminders,
    start() {
      const stopFunctions = [
        jobs.start(),
        startSnapshotRenewal(storage, queryClient),
        playback.start(),
        reminders.start(),
        settingsStore$.activePlaylistId.onChange(jobs.checkDueJobs),
        settingsStore$.allowsMeteredDownloads.onChange(jobs.checkDueJobs),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
