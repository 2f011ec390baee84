import pick from 'lodash/pick';

import { listAttempts, listStreams } from './attempts';
import { closeStream, startAttempts } from './connection';
import type { PlaybackItem } from './playbackItem';
import { isSameContent, type PlaybackRequest } from './playbackRequest';
import { getCurrentVersion, INITIAL_STATE, isLive, type PlaybackState } from './playbackState';

export function closeItem(state: PlaybackState, nowMs: number): PlaybackState {
  return { ...closeStream(state, nowMs), status: 'idle', attempts: [] };
}

/** An item of the same type stays displayed during the read, so that the Player does not flicker. */
export function startRequest(
  state: PlaybackState,
  request: PlaybackRequest,
  nowMs: number
): PlaybackState {
  const item = request.itemType === state.request?.itemType ? state.item : null;
  return { ...closeItem(state, nowMs), request, requestFailure: null, item };
}

export function loadItem(
  state: PlaybackState,
  { item, isProtected }: { item: PlaybackItem; isProtected: boolean },
  nowMs: number
): PlaybackState {
  const loadedState: PlaybackState = {
    ...state,
    item,
    isProtected,
    isRadio: item.kind === 'live' && item.channel.isRadio,
    attempts: [],
    isPaused: false,
    rate: item.kind === 'live' ? 1 : state.rate,
    positionSec: item.startPositionSec,
    durationSec: item.archive?.durationSec ?? null,
    expectedDurationSec: item.expectedDurationSec ?? 0,
    chosenVersionId: item.chosenVersionId ?? null,
    maxQualityRank: Infinity,
    stallTimesMs: [],
    // The next episode keeps the mode of the previous one.
    pictureMode: item.pictureMode ?? (state.item?.kind === 'episode' ? state.pictureMode : 'fit'),
    audioDelayMs: 0,
    adjustmentAtMs: null,
    archiveOffsetSec: 0,
    streamDurationSec: null,
    chosenTracks: INITIAL_STATE.chosenTracks,
    isCountdownCancelled: false,
  };
  return startAttempts(recordChannel(loadedState), nowMs);
}

/** The open stream stays. Old ids and URLs are dropped, because they can now name other items. */
export function replaceItem(
  state: PlaybackState,
  request: PlaybackRequest,
  item: PlaybackItem
): PlaybackState {
  const nextState = { ...state, request, item, chosenVersionId: item.chosenVersionId ?? null };
  const streams = listStreams(nextState);
  const label = getCurrentVersion(state)?.label;
  const stream = streams.find(({ version }) => version?.label === label) ?? streams[0];
  const attempts = listAttempts(streams, {
    first: stream && { stream, engine: state.engine },
  });
  return recordChannel({ ...nextState, attempts, attemptIndex: 0, recentChannels: [] });
}

function recordChannel(state: PlaybackState): PlaybackState {
  const { request, isProtected } = state;
  if (!request || !isLive(state)) return state;
  const others = state.recentChannels.filter((entry) => !isSameContent(entry.request, request));
  return { ...state, recentChannels: [{ request, isProtected }, ...others.slice(0, 1)] };
}

/** Closes and drops a protected item. Its request keeps the position, for after the PIN. */
export function removeProtectedItems(state: PlaybackState, nowMs: number): PlaybackState {
  const { request, status, positionSec } = state;
  const recentChannels = state.recentChannels.filter(({ isProtected }) => !isProtected);
  if (!request || !state.isProtected) return { ...state, recentChannels };
  // While `idle`, `positionSec` belongs to the previous request.
  const hasPosition = status !== 'idle' && status !== 'ended' && !isLive(state);
  return {
    ...closeItem(state, nowMs),
    request: hasPosition ? { ...request, startSec: positionSec } : request,
    item: null,
    isProtected: false,
    recentChannels,
  };
}

/** Keeps only what describes the device, and what the next playback needs. */
export function resetPlayback(state: PlaybackState, nowMs: number): PlaybackState {
  const retainedState = pick(closeStream(state, nowMs), [
    'isOnline',
    'isMetered',
    'isInBackground',
    'engine',
    'engineFreeAtMs',
    'connectionFreeAtMs',
  ]);
  return { ...INITIAL_STATE, ...retainedState };
}
