import { requestFromProvider } from '~/api/providerRequest';
import type { Storage } from '~/db/storage';
import { updateDownload, type Download } from '~/db/user/downloads';
import { createHttpRequest } from '~/importer/download';
import type { FileLocation, FileService } from '~/services/files';
import type { MediaTransferService } from '~/services/mediaTransfers';
import { createErrorLogger, logError } from '~/utils/diagnostics';
import { rejectOnAbort } from '~/utils/rejectOnAbort';
import { runWithTimeout } from '~/utils/runWithTimeout';

import { detectContainer, isManifest, type Container } from './containers/detectContainer';
import type { MediaFile } from './containers/mediaFile';
import { getDownloadType } from './downloadItem';
import { readDownloadSource, type DownloadSource } from './downloadSource';
import { DownloadError, toDownloadFailure } from './errors';
import { findPosterUri, getPosterLocation, getVideoLocation } from './mediaFiles';
import { readRemoteRange, type RemoteRequest } from './remoteFile';
import { assertVerifiable, rejectIncompleteFile, rejectRefusalClip } from './verifyMedia';

export type TransferContext = {
  storage: Storage;
  mediaTransfers: MediaTransferService;
  allowsMetered: boolean;
  signal: AbortSignal;
  /** `receivedBytes` is 0 when the partial data is discarded. */
  onProgress: (receivedBytes: number, totalBytes: number | null) => void;
};

type RemoteFile = Pick<Download, 'totalBytes' | 'validator'> &
  Pick<MediaFile, 'readRange'> & { request: RemoteRequest; container: Container };

const SAMPLE_BYTES = 64 * 1024;
/** Keeps space for the databases and the system. */
const RESERVED_BYTES = 200 * 1024 ** 2;
const SPACE_CHECK_INTERVAL_BYTES = 32 * 1024 ** 2;
const POSTER_TIMEOUT_MS = 10_000;

/** Makes one attempt. Resolves when the file is complete and verified. */
export async function transferDownload(
  context: TransferContext,
  download: Download
): Promise<void> {
  const { storage, signal } = context;
  const { files, userDatabase } = storage;
  const source = await rejectOnAbort(readDownloadSource(storage, download), signal);
  await savePoster(context, download, source);

  const remote = await openRemoteFile(source, signal);
  const { container, totalBytes, validator } = remote;
  const expectation = {
    kind: getDownloadType(download),
    expectedDurationSec: source.listedDurationSec,
    container,
    totalBytes,
  };
  assertVerifiable(expectation);
  const identity = { extension: container.extension, totalBytes, validator };
  const location = getVideoLocation({ ...download, ...identity });
  if (!(await canResume(download, await openLocalFile(files, location), remote))) {
    // A refusal must not cost the partial data.
    if (totalBytes !== null) await rejectRefusalClip({ ...remote, size: totalBytes }, expectation);
    await discardFile(context, getVideoLocation(download));
    await discardFile(context, location);
  }
  await updateDownload(userDatabase, download.id, identity);

  const partialBytes = await files.getFileSize(location);
  if (partialBytes !== totalBytes) {
    await requireSpace(files, (totalBytes ?? 0) - partialBytes);
    await transferRemainder(context, remote, location);
  }

  const file = await openLocalFile(files, location);
  // A response without its own length can end early without a transport error.
  if (file.size < (totalBytes ?? 0))
    throw new DownloadError(
      { code: 'connection-lost' },
      `size=${file.size}, totalBytes=${totalBytes}`
    );
  try {
    await rejectIncompleteFile(file, expectation);
    await rejectRefusalClip(file, expectation);
  } catch (error) {
    if (error instanceof DownloadError) await discardFile(context, location);
    throw error;
  }
  context.onProgress(file.size, file.size);
}

async function openLocalFile(files: FileService, location: FileLocation): Promise<MediaFile> {
  return {
    size: await files.getFileSize(location),
    readRange: (offset, byteCount) => files.readRange(location, offset, byteCount),
  };
}

