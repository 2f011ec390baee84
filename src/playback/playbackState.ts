import type { Episode } from '~/db/catalog/episodes';
import type { LiveChannel } from '~/db/catalog/items';
import type { Progress } from '~/db/user/history';
import type { EngineName, MediaTrack, PictureMode, StreamSource } from '~/services/player';

import type { Attempt } from './attempts';
import { hasCapability, type EngineCapability } from './engineCapabilities';
import type { PlaybackItem } from './playbackItem';
import type { PlaybackRequest } from './playbackRequest';

/**
 * - `idle`: there is no request, or its item is being read or could not be read.
 * - `loading`, `reconnecting`: an attempt is waiting or open.
 * - `started`: the stream is playing, buffering or paused.
 * - `stopped`: the stream was closed for `stopReason`.
 */
type PlaybackStatus =
  'idle' | 'loading' | 'reconnecting' | 'started' | 'ended' | 'stopped' | 'offline' | 'failed';

export const SKIP_SEC = 15;

export type Direction = 1 | -1;

export type TrackKind = 'audio' | 'subtitle';

type Tracks = Record<TrackKind, MediaTrack[]> & { defaultAudioTrackId: string | null };

/** Why a request has no item. */
export type RequestFailure =
  | { reason: 'locked'; categoryName: string | null }
  | { reason: 'missing' }
  | { reason: 'error'; error: unknown };

export type PlaybackState = {
  /** Null while nothing is playing. */
  request: PlaybackRequest | null;
  requestFailure: RequestFailure | null;
  /** While `status` is `idle`, it can be the item of the previous request. */
  item: PlaybackItem | null;
  /** `item` plays only because of an unlock. */
  isProtected: boolean;
  /** The Player displays the channel's logo instead of its video. */
  isRadio: boolean;
  /** The viewer has moved playback to the mini player. */
  isDocked: boolean;
  /** The last two channels, the latest first. */
  recentChannels: { request: PlaybackRequest; isProtected: boolean }[];

  status: PlaybackStatus;
  stopReason: 'sleep-timer' | 'other-app' | null;
  /** Separate from `status`, so that it survives an engine switch and a reconnect. */
  isPaused: boolean;
  isBuffering: boolean;
  rate: number;
  positionSec: number;
  durationSec: number | null;
  /** The longest duration that the item or one of its streams has stated, or 0. */
  expectedDurationSec: number;
  /** Relative to the open stream. */
  seekRequest: { positionSec: number; requestedAtMs: number } | null;
  startedAtMs: number;
  advancedAtMs: number;

  attempts: Attempt[];
  attemptIndex: number;
  /** `attempts` was listed for a dropped stream. */
  isReconnect: boolean;
  /** When the current attempt is due, or was opened. */
  attemptAtMs: number;
  attemptsListedAtMs: number;

  /** Null selects a channel's version automatically. */
  chosenVersionId: string | null;
  /** Repeated stalls lower it. */
  maxQualityRank: number;
  stallTimesMs: number[];

  engine: EngineName;
  /** The engine that the viewer switched to. Later items prefer it to the one in Settings. */
  chosenEngine: EngineName | null;
  source: StreamSource | null;
  /** Where the open stream begins in the item. 0 unless the item has an `archive`. */
  archiveOffsetSec: number;
  /** Relative to the open stream. */
  startPositionSec: number;
  streamDurationSec: number | null;
  /** No stream opens before this time. */
  engineFreeAtMs: number;
  /** No provider stream opens before this time on an account without a spare connection. */
  connectionFreeAtMs: number;
  /** No provider stream opens until jobs have freed a connection. */
  isConnectionReserved: boolean;

  tracks: Tracks;
  chosenTracks: Record<TrackKind, MediaTrack | null>;
  pictureMode: PictureMode;
  audioDelayMs: number;
  /** When the stream reopens with a new audio delay or subtitle size. */
  adjustmentAtMs: number | null;

  isOnline: boolean;
  isMetered: boolean;
  /** While `offline`, the outage has lasted too long for a restart in the background. */
  requiresForeground: boolean;
  isInBackground: boolean;
  isPictureInPicture: boolean;
  backgroundPauseAtMs: number | null;

  sleepTimer: { durationMinutes: number; endsAtMs: number } | null;
  countdown: { remainingSec: number; endsAtMs: number } | null;
  isCountdownCancelled: boolean;
  /** Each new object is to be written to the history. */
  checkpoint: { item: PlaybackItem; progress: Progress; createdAtMs: number } | null;
  hasSaveFailed: boolean;
};

