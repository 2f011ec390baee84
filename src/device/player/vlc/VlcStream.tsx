import pick from 'lodash/pick';
import { useState, type ComponentType } from 'react';
import { Platform } from 'react-native';
import type { VideoInfo, VLCPlayerProps } from 'react-native-vlc-media-player';

import type { PlayerEngineProps, StreamSource } from '~/services/player';

import { useVlcTimeline } from './useVlcTimeline';
import { useVlcTracks } from './useVlcTracks';
import { createVlcSource } from './vlcSource';
import { PictureFrame } from '../PictureFrame';

export type VlcView = ComponentType<VLCPlayerProps>;

type Props = PlayerEngineProps & { source: StreamSource; PlayerView: VlcView };

/** Plays one source. The native view is not reusable: it stays paused once a stream has stopped. */
export function VlcStream({ PlayerView, ...engineProps }: Props) {
  const { source, isPaused, rate, pictureMode, subtitleTrackId, subtitleUri, onEvent } =
    engineProps;
  // Any change to the view's source recreates its player.
  const [openingOptions] = useState(() =>
    pick(engineProps, ['startPositionSec', 'audioDelayMs', 'subtitleScalePercent'])
  );
  const [videoRatio, setVideoRatio] = useState<number>();
  const { hasStarted, timelineProps } = useVlcTimeline({ ...engineProps, ...openingOptions });
  const trackProps = useVlcTracks(engineProps, hasStarted);
  const isFilling = pictureMode === 'fill';
  const forcedRatio = pictureMode === 'fit' || isFilling ? undefined : pictureMode;

  function handlePaused(): void {
    if (hasStarted && !isPaused) onEvent({ type: 'paused-changed', isPaused: true });
  }

  function handleLoad(info: VideoInfo): void {
    // Contrary to the typings, `videoSize` is absent or empty until the first picture.
    if (info.videoSize?.height) setVideoRatio(info.videoSize.width / info.videoSize.height);
    trackProps.onLoad?.(info);
  }

  return (
    // The view cannot crop, so Fill enlarges it. VLC draws subtitles at the picture's bottom edge.
    <PictureFrame
      aspectRatio={isFilling ? videoRatio : undefined}
      coversParent
      keepsBottomEdge={subtitleTrackId !== null || subtitleUri !== null}>
      <PlayerView
        {...timelineProps}
        {...trackProps}
        source={createVlcSource(source, openingOptions, Platform.OS)}
        autoplay
        // Initial props can reach the view before its player exists, and are then lost.
        paused={hasStarted && isPaused}
        rate={hasStarted ? rate : undefined}
        videoAspectRatio={hasStarted ? forcedRatio : undefined}
        onLoad={handleLoad}
        onPaused={handlePaused}
        style={{ width: '100%', height: '100%' }}
      />
    </PictureFrame>
  );
}
