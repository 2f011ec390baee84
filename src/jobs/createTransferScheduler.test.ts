import { ImportError } from '~/utils/errors';

import { createRunnerFixture } from '../../test/jobRunnerFixture';

let fixture;

beforeEach(() => {
  fixture = createRunnerFixture();
});

const getState = ({ key }) => fixture.runner.getJobState(key);

describe('playback', () => {
  it.each([
    { maxConnectionCount: null, isAborted: true },
    { maxConnectionCount: 1, isAborted: true },
    { maxConnectionCount: 2, isAborted: false },
  ])(
    'leaves a transfer with isAborted=$isAborted when maxConnectionCount=$maxConnectionCount',
    async ({ maxConnectionCount, isAborted }) => {
      const job = await fixture.startJob({ playlist: { id: 'home', maxConnectionCount } });

      await fixture.openStream();

      expect(job.attempts[0].signal.aborted).toBe(isAborted);
    }
  );

  it.each([
    ['of another account', { playlist: { id: 'travel', maxConnectionCount: 1 } }],
    ['from another server', { usesProviderConnection: false }],
  ])('aborts no transfer %s', async (_, overrides) => {
    const job = await fixture.startJob(overrides);

    await fixture.openStream();

    expect(job.attempts[0].signal.aborted).toBe(false);
  });

  it('aborts a transfer of another playlist with the same account', async () => {
    const job = await fixture.startJob();

    await fixture.openStream('mirror');

    expect(job.attempts[0].signal.aborted).toBe(true);
  });

  it('is ready only when the aborted transfer has closed', async () => {
    const job = await fixture.startJob();
    job.attempts[0].rejectsOnAbort = false;
    const onReady = jest.fn();
    void fixture.runner.reserveConnection('home').ready.then(onReady);
    await fixture.advanceMinutes(1);
    expect(onReady).not.toHaveBeenCalled();

    await job.attempts[0].fail();

    expect(onReady).toHaveBeenCalled();
  });

  it('is ready at once beside a transfer on a spare connection', async () => {
    await fixture.startJob({ playlist: { id: 'home', maxConnectionCount: 2 } });
    const onReady = jest.fn();

    void fixture.runner.reserveConnection('home').ready.then(onReady);
    await fixture.advanceMinutes(0);

    expect(onReady).toHaveBeenCalled();
  });

  it('prevents the start of a low-priority job', async () => {
    await fixture.openStream();

    const job = await fixture.addDueJob({ priority: 'low' });
    await fixture.advanceMinutes(2);

    expect(getState(job)).toBeUndefined();
  });

  it('cancels a low-priority job', async () => {
    const job = await fixture.addDueJob({ priority: 'low' });

    await fixture.openStream();

    expect(getState(job).status).toBe('cancelled');
  });

  it('pauses a normal-priority job', async () => {
    const job = await fixture.addDueJob({ priority: 'normal' });

    await fixture.openStream();
    await fixture.advanceMinutes(2);

    expect(getState(job)).toMatchObject({ status: 'active', waitReason: 'playback' });
  });

  it.each([
    { elapsedMs: 999, attemptCount: 1 },
    { elapsedMs: 1000, attemptCount: 2 },
  ])(
    'leaves a paused job with $attemptCount attempts $elapsedMs ms after the release',
    async ({ elapsedMs, attemptCount }) => {
      const job = await fixture.startJob();
      const reservation = await fixture.openStream();

      reservation.release();
      await fixture.clock.advanceTime(elapsedMs);

      expect(job.attempts).toHaveLength(attemptCount);
    }
  );

  it('lets the viewer cancel a paused job', async () => {
    await fixture.openStream();
    const job = await fixture.startJob();

    await fixture.cancelJob(job);

    expect(getState(job).status).toBe('cancelled');
  });

  it.each([
    { isOpening: false, elapsedMs: 0, status: 'succeeded' },
    { isOpening: true, elapsedMs: 499, status: 'active' },
    { isOpening: true, elapsedMs: 500, status: 'succeeded' },
  ])(
    'leaves a job of one chunk $status after $elapsedMs ms with isOpening=$isOpening',
    async ({ isOpening, elapsedMs, status }) => {
      (await fixture.openStream()).setIsOpening(isOpening);

      const job = await fixture.startJob({ run: (context) => context.waitForNextChunk() });
      await fixture.clock.advanceTime(elapsedMs);

      expect(getState(job).status).toBe(status);
    }
  );
});

describe('two jobs of an account with one connection', () => {
  it('give the connection to the higher priority', async () => {
    const normalJob = await fixture.addDueJob({ key: 'download:home', priority: 'normal' });

    const highJob = await fixture.startJob();

    expect(getState(normalJob).waitReason).toBe('other-job');
    expect(highJob.attempts).toHaveLength(1);
  });

  it('pass the connection on when one ends', async () => {
    const firstJob = await fixture.startJob();
    const secondJob = await fixture.startJob({ key: 'guide:home' });
    expect(secondJob.attempts).toHaveLength(0);

    await firstJob.attempts[0].succeed();

    expect(secondJob.attempts).toHaveLength(1);
  });
});

it.each([
  ['of another account', { playlist: { id: 'travel', maxConnectionCount: 1 } }],
  ['on another server', { usesProviderConnection: false }],
])('lets no job wait for one %s', async (_, overrides) => {
  await fixture.startJob({ key: 'other', ...overrides });

  const job = await fixture.startJob();

  expect(job.attempts).toHaveLength(1);
});

it('lets a job wait for one of another playlist with the same account', async () => {
  await fixture.startJob({ key: 'other', playlist: { id: 'mirror', maxConnectionCount: 1 } });

  const job = await fixture.startJob();

  expect(getState(job).waitReason).toBe('other-job');
});

describe('a transfer that was running in the background', () => {
  let job;

  beforeEach(async () => {
    job = await fixture.addDueJob();
    await fixture.setAppState('background');
  });

  it('can finish there', async () => {
    await job.attempts[0].succeed();

    expect(getState(job).status).toBe('succeeded');
  });

  it('waits for the foreground after a failure', async () => {
    await job.attempts[0].fail();

    expect(getState(job)).toMatchObject({ status: 'active', waitReason: 'background' });
  });

  it('is repeated on return', async () => {
    await job.attempts[0].fail();

    await fixture.setAppState('active');

    expect(job.attempts).toHaveLength(2);
  });

  it.each([
    { code: 'timeout', status: 'active' },
    { code: 'unreachable', status: 'active' },
    { code: 'size-limit-exceeded', status: 'failed' },
  ])('leaves its job $status after code=$code on return', async ({ code, status }) => {
    await fixture.setAppState('active');

    await job.attempts[0].fail(new ImportError(code, 'Transfer failed'));

    expect(getState(job).status).toBe(status);
  });

  it('fails when its repetition fails in the foreground', async () => {
    await job.attempts[0].fail();
    await fixture.setAppState('active');

    await job.attempts[1].fail();

    expect(getState(job).status).toBe('failed');
  });
});

describe('offline', () => {
  it('repeats an interrupted transfer when the connection returns', async () => {
    const job = await fixture.addDueJob({ priority: 'normal' });
    await fixture.setNetwork({ isConnected: false });

    await fixture.setNetwork({ isConnected: true });

    expect(job.attempts).toHaveLength(2);
  });

  it('attempts a job that the viewer started, so that its failure is displayed', async () => {
    await fixture.setNetwork({ isConnected: false });

    const job = await fixture.startJob();

    expect(job.attempts).toHaveLength(1);
  });
});
