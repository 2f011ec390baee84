import type { Episode } from '~/db/catalog/episodes';
import type { LiveChannel } from '~/db/catalog/items';
import type { HistoryTarget, Progress } from '~/db/user/history';
import type { EngineName, MediaTrack, PlayerEngineEvent, StreamSource } from '~/services/player';

import type { Attempt } from './attempts';
import type { PlaybackItem } from './playbackItem';

/**
 * - `idle`: the next item is being read.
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

export type PlaybackState = {
  item: PlaybackItem | null;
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
  connectionFreeAtMs: number;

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
  checkpoint: { target: HistoryTarget; progress: Progress; createdAtMs: number } | null;
};

export type PlaybackAction =
  | { type: 'load'; item: PlaybackItem }
  | { type: 'close' }
  | { type: 'retry' }
  | { type: 'switch-engine'; engine: EngineName }
  | { type: 'set-paused'; isPaused: boolean }
  | { type: 'seek'; positionSec: number }
  | { type: 'skip'; direction: Direction }
  | { type: 'set-rate'; rate: number }
  | { type: 'choose-track'; kind: TrackKind; track: MediaTrack | null }
  | { type: 'set-sleep-timer'; durationMinutes: number | null }
  | { type: 'cancel-countdown' }
  | { type: 'network-changed'; isOnline: boolean }
  | { type: 'app-state-changed'; isInBackground: boolean }
  | { type: 'engine-event'; event: PlayerEngineEvent }
  | { type: 'tick' };

export const INITIAL_STATE: PlaybackState = {
  item: null,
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
  connectionFreeAtMs: 0,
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
};

export function getCurrentAttempt({ attempts, attemptIndex }: PlaybackState): Attempt | undefined {
  return attempts[attemptIndex];
}

export function getLiveChannel({ item }: PlaybackState): LiveChannel | null {
  return item?.kind === 'live' ? item.channel : null;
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

export function isLive({ item }: PlaybackState): boolean {
  return item?.kind === 'live';
}

/** No engine can seek in a file without a duration. A skip before the start is deferred. */
export function canSkip(state: PlaybackState): boolean {
  const hasStarted = state.status === 'started' || state.status === 'ended';
  return !isLive(state) && (state.durationSec !== null || !hasStarted);
}

export function canSwitchEngine(state: PlaybackState): boolean {
  return getCurrentAttempt(state)?.stream.engines.length === 2;
}
