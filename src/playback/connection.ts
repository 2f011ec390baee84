import { ARCHIVE_STEP_SEC, getArchiveStart, isUnseekableArchive } from './archivePosition';
import { listAttempts, listStreams, type Attempt, type AttemptOptions } from './attempts';
import { ENGINES, hasCapability } from './engineCapabilities';
import {
  getCurrentAttempt,
  INITIAL_STATE,
  isConnecting,
  isLive,
  isPlaying,
  type PlaybackState,
} from './playbackState';

const ATTEMPT_LIST_TIMEOUT_MS = 30_000;
const LIVE_ATTEMPT_TIMEOUT_MS = 8000;
const FILE_ATTEMPT_TIMEOUT_MS = 15_000;
const BUFFERING_DELAY_MS = 2000;
const STALL_TIMEOUT_MS = 12_000;
const STALL_TIMEOUT_WITH_SUBSTITUTE_MS = 6000;
const STABLE_PLAYBACK_MS = 5000;
const MAX_BACKGROUND_OUTAGE_MS = 120_000;
const RELEASE_TIMEOUT_MS = 2000;

export function closeStream(state: PlaybackState, nowMs: number): PlaybackState {
  if (state.source === null) return state;
  return {
    ...state,
    source: null,
    seekRequest: null,
    isBuffering: false,
    tracks: INITIAL_STATE.tracks,
    engineFreeAtMs: nowMs + RELEASE_TIMEOUT_MS,
    connectionFreeAtMs: nowMs + RELEASE_TIMEOUT_MS,
  };
}

export function confirmRelease(state: PlaybackState, nowMs: number): PlaybackState {
  const { disconnectDelayMs } = ENGINES[state.engine];
  return {
    ...state,
    engineFreeAtMs: Math.min(state.engineFreeAtMs, nowMs),
    connectionFreeAtMs: Math.min(state.connectionFreeAtMs, nowMs + disconnectDelayMs),
  };
}

/** A local file needs no network. */
export function isStreamReachable(
  state: PlaybackState,
  attempt: Attempt | undefined = getCurrentAttempt(state)
): boolean {
  return state.isOnline || attempt?.stream.isLocal === true;
}

export function markFailed(state: PlaybackState, nowMs: number): PlaybackState {
  return { ...closeStream(state, nowMs), status: 'failed', attemptIndex: 0 };
}

/** Closes the stream and schedules the attempt at `attemptIndex`, if it may still run. */
function scheduleAttempt(state: PlaybackState, attemptIndex: number, nowMs: number): PlaybackState {
  const closedState = closeStream(state, nowMs);
  const attempt = state.attempts[attemptIndex];
  // Index 0 makes a retry begin with the same attempt as this list did.
  if (!isStreamReachable(state, attempt))
    return { ...closedState, status: 'offline', attemptIndex: 0, requiresForeground: false };
  if (!attempt || hasListTimedOut(state, nowMs)) return markFailed(state, nowMs);
  // Another engine would remove the picture, and then pause in the background.
  const needsWindow = state.isPictureInPicture && state.isInBackground;
  if (needsWindow && !hasCapability(attempt.engine, 'pictureInPicture'))
    return scheduleAttempt(state, attemptIndex + 1, nowMs);
  return {
    ...closedState,
    status: state.isReconnect ? 'reconnecting' : 'loading',
    attemptIndex,
    attemptAtMs: nowMs + attempt.delayMs,
  };
}

function hasListTimedOut(state: PlaybackState, nowMs: number): boolean {
  return nowMs - state.attemptsListedAtMs >= ATTEMPT_LIST_TIMEOUT_MS;
}

export function startAttempts(
  state: PlaybackState,
  nowMs: number,
  { first = getCurrentAttempt(state), isReconnect = false }: AttemptOptions = {}
): PlaybackState {
  const attempts = listAttempts(listStreams(state), { first, isReconnect });
  return scheduleAttempt({ ...state, attempts, isReconnect, attemptsListedAtMs: nowMs }, 0, nowMs);
}

export function failAttempt(state: PlaybackState, nowMs: number): PlaybackState {
  return scheduleAttempt(state, state.attemptIndex + 1, nowMs);
}

/** Handles a stream that failed, stalled, timed out or ended early. */
export function recoverStream(state: PlaybackState, nowMs: number): PlaybackState {
  // A stream that drops right after each reconnect continues its list, so that the list is exhausted.
  return isConnecting(state) || (state.isReconnect && !isStable(state, nowMs))
    ? failAttempt(state, nowMs)
    : startAttempts(state, nowMs, { isReconnect: true });
}