export const INITIAL_STATE: PlaybackState = {
  request: null,
  requestFailure: null,
  item: null,
  isProtected: false,
  isRadio: false,
  isDocked: false,
  recentChannels: [],
  status: 'idle',
  stopReason: null,
  isPaused: false,
  isBuffering: false,
  rate: 1,
  positionSec: 0,
  durationSec: null,
  expectedDurationSec: 0,
  seekRequest: null,
  startedAtMs: 0,
  advancedAtMs: 0,
  attempts: [],
  attemptIndex: 0,
  isReconnect: false,
  attemptAtMs: 0,
  attemptsListedAtMs: 0,
  chosenVersionId: null,
  maxQualityRank: Infinity,
  stallTimesMs: [],
  engine: 'native',
  chosenEngine: null,
  source: null,
  archiveOffsetSec: 0,
  startPositionSec: 0,
  streamDurationSec: null,
  engineFreeAtMs: 0,
  connectionFreeAtMs: 0,
  isConnectionReserved: false,
  tracks: { audio: [], subtitle: [], defaultAudioTrackId: null },
  chosenTracks: { audio: null, subtitle: null },
  pictureMode: 'fit',
  audioDelayMs: 0,
  adjustmentAtMs: null,
  isOnline: true,
  isMetered: false,
  requiresForeground: false,
  isInBackground: false,
  isPictureInPicture: false,
  backgroundPauseAtMs: null,
  sleepTimer: null,
  countdown: null,
  isCountdownCancelled: false,
  checkpoint: null,
  hasSaveFailed: false,
};

export function getCurrentAttempt({ attempts, attemptIndex }: PlaybackState): Attempt | undefined {
  return attempts[attemptIndex];
}

export function getCurrentVersion(state: PlaybackState): LiveChannel | undefined {
  return getCurrentAttempt(state)?.stream.version;
}

/** Returns the current version if it replaces one that failed. */
export function getSubstituteVersion(state: PlaybackState): LiveChannel | undefined {
  const version = getCurrentVersion(state);
  return version === state.attempts[0]?.stream.version ? undefined : version;
}

export function getLiveChannel({ item }: PlaybackState): LiveChannel | null {
  return item?.kind === 'live' ? item.channel : null;
}

export function getRadioChannel(state: PlaybackState): LiveChannel | null {
  return state.isRadio ? getLiveChannel(state) : null;
}

export function getLastChannelRequest(state: PlaybackState): PlaybackRequest | undefined {
  const { playlistId, itemId } = state.request ?? {};
  return state.recentChannels
    .map(({ request }) => request)
    .find((request) => request.playlistId === playlistId && request.itemId !== itemId);
}

export function getNextEpisode({ item }: PlaybackState): Episode | null {
  return item?.kind === 'episode' ? item.nextEpisode : null;
}

export function isInterrupted({ status }: PlaybackState): boolean {
  return status === 'stopped' || status === 'offline' || status === 'failed';
}

export function isConnecting({ status }: PlaybackState): boolean {
  return status === 'loading' || status === 'reconnecting';
}

export function isPlaying({ status, isPaused }: PlaybackState): boolean {
  return status === 'started' && !isPaused;
}

export function isWaitingForVideo(state: PlaybackState): boolean {
  return state.status === 'idle' || isConnecting(state) || state.isBuffering;
}

/** True when another stream will open without an action of the viewer. */
export function expectsSource(state: PlaybackState): boolean {
  if (state.status === 'offline') return !state.requiresForeground;
  return !state.requestFailure && !isInterrupted(state);
}

export function isCountingDown({ countdown }: PlaybackState): boolean {
  return countdown !== null;
}

/** False after a pause, a failure, the last episode or the sleep timer, so that the screen can lock. */
export function needsScreen(state: PlaybackState): boolean {
  if (state.requestFailure) return false;
  if (state.isRadio && hasEngineCapability(state, 'backgroundAudio')) return false;
  return isPlaying(state) || isWaitingForVideo(state) || isCountingDown(state);
}

export function isLive({ item }: PlaybackState): boolean {
  return item?.kind === 'live';
}

/** No engine can seek in a file without a duration. A skip before the start is deferred. */
export function canSkip(state: PlaybackState): boolean {
  const hasStarted = state.status === 'started' || state.status === 'ended';
  return !isLive(state) && (state.durationSec !== null || !hasStarted);
}

/** Returns the engine of the current attempt, which `state.engine` becomes once it opens. */
export function getTargetEngine(state: PlaybackState): EngineName {
  return getCurrentAttempt(state)?.engine ?? state.engine;
}

/** Returns the other engine that may be given the current stream. */
export function getOtherEngine(state: PlaybackState): EngineName | undefined {
  const attempt = getCurrentAttempt(state);
  return attempt?.stream.engines.find((engine) => engine !== attempt.engine);
}

export function hasEngineCapability(state: PlaybackState, capability: EngineCapability): boolean {
  return hasCapability(state.engine, capability);
}
