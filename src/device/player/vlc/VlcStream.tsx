import { useState, type ComponentType } from 'react';
import type { VLCPlayerProps } from 'react-native-vlc-media-player';

import type { PlayerEngineProps, StreamSource } from '~/services/player';

import { useVlcTimeline } from './useVlcTimeline';
import { useVlcTracks } from './useVlcTracks';
import { createVlcSource } from './vlcSource';

export type VlcView = ComponentType<VLCPlayerProps>;

type Props = PlayerEngineProps & { source: StreamSource; PlayerView: VlcView };

/** Plays one source. The native view is not reusable: it stays paused once a stream has stopped. */
export function VlcStream({ PlayerView, ...engineProps }: Props) {
  const { source, isPaused, rate, onEvent } = engineProps;
  // Any change to the view's source recreates its player.
  const [startPositionSec] = useState(engineProps.startPositionSec);
  const { hasStarted, timelineProps } = useVlcTimeline({ ...engineProps, startPositionSec });
  const trackProps = useVlcTracks(engineProps, hasStarted);

  function handlePaused(): void {
    if (hasStarted && !isPaused) onEvent({ type: 'paused-changed', isPaused: true });
  }

  return (
    <PlayerView
      {...timelineProps}
      {...trackProps}
      source={createVlcSource(source, startPositionSec)}
      autoplay
      // Initial props can reach the view before its player exists, and are then lost.
      paused={hasStarted && isPaused}
      rate={hasStarted ? rate : undefined}
      onPaused={handlePaused}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
