import { isErrorClip, isUnverifiedClip } from './errorClips';
import { isPlaying, type PlaybackState } from './playbackState';
import { MIN_RESUME_POSITION_SEC } from './resume';

const SAVE_INTERVAL_MS = 10_000;
const NO_PROGRESS = { positionSec: 0, durationSec: 0 };

function isCheckpointDue(previous: PlaybackState, next: PlaybackState, nowMs: number): boolean {
  const savedAtMs = Math.max(next.startedAtMs, next.checkpoint?.createdAtMs ?? 0);
  return (
    next.status !== 'started' ||
    (next.isPaused && !previous.isPaused) ||
    (next.isInBackground && !previous.isInBackground) ||
    (isPlaying(next) && nowMs - savedAtMs >= SAVE_INTERVAL_MS)
  );
}

/** Only a stream that has reached its start position creates a checkpoint. */
export function updateCheckpoint(
  previous: PlaybackState,
  next: PlaybackState,
  nowMs: number
): PlaybackState {
  if (previous.status !== 'started' || !isCheckpointDue(previous, next, nowMs)) return next;
  const played = next.item === previous.item ? next : previous;
  if (isErrorClip(played)) return next;
  const { item, positionSec, durationSec } = played;
  if (!item || item.kind === 'live') return next;
  if (durationSec === null && item.startPositionSec > 0) return next;
  // A file without a duration cannot seek, so it enters the history with nothing to resume.
  const progress =
    durationSec === null || isUnverifiedClip(played) ? NO_PROGRESS : { positionSec, durationSec };
  if (item.skipsSavedPosition && progress.positionSec < MIN_RESUME_POSITION_SEC) return next;
  return { ...next, checkpoint: { item, progress, createdAtMs: nowMs } };
}
