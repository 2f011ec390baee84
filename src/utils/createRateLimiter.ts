import { waitMs } from './clock';
import { createTaskQueue } from './createTaskQueue';
import { throwIfCancelled } from './errors';

type RunRateLimited = <Result>(task: () => Promise<Result>, signal: AbortSignal) => Promise<Result>;

/** Returns a function that runs tasks one at a time, each after `delayMs`. It skips aborted tasks. */
export function createRateLimiter(delayMs: number): RunRateLimited {
  const enqueueTask = createTaskQueue();
  return (task, signal) =>
    enqueueTask(async () => {
      throwIfCancelled(signal);
      await waitMs(delayMs);
      throwIfCancelled(signal);
      return task();
    });
}
