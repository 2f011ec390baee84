import type { Observable } from '@legendapp/state';

import type { ReserveConnection } from '~/playback/connectionReservation';
import type { ConnectivityService } from '~/services/connectivity';
import type { AppStateName } from '~/store/store-appState';
import type { Clock } from '~/utils/clock';
import { createEmitter } from '~/utils/createEmitter';
import { createErrorLogger, logError } from '~/utils/diagnostics';
import { throwIfCancelled } from '~/utils/errors';

import { createTransferScheduler, type IsSameAccount } from './createTransferScheduler';
import type { DueConditions, Job, JobContext, JobOutcome, JobState, WaitReason } from './job';

export type JobRunner = {
  /** Starts running the jobs that are due. Returns a function that cancels every job. */
  start(): () => void;
  /** Replaces an active job with the same key, and ignores any backoff. Never rejects. */
  startJob(job: Job): Promise<JobOutcome>;
  /** Resolves when the job has cleaned up. */
  cancelJob(key: string): Promise<void>;
  /** Cancels the playlist's jobs, awaits their cleanup, and starts none until `task` has settled. */
  runWithoutJobs<Result>(playlistId: string, task: () => Promise<Result>): Promise<Result>;
  /** Starts the due jobs, and cancels the automatic ones that are no longer due. Never rejects. */
  checkDueJobs(): Promise<void>;
  /** Returns the state of the latest job with `key`: the same object until that state changes. */
  getJobState(key: string): JobState | undefined;
  /** Calls `listener` when a job's state changes. Returns a function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
  reserveConnection: ReserveConnection;
};

type Dependencies = {
  clock: Clock;
  connectivity: ConnectivityService;
  appState$: Observable<AppStateName>;
  isSameAccount: IsSameAccount;
  /** Must list a job before the jobs that it blocks. */
  listDueJobs: (conditions: DueConditions) => Promise<Job[]>;
};

type Run = { job: Job; state: JobState; controller: AbortController; end?: Promise<JobOutcome> };
type Backoff = { playlistId: string; failureCount: number; endMs: number };

const CHECK_INTERVAL_MS = 60_000;
const PROGRESS_INTERVAL_MS = 100;
// Providers block clients that request the whole playlist repeatedly.
const DELAY_AFTER_CANCEL_MS = 5 * 60_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

