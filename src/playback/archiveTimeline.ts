import clamp from 'lodash/clamp';

import type { Progress } from '~/db/user/history';

import type { PlaybackState } from './playbackState';

// An Xtream archive URL has no seconds.
const OFFSET_STEP_SEC = 60;

/**
 * Returns the position in the programme for an archive in which the engine cannot seek, such as raw
 * MPEG-TS. Returns null for any other stream.
 */
export function getArchiveTimeline({
  item,
  status,
  positionSec,
  durationSec,
}: PlaybackState): Progress | null {
  const { catchup, archiveOffsetSec = 0 } = item?.request ?? {};
  const mayEngineSeek = archiveOffsetSec === 0 && (durationSec !== null || status === 'loading');
  if (!catchup || mayEngineSeek) return null;
  return { positionSec: archiveOffsetSec + positionSec, durationSec: catchup.durationSec };
}

/** Rounds `targetSec` away from the current position, so that a short skip also moves. */
export function getArchiveOffsetSec(
  { positionSec, durationSec }: Progress,
  targetSec: number
): number {
  const roundSteps = targetSec > positionSec ? Math.ceil : Math.floor;
  const lastStepIndex = Math.ceil(durationSec / OFFSET_STEP_SEC) - 1;
  return clamp(roundSteps(targetSec / OFFSET_STEP_SEC), 0, lastStepIndex) * OFFSET_STEP_SEC;
}
