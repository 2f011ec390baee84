/** One request to a server. It must be repeatable, and must settle soon after `signal` aborts. */
export type Transfer<Result> = (signal: AbortSignal | undefined) => Promise<Result>;

/** Decides when an import may use the network and the JavaScript thread. */
export type Scheduler = {
  /** Calls `transfer` when it may start, and again after each interruption. */
  runTransfer<Result>(transfer: Transfer<Result>): Promise<Result>;
  /** Resolves at once, unless the JavaScript thread has more urgent work. */
  waitForNextChunk(): Promise<void>;
};

/** Without a `scheduler`, as under Node, calls `transfer` once and at once. */
export function runTransfer<Result>(
  { scheduler, signal }: { scheduler?: Scheduler; signal?: AbortSignal },
  transfer: Transfer<Result>
): Promise<Result> {
  return scheduler ? scheduler.runTransfer(transfer) : transfer(signal);
}
