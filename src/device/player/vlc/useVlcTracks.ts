import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { VideoInfo, VLCPlayerProps } from 'react-native-vlc-media-player';

import type { MediaTrack, PlayerEngineProps } from '~/services/player';

import { DISABLED_TRACK_ID, toMediaTracks } from './vlcTracks';

type TrackProps = Pick<VLCPlayerProps, 'audioTrack' | 'textTrack' | 'subtitleUri' | 'onLoad'>;

/** The patch adds `audioTrack`, the id of the playing track. */
type LoadEvent = Partial<VideoInfo> & { audioTrack?: number };

// libVLC keeps its selection for an id that no track has. An unset prop would select track 0.
const IGNORED_TRACK_ID = -2;

/** iOS takes a file URL, and Android a path. */
function toNativeLocation(fileUri: string): string {
  return Platform.OS === 'android' ? decodeURIComponent(fileUri.replace('file://', '')) : fileUri;
}

/** Reports the tracks of one stream, and selects them once `hasStarted` is true. */
export function useVlcTracks(
  { audioTrackId, subtitleTrackId, subtitleUri, onEvent }: PlayerEngineProps,
  hasStarted: boolean
): TrackProps {
  const embeddedSubtitlesRef = useRef<MediaTrack[]>([]);
  const [hasLoadedFile, setHasLoadedFile] = useState(false);
  if (hasStarted && subtitleUri && !hasLoadedFile) setHasLoadedFile(true);

  function handleLoad({ audioTracks, audioTrack, textTracks }: LoadEvent): void {
    // Each loaded file adds a text track for the rest of the stream.
    if (!hasLoadedFile) embeddedSubtitlesRef.current = toMediaTracks(textTracks);
    onEvent({
      type: 'tracks-changed',
      audioTracks: toMediaTracks(audioTracks),
      subtitleTracks: embeddedSubtitlesRef.current,
      defaultAudioTrackId: audioTrack?.toString() ?? null,
    });
  }

  if (!hasStarted) return { onLoad: handleLoad };
  return {
    onLoad: handleLoad,
    audioTrack: Number(audioTrackId ?? IGNORED_TRACK_ID),
    // libVLC selects a file when it loads it.
    textTrack: subtitleUri ? IGNORED_TRACK_ID : Number(subtitleTrackId ?? DISABLED_TRACK_ID),
    subtitleUri: subtitleUri ? toNativeLocation(subtitleUri) : undefined,
  };
}
