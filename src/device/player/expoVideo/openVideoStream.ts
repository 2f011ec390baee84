import type { VideoPlayer, VideoSource } from 'expo-video';
import { Platform } from 'react-native';

import type { PlayerEngineEvent, PlayerEngineProps } from '~/services/player';
import { logError } from '~/utils/diagnostics';

import { watchPauseState } from './watchPauseState';
import { watchTracks, type TrackSelection } from './watchTracks';
import { createStartChecker, createTimeline } from '../timeline';

type Transport = Pick<PlayerEngineProps, 'isPaused' | 'rate'>;

type StreamOptions = {
  videoSource: VideoSource;
  startPositionSec: number;
  /** The player still has the item of the previous stream. */
  replacesItem: boolean;
  onEvent: (event: PlayerEngineEvent) => void;
};

export type VideoStream = {
  setTransport(transport: Transport): void;
  selectTracks(selection: TrackSelection): void;
  seekTo(positionSec: number): void;
  hasStarted(): boolean;
  /** Stops the events. Clearing or releasing the player closes the connection. */
  stop(): void;
};

/** Plays one source on `player`, and translates the player's events. */
export function openVideoStream(
  player: VideoPlayer,
  { videoSource, startPositionSec, replacesItem, onEvent }: StreamOptions
): VideoStream {
  const checkStart = createStartChecker(startPositionSec);
  let phase: 'replacing' | 'starting' | 'started' | 'stopped' = 'replacing';
  let isReady = false;
  let hasStarted = false;
  let hasPreviousItem = replacesItem;
  let transport: Transport = { isPaused: true, rate: 1 };

  function applyTransport(): void {
    if (transport.isPaused) return player.pause();
    // On iOS, assigning the rate starts a paused player.
    player.playbackRate = transport.rate;
    player.play();
  }

  function reportPosition(positionSec: number): void {
    const timeline = createTimeline(positionSec, player.duration);
    const canStart = phase === 'starting' && isReady && !hasPreviousItem;
    const startCheck = canStart ? checkStart(timeline) : 'waiting';
    if (startCheck === 'seek-needed') player.currentTime = startPositionSec;
    if (startCheck === 'reached') {
      phase = 'started';
      hasStarted = true;
      onEvent({ type: 'started' });
    }
    onEvent(phase === 'started' ? { type: 'progress', ...timeline } : { type: 'tick' });
  }

  function reportFailure(): void {
    if (phase === 'stopped') return;
    phase = 'stopped';
    onEvent({ type: 'failed' });
  }

  function handleReplaced(): void {
    // `replaceAsync` also resolves for a source that failed or was superseded.
    if (phase !== 'replacing') return;
    phase = 'starting';
    // Seeking a live stream to 0 would leave the live edge.
    if (startPositionSec > 0) player.currentTime = startPositionSec;
    applyTransport();
    if (isReady) reportPosition(player.currentTime);
  }

  const trackWatcher = watchTracks(player, onEvent);
  const pauseWatcher = watchPauseState(player, (isPaused) => {
    if (phase === 'started' && isPaused !== transport.isPaused)
      onEvent({ type: 'paused-changed', isPaused });
  });
  const subscriptions = [
    trackWatcher,
    pauseWatcher,
    player.addListener('sourceChange', () => {
      hasPreviousItem = false;
    }),
    player.addListener('statusChange', ({ status }) => {
      isReady = status === 'readyToPlay';
      if (status === 'error') reportFailure();
      if (isReady) reportPosition(player.currentTime);
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      // iOS reports NaN while it has no item.
      if (Number.isFinite(currentTime)) reportPosition(currentTime);
    }),
    player.addListener('playToEnd', () => {
      // Android also emits `playToEnd` for the null source that closed the previous stream.
      if (phase !== 'started') return;
      phase = 'stopped';
      onEvent({ type: 'ended' });
    }),
  ];
  player.replaceAsync(videoSource).then(handleReplaced, (error) => {
    logError('openVideoStream', error);
    reportFailure();
  });

  return {
    selectTracks: trackWatcher.selectTracks,
    setTransport(newTransport) {
      transport = newTransport;
      pauseWatcher.discardPendingChange();
      if (phase === 'starting' || phase === 'started') applyTransport();
    },
    seekTo(positionSec) {
      player.currentTime = positionSec;
    },
    hasStarted: () => hasStarted,
    stop() {
      phase = 'stopped';
      subscriptions.forEach((subscription) => subscription.remove());
      // A pause would end Android's foreground service, which cannot restart in the background.
      if (Platform.OS !== 'android') player.pause();
    },
  };
}
