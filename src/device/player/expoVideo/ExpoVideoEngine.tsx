import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { PlayerEngineProps, StreamSource } from '~/services/player';
import { createErrorLogger } from '~/utils/diagnostics';

import { openVideoStream, type VideoStream } from './openVideoStream';
import { clearPlayer, configurePlayer, setLockScreenControls } from './playerSetup';
import { createVideoSource } from './videoSource';

/** One player serves every source, so that picture-in-picture survives a change of stream. */
export function ExpoVideoEngine({
  source,
  startPositionSec,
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
  const hasHadSourceRef = useRef(false);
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
      onEvent: (event) => emitEvent(event),
    })
  );

  useEffect(() => {
    setLockScreenControls(player, allowsBackgroundPlayback);
  }, [player, allowsBackgroundPlayback]);

  useEffect(() => {
    // Nothing awaits the clearing of a new player, and on iOS it could cancel the first source.
    if (!source && !hasHadSourceRef.current) return;
    if (!source) return clearPlayer(player, (event) => emitEvent(event));
    hasHadSourceRef.current = true;
    const stream = openStream(source);
    streamRef.current = stream;
    return () => {
      streamRef.current = null;
      stream.stop();
    };
  }, [player, source]);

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
    <VideoView
      ref={viewRef}
      player={player}
      nativeControls={false}
      contentFit="contain"
      allowsVideoFrameAnalysis={false}
      allowsPictureInPicture
      startsPictureInPictureAutomatically={startsAutomatically}
      onPictureInPictureStart={() => reportPictureInPicture(true)}
      onPictureInPictureStop={() => reportPictureInPicture(false)}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
