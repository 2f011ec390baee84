import { logError } from './diagnostics';
import { isStorageFullError } from './storageFull';

export type ImportErrorCode =
  | 'refused'
  | 'provider-unavailable'
  | 'unauthorized'
  | 'expired'
  | 'timeout'
  | 'unreachable'
  | 'invalid-format'
  | 'text-encoding'
  | 'hls-manifest'
  | 'empty-playlist'
  | 'incomplete'
  | 'size-limit-exceeded'
  | 'storage-full'
  | 'credentials-missing'
  | 'file-missing'
  | 'cancelled'
  | 'unexpected';

export type ImportLimitName = 'maxEntryCount' | 'maxBodyBytes' | 'maxLineLength';

/** The part of an `ImportError` that is stored and translated. It holds no provider text. */
export type ImportFailure = {
  code: ImportErrorCode;
  httpStatus?: number;
  limit?: { name: ImportLimitName | 'maxResponseBytes'; value: number };
  /** With `timeout`: the download had not started after this time. */
  firstByteTimeoutMs?: number;
  /** With `invalid-format`: the list has more consecutive malformed rows than this. */
  maxMalformedRowCount?: number;
  /** With `invalid-format`: the guide is in this unsupported file format. */
  fileFormat?: string;
  /** With `expired`: the provider ended the account, so renewing it does not help. */
  isBanned?: boolean;
  /** With `expired`: the ISO time that the provider states, or null when it states none. */
  expiresAt?: string | null;
};

export class ImportError extends Error {
  readonly failure: ImportFailure;

  /** `message` must hold no URL or credential. */
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    details: Omit<ImportFailure, 'code'> = {}
  ) {
    super(message);
    this.name = 'ImportError';
    this.failure = { code, ...details };
  }
}

/** The body is another kind of document, such as a web page, so nothing of it has been stored. */
export class UnexpectedBodyError extends ImportError {}

export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`Response has status=${status}`);
    this.name = 'HttpStatusError';
  }
}

/** Logs the original error and drops its message, because native errors quote the request URL. */
export function toImportError(error: unknown, fallbackCode: ImportErrorCode): ImportError {
  if (error instanceof ImportError) return error;
  logError('toImportError', error);
  const code = isStorageFullError(error) ? 'storage-full' : fallbackCode;
  const errorName = error instanceof Error ? error.name : typeof error;
  return new ImportError(code, `Import failed with code=${code}, errorName=${errorName}`);
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ImportError('cancelled', 'signal is aborted');
}
