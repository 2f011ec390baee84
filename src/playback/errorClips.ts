import type { PlaybackItem } from './playbackItem';
import type { PlaybackState } from './playbackState';

type Timeline = Pick<PlaybackState, 'positionSec' | 'durationSec'>;

// Some providers refuse a file by sending a short clip, for example at their connection limit.
const MAX_CLIP_DURATION_SEC = 600;
const MAX_CLIP_RATIO = 0.5;
/** Applies where no duration is listed. Children's series have episodes of five minutes. */
const MIN_DURATIONS_SEC = { movie: MAX_CLIP_DURATION_SEC, episode: 240, catchup: 0, live: 0 };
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

/** True for a short stream that no duration of its item confirms or contradicts. */
export function isUnverifiedClip({ item, positionSec, durationSec }: PlaybackState): boolean {
  if (!item || item.expectedDurationSec) return false;
  // Without a duration, a dropped connection also looks like the end.
  if (durationSec === null) return positionSec < MAX_CLIP_DURATION_SEC;
  // A saved file was verified when it was downloaded.
  return !item.streams[0]?.isLocal && isRefusalClip(item, durationSec);
}

/** True when a file of `durationSec`, played or downloaded, is too short to be the item. */
export function isRefusalClip(
  { kind, expectedDurationSec }: Pick<PlaybackItem, 'kind' | 'expectedDurationSec'>,
  durationSec: number
): boolean {
  return expectedDurationSec
    ? isFarTooShort({ expectedDurationSec }, durationSec)
    : durationSec < MIN_DURATIONS_SEC[kind];
}
