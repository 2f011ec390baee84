import clamp from 'lodash/clamp';

import type { EngineName } from '~/services/player';

import { getSeekTargetSec, needsArchiveRequest } from './archivePosition';
import { updateCheckpoint } from './checkpoints';
import { closeStream, startAttempts, updateConnection } from './connection';
import { updateCountdown } from './countdown';
import { applyEngineEvent, setPaused } from './engineEvents';
import type { PlaybackAction } from './playbackActions';
import {
  canSkip,
  getCurrentAttempt,
  hasEngineCapability,
  isLive,
  SKIP_SEC,
  type PlaybackState,
} from './playbackState';
import {
  closeItem,
  loadItem,
  removeProtectedItems,
  replaceItem,
  resetPlayback,
  startRequest,
} from './requestTransitions';
import { applyMeteredState, chooseVersion, recordStall, removeStreams } from './versionSelection';

// An engine cannot start at, or seek to, the very end of a file.
const END_MARGIN_SEC = 1;
const ADJUSTMENT_DELAY_MS = 1000;

/** Every action also applies the timers that are due at `nowMs`. */
export function reducePlayback(
  state: PlaybackState,
  action: PlaybackAction,
  nowMs: number
): PlaybackState {
  let nextState = applyAction(state, action, nowMs);
  nextState = updateSleepTimer(nextState, nowMs);
  nextState = updateBackgroundPause(nextState, nowMs);
  nextState = updateAdjustment(nextState, nowMs);
  nextState = updateConnection(nextState, nowMs);
  nextState = recordStall(state, nextState, nowMs);
  nextState = updateCountdown(nextState, nowMs);
  return updateCheckpoint(state, nextState, nowMs);
}

function applyAction(state: PlaybackState, action: PlaybackAction, nowMs: number): PlaybackState {
  switch (action.type) {
    case 'request':
      return startRequest(state, action.request, nowMs);
    case 'request-failed':
      return { ...closeItem(state, nowMs), item: null, requestFailure: action.failure };
    case 'load':
      return loadItem(state, action, nowMs);
    case 'continue': {
      const request = state.request && { ...state.request, channelList: action.channelList };
      return { ...(state.isPaused ? setPaused(state, false, nowMs) : state), request };
    }
    case 'replace-item':
      return replaceItem(state, action.request, action.item);
    case 'close':
      return closeItem(state, nowMs);
    case 'stop':
      return resetPlayback(state, nowMs);
    case 'lock':
      return removeProtectedItems(state, nowMs);
    case 'protect':
      return { ...state, isProtected: true };
    case 'remove-streams':
      return removeStreams(state, action.streams, nowMs);
    case 'release-stream':
      return { ...closeStream(state, nowMs), status: 'stopped', stopReason: 'other-app' };
    case 'set-docked':
      return { ...state, isDocked: action.isDocked };
    case 'show-video':
      return { ...state, isRadio: false };
    case 'reservation-changed':
      return { ...state, isConnectionReserved: action.isConnectionReserved };
    case 'save-failed':
      return { ...state, hasSaveFailed: true };
    case 'retry':
      return reopenItem(state, nowMs);
    case 'switch-engine':
      return switchEngine(state, action.engine, nowMs);
    case 'set-paused':
      return setPaused(state, action.isPaused, nowMs);
    case 'seek':
      return seekTo(state, action.positionSec, nowMs);
    case 'skip':
      if (!canSkip(state)) return state;
      return seekTo(state, state.positionSec + action.direction * SKIP_SEC, nowMs);
    case 'set-rate':
      return { ...state, rate: action.rate };
    case 'choose-track':
      return { ...state, chosenTracks: { ...state.chosenTracks, [action.kind]: action.track } };
    case 'choose-version':
      return chooseVersion(state, action.versionId, nowMs);
    case 'set-picture-mode':
      return { ...state, pictureMode: action.pictureMode };
    case 'adjust-stream': {
      const { audioDelayMs = state.audioDelayMs } = action;
      return { ...state, audioDelayMs, adjustmentAtMs: nowMs + ADJUSTMENT_DELAY_MS };
    }
    case 'set-sleep-timer': {
      const { durationMinutes } = action;
      if (durationMinutes === null) return { ...state, sleepTimer: null };
      return {
        ...state,
        sleepTimer: { durationMinutes, endsAtMs: nowMs + durationMinutes * 60_000 },
      };
    }
    case 'cancel-countdown':
      return { ...state, isCountdownCancelled: true };
    case 'network-changed':
      return applyMeteredState({ ...state, isOnline: action.isOnline }, action.isMetered, nowMs);
    case 'app-state-changed':
      return action.isInBackground
        ? { ...state, isInBackground: true }
        : enterForeground(state, nowMs);
    case 'engine-event':
      return applyEngineEvent(state, action.event, nowMs);
    case 'tick':
      return state;
  }
}

