import type { ReactElement } from 'react';
import type { Services } from '~/services/services';
import { runWithTimeout } from '~/utils/runWithTimeout';

export type CheckEnvironment = {
  services: Services;
  /** `Platform.OS`, or `node` under Jest. */
  platform: string;
  /** The origin of the stand-in provider. */
  providerUrl: string;
  /** The app's own name for its channel, so that a check does not rename it. */
  notificationChannelName: string;
  /** Displays a player engine. Null unmounts it. */
  renderEngine(element: ReactElement | null): void;
};

export type CheckContext = CheckEnvironment & {
  /** Aborts when the check has ended, timed out or been stopped. */
  signal: AbortSignal;
  /** Cleanups run after the check, the last one first, whatever its result. */
  addCleanup(cleanup: () => unknown): void;
};

/** A check fails by throwing. It creates its own files and keys, and reads no others. */
export type Check = { title: string; run(context: CheckContext): Promise<void> };

/** What the app relies on from one service. */
export type Contract = { title: string; checks: Check[] };

export type CheckResult = { status: 'passed' | 'failed' | 'skipped'; message: string | null };

/** Thrown by a check that cannot run here. `message` gives the reason. */
export class SkippedCheckError extends Error {}

const CHECK_TIMEOUT_MS = 30_000;
const PASSED_RESULT: CheckResult = { status: 'passed', message: null };
const TIMEOUT_RESULT: CheckResult = {
  status: 'failed',
  message: `No result within timeoutMs=${CHECK_TIMEOUT_MS}`,
};

export async function runCheck(
  check: Check,
  environment: CheckEnvironment,
  stopSignal?: AbortSignal
): Promise<CheckResult> {
  const cleanups: (() => unknown)[] = [];
  const addCleanup = (cleanup: () => unknown) => void cleanups.unshift(cleanup);

  let result = await runStep(
    (signal) => check.run({ ...environment, signal, addCleanup }),
    stopSignal
  );

  for (const cleanup of cleanups) {
    const cleanupResult = await runStep(async () => cleanup());
    if (result.status !== 'failed' && cleanupResult.status === 'failed') result = cleanupResult;
  }
  return result;
}

/** Has a timeout, because a native call that never settles would block the remaining checks. */
function runStep(
  step: (signal: AbortSignal) => Promise<unknown>,
  stopSignal?: AbortSignal
): Promise<CheckResult> {
  return runWithTimeout({ timeoutMs: CHECK_TIMEOUT_MS, signal: stopSignal }, (signal) =>
    step(signal).then(() => PASSED_RESULT, toResult)
  ).catch(() => TIMEOUT_RESULT);
}

function toResult(error: unknown): CheckResult {
  return {
    status: error instanceof SkippedCheckError ? 'skipped' : 'failed',
    message: error instanceof Error ? error.message : String(error),
  };
}
