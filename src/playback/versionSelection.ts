import { listAttempts, listStreams } from './attempts';
import { getQualityRank } from './channelVersions';
import { startAttempts } from './connection';
import type { Stream } from './playbackItem';
import {
  getCurrentAttempt,
  getCurrentVersion,
  isInterrupted,
  type PlaybackState,
} from './playbackState';

const MAX_STALL_COUNT = 3;
const STALL_WINDOW_MS = 120_000;

function openPreferredStream(state: PlaybackState, nowMs: number): PlaybackState {
  const [stream] = listStreams(state);
  const engine = stream?.engines.find((name) => name === state.chosenEngine) ?? stream?.engines[0];
  if (!stream || !engine) return state;
  return startAttempts({ ...state, stallTimesMs: [] }, nowMs, { first: { stream, engine } });
}

/** Interrupted playback stays interrupted, and later continues with the preferred stream. */
function replaceCurrentStream(state: PlaybackState, nowMs: number): PlaybackState {
  return isInterrupted(state)
    ? { ...state, attempts: listAttempts(listStreams(state)), attemptIndex: 0 }
    : openPreferredStream(state, nowMs);
}

/** A null `chosenVersionId` selects the version automatically. */
export function chooseVersion(
  state: PlaybackState,
  chosenVersionId: string | null,
  nowMs: number
): PlaybackState {
  if (state.status === 'idle') return state;
  const nextState = { ...state, chosenVersionId, maxQualityRank: Infinity };
  const isOpen =
    !isInterrupted(state) && listStreams(nextState)[0] === getCurrentAttempt(state)?.stream;
  return isOpen ? nextState : openPreferredStream(nextState, nowMs);
}

/** At least one of the item's streams must remain. */
export function removeStreams(
  state: PlaybackState,
  removedStreams: Stream[],
  nowMs: number
): PlaybackState {
  const attempt = getCurrentAttempt(state);
  if (!state.item || !attempt) return state;
  const isKept = (stream: Stream) => !removedStreams.includes(stream);
  const item = { ...state.item, streams: state.item.streams.filter(isKept) };
  if (!isKept(attempt.stream)) return replaceCurrentStream({ ...state, item }, nowMs);
  const attempts = state.attempts.filter(({ stream }) => isKept(stream));
  return { ...state, item, attempts, attemptIndex: attempts.indexOf(attempt) };
}

function prefersLowerQuality(state: PlaybackState): boolean {
  const version = getCurrentVersion(state);
  if (!version || state.chosenVersionId !== null) return false;
  return getQualityRank(listStreams(state)[0]?.version) < getQualityRank(version);
}

export function applyMeteredState(
  state: PlaybackState,
  isMetered: boolean,
  nowMs: number
): PlaybackState {
  const nextState = { ...state, isMetered };
  return isMetered && !state.isMetered && prefersLowerQuality(nextState)
    ? replaceCurrentStream(nextState, nowMs)
    : nextState;
}

/** Lowers an automatic quality after repeated stalls. */
export function recordStall(
  previous: PlaybackState,
  next: PlaybackState,
  nowMs: number
): PlaybackState {
  if (!next.isBuffering || previous.isBuffering) return next;

  const stallTimesMs = [...next.stallTimesMs, nowMs].filter(
    (timeMs) => nowMs - timeMs < STALL_WINDOW_MS
  );
  const loweredState = { ...next, maxQualityRank: getQualityRank(getCurrentVersion(next)) - 1 };
  return stallTimesMs.length >= MAX_STALL_COUNT && prefersLowerQuality(loweredState)
    ? openPreferredStream(loweredState, nowMs)
    : { ...next, stallTimesMs };
}
