import isEqual from 'lodash/isEqual';
import { HttpStatusError } from '~/utils/errors';

const WAIT_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 20;

export function assertEqual(name: string, actual: unknown, expected: unknown): void {
  if (!isEqual(actual, expected))
    throw new Error(`${name}=${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
}

export function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!(value >= min && value <= max))
    throw new Error(`${name}=${value} is outside ${min}..${max}`);
}

/** Returns the error that `promise` rejects with. */
export function assertRejects(promise: Promise<unknown>): Promise<unknown> {
  return promise.then(
    () => Promise.reject(new Error('The call resolved, expected a rejection')),
    (error: unknown) => error
  );
}

export async function assertHttpStatus(promise: Promise<unknown>, status: number): Promise<void> {
  const error = await assertRejects(promise);
  if (!(error instanceof HttpStatusError)) throw error;
  assertEqual('status', error.status, status);
}

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Polls `readValue`, and returns its first value other than false or undefined. */
export async function waitUntil<Value>(
  condition: string,
  readValue: () => Value | false | undefined | Promise<Value | false>
): Promise<Value> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value !== false && value !== undefined) return value;
    await waitForDuration(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${WAIT_TIMEOUT_MS} ms, waiting until ${condition}`);
}
