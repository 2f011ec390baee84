import type { Storage } from '~/db/storage';
import type { Playlist } from '~/db/user/playlists';
import type { DownloadProgress } from '~/downloads/runDownload';
import type { ImportProgress } from '~/importer/buildCatalog';
import type { ImportOptions } from '~/importer/importPlaylist';
import type { Scheduler } from '~/importer/scheduler';
import type { MediaTransferService } from '~/services/mediaTransfers';

/**
 * - `high`: the viewer started it. Offline, it fails instead of waiting.
 * - `normal`: the viewer needs its result. It waits for a connection, and then continues.
 * - `low`: maintenance. Without a connection it is cancelled, and starts over later.
 */
export const JOB_PRIORITIES = ['high', 'normal', 'low'] as const;

export type Job = {
  /** At most one job runs for each key. */
  key: string;
  /** The operation that diagnostics record for a failure. */
  name: string;
  playlist: Pick<Playlist, 'id' | 'maxConnectionCount'>;
  priority: (typeof JOB_PRIORITIES)[number];
  /** Whether its transfers count against the account's connection limit. */
  usesProviderConnection: boolean;
  /** Whether it runs on a metered connection when it is due. `startJob` ignores this. */
  allowsMetered: boolean;
  /** It is not due while the job with this key is active. */
  blockedByKey?: string;
  /** The backoff after the first failure. Each further failure doubles it. */
  retryDelayMs: number;
  /** What the viewer chose for an import, so that Retry can repeat it. */
  importChoices?: ImportChoices;
  /** Must send each request through `context.runTransfer`. */
  run(context: JobContext): Promise<void>;
};

export type ImportChoices = Pick<ImportOptions, 'acceptedCounts' | 'editedForm'>;

export type JobProgress = Partial<ImportProgress> & { download?: DownloadProgress };

export type JobContext = Scheduler & {
  signal: AbortSignal;
  /** Merges `progress` into the job's state. */
  reportProgress(progress: JobProgress): void;
};

export type WaitReason = 'playback' | 'other-job' | 'offline' | 'background';
export type JobOutcome = 'succeeded' | 'failed' | 'cancelled';

export type JobState = {
  job: Job;
  status: 'active' | JobOutcome;
  /** False for a job from `startJob`. */
  isAutomatic: boolean;
  /** An aborted job stays active until it has cleaned up. */
  isAborted: boolean;
  waitReason: WaitReason | null;
  progress: JobProgress;
  /** What a failed job rejected with. */
  error?: unknown;
};

export type ChangedData = 'playlists' | 'catalog' | 'guide' | 'episodes' | 'downloads';

/** What jobs need from the app. */
export type JobEnvironment = {
  storage: Storage;
  mediaTransfers: MediaTransferService;
  launchedAtMs: number;
  getSettings(): {
    language: string;
    allowsMeteredDownloads: boolean;
    activePlaylistId: string | null;
  };
  /** The countries of the device's region and language. */
  listDeviceCountries(): string[];
  /** Resolves when the screens have read `data` again. */
  reportChange(playlistId: string, data: ChangedData): Promise<void>;
};

export type DueConditions = { nowMs: number; isMetered: boolean };

/** Decides from stored data alone, so that a job survives a restart. Null when nothing is due. */
export type FindDueJob = (
  environment: JobEnvironment,
  playlist: Playlist,
  conditions: DueConditions & { isActivePlaylist: boolean }
) => Promise<Job | null>;
