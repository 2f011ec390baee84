import { useEffect, useRef, useState, type CSSProperties } from 'react';
import type { VLCPlayerProps } from 'react-native-vlc-media-player';
import type { VlcSource } from '~/device/player/vlc/vlcSource';

import { useSubtitleTrackUrl } from './useSubtitleTrackUrl';

const EVENT = { target: 0 };
const DISABLED_TRACK_ID = -1;
const START_TIME_OPTION = ':start-time=';

const FILL_STYLE: CSSProperties = { display: 'block', width: '100%', height: '100%' };
const CUE_STYLE: CSSProperties = {
  position: 'absolute',
  insetInline: 16,
  // Just above the lower edge of a centered 16:9 picture.
  bottom: 'calc(max(0px, 50cqh - 28.125cqw) + 16px)',
  color: 'white',
  font: 'min(4cqw, 7cqh) Roboto_500Medium, sans-serif',
  textAlign: 'center',
  textShadow: '0 0 3px black',
  whiteSpace: 'pre-line',
};

function createStretchedStyle(videoAspectRatio: string): CSSProperties {
  const aspectRatio = videoAspectRatio.replace(':', ' / ');
  const width = `min(100cqw, 100cqh * ${aspectRatio})`;
  return { position: 'absolute', inset: 0, margin: 'auto', width, aspectRatio, objectFit: 'fill' };
}

/** Stands in for `VLCPlayer`, with its props and units, so that the preview runs the real adapter. */
export function HtmlVlcView({
  source,
  paused,
  rate = 1,
  seek,
  subtitleUri,
  textTrack,
  videoAspectRatio,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VLCPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const trackUrl = useSubtitleTrackUrl(subtitleUri);
  const [cueText, setCueText] = useState('');
  const { uri, mediaOptions } = source as VlcSource;
  const startOption = mediaOptions.find((option) => option.startsWith(START_TIME_OPTION));
  const videoUrl = uri + (startOption?.replace(START_TIME_OPTION, '#t=') ?? '');

  useEffect(() => {
    const video = videoRef.current!;
    video.src = videoUrl;
    return () => {
      // A detached element would keep its connection until it is garbage-collected.
      video.removeAttribute('src');
      video.load();
    };
  }, [videoUrl]);

  useEffect(() => {
    if (paused) videoRef.current!.pause();
    else void videoRef.current!.play();
  }, [paused]);

  useEffect(() => {
    videoRef.current!.playbackRate = rate;
  }, [rate]);

  useEffect(() => {
    const video = videoRef.current!;
    if (seek !== undefined) video.currentTime = seek * video.duration;
  }, [seek]);

  useEffect(() => {
    const track = videoRef.current!.querySelector('track')?.track;
    if (!track) return;
    track.mode = 'hidden';
    track.oncuechange = () => {
      const cues = Array.from(track.activeCues ?? []) as VTTCue[];
      // Chromium keeps a cue active at its exact end time.
      const visibleCues = cues.filter(({ endTime }) => endTime > videoRef.current!.currentTime);
      setCueText(visibleCues.map((cue) => cue.getCueAsHTML().textContent).join('\n'));
    };
    return () => {
      track.oncuechange = null;
      setCueText('');
    };
  }, [trackUrl]);

  function reportProgress({ currentTime, duration }: HTMLVideoElement): void {
    const durationMs = Number.isFinite(duration) ? duration * 1000 : 0;
    onProgress?.({
      ...EVENT,
      currentTime: currentTime * 1000,
      duration: durationMs,
      position: currentTime / duration,
      remainingTime: currentTime * 1000 - durationMs,
    });
  }

  function reportLoad({ duration, videoWidth, videoHeight }: HTMLVideoElement): void {
    const videoSize = { width: videoWidth, height: videoHeight };
    onLoad?.({ ...EVENT, duration: duration * 1000, videoSize, audioTracks: [], textTracks: [] });
  }

  return (
    <div
      data-testid="vlc-stand-in"
      style={{ ...FILL_STYLE, position: 'relative', containerType: 'size' }}>
      <video
        ref={videoRef}
        playsInline
        style={videoAspectRatio ? createStretchedStyle(videoAspectRatio) : FILL_STYLE}
        onLoadedData={({ currentTarget }) => reportLoad(currentTarget)}
        onTimeUpdate={({ currentTarget }) => reportProgress(currentTarget)}
        onEnded={() => onEnd?.(EVENT)}
        onError={() => onError?.(EVENT)}>
        {trackUrl && <track key={trackUrl} src={trackUrl} />}
      </video>
      {textTrack !== DISABLED_TRACK_ID && <div style={CUE_STYLE}>{cueText}</div>}
    </div>
  );
}
