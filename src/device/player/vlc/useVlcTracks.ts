import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Track, VideoInfo, VLCPlayerProps } from 'react-native-vlc-media-player';

import type { MediaTrack, PlayerEngineProps } from '~/services/player';

type TrackProps = Pick<VLCPlayerProps, 'audioTrack' | 'textTrack' | 'subtitleUri' | 'onLoad'>;

/** The patch adds `audioTrack`, the id of the playing track. */
type LoadEvent = Partial<VideoInfo> & { audioTrack?: number };

const DISABLED_TRACK_ID = -1;
// libVLC keeps its selection for an id that no track has. An unset prop would select track 0.
const IGNORED_TRACK_ID = -2;

// libVLC names a track "Commentary - [English]", "Track 1 - [English]" or "Track 1".
const LANGUAGE_SUFFIX_PATTERN = / - \[([^\]]+)\]$/;
const GENERIC_NAME_PATTERN = /^Track \d+$/;

function toMediaTracks(tracks: Track[] = []): MediaTrack[] {
  return tracks
    .filter(({ id }) => id !== DISABLED_TRACK_ID)
    .map(({ id, name }) => {
      const language = LANGUAGE_SUFFIX_PATTERN.exec(name)?.[1] ?? null;
      const label = name.replace(LANGUAGE_SUFFIX_PATTERN, '').replace(GENERIC_NAME_PATTERN, '');
      return { id: String(id), label: label || (language ?? ''), language };
    });
}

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