export function createJobRunner(dependencies: Dependencies): JobRunner {
  const { clock, connectivity, appState$, isSameAccount, listDueJobs } = dependencies;
  const stateChanges = createEmitter();
  const runsByKey = new Map<string, Run>();
  const backoffsByKey = new Map<string, Backoff>();
  const exclusiveTasks = new Set<{ playlistId: string }>();
  let isStarted = false;
  let isProgressPending = false;
  let latestCheckId = 0;
  let cancelCheckTimer: (() => void) | undefined;

  const isInBackground = () => appState$.peek() === 'background';
  const isActive = (key: string) => runsByKey.get(key)?.state.status === 'active';
  const listActiveRuns = () => [...runsByKey.values()].filter(({ job }) => isActive(job.key));

  const transfers = createTransferScheduler({
    clock,
    connectivity,
    isInBackground,
    isSameAccount,
    listActiveJobs: () => listActiveRuns().map(({ job }) => job),
    onRelease: handleConditionChange,
  });

  function handleConditionChange(): void {
    transfers.updateTransfers();
    void checkDueJobs();
  }

  async function checkDueJobs(): Promise<void> {
    const checkId = ++latestCheckId;
    const { isConnected, isMetered } = connectivity.getState();
    cancelCheckTimer?.();
    if (!isStarted || !isConnected || isInBackground()) return;
    cancelCheckTimer = clock.startTimer(checkDueJobs, CHECK_INTERVAL_MS);

    const dueJobs = await listDueJobs({ nowMs: clock.getNowMs(), isMetered }).catch(
      createErrorLogger('listDueJobs')
    );
    // A later check has read newer data and conditions.
    if (dueJobs && checkId === latestCheckId) applyDueJobs(dueJobs, isMetered);
  }

  function applyDueJobs(listedJobs: Job[], isMetered: boolean): void {
    const dueKeys = new Set<string>();
    const allowedKeys = new Set<string>();
    for (const job of listedJobs) {
      if (isBlocked(job)) continue;
      dueKeys.add(job.key);
      if (isMetered && !job.allowsMetered) continue;
      allowedKeys.add(job.key);
      if (canStart(job)) void startRun(job, true);
    }
    for (const key of backoffsByKey.keys()) {
      if (!dueKeys.has(key)) backoffsByKey.delete(key);
    }
    for (const run of listActiveRuns()) {
      if (run.state.isAutomatic && !allowedKeys.has(run.job.key)) abortRun(run);
    }
  }

  function isBlocked({ playlist, blockedByKey }: Job): boolean {
    if (blockedByKey !== undefined && isActive(blockedByKey)) return true;
    return [...exclusiveTasks].some(({ playlistId }) => playlistId === playlist.id);
  }

  function canStart(job: Job): boolean {
    if (isActive(job.key)) return false;
    if (clock.getNowMs() < (backoffsByKey.get(job.key)?.endMs ?? 0)) return false;
    return job.priority !== 'low' || transfers.findWaitReason(job) === null;
  }

  function startRun(job: Job, isAutomatic: boolean): Promise<JobOutcome> {
    const previousRun = runsByKey.get(job.key);
    previousRun?.controller.abort();
    const state: JobState = {
      job,
      status: 'active',
      isAutomatic,
      isAborted: false,
      waitReason: null,
      progress: {},
    };
    const run: Run = { job, state, controller: new AbortController() };
    // Deleting first keeps the map in start order.
    runsByKey.delete(job.key);
    runsByKey.set(job.key, run);
    run.end = executeRun(run, previousRun);
    stateChanges.emit();
    handleConditionChange();
    return run.end;
  }

  async function executeRun(run: Run, previousRun: Run | undefined): Promise<JobOutcome> {
    const { job, controller } = run;
    let status: JobOutcome = 'succeeded';
    let error: unknown;
    try {
      await previousRun?.end;
      throwIfCancelled(controller.signal);
      await job.run(createContext(run));
    } catch (cause) {
      status = controller.signal.aborted ? 'cancelled' : 'failed';
      if (status === 'failed') error = cause;
    }
    if (status === 'failed') logError(job.name, error);
    // After a success, the backoff lasts only while the job stays due, which would be a loop.
    if (status !== 'cancelled') extendBackoff(job);
    updateState(run, { status, error, waitReason: null });
    handleConditionChange();
    return status;
  }

  function createContext(run: Run): JobContext {
    const { job } = run;
    const { signal } = run.controller;

    function onWaitReasonChange(waitReason: WaitReason | null): void {
      if (job.priority === 'low' && waitReason && waitReason !== 'background')
        void cancelJob(job.key);
      else if (waitReason !== run.state.waitReason) updateState(run, { waitReason });
    }

    return {
      signal,
      runTransfer: (transfer) =>
        transfers.runTransfer({ job, signal, onWaitReasonChange }, transfer),
      waitForNextChunk: transfers.waitForNextChunk,
      reportProgress(progress) {
        run.state = { ...run.state, progress: { ...run.state.progress, ...progress } };
        if (isProgressPending) return;
        isProgressPending = true;
        clock.startTimer(() => {
          isProgressPending = false;
          stateChanges.emit();
        }, PROGRESS_INTERVAL_MS);
      },
    };
  }

  function updateState(run: Run, changes: Partial<JobState>): void {
    run.state = { ...run.state, ...changes };
    stateChanges.emit();
  }

  function extendBackoff(job: Job): void {
    const failureCount = backoffsByKey.get(job.key)?.failureCount ?? 0;
    const delayMs = Math.min(job.retryDelayMs * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    setBackoff(job, delayMs, failureCount + 1);
  }

  function setBackoff({ key, playlist }: Job, delayMs: number, failureCount = 0): void {
    const endMs = clock.getNowMs() + delayMs;
    backoffsByKey.set(key, { playlistId: playlist.id, failureCount, endMs });
  }

  function abortRun(run: Run): void {
    run.controller.abort();
    updateState(run, { isAborted: true });
    transfers.updateTransfers();
  }

  async function cancelJob(key: string): Promise<void> {
    const run = runsByKey.get(key);
    if (run?.state.status !== 'active') return;
    setBackoff(run.job, DELAY_AFTER_CANCEL_MS);
    abortRun(run);
    await run.end;
  }

  return {
    start() {
      const unsubscribeNetwork = connectivity.subscribe(handleConditionChange);
      const unsubscribeAppState = appState$.onChange(handleConditionChange);
      isStarted = true;
      void checkDueJobs();
      return () => {
        isStarted = false;
        latestCheckId++;
        cancelCheckTimer?.();
        unsubscribeNetwork();
        unsubscribeAppState();
        listActiveRuns().forEach(abortRun);
      };
    },
    async runWithoutJobs(playlistId, task) {
      const exclusiveTask = { playlistId };
      exclusiveTasks.add(exclusiveTask);
      try {
        const runs = listActiveRuns().filter(({ job }) => job.playlist.id === playlistId);
        runs.forEach(abortRun);
        await Promise.all(runs.map(({ end }) => end));
        return await task();
      } finally {
        exclusiveTasks.delete(exclusiveTask);
        // An edit can remove the cause of a failure.
        for (const [key, backoff] of backoffsByKey) {
          if (backoff.playlistId === playlistId) backoffsByKey.delete(key);
        }
        void checkDueJobs();
      }
    },
    startJob: (job) => startRun(job, false),
    cancelJob,
    checkDueJobs,
    getJobState: (key) => runsByKey.get(key)?.state,
    subscribe: stateChanges.subscribe,
    reserveConnection: transfers.reserveConnection,
  };
}
