import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';

import { getConnectionLimit } from '~/db/user/playlists';
import type { Transfer } from '~/importer/scheduler';
import type { ReserveConnection } from '~/playback/connectionReservation';
import type { ConnectivityService } from '~/services/connectivity';
import type { Clock } from '~/utils/clock';
import { createEmitter } from '~/utils/createEmitter';
import { logError } from '~/utils/diagnostics';
import { ImportError, throwIfCancelled } from '~/utils/errors';

import { JOB_PRIORITIES, type Job, type WaitReason } from './job';

/** Playlists of one account share its connection limit. */
export type IsSameAccount = (playlistId: string, otherPlaylistId: string) => boolean;

type Dependencies = {
  clock: Clock;
  connectivity: ConnectivityService;
  isInBackground: () => boolean;
  isSameAccount: IsSameAccount;
  /** Returns the oldest job first. */
  listActiveJobs: () => Job[];
  onRelease: () => void;
};

type TransferOwner = {
  job: Job;
  signal: AbortSignal;
  onWaitReasonChange: (reason: WaitReason | null) => void;
};

/** The part of the runner that shares the network between playback and jobs. */
type TransferScheduler = {
  reserveConnection: ReserveConnection;
  findWaitReason(job: Job): WaitReason | null;
  runTransfer<Result>(owner: TransferOwner, transfer: Transfer<Result>): Promise<Result>;
  waitForNextChunk(): Promise<void>;
  /** Aborts and resumes transfers. Call it when the network, app state or active jobs change. */
  updateTransfers(): void;
};

/** A provider counts a connection for a moment after it has closed. */
const RELEASE_DELAY_MS = 1000;
const THROTTLED_CHUNK_DELAY_MS = 500;

export function createTransferScheduler(dependencies: Dependencies): TransferScheduler {
  const { clock, connectivity, isInBackground, isSameAccount, listActiveJobs, onRelease } =
    dependencies;
  const changes = createEmitter();
  const streams = new Set<{ playlistId: string; isOpening: boolean }>();
  const attempts = new Set<{ signal: AbortSignal; result: Promise<unknown> }>();

  function findWaitReason(job: Job): WaitReason | null {
    if (!connectivity.getState().isConnected && job.priority !== 'high') return 'offline';
    if (!job.usesProviderConnection) return null;

    const accountStreams = [...streams].filter(({ playlistId }) =>
      isSameAccount(playlistId, job.playlist.id)
    );
    const freeConnectionCount = getConnectionLimit(job.playlist) - accountStreams.length;
    if (freeConnectionCount <= 0) return 'playback';
    const accountJobs = listActiveJobs().filter(({ playlist }) =>
      isSameAccount(playlist.id, job.playlist.id)
    );
    return countPrecedingJobs(job, accountJobs) < freeConnectionCount ? null : 'other-job';
  }

  async function waitUntilAllowed(owner: TransferOwner, needsForeground: boolean): Promise<void> {
    const { job, signal, onWaitReasonChange } = owner;
    for (;;) {
      throwIfCancelled(signal);
      const reason = needsForeground && isInBackground() ? 'background' : findWaitReason(job);
      onWaitReasonChange(reason);
      if (reason === null) return;
      if (!signal.aborted) await waitForChange();
    }
  }

  function waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = changes.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function runTransfer<Result>(
    owner: TransferOwner,
    transfer: Transfer<Result>,
    isRetry = false
  ): Promise<Result> {
    await waitUntilAllowed(owner, isRetry);

    const controller = new AbortController();
    let wasInBackground = false;
    function checkConditions(): void {
      wasInBackground ||= isInBackground();
      if (owner.signal.aborted || findWaitReason(owner.job) !== null) controller.abort();
    }
    checkConditions();

    const attempt = { signal: controller.signal, result: transfer(controller.signal) };
    const unsubscribe = changes.subscribe(checkConditions);
    attempts.add(attempt);
    try {
      return await attempt.result;
    } catch (error) {
      // The system closes the sockets of a suspended app.
      if (wasInBackground && isNetworkError(error)) logError('runSuspendedTransfer', error);
      else if (!controller.signal.aborted) throw error;
    } finally {
      attempts.delete(attempt);
      unsubscribe();
    }
    return runTransfer(owner, transfer, true);
  }

  const reserveConnection: ReserveConnection = (playlistId) => {
    const stream = { playlistId, isOpening: false };
    streams.add(stream);
    changes.emit();
    const abortedAttempts = [...attempts].filter(({ signal }) => signal.aborted);
    return {
      ready: Promise.allSettled(abortedAttempts.map(({ result }) => result)).then(() => undefined),
      setIsOpening(isOpening) {
        stream.isOpening = isOpening;
      },
      release() {
        stream.isOpening = false;
        clock.startTimer(() => {
          streams.delete(stream);
          onRelease();
        }, RELEASE_DELAY_MS);
      },
    };
  };

  async function waitForNextChunk(): Promise<void> {
    if (![...streams].some(({ isOpening }) => isOpening)) return;
    await new Promise<void>((resolve) => clock.startTimer(resolve, THROTTLED_CHUNK_DELAY_MS));
  }

  return {
    reserveConnection,
    findWaitReason,
    runTransfer,
    waitForNextChunk,
    updateTransfers: changes.emit,
  };
}

/** Counts the jobs that get one of the provider's connections before `job` does. */
function countPrecedingJobs(job: Job, accountJobs: Job[]): number {
  const queue = sortBy([...accountJobs, job], ({ priority }) => JOB_PRIORITIES.indexOf(priority));
  return takeWhile(queue, ({ key }) => key !== job.key).filter(
    (other) => other.usesProviderConnection
  ).length;
}

/** The native libraries report a lost connection with errors of their own. */
function isNetworkError(error: unknown): boolean {
  return !(error instanceof ImportError) || ['timeout', 'unreachable'].includes(error.code);
}
