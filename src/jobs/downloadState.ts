import type { Download } from '~/db/user/downloads';
import type { DownloadFailure } from '~/db/user/schema.downloads';
import type { DownloadProgress } from '~/downloads/runDownload';
import type { NetworkState } from '~/services/connectivity';

import type { JobState } from './job';

export type DownloadState = DownloadProgress &
  (
    | { name: 'queued'; reason: 'queue' | 'metered' | 'offline' }
    | { name: 'active' }
    | { name: 'paused'; reason: 'viewer' | 'playback' | 'other-job' }
    | { name: 'failed'; failure: DownloadFailure }
    | { name: 'saved' }
  );

type Conditions = NetworkState & { allowsMetered: boolean };

/** Combines the stored `download` with the state of its job. */
export function getDownloadState(
  download: Download,
  jobState: JobState | undefined,
  { isConnected, isMetered, allowsMetered }: Conditions
): DownloadState {
  const { status, failure, receivedBytes, totalBytes } = download;
  const activeJob = jobState?.status === 'active' ? jobState : null;
  const progress = activeJob?.progress.download ?? { receivedBytes, totalBytes, bytesPerSec: null };

  if (status === 'saved') return { ...progress, name: 'saved' };
  if (status === 'paused') return { ...progress, name: 'paused', reason: 'viewer' };
  if (status === 'queued' && !isConnected)
    return { ...progress, name: 'queued', reason: 'offline' };
  if (status === 'queued' && isMetered && !allowsMetered)
    return { ...progress, name: 'queued', reason: 'metered' };
  if (failure && (status === 'failed' || !activeJob))
    return { ...progress, name: 'failed', failure };

  const waitReason = activeJob?.waitReason;
  if (waitReason === 'playback' || waitReason === 'other-job')
    return { ...progress, name: 'paused', reason: waitReason };
  return activeJob
    ? { ...progress, name: 'active' }
    : { ...progress, name: 'queued', reason: 'queue' };
}
