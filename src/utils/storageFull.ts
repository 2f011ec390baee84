import { logError } from './diagnostics';

const STORAGE_FULL_PATTERN = /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  // Drizzle wraps SQLite's error in one whose message is the query with its parameters.
  const { cause } = Object(error) as { cause?: unknown };
  return cause ? isStorageFullError(cause) : STORAGE_FULL_PATTERN.test(String(error));
}

/** Calls `runTask`. When it fails on a full disk, calls `freeSpace` and then `runTask` again. */
export async function retryAfterFreeingSpace<Result>(
  runTask: () => Promise<Result>,
  freeSpace: () => Promise<void>
): Promise<Result> {
  try {
    return await runTask();
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
    logError('retryAfterFreeingSpace', error);
    await freeSpace();
    return runTask();
  }
}
