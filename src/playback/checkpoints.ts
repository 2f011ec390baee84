import { getProgressTarget } from './playbackItem';
import { isPlaying, type PlaybackState } from './playbackState';

const SAVE_INTERVAL_MS = 10_000;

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
  const { item, positionSec, durationSec, startPositionSec } =
    next.item === previous.item ? next : previous;
  const target = item && getProgressTarget(item);
  // Some providers answer with a short error clip in place of the requested file.
  if (!target || durationSec === null || durationSec < startPositionSec) return next;
  return {
    ...next,
    checkpoint: { target, progress: { positionSec, durationSec }, createdAtMs: nowMs },
  };
}
