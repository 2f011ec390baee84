import { listDiagnosticEntries } from '~/utils/diagnostics';
import { ImportError } from '~/utils/errors';

import { createRunnerFixture } from '../../test/jobRunnerFixture';

let fixture;

beforeEach(() => {
  fixture = createRunnerFixture();
});

const getState = ({ key }) => fixture.runner.getJobState(key);

describe('a started job', () => {
  it('keeps its error as its state', async () => {
    const job = await fixture.startJob();

    await job.attempts[0].fail(new ImportError('refused', 'status=403'));

    expect(getState(job)).toMatchObject({ status: 'failed', error: { code: 'refused' } });
  });

  it('logs its failure', async () => {
    const job = await fixture.startJob({ name: 'importEpg' });

    await job.attempts[0].fail(new ImportError('timeout', 'timeoutMs=30000'));

    expect(listDiagnosticEntries().at(-1)).toMatchObject({
      operation: 'importEpg',
      errorCode: 'timeout',
    });
  });

  it('records no error after a cancel', async () => {
    const job = await fixture.startJob();

    await fixture.cancelJob(job);

    expect(getState(job)).toMatchObject({ status: 'cancelled', error: undefined });
  });

  it('replaces a job with the same key', async () => {
    const olderJob = await fixture.addDueJob();

    const newerJob = await fixture.startJob();

    expect(olderJob.attempts[0].signal.aborted).toBe(true);
    expect(newerJob.attempts).toHaveLength(1);
  });

  it('waits for the cleanup of the job that it replaces', async () => {
    const olderJob = await fixture.startJob();
    olderJob.attempts[0].rejectsOnAbort = false;

    const newerJob = await fixture.startJob();

    expect(newerJob.attempts).toHaveLength(0);
  });

  it('ignores the backoff', async () => {
    await (await fixture.addDueJob()).attempts[0].fail();

    const job = await fixture.startJob();

    expect(job.attempts).toHaveLength(1);
  });

  it('notifies subscribers once for the progress of 100 ms', async () => {
    let context;
    await fixture.startJob({ run: (jobContext) => new Promise(() => (context = jobContext)) });
    const receivedByteCounts = [];
    fixture.runner.subscribe(() =>
      receivedByteCounts.push(getState({ key: 'refresh:home' }).progress.receivedBytes)
    );

    for (const receivedBytes of [1, 2, 3]) context.reportProgress({ receivedBytes });
    await fixture.clock.advanceTime(100);

    expect(receivedByteCounts).toEqual([3]);
  });
});

describe('a due job', () => {
  it('starts within a minute of becoming due', async () => {
    const job = fixture.createJob();
    fixture.listDueJobs.mockResolvedValue([job]);

    await fixture.advanceMinutes(1);

    expect(job.attempts).toHaveLength(1);
  });

  describe.each([
    ['offline', (isActive) => fixture.setNetwork({ isConnected: !isActive })],
    ['metered', (isActive) => fixture.setNetwork({ isMetered: isActive })],
    ['in the background', (isActive) => fixture.setAppState(isActive ? 'background' : 'active')],
  ])('while %s', (_, setCondition) => {
    const overrides = { priority: 'normal', allowsMetered: false };

    it('does not start', async () => {
      await setCondition(true);

      const job = await fixture.addDueJob(overrides);
      await fixture.advanceMinutes(2);

      expect(getState(job)).toBeUndefined();
    });

    it('starts when that ends', async () => {
      await setCondition(true);
      const job = await fixture.addDueJob(overrides);

      await setCondition(false);

      expect(job.attempts).toHaveLength(1);
    });
  });

  it.each([
    { allowsMetered: false, expectedStatus: 'cancelled' },
    { allowsMetered: true, expectedStatus: 'active' },
  ])(
    'is $expectedStatus after a change to a metered connection with allowsMetered=$allowsMetered',
    async ({ allowsMetered, expectedStatus }) => {
      const job = await fixture.addDueJob({ allowsMetered });

      await fixture.setNetwork({ isMetered: true });

      expect(getState(job).status).toBe(expectedStatus);
    }
  );

  it('is not restarted while it runs', async () => {
    const job = await fixture.addDueJob();

    await fixture.advanceMinutes(2);

    expect(job.attempts).toHaveLength(1);
  });

  it('is cancelled when it is no longer due', async () => {
    const job = await fixture.addDueJob();

    await fixture.setDueJobs();

    expect(getState(job).status).toBe('cancelled');
  });

  it('is cancelled by the job that blocks it', async () => {
    const job = await fixture.addDueJob({
      key: 'guide:home',
      blockedByKey: 'refresh:home',
      usesProviderConnection: false,
    });

    await fixture.startJob({ key: 'refresh:home' });

    expect(getState(job).status).toBe('cancelled');
  });

  it('does not start from a list that a later check has outdated', async () => {
    const job = fixture.createJob();
    const outdatedList = new Promise((resolve) =>
      fixture.clock.startTimer(() => resolve([job]), 10)
    );
    fixture.listDueJobs.mockReturnValueOnce(outdatedList);
    void fixture.runner.checkDueJobs();

    await fixture.setDueJobs();
    await fixture.clock.advanceTime(10);

    expect(getState(job)).toBeUndefined();
  });

  it('is cancelled for good when the runner stops', async () => {
    const job = await fixture.addDueJob();

    await fixture.stopRunner();
    await fixture.advanceMinutes(10);

    expect(getState(job).status).toBe('cancelled');
  });
});

