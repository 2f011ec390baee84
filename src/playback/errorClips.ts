import type { PlaybackState } from './playbackState';

type Timeline = Pick<PlaybackState, 'positionSec' | 'durationSec'>;

// Some providers refuse a file by sending a short clip, for example at their connection limit.
const MAX_CLIP_DURATION_SEC = 600;
const MAX_CLIP_RATIO = 0.5;
const MIN_UNVERIFIED_DURATION_SEC = 60;
const START_TOLERANCE_SEC = 5;

function isFarTooShort(
  { expectedDurationSec }: Pick<PlaybackState, 'expectedDurationSec'>,
  durationSec: number
): boolean {
  return durationSec < Math.min(expectedDurationSec * MAX_CLIP_RATIO, MAX_CLIP_DURATION_SEC);
}

/** True when a stream that was opened at a position reports the `timeline` of another file. */
export function isClipAtResume(state: PlaybackState, timeline: Timeline): boolean {
  const { startPositionSec, expectedDurationSec } = state;
  const { positionSec, durationSec } = timeline;
  if (startPositionSec === 0) return false;
  if (durationSec === null) {
    const isFirstPosition = state.positionSec === state.archiveOffsetSec + startPositionSec;
    const hasRestarted = isFirstPosition && positionSec < startPositionSec - START_TOLERANCE_SEC;
    return hasRestarted && state.streamDurationSec !== null;
  }
  // A provider can replace a file with a slightly shorter cut.
  const isShort =
    durationSec < Math.max(expectedDurationSec * MAX_CLIP_RATIO, MAX_CLIP_DURATION_SEC);
  return (isShort && durationSec < startPositionSec) || isFarTooShort(state, durationSec);
}

/** True for a clip that is far shorter than `expectedDurationSec`. */
export function isErrorClip(state: PlaybackState): boolean {
  return state.durationSec !== null && isFarTooShort(state, state.durationSec);
}

/** True for a very short file that no duration of its item confirms or contradicts. */
export function isUnverifiedClip({ item, positionSec, durationSec }: PlaybackState): boolean {
  if (item?.expectedDurationSec) return false;
  // Without a duration, a dropped connection also looks like the end.
  return durationSec === null
    ? positionSec < MAX_CLIP_DURATION_SEC
    : durationSec < MIN_UNVERIFIED_DURATION_SEC;
}

/** Judges a whole file of `durationSec`, such as a download. */
export function isRefusalClip(durationSec: number, expectedDurationSec: number | null): boolean {
  return expectedDurationSec
    ? isFarTooShort({ expectedDurationSec }, durationSec)
    : durationSec < MIN_UNVERIFIED_DURATION_SEC;
}
