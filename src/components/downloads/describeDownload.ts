import { getNumbering } from '~/db/user/itemTargets';
import type { DownloadFailure } from '~/db/user/schema.downloads';
import { getDownloadType } from '~/downloads/downloadItem';
import type { ListedDownload } from '~/downloads/listDownloads';
import type { Translator } from '~/i18n/translator';
import type { DownloadState } from '~/jobs/downloadState';
import { joinCaption } from '~/utils/text';

import { formatEpisodeCode } from '../catalog/formatEpisodeCode';

const NO_BREAK_SPACE = '\u00a0';

export function formatSize({ formatByteCount }: Translator, byteCount: number): string {
  return formatByteCount(byteCount, { fractionDigitCount: 1 }).replace(' ', NO_BREAK_SPACE);
}

/** From 0 to 1, and 0 while the size is unknown. */
export function getProgressRatio({ receivedBytes, totalBytes }: DownloadState): number {
  return totalBytes ? Math.min(receivedBytes / totalBytes, 1) : 0;
}

export function formatDownloadCode(
  translator: Translator,
  download: ListedDownload
): string | null {
  if (getDownloadType(download) !== 'episode') return null;
  const code = formatEpisodeCode(translator, getNumbering(download.reference));
  return code.replace(' ', NO_BREAK_SPACE);
}

export function formatDownloadTitle(translator: Translator, download: ListedDownload): string {
  return joinCaption([download.title, formatDownloadCode(translator, download)]);
}

function describeFailure(translator: Translator, failure: DownloadFailure): string {
  const { t } = translator;
  const { code, httpStatus, missingBytes } = failure;
  if (missingBytes)
    return t('downloads.missing-space', { size: formatSize(translator, missingBytes) });
  if (code === 'refused' && !httpStatus) return t('downloads.login-refused');
  return t(`downloads.${code}`, { httpStatus: httpStatus ?? '' });
}

/** Returns the percentage, the reason for a wait, or the cause of a failure. */
export function describeState(translator: Translator, state: DownloadState): string {
  const { t, formatPercent } = translator;
  switch (state.name) {
    case 'saved':
      return t('downloads.saved');
    case 'failed':
      return describeFailure(translator, state.failure);
    case 'queued':
    case 'paused':
      return t(`downloads.wait-${state.reason}`);
    case 'active':
      if (state.receivedBytes === 0) return t('downloads.starting');
      return state.totalBytes
        ? formatPercent(getProgressRatio(state))
        : formatSize(translator, state.receivedBytes);
  }
}

/** Adds an active transfer's speed and remaining time to `describeState`. */
export function describeTransfer(translator: Translator, state: DownloadState): string {
  const { t, formatDuration } = translator;
  const { receivedBytes, totalBytes, bytesPerSec } = state;
  if (state.name !== 'active' || !bytesPerSec) return describeState(translator, state);
  const duration = totalBytes && formatDuration((totalBytes - receivedBytes) / bytesPerSec);
  return joinCaption([
    describeState(translator, state),
    t('downloads.speed', { size: formatSize(translator, bytesPerSec) }),
    duration && t('common.timeLeft', { duration }),
  ]);
}