/** Handles a stream that its engine cannot decode, which no reconnect changes. */
export function skipEngine(state: PlaybackState, nowMs: number): PlaybackState {
  const { attempts, attemptIndex } = state;
  const otherEngineIndex = attempts.findIndex(
    ({ stream, engine }) => stream === attempts[attemptIndex]?.stream && engine !== state.engine
  );
  const nextIndex = Math.max(otherEngineIndex, attemptIndex + 1);
  return scheduleAttempt({ ...state, attemptsListedAtMs: nowMs }, nextIndex, nowMs);
}

function isStable(state: PlaybackState, nowMs: number): boolean {
  const uptimeMs = (state.isPaused ? nowMs : state.advancedAtMs) - state.startedAtMs;
  // After a reconnect, such an archive repeats up to a minute before it reaches the same fault.
  const repeatedMs = isUnseekableArchive(state) ? ARCHIVE_STEP_SEC * 1000 : 0;
  return uptimeMs - repeatedMs >= STABLE_PLAYBACK_MS;
}

/** Applies the attempt and stall timeouts, and opens an attempt that is due. */
export function updateConnection(state: PlaybackState, nowMs: number): PlaybackState {
  if (isPlaying(state)) return detectStall(state, nowMs);
  if (!isConnecting(state)) return applyNetworkState(state, nowMs);
  if (!isStreamReachable(state) || hasListTimedOut(state, nowMs))
    return recoverStream(state, nowMs);
  if (state.source === null) return openDueAttempt(state, nowMs);

  const timeoutMs = isLive(state) ? LIVE_ATTEMPT_TIMEOUT_MS : FILE_ATTEMPT_TIMEOUT_MS;
  const isLastAttempt = state.attemptIndex === state.attempts.length - 1;
  const hasTimedOut = !isLastAttempt && nowMs - state.attemptAtMs >= timeoutMs;
  return hasTimedOut ? recoverStream(state, nowMs) : state;
}

function applyNetworkState(state: PlaybackState, nowMs: number): PlaybackState {
  if (state.status === 'failed' && !isStreamReachable(state))
    return { ...state, status: 'offline' };
  if (state.status !== 'offline') return state;
  // After a long outage, audio must not restart while the app is not visible.
  const requiresForeground =
    state.isInBackground &&
    !state.isPictureInPicture &&
    nowMs - state.advancedAtMs > MAX_BACKGROUND_OUTAGE_MS;
  if (!state.isOnline || requiresForeground)
    return requiresForeground === state.requiresForeground
      ? state
      : { ...state, requiresForeground };
  // The first requests on a new network often fail, so these attempts have a backoff.
  return openDueAttempt(startAttempts(state, nowMs, { isReconnect: true }), nowMs);
}

function detectStall(state: PlaybackState, nowMs: number): PlaybackState {
  const stalledMs = nowMs - state.advancedAtMs;
  const isBuffering = stalledMs >= BUFFERING_DELAY_MS;
  const hasSubstitute = state.attempts.some(({ stream }) => stream !== state.attempts[0]?.stream);
  const timeoutMs = hasSubstitute ? STALL_TIMEOUT_WITH_SUBSTITUTE_MS : STALL_TIMEOUT_MS;
  if (stalledMs >= timeoutMs || (isBuffering && !isStreamReachable(state)))
    return recoverStream(state, nowMs);
  return isBuffering === state.isBuffering ? state : { ...state, isBuffering };
}

/** Returns when the waiting attempt may open, or Infinity if that does not depend on time. */
export function getOpeningTimeMs(state: PlaybackState): number {
  const attempt = getCurrentAttempt(state);
  if (!attempt || !isConnecting(state) || state.source !== null) return Infinity;
  const dueAtMs = Math.max(state.attemptAtMs, state.engineFreeAtMs);
  if (attempt.stream.isLocal) return dueAtMs;
  if (!state.isConnectionReserved) return Infinity;
  return state.item?.hasSpareConnection ? dueAtMs : Math.max(dueAtMs, state.connectionFreeAtMs);
}

function openDueAttempt(state: PlaybackState, nowMs: number): PlaybackState {
  const attempt = getCurrentAttempt(state);
  if (!attempt || nowMs < getOpeningTimeMs(state)) return state;
  return {
    ...state,
    engine: attempt.engine,
    source: { ...attempt.stream.source },
    startPositionSec: isLive(state) ? 0 : state.positionSec,
    ...(state.item?.archive && getArchiveStart(state, state.item.archive, nowMs)),
    attemptAtMs: nowMs,
    isPictureInPicture:
      state.isPictureInPicture && hasCapability(attempt.engine, 'pictureInPicture'),
  };
}
