import type { PlaybackState } from './playbackState';

// Some providers refuse a file by sending a short clip, for example at their connection limit.
const MAX_CLIP_DURATION_SEC = 120;
const MAX_CLIP_RATIO = 0.5;
const MIN_UNVERIFIED_DURATION_SEC = 60;

/** True for a clip of `durationSec` that ends before the position at which it was opened. */
export function isClipBeforeStart(state: PlaybackState, durationSec: number | null): boolean {
  return (durationSec ?? Infinity) < Math.min(state.startPositionSec, MAX_CLIP_DURATION_SEC);
}

/** True for a clip that is far shorter than the item's `expectedDurationSec`. */
export function isErrorClip({ item, durationSec }: PlaybackState): boolean {
  if (!item?.expectedDurationSec || durationSec === null) return false;
  return durationSec < Math.min(item.expectedDurationSec * MAX_CLIP_RATIO, MAX_CLIP_DURATION_SEC);
}

/** True for a very short file that no `expectedDurationSec` confirms or contradicts. */
export function isUnverifiedClip({ item, durationSec }: PlaybackState): boolean {
  return !item?.expectedDurationSec && (durationSec ?? Infinity) < MIN_UNVERIFIED_DURATION_SEC;
}
