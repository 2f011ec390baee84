import { useVideoPlayer, VideoView, type VideoContentFit } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { PictureMode, PlayerEngineProps, StreamSource } from '~/services/player';
import { createErrorLogger } from '~/utils/diagnostics';

import { openVideoStream, type VideoStream } from './openVideoStream';
import { clearPlayer, configurePlayer, setLockScreenControls } from './playerSetup';
import { createVideoSource } from './videoSource';
import { FORCED_ASPECT_RATIOS, PictureFrame } from '../PictureFrame';

const CONTENT_FITS: Record<PictureMode, VideoContentFit> = {
  fit: 'contain',
  fill: 'cover',
  '16:9': 'fill',
  '4:3': 'fill',
};

/** One player serves every source, so that picture-in-picture survives a change of stream. */
export function ExpoVideoEngine({
  source,
  expectsSource,
  startPositionSec,
  pictureMode,
  seekRequest,
  isPaused,
  rate,
  audioTrackId,
  subtitleTrackId,
  nowPlaying,
  isAudioOnly,
  onEvent,
  ref,
}: PlayerEngineProps) {
  const player = useVideoPlayer(null, configurePlayer);
  const viewRef = useRef<VideoView>(null);
  const streamRef = useRef<VideoStream>(null);
  // The stream whose item is still in the player, also after it was stopped.
  const loadedStreamRef = useRef<VideoStream>(null);
  const allowsBackgroundPlayback = nowPlaying !== null;
  const [isPictureInPicture, setIsPictureInPicture] = useState(false);
  // Android would also open the window for an empty or paused player. It restores the app's views
  // only if this is still true when the window closes.
  const startsAutomatically =
    allowsBackgroundPlayback &&
    (isPictureInPicture || (source !== null && !isPaused && !isAudioOnly));

  const emitEvent = useEffectEvent(onEvent);
  const openStream = useEffectEvent((streamSource: StreamSource) =>
    openVideoStream(player, {
      videoSource: createVideoSource(streamSource, nowPlaying),
      startPositionSec,
      replacesItem: loadedStreamRef.current !== null,
      onEvent: (event) => emitEvent(event),
    })
  );

  useEffect(() => {
    setLockScreenControls(player, allowsBackgroundPlayback);
  }, [player, allowsBackgroundPlayback]);

  useEffect(() => {
    if (!source) return;
    const stream = openStream(source);
    streamRef.current = stream;
    loadedStreamRef.current = stream;
    return () => {
      streamRef.current = null;
      stream.stop();
    };
  }, [source]);

  // iOS closes picture-in-picture when its player has no item.
  const needsItem = Platform.OS === 'ios' && isPictureInPicture && expectsSource;
  useEffect(() => {
    const loadedStream = loadedStreamRef.current;
    if (source || !loadedStream) return;
    // After a direct replacement, the provider may have refused the overlapping connection.
    if (needsItem && loadedStream.hasStarted()) {
      emitEvent({ type: 'released' });
      return;
    }
    loadedStreamRef.current = null;
    return clearPlayer(player, () => emitEvent({ type: 'released' }));
  }, [player, source, needsItem]);

  useEffect(() => {
    if (source) return;
    // On Android, this pause ends the foreground service.
    if (!expectsSource) player.pause();
    const subscription = player.addListener('timeUpdate', () => emitEvent({ type: 'tick' }));
    return () => subscription.remove();
  }, [player, source, expectsSource]);

  useEffect(() => {
    streamRef.current?.setTransport({ isPaused, rate });
  }, [source, isPaused, rate]);

  useEffect(() => {
    streamRef.current?.selectTracks({ audioTrackId, subtitleTrackId });
  }, [source, audioTrackId, subtitleTrackId]);

  useEffect(() => {
    if (seekRequest) streamRef.current?.seekTo(seekRequest.positionSec);
  }, [seekRequest]);

  useImperativeHandle(ref, () => ({
    startPictureInPicture() {
      // A device without picture-in-picture rejects. As after a denial, no event follows.
      viewRef.current?.startPictureInPicture().catch(createErrorLogger('startPictureInPicture'));
    },
  }));

  function reportPictureInPicture(isActive: boolean): void {
    setIsPictureInPicture(isActive);
    onEvent({ type: 'picture-in-picture-changed', isActive });
  }

  return (
    <PictureFrame aspectRatio={FORCED_ASPECT_RATIOS[pictureMode]}>
      <VideoView
        ref={viewRef}
        player={player}
        nativeControls={false}
        contentFit={CONTENT_FITS[pictureMode]}
        allowsVideoFrameAnalysis={false}
        allowsPictureInPicture
        startsPictureInPictureAutomatically={startsAutomatically}
        onPictureInPictureStart={() => reportPictureInPicture(true)}
        onPictureInPictureStop={() => reportPictureInPicture(false)}
        style={{ width: '100%', height: '100%' }}
      />
    </PictureFrame>
  );
}
