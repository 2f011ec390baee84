/** Settles like `promise`, but rejects as soon as `signal` aborts. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('signal is aborted'));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject);
  });
}