async function openRemoteFile(source: DownloadSource, signal: AbortSignal): Promise<RemoteFile> {
  function createRequest(userAgent: string): RemoteRequest {
    // Sizes and offsets must be those of the file itself.
    const headers = { ...source.headers, 'User-Agent': userAgent, 'Accept-Encoding': 'identity' };
    return { ...createHttpRequest(source.uri, headers), signal };
  }
  const requestRange = (firstUserAgent: string, offset: number, byteCount: number) =>
    requestFromProvider(firstUserAgent, (userAgent) =>
      readRemoteRange(createRequest(userAgent), offset, byteCount)
    );

  const { result, userAgent } = await requestRange(source.userAgent, 0, SAMPLE_BYTES);
  const { bytes: head, ...identity } = result;
  const container = detectContainer(head);
  if (!container) {
    const code = isManifest(head) ? 'stream-only' : 'not-video';
    throw new DownloadError({ code }, `The body has no video signature, code=${code}`);
  }
  return {
    ...identity,
    container,
    request: createRequest(userAgent),
    readRange: async (offset, byteCount) =>
      offset + byteCount <= head.length
        ? head.subarray(offset, offset + byteCount)
        : (await requestRange(userAgent, offset, byteCount)).result.bytes,
  };
}

/** Many providers send no validator, so both ends of the partial file are compared too. */
async function canResume(
  download: Download,
  partial: MediaFile,
  remote: RemoteFile
): Promise<boolean> {
  const isFirstResponse = download.extension === null;
  if (isFirstResponse && partial.size === 0) return true;
  const hasChanged =
    download.totalBytes !== remote.totalBytes || download.validator !== remote.validator;
  if ((hasChanged && !isFirstResponse) || partial.size > (remote.totalBytes ?? 0)) return false;
  // iOS keeps the partial data elsewhere, and validates it itself.
  if (partial.size === 0) return true;

  const byteCount = Math.min(partial.size, SAMPLE_BYTES);
  for (const offset of [0, partial.size - byteCount]) {
    const remoteBytes = await remote.readRange(offset, byteCount);
    const localBytes = await partial.readRange(offset, byteCount);
    if (localBytes.some((byte, index) => byte !== remoteBytes[index])) return false;
  }
  return true;
}

async function discardFile(context: TransferContext, location: FileLocation): Promise<void> {
  await context.mediaTransfers.discardTransfer(location);
  context.onProgress(0, null);
}

async function requireSpace(files: FileService, byteCount: number): Promise<void> {
  const availableBytes = (await files.getDiskSpace())?.availableBytes ?? Infinity;
  const missingBytes = byteCount + RESERVED_BYTES - availableBytes;
  if (missingBytes <= 0) return;
  throw new DownloadError(
    { code: 'storage-full', missingBytes: byteCount > 0 ? missingBytes : undefined },
    `byteCount=${byteCount}, availableBytes=${availableBytes}`
  );
}

async function transferRemainder(
  context: TransferContext,
  { request, validator, totalBytes }: RemoteFile,
  destination: FileLocation
): Promise<void> {
  const { storage, mediaTransfers, allowsMetered, signal } = context;
  const controller = new AbortController();
  let spaceError: unknown;
  let nextSpaceCheckBytes = 0;

  function handleProgress(receivedBytes: number, reportedTotalBytes: number | null): void {
    context.onProgress(receivedBytes, totalBytes);
    if (receivedBytes < nextSpaceCheckBytes || receivedBytes === reportedTotalBytes) return;
    nextSpaceCheckBytes = receivedBytes + SPACE_CHECK_INTERVAL_BYTES;
    requireSpace(storage.files, 0).catch(async (error: unknown) => {
      spaceError = error;
      await mediaTransfers.discardTransfer(destination).catch(createErrorLogger('discardTransfer'));
      controller.abort();
    });
  }

  if (signal.aborted) controller.abort();
  signal.addEventListener('abort', () => controller.abort());
  try {
    await requestFromProvider(request.headers['User-Agent'] ?? '', (userAgent) =>
      mediaTransfers.transferFile({
        url: request.url,
        headers: { ...request.headers, 'User-Agent': userAgent },
        destination,
        validator,
        allowsMetered,
        signal: controller.signal,
        onProgress: handleProgress,
      })
    );
  } catch (transferError) {
    const error = spaceError ?? transferError;
    if (toDownloadFailure(error).code === 'storage-full') await discardFile(context, destination);
    throw error;
  }
}

/** A failure is only logged, because the video plays without its poster. */
async function savePoster(
  { storage: { files }, signal }: TransferContext,
  download: Download,
  { posterUrl, userAgent }: DownloadSource
): Promise<void> {
  if (!posterUrl || (await findPosterUri(files, download))) return;
  const destination = getPosterLocation(download);
  try {
    const request = createHttpRequest(posterUrl, { 'User-Agent': userAgent });
    await runWithTimeout({ timeoutMs: POSTER_TIMEOUT_MS, signal }, (posterSignal) =>
      files.downloadFile({ ...request, destination, signal: posterSignal, onProgress() {} })
    );
  } catch (error) {
    logError('savePoster', error);
    await files.deleteFile(destination).catch(createErrorLogger('deletePoster'));
  }
}