function reopenItem(state: PlaybackState, nowMs: number): PlaybackState {
  const positionSec = clampPosition(state, state.positionSec);
  return startAttempts({ ...state, isPaused: false, positionSec }, nowMs);
}

function switchEngine(state: PlaybackState, engine: EngineName, nowMs: number): PlaybackState {
  const attempt = getCurrentAttempt(state);
  if (!attempt || attempt.engine === engine || !attempt.stream.engines.includes(engine))
    return state;
  const positionSec = clampPosition(state, state.positionSec);
  return startAttempts({ ...state, chosenEngine: engine, positionSec }, nowMs, {
    first: { stream: attempt.stream, engine },
  });
}

function clampPosition({ durationSec }: PlaybackState, positionSec: number): number {
  return clamp(positionSec, 0, (durationSec ?? Infinity) - END_MARGIN_SEC);
}

function seekTo(state: PlaybackState, targetSec: number, nowMs: number): PlaybackState {
  if (isLive(state) || state.status === 'idle') return state;
  const positionSec = clampPosition(state, getSeekTargetSec(state, targetSec, nowMs));
  const isCountdownCancelled = state.isCountdownCancelled && targetSec >= state.positionSec;
  const nextState = { ...state, positionSec, isCountdownCancelled };
  // VLC cannot seek in a file that has ended.
  if (state.status === 'ended') return startAttempts({ ...nextState, isPaused: false }, nowMs);
  if (needsArchiveRequest(state, positionSec)) return startAttempts(nextState, nowMs);
  if (state.status !== 'started') return nextState;
  return {
    ...nextState,
    seekRequest: { positionSec: positionSec - state.archiveOffsetSec, requestedAtMs: nowMs },
    advancedAtMs: nowMs,
  };
}

/** Restarts the timeouts, because the process may have been suspended. */
function enterForeground(state: PlaybackState, nowMs: number): PlaybackState {
  if (!state.isInBackground) return state;
  return {
    ...state,
    isInBackground: false,
    backgroundPauseAtMs: null,
    advancedAtMs: nowMs,
    attemptAtMs: nowMs,
    attemptsListedAtMs: nowMs,
  };
}

function updateSleepTimer(state: PlaybackState, nowMs: number): PlaybackState {
  const isDue = state.sleepTimer !== null && nowMs >= state.sleepTimer.endsAtMs;
  // While `idle`, the item that is being read would start after the stop.
  if (!isDue || state.status === 'idle') return state;
  return {
    ...closeStream(state, nowMs),
    status: 'stopped',
    stopReason: 'sleep-timer',
    sleepTimer: null,
  };
}

/** An engine reads the adjustments only when a stream opens. */
function updateAdjustment(state: PlaybackState, nowMs: number): PlaybackState {
  if (state.adjustmentAtMs === null || nowMs < state.adjustmentAtMs) return state;
  const nextState = { ...state, adjustmentAtMs: null };
  if (state.source === null || state.status === 'ended') return nextState;
  return startAttempts(
    { ...nextState, positionSec: clampPosition(state, state.positionSec) },
    nowMs
  );
}

function updateBackgroundPause(state: PlaybackState, nowMs: number): PlaybackState {
  const isWindowDismissed =
    state.backgroundPauseAtMs !== null && nowMs >= state.backgroundPauseAtMs;
  // Without lock-screen controls, the viewer could not stop the audio.
  const lacksControls =
    state.isInBackground && !hasEngineCapability(state, 'backgroundAudio') && !state.isPaused;
  if (!isWindowDismissed && !lacksControls) return state;
  return { ...setPaused(state, true, nowMs), backgroundPauseAtMs: null };
}
