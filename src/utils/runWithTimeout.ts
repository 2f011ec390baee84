import { rejectOnAbort } from './rejectOnAbort';

/** The signal of `task` aborts after `timeoutMs`, with `signal`, and when `task` has settled. */
export async function runWithTimeout<Result>(
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  task: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  const timer = setTimeout(abortTask, timeoutMs);
  if (signal?.aborted) abortTask();
  signal?.addEventListener('abort', abortTask);
  try {
    return await rejectOnAbort(task(controller.signal), controller.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTask);
    abortTask();
  }
}
