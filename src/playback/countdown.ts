import { isErrorClip, isUnverifiedClip } from './errorClips';
import { getNextEpisode, isPlaying, type PlaybackState } from './playbackState';

export const COUNTDOWN_SEC = 10;

/** Returns the wall-clock time to the end, or Infinity while the position does not move towards it. */
function getSecondsToEnd(state: PlaybackState): number {
  if (isErrorClip(state) || isUnverifiedClip(state)) return Infinity;
  if (state.status === 'ended') return 0;
  if (!isPlaying(state) || state.durationSec === null) return Infinity;
  return Math.max(1, Math.ceil((state.durationSec - state.positionSec) / state.rate));
}

/** The countdown lasts `COUNTDOWN_SEC` even after a seek to the end, and reaches 0 only at the end. */
export function updateCountdown(state: PlaybackState, nowMs: number): PlaybackState {
  const { countdown, isCountdownCancelled } = state;
  const secondsToEnd = getSecondsToEnd(state);
  if (!getNextEpisode(state) || isCountdownCancelled || secondsToEnd > COUNTDOWN_SEC)
    return countdown ? { ...state, countdown: null } : state;

  const endsAtMs = countdown?.endsAtMs ?? nowMs + COUNTDOWN_SEC * 1000;
  const remainingSec = Math.max(secondsToEnd, Math.ceil((endsAtMs - nowMs) / 1000));
  return remainingSec === countdown?.remainingSec
    ? state
    : { ...state, countdown: { remainingSec, endsAtMs } };
}