describe('the backoff', () => {
  async function measureMinutesUntilRetry(job) {
    const attemptCount = job.attempts.length;
    let minuteCount = 0;
    for (; job.attempts.length === attemptCount && minuteCount < 100; minuteCount++)
      await fixture.advanceMinutes(1);
    return minuteCount;
  }

  it('doubles with each failure, up to an hour', async () => {
    const job = await fixture.addDueJob({ retryDelayMs: 10 * 60_000 });
    const delays = [];

    while (delays.length < 4) {
      await job.attempts.at(-1).fail();
      delays.push(await measureMinutesUntilRetry(job));
    }

    expect(delays).toEqual([10, 20, 40, 60]);
  });

  it('lasts 5 minutes after a cancel', async () => {
    const job = await fixture.addDueJob();

    await fixture.cancelJob(job);

    expect(await measureMinutesUntilRetry(job)).toBe(5);
  });

  it('applies to a job that stays due after its success', async () => {
    const job = await fixture.addDueJob({ retryDelayMs: 10 * 60_000 });

    await job.attempts[0].succeed();

    expect(await measureMinutesUntilRetry(job)).toBe(10);
  });

  it('ends when the job is no longer due', async () => {
    const job = await fixture.addDueJob();
    await job.attempts[0].succeed();
    await fixture.setDueJobs();

    await fixture.setDueJobs(job);

    expect(job.attempts).toHaveLength(2);
  });

  it('outlasts a metered period', async () => {
    const job = await fixture.addDueJob({ allowsMetered: false });
    await job.attempts[0].fail();

    await fixture.setNetwork({ isMetered: true });
    await fixture.setNetwork({ isMetered: false });

    expect(job.attempts).toHaveLength(1);
  });
});

describe('runWithoutJobs', () => {
  it("calls the task after the cleanup of the playlist's jobs", async () => {
    const job = await fixture.startJob();

    const status = await fixture.runner.runWithoutJobs('home', async () => getState(job).status);

    expect(status).toBe('cancelled');
  });

  it('keeps the jobs of another playlist', async () => {
    const job = await fixture.startJob();

    await fixture.runner.runWithoutJobs('travel', async () => {});

    expect(getState(job).status).toBe('active');
  });

  it('starts no due job during the task', async () => {
    void fixture.runner.runWithoutJobs('home', () => new Promise(() => {}));

    const job = await fixture.addDueJob();

    expect(getState(job)).toBeUndefined();
  });

  it("ends the playlist's backoff", async () => {
    const job = await fixture.addDueJob();
    await job.attempts[0].fail();

    await fixture.runner.runWithoutJobs('home', async () => {});
    await fixture.advanceMinutes(0);

    expect(job.attempts).toHaveLength(2);
  });
});
