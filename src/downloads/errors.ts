import type { DownloadFailure } from '~/db/user/schema.downloads';
import { ImportError, type ImportErrorCode } from '~/utils/errors';
import { isStorageFullError } from '~/utils/storageFull';

export class DownloadError extends Error {
  /** `message` must hold no URL or credential. */
  constructor(
    readonly failure: DownloadFailure,
    message: string
  ) {
    super(message);
    this.name = 'DownloadError';
  }
}

const CODES_BY_IMPORT_CODE: Partial<Record<ImportErrorCode, DownloadFailure['code']>> = {
  timeout: 'connection-lost',
  unreachable: 'connection-lost',
  'provider-unavailable': 'provider-unavailable',
  refused: 'refused',
  unauthorized: 'refused',
  expired: 'refused',
  'credentials-missing': 'credentials-missing',
  'storage-full': 'storage-full',
};

export function toDownloadFailure(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  if (!(error instanceof ImportError))
    return { code: isStorageFullError(error) ? 'storage-full' : 'unexpected' };
  const { code, httpStatus } = error.failure;
  return { code: CODES_BY_IMPORT_CODE[code] ?? 'unexpected', httpStatus };
}
