import { createRateLimiter } from './createRateLimiter';

jest.useFakeTimers();

const { signal } = new AbortController();

it('starts one task per delayMs', async () => {
  const runRateLimited = createRateLimiter(200);
  const task = jest.fn(async () => undefined);
  for (let index = 0; index < 5; index++) void runRateLimited(task, signal);

  await jest.advanceTimersByTimeAsync(599);

  expect(task).toHaveBeenCalledTimes(2);
});

it('spends no delay on an aborted task', async () => {
  const runRateLimited = createRateLimiter(200);
  const startedTasks = [];
  runRateLimited(async () => startedTasks.push('aborted'), AbortSignal.abort()).catch(
    () => undefined
  );
  void runRateLimited(async () => startedTasks.push('next'), signal);

  await jest.advanceTimersByTimeAsync(200);

  expect(startedTasks).toEqual(['next']);
});
