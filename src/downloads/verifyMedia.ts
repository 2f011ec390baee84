import { isRefusalClip } from '~/playback/errorClips';
import { isFinished } from '~/playback/resume';

import type { Container } from './containers/detectContainer';
import type { ContainerInfo, MediaFile } from './containers/mediaFile';
import { DownloadError } from './errors';

/** What the catalog and the server state about a file. */
type Expectation = {
  kind: 'movie' | 'episode';
  expectedDurationSec: number | null;
  container: Container;
  totalBytes: number | null;
};

// A larger file with a short duration has damaged timestamps.
const MAX_CLIP_BYTES = 100 * 1024 ** 2;
/** 256 kbit/s. It gives the longest plausible duration of a file that states none. */
const MIN_BYTES_PER_SEC = 32_000;
const UNKNOWN_INFO: ContainerInfo = { durationSec: null, isTruncated: false, declaresSize: false };

const inspectFile = async (container: Container, file: MediaFile) =>
  (await container.inspectFile?.(file)) ?? UNKNOWN_INFO;

/** Throws when nothing could tell a cut body from the whole file, which saves its transfer. */
export function assertVerifiable({
  container,
  totalBytes,
  expectedDurationSec,
}: Expectation): void {
  if (totalBytes !== null) return;
  const { extension } = container;
  if (!container.inspectFile || (extension === 'ts' && expectedDurationSec === null))
    throw new DownloadError({ code: 'unverifiable' }, `totalBytes=null, extension=${extension}`);
}

/** Rejects when the duration of `file` is that of a provider's refusal clip. */
export async function rejectRefusalClip(file: MediaFile, expectation: Expectation): Promise<void> {
  if (file.size > MAX_CLIP_BYTES) return;
  const { durationSec } = await inspectFile(expectation.container, file);
  if (isRefusalClip(expectation, durationSec ?? file.size / MIN_BYTES_PER_SEC))
    throw new DownloadError(
      { code: 'refusal-clip' },
      `size=${file.size}, durationSec=${durationSec}`
    );
}

/** Rejects unless the declared size, the container or the listed duration proves `file` whole. */
export async function rejectIncompleteFile(
  file: MediaFile,
  expectation: Expectation
): Promise<void> {
  const code = await findCompletenessFault(file, expectation);
  if (code)
    throw new DownloadError({ code }, `size=${file.size}, totalBytes=${expectation.totalBytes}`);
}

async function findCompletenessFault(
  file: MediaFile,
  { container, totalBytes, expectedDurationSec }: Expectation
): Promise<'incomplete' | 'unverifiable' | null> {
  const { durationSec, isTruncated, declaresSize } = await inspectFile(container, file);
  if (totalBytes !== null) {
    // A complete recording can end inside a packet.
    const isCutOnServer = isTruncated && container.extension !== 'ts';
    return file.size !== totalBytes || isCutOnServer ? 'incomplete' : null;
  }
  if (isTruncated) return 'incomplete';
  if (declaresSize) return null;
  // Only a transport stream's duration is measured. A header's stays the same after a cut.
  if (container.extension !== 'ts' || durationSec === null || expectedDurationSec === null)
    return 'unverifiable';
  return isFinished({ positionSec: durationSec, durationSec: expectedDurationSec })
    ? null
    : 'incomplete';
}
