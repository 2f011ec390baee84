import { observable } from '@legendapp/state';

import { isSameAccount } from '~/db/user/playlists';
import { createJobRunner } from '~/jobs/createJobRunner';

import { createFakeClock } from './fakes/createFakeClock';
import { createFakeConnectivity } from './fakes/createFakeConnectivity';

const PLAYLISTS = [
  { id: 'home', username: 'deniz' },
  { id: 'mirror', username: 'deniz' },
  { id: 'travel', username: null },
];

/** Starts a runner on a fake clock. Each returned action resolves when the runner has reacted. */
export function createRunnerFixture() {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const appState$ = observable('active');
  const listDueJobs = jest.fn(async () => []);
  const runner = createJobRunner({
    clock,
    connectivity,
    appState$,
    isSameAccount: (...playlistIds) => isSameAccount(PLAYLISTS, ...playlistIds),
    listDueJobs,
  });
  const stopRunner = runner.start();

  async function runAction(action) {
    const result = action();
    await clock.advanceTime(0);
    return result;
  }

  /** Creates a job of one transfer. `attempts` holds a control for each call of that transfer. */
  function createJob(overrides = {}) {
    const attempts = [];
    const transfer = (signal) =>
      new Promise((resolve, reject) => {
        const attempt = {
          signal,
          rejectsOnAbort: true,
          succeed: () => runAction(resolve),
          fail: (error = new Error('ECONNRESET')) => runAction(() => reject(error)),
        };
        signal.addEventListener('abort', () => attempt.rejectsOnAbort && reject(signal.reason));
        attempts.push(attempt);
      });
    return {
      key: 'refresh:home',
      name: 'importPlaylist',
      playlist: { id: 'home', maxConnectionCount: null },
      priority: 'low',
      usesProviderConnection: true,
      allowsMetered: true,
      retryDelayMs: 10 * 60_000,
      run: (context) => context.runTransfer(transfer),
      attempts,
      ...overrides,
    };
  }

  const setDueJobs = (...jobs) =>
    runAction(() => {
      listDueJobs.mockResolvedValue(jobs);
      void runner.checkDueJobs();
    });

  return {
    runner,
    clock,
    listDueJobs,
    createJob,
    setDueJobs,
    async startJob(overrides) {
      const job = createJob({ priority: 'high', ...overrides });
      await runAction(() => void runner.startJob(job));
      return job;
    },
    async addDueJob(overrides) {
      const job = createJob(overrides);
      await setDueJobs(job);
      return job;
    },
    stopRunner: () => runAction(stopRunner),
    cancelJob: ({ key }) => runAction(() => void runner.cancelJob(key)),
    openStream: (playlistId = 'home') => runAction(() => runner.reserveConnection(playlistId)),
    setNetwork: (changes) => runAction(() => connectivity.setState(changes)),
    setAppState: (appState) => runAction(() => void appState$.set(appState)),
    advanceMinutes: (minuteCount) => clock.advanceTime(minuteCount * 60_000),
  };
}
