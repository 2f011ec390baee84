import type { Episode } from '~/db/catalog/episodes';
import type { LiveChannel } from '~/db/catalog/items';
import type { Progress } from '~/db/user/history';
import type { EngineName, MediaTrack, PlayerEngineEvent, StreamSource } from '~/services/player';

import type { Attempt } from './attempts';
import type { ChannelList } from './channelLists';
import { hasCapability, type EngineCapability } from './engineCapabilities';
import type { PlaybackItem } from './playbackItem';
import type { PlaybackRequest } from './playbackRequest';

/**
 * - `idle`: there is no request, or its item is being read or could not be read.
 * - `loading`, `reconnecting`: an attempt is waiting or open.
 * - `started`: the stream is playing, buffering or paused.
 * - `stopped`: the sleep timer has closed the stream.
 */
export type PlaybackStatus =
  'idle' | 'loading' | 'reconnecting' | 'started' | 'ended' | 'stopped' | 'offline' | 'failed';

export const SKIP_SEC = 15;

export type Direction = 1 | -1;

export type TrackKind = 'audio' | 'subtitle';

export type Tracks = Record<TrackKind, MediaTrack[]> & { defaultAudioTrackId: string | null };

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
  /** Separate from `status`, so that it survives an engine switch and a reconnect. */
  isPaused: boolean;
  isBuffering: boolean;
  rate: number;
  positionSec: number;
  durationSec: number | null;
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

  isOnline: boolean;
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

/** Only the controller dispatches these. */
type ControllerAction =
  | { type: 'request'; request: PlaybackRequest }
  | { type: 'load'; item: PlaybackItem; isProtected: boolean }
  | { type: 'continue'; channelList: ChannelList | undefined }
  | { type: 'replace-item'; request: PlaybackRequest; item: PlaybackItem }
  | { type: 'close' }
  | { type: 'stop' }
  | { type: 'lock' }
  | { type: 'protect' }
  | { type: 'reservation-changed'; isConnectionReserved: boolean }
  | { type: 'network-changed'; isOnline: boolean }
  | { type: 'app-state-changed'; isInBackground: boolean }
  | { type: 'save-failed' }
  | { type: 'tick' };

export type PlaybackAction =
  | ControllerAction
  | { type: 'request-failed'; failure: RequestFailure }
  | { type: 'set-docked'; isDocked: boolean }
  | { type: 'show-video' }
  | { type: 'retry' }
  | { type: 'switch-engine'; engine: EngineName }
  | { type: 'set-paused'; isPaused: boolean }
  | { type: 'seek'; positionSec: number }
  | { type: 'skip'; direction: Direction }
  | { type: 'set-rate'; rate: number }
  | { type: 'choose-track'; kind: TrackKind; track: MediaTrack | null }
  | { type: 'set-sleep-timer'; durationMinutes: number | null }
  | { type: 'cancel-countdown' }
  | { type: 'engine-event'; event: PlayerEngineEvent };

export const INITIAL_STATE: PlaybackState = {
  request: null,
  requestFailure: null,
  item: null,
  isProtected: false,
  isRadio: false,
  isDocked: false,
  recentChannels: [],
  status: 'idle',
  isPaused: false,
  isBuffering: false,
  rate: 1,
  positionSec: 0,
  durationSec: null,
  seekRequest: null,
  startedAtMs: 0,
  advancedAtMs: 0,
  attempts: [],
  attemptIndex: 0,
  isReconnect: false,
  attemptAtMs: 0,
  attemptsListedAtMs: 0,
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
  isOnline: true,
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
