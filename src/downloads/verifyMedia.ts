import { isRefusalClip } from '~/playback/errorClips';

import type { Container } from './containers/detectContainer';
import type { ContainerInfo, MediaFile } from './containers/mediaFile';
import { DownloadError } from './errors';

type Expectation = { totalBytes: number | null; listedDurationSec: number | null };

// A larger file with a short duration has damaged timestamps.
const MAX_CLIP_BYTES = 100 * 1024 ** 2;
const MIN_BYTES_WITHOUT_DURATION = 2 * 1024 ** 2;
const MIN_LISTED_DURATION_RATIO = 0.9;
const UNKNOWN_INFO: ContainerInfo = { durationSec: null, isTruncated: false };

const inspectFile = async (container: Container, file: MediaFile) =>
  (await container.inspectFile?.(file)) ?? UNKNOWN_INFO;

/** Rejects when the duration of `file` is that of a provider's refusal clip. */
export async function rejectRefusalClip(
  container: Container,
  file: MediaFile,
  listedDurationSec: number | null
): Promise<void> {
  if (file.size > MAX_CLIP_BYTES) return;
  const { durationSec } = await inspectFile(container, file);
  const isClip =
    durationSec === null
      ? file.size < MIN_BYTES_WITHOUT_DURATION
      : isRefusalClip(durationSec, listedDurationSec);
  if (isClip)
    throw new DownloadError(
      { code: 'refusal-clip' },
      `size=${file.size}, durationSec=${durationSec}`
    );
}

export async function isFileComplete(
  container: Container,
  file: MediaFile,
  { totalBytes, listedDurationSec }: Expectation
): Promise<boolean> {
  if (totalBytes !== null && file.size !== totalBytes) return false;
  const { durationSec, isTruncated } = await inspectFile(container, file);
  // A complete recording can end inside a packet.
  if (totalBytes !== null) return !isTruncated || container.extension === 'ts';
  // Without a declared size, a cut is no transport error, and shortens a transport stream.
  const isShortened =
    container.extension === 'ts' &&
    (durationSec ?? Infinity) < (listedDurationSec ?? 0) * MIN_LISTED_DURATION_RATIO;
  return !isTruncated && !isShortened;
}
