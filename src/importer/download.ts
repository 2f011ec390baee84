import uuid from 'react-native-uuid';

import { requestFromProvider } from '~/api/providerRequest';
import { splitUserinfo } from '~/iptv/credentials';
import { createLimitError, type ImportLimits } from '~/iptv/limits';
import type { Credentials } from '~/iptv/types';
import type { DownloadRequest, FileLocation, FileService } from '~/services/files';
import { ImportError, throwIfCancelled, toImportError } from '~/utils/errors';
import { EXTENDED_FIRST_BYTE_TIMEOUT_MS, PROVIDER_TIMEOUT_MS } from '~/utils/providerTimeouts';

import { runTransfer, type Scheduler } from './scheduler';

export type ProviderDownload = {
  url: string;
  userAgent: string;
  limits: ImportLimits;
  timeoutMs?: number;
  /** Selects `EXTENDED_FIRST_BYTE_TIMEOUT_MS`. */
  hasSlowFirstByte?: boolean;
  signal?: AbortSignal;
  scheduler?: Scheduler;
  onProgress?: (receivedBytes: number) => void;
};

export type DownloadedFile = {
  location: FileLocation;
  /** The user-agent that the provider accepted. */
  userAgent: string;
  /** A body without a declared length can be cut without a transport error. */
  hasDeclaredLength: boolean;
};

/**
 * Downloads to a temporary file, calls `readFile`, and deletes the file: it can hold a password.
 * When `readFile` throws `UnexpectedBodyError`, both run again with the alternate user-agent.
 */
export async function withDownloadedFile<Result>(
  files: FileService,
  download: ProviderDownload,
  readFile: (file: DownloadedFile) => Promise<Result>
): Promise<Result> {
  const location: FileLocation = { directory: 'downloads', name: `${uuid.v4()}.download` };

  async function downloadAndRead(userAgent: string): Promise<Result> {
    const { hasDeclaredLength } = await runTransfer(download, (signal) =>
      downloadOnce(files, { ...download, signal, userAgent }, location)
    );
    return readFile({ location, userAgent, hasDeclaredLength }).catch((error: unknown) => {
      throw toImportError(error, 'unexpected');
    });
  }

  try {
    return (await requestFromProvider(download.userAgent, downloadAndRead)).result;
  } finally {
    await files.deleteFile(location);
  }
}

async function downloadOnce(
  files: FileService,
  download: ProviderDownload,
  destination: FileLocation
): Promise<Pick<DownloadedFile, 'hasDeclaredLength'>> {
  const { limits, signal, timeoutMs = PROVIDER_TIMEOUT_MS } = download;
  const firstByteTimeoutMs = download.hasSlowFirstByte ? EXTENDED_FIRST_BYTE_TIMEOUT_MS : timeoutMs;
  throwIfCancelled(signal);

  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasDeclaredLength: boolean | undefined;

  function restartTimer(delayMs: number, details?: { firstByteTimeoutMs: number }): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => controller.abort(new ImportError('timeout', `No data for delayMs=${delayMs}`, details)),
      delayMs
    );
  }

  function handleProgress(receivedBytes: number, totalBytes: number | null): void {
    if (controller.signal.aborted) return;
    hasDeclaredLength ??= totalBytes !== null;
    restartTimer(timeoutMs);
    if (receivedBytes > limits.maxBodyBytes)
      controller.abort(createLimitError(limits, 'maxBodyBytes', receivedBytes));
    else download.onProgress?.(receivedBytes);
  }

  const handleCancel = () => controller.abort(new ImportError('cancelled', 'signal is aborted'));
  const { url, headers } = createHttpRequest(download.url, { 'User-Agent': download.userAgent });

  signal?.addEventListener('abort', handleCancel);
  restartTimer(firstByteTimeoutMs, { firstByteTimeoutMs });
  try {
    await files.downloadFile({
      url,
      headers,
      destination,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throw controller.signal.reason ?? error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleCancel);
  }
  if (controller.signal.aborted) throw controller.signal.reason;
  return { hasDeclaredLength: hasDeclaredLength ?? false };
}

/** Moves the userinfo of `fullUrl` into a header, because OkHttp ignores it. */
export function createHttpRequest(
  fullUrl: string,
  headers: Record<string, string>
): Pick<DownloadRequest, 'url' | 'headers'> {
  const { url, credentials } = splitUserinfo(fullUrl);
  const authorization = credentials && { Authorization: encodeBasicAuthorization(credentials) };
  return { url, headers: { ...headers, ...authorization } };
}

function encodeBasicAuthorization({ username, password }: Credentials): string {
  return `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`;
}
