export type ImportKind = 'catalog' | 'epg';

type ImportRequest = { playlistId: string; kind: ImportKind; signal?: AbortSignal };

/** Allows one import of each kind per playlist. */
export type ImportCoordinator = {
  /**
   * Cancels the playlist's running import of the same kind, waits for its cleanup, then calls
   * `runTask`. The newest request wins, because it may follow an edit of the credentials.
   */
  runImport<Result>(
    request: ImportRequest,
    runTask: (signal: AbortSignal) => Promise<Result>
  ): Promise<Result>;
  isImporting(playlistId: string, kind: ImportKind): boolean;
  /** Resolves when the playlist's imports of every kind have ended. */
  cancelImports(playlistId: string): Promise<void>;
};

type RunningImport = ImportRequest & { controller: AbortController; result: Promise<unknown> };

export function createImportCoordinator(): ImportCoordinator {
  const runningImports = new Set<RunningImport>();

  function listImports(playlistId: string, kind?: ImportKind): RunningImport[] {
    return [...runningImports].filter(
      (running) => running.playlistId === playlistId && (!kind || running.kind === kind)
    );
  }

  async function cancelImports(playlistId: string, kind?: ImportKind): Promise<void> {
    const imports = listImports(playlistId, kind);
    for (const { controller } of imports) controller.abort();
    await Promise.allSettled(imports.map(({ result }) => result));
  }

  return {
    async runImport({ playlistId, kind, signal }, runTask) {
      const controller = new AbortController();
      const abortTask = () => controller.abort();
      if (signal?.aborted) abortTask();
      signal?.addEventListener('abort', abortTask);

      const result = cancelImports(playlistId, kind).then(() => runTask(controller.signal));
      const runningImport = { playlistId, kind, controller, result };
      runningImports.add(runningImport);
      try {
        return await result;
      } finally {
        runningImports.delete(runningImport);
        signal?.removeEventListener('abort', abortTask);
      }
    },
    isImporting: (playlistId, kind) => listImports(playlistId, kind).length > 0,
    cancelImports,
  };
}
