import uuid from 'react-native-uuid';

import { PROVIDER_TIMEOUT_MS, requestFromProvider } from '~/api/providerRequest';
import { splitUserinfo } from '~/iptv/credentials';
import { createLimitError, type ImportLimits } from '~/iptv/limits';
import type { Credentials } from '~/iptv/types';
import type { FileLocation, FileService } from '~/services/files';
import { ImportError, throwIfCancelled } from '~/utils/errors';

import { runTransfer, type Scheduler } from './scheduler';

export type ProviderDownload = {
  url: string;
  userAgent: string;
  limits: ImportLimits;
  timeoutMs?: number;
  signal?: AbortSignal;
  scheduler?: Scheduler;
  onProgress?: (receivedBytes: number) => void;
};

export type DownloadedFile = {
  location: FileLocation;
  /** The user-agent that the provider accepted. */
  userAgent: string;
};

/** Downloads to a temporary file, calls `readFile`, and deletes the file: it can hold a password. */
export async function withDownloadedFile<Result>(
  files: FileService,
  download: ProviderDownload,
  readFile: (file: DownloadedFile) => Promise<Result>
): Promise<Result> {
  const location: FileLocation = { directory: 'downloads', name: `${uuid.v4()}.download` };
  try {
    const { userAgent } = await requestFromProvider(download.userAgent, (requestUserAgent) =>
      runTransfer(download, (signal) =>
        downloadOnce(files, { ...download, signal, userAgent: requestUserAgent }, location)
      )
    );
    return await readFile({ location, userAgent });
  } finally {
    await files.deleteFile(location);
  }
}

async function downloadOnce(
  files: FileService,
  download: ProviderDownload,
  destination: FileLocation
): Promise<void> {
  const { limits, signal, timeoutMs = PROVIDER_TIMEOUT_MS } = download;
  throwIfCancelled(signal);

  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => controller.abort(new ImportError('timeout', `No data for timeoutMs=${timeoutMs}`)),
      timeoutMs
    );
  }

  function handleProgress(receivedBytes: number): void {
    if (controller.signal.aborted) return;
    restartTimer();
    if (receivedBytes > limits.maxBodyBytes)
      controller.abort(createLimitError(limits, 'maxBodyBytes', receivedBytes));
    else download.onProgress?.(receivedBytes);
  }

  const handleCancel = () => controller.abort(new ImportError('cancelled', 'signal is aborted'));
  // OkHttp ignores a URL's userinfo.
  const { url, credentials } = splitUserinfo(download.url);
  const headers = {
    'User-Agent': download.userAgent,
    ...(credentials && { Authorization: encodeBasicAuthorization(credentials) }),
  };

  signal?.addEventListener('abort', handleCancel);
  restartTimer();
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
}

function encodeBasicAuthorization({ username, password }: Credentials): string {
  return `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`;
}
