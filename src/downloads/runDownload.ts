import { findDownload, updateDownload, type Download } from '~/db/user/downloads';
import type { DownloadFailure } from '~/db/user/schema.downloads';
import type { Scheduler } from '~/importer/scheduler';
import { systemClock } from '~/utils/clock';
import { logError } from '~/utils/diagnostics';

import { createSpeedMeter } from './createSpeedMeter';
import { toDownloadFailure } from './errors';
import { transferDownload, type TransferContext } from './transferDownload';

export type DownloadProgress = Pick<Download, 'receivedBytes' | 'totalBytes'> & {
  bytesPerSec: number | null;
};

type RunContext = Omit<TransferContext, 'onProgress'> & {
  scheduler: Scheduler;
  onProgress: (progress: DownloadProgress) => void;
};

// A socket fails before the system reports that the network is gone.
const TEMPORARY_CODES: DownloadFailure['code'][] = ['connection-lost', 'provider-unavailable'];

/**
 * Transfers a queued download, and stores the outcome. An abort leaves it queued, and so does the
 * first temporary failure.
 */
export async function runDownload(context: RunContext, download: Download): Promise<void> {
  const { storage, scheduler, signal } = context;
  const { userDatabase } = storage;
  const measureSpeed = createSpeedMeter(systemClock);
  let { receivedBytes } = download;

  function onProgress(byteCount: number, totalBytes: number | null): void {
    receivedBytes = byteCount;
    context.onProgress({ receivedBytes, totalBytes, bytesPerSec: measureSpeed(receivedBytes) });
  }

  // Each attempt reads the row again, because a refresh can renumber the item in between.
  async function attemptTransfer(attemptSignal = signal): Promise<void> {
    const currentDownload = await findDownload(userDatabase, download.id);
    if (!currentDownload) throw new Error(`No download has id=${download.id}`);
    await transferDownload({ ...context, signal: attemptSignal, onProgress }, currentDownload);
  }

  /** Providers close long connections, so an attempt that got further is repeated at once. */
  async function transferWhileAdvancing(): Promise<void> {
    const startBytes = receivedBytes;
    try {
      await scheduler.runTransfer(attemptTransfer);
    } catch (error) {
      if (toDownloadFailure(error).code !== 'connection-lost' || receivedBytes <= startBytes)
        throw error;
      logError('transferDownload', error);
      await transferWhileAdvancing();
    }
  }

  try {
    await transferWhileAdvancing();
  } catch (error) {
    await updateDownload(userDatabase, download.id, { receivedBytes });
    if (signal.aborted) throw error;
    const failure = toDownloadFailure(error);
    const isFirstFailure = download.failure === null || receivedBytes > download.receivedBytes;
    const status = isFirstFailure && TEMPORARY_CODES.includes(failure.code) ? 'queued' : 'failed';
    await updateDownload(userDatabase, download.id, { status, failure }, ['queued']);
    throw error;
  }
  await updateDownload(userDatabase, download.id, {
    status: 'saved',
    failure: null,
    receivedBytes,
    totalBytes: receivedBytes,
  });
}
