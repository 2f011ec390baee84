import type { PlayerEngineEvent } from '~/services/player';

import { ARCHIVE_STEP_SEC } from './archivePosition';
import {
  confirmRelease,
  failAttempt,
  isStreamReachable,
  markFailed,
  recoverStream,
  skipEngine,
} from './connection';
import { isClipAtResume, isErrorClip } from './errorClips';
import { isConnecting, isLive, type PlaybackState } from './playbackState';
import { isFinished } from './resume';

const SEEK_TIMEOUT_MS = 3000;
const SEEK_TOLERANCE_SEC = 5;
const END_TOLERANCE_SEC = 15;
// Leaving picture-in-picture for the full screen reports the foreground within this time.
const FOREGROUND_TIMEOUT_MS = 1000;

type ProgressEvent = Extract<PlayerEngineEvent, { type: 'progress' }>;

export function setPaused(state: PlaybackState, isPaused: boolean, nowMs: number): PlaybackState {
  return { ...state, isPaused, isBuffering: false, advancedAtMs: nowMs };
}

export function applyEngineEvent(
  state: PlaybackState,
  event: PlayerEngineEvent,
  nowMs: number
): PlaybackState {
  if (event.type === 'released') return confirmRelease(state, nowMs);
  if (event.type === 'picture-in-picture-changed') {
    const mayBeDismissed = !event.isActive && state.isInBackground;
    return {
      ...state,
      isPictureInPicture: event.isActive,
      backgroundPauseAtMs: mayBeDismissed ? nowMs + FOREGROUND_TIMEOUT_MS : null,
    };
  }
  if (state.source === null || state.status === 'ended') return state;

  switch (event.type) {
    case 'started':
      return isConnecting(state) ? markStarted(state, nowMs) : state;
    case 'progress':
      if (state.status !== 'started') return state;
      return isClipAtResume(state, event)
        ? failAttempt(state, nowMs)
        : applyProgress(state, event, nowMs);
    case 'tracks-changed': {
      const { audioTracks, subtitleTracks, defaultAudioTrackId } = event;
      return {
        ...state,
        tracks: { audio: audioTracks, subtitle: subtitleTracks, defaultAudioTrackId },
      };
    }
    case 'paused-changed':
      return setPaused(state, event.isPaused, nowMs);
    case 'ended':
      return applyEnd(state, nowMs);
    case 'failed':
      return recoverStream(state, nowMs);
    case 'unsupported':
      return skipEngine(state, nowMs);
    case 'tick':
      return state;
  }
}

function markStarted(state: PlaybackState, nowMs: number): PlaybackState {
  const positionSec = state.positionSec - state.archiveOffsetSec;
  const hasDeferredSeek = !isLive(state) && positionSec !== state.startPositionSec;
  return {
    ...state,
    status: 'started',
    startedAtMs: nowMs,
    advancedAtMs: nowMs,
    seekRequest: hasDeferredSeek ? { positionSec, requestedAtMs: nowMs } : null,
  };
}

function applyProgress(state: PlaybackState, event: ProgressEvent, nowMs: number): PlaybackState {
  const positionSec = state.archiveOffsetSec + event.positionSec;
  const isJump = Math.abs(positionSec - state.positionSec) > SEEK_TOLERANCE_SEC;
  const isSeeking =
    state.seekRequest !== null && nowMs - state.seekRequest.requestedAtMs < SEEK_TIMEOUT_MS;
  // An engine reports the old position during a seek, and position 0 once it has lost its stream.
  if (isJump && (isSeeking || event.positionSec === 0)) return state;

  const streamDurationSec = event.durationSec ?? state.streamDurationSec;
  return {
    ...state,
    positionSec,
    streamDurationSec,
    // Each stream of an archive holds only the programme's remainder.
    expectedDurationSec: state.item?.archive
      ? 0
      : Math.max(state.expectedDurationSec, streamDurationSec ?? 0),
    // A provider can continue an archive past the end of its programme.
    durationSec: state.item?.archive
      ? Math.max(state.item.archive.durationSec, positionSec)
      : streamDurationSec,
    advancedAtMs: positionSec > state.positionSec ? nowMs : state.advancedAtMs,
  };
}

/** An engine also reports `ended` when the server closes the connection. */
function applyEnd(state: PlaybackState, nowMs: number): PlaybackState {
  if (state.status !== 'started' || isLive(state)) return recoverStream(state, nowMs);
  // A file without a duration cannot seek, so a reconnect would restart it from 0.
  if (isErrorClip(state) || (state.durationSec === null && hasEndedEarly(state)))
    return markFailed({ ...state, positionSec: state.startPositionSec }, nowMs);
  if (state.durationSec === null) return markEnded(state);

  const toleranceSec = state.item?.archive ? ARCHIVE_STEP_SEC : END_TOLERANCE_SEC;
  const isAtEnd = state.durationSec - state.positionSec <= toleranceSec;
  return isAtEnd ? markEnded(state) : recoverStream(state, nowMs);
}

function hasEndedEarly(state: PlaybackState): boolean {
  const { item, positionSec } = state;
  const durationSec = item?.expectedDurationSec;
  return durationSec ? !isFinished({ positionSec, durationSec }) : !isStreamReachable(state);
}

function markEnded(state: PlaybackState): PlaybackState {
  return {
    ...state,
    status: 'ended',
    isBuffering: false,
    positionSec: state.durationSec ?? state.positionSec,
  };
}
