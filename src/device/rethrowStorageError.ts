import { Paths } from 'expo-file-system';

import { logError } from '~/utils/diagnostics';

const MIN_AVAILABLE_BYTES = 1024 * 1024;

/**
 * Replaces `error` on a full disk, which its message need not name: SQLite reports a file that it
 * cannot create as SQLITE_CANTOPEN, and iOS translates its messages.
 */
export function rethrowStorageError(error: unknown): never {
  // iOS returns null when it cannot read the volume's attributes.
  const availableBytes = Paths.availableDiskSpace ?? Infinity;
  if (availableBytes >= MIN_AVAILABLE_BYTES) throw error;
  logError('rethrowStorageError', error);
  throw new Error(`ENOSPC with availableBytes=${availableBytes}`);
}
