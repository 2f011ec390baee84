import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Track, VideoInfo, VLCPlayerProps } from 'react-native-vlc-media-player';

import type { MediaTrack, PlayerEngineProps } from '~/services/player';

type TrackProps = Pick<VLCPlayerProps, 'audioTrack' | 'textTrack' | 'subtitleUri' | 'onLoad'>;

const DISABLED_TRACK_ID = -1;
// VLC selects a subtitle file by itself, and ignores an id that no track has. Passing this one
// meanwhile makes the next selection a prop change, even when it equals the selection before.
const UNUSED_TRACK_ID = -2;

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

/** VLC loads a file when the prop changes, so the same file needs another spelling each time. */
function formatSubtitleProp(fileUri: string, previousProp: string | undefined): string {
  const location =
    Platform.OS === 'android' ? decodeURIComponent(fileUri.replace('file://', '')) : fileUri;
  return location === previousProp ? location.replace(/[^/]+$/, './$&') : location;
}

/** Keeps its last value when `fileUri` becomes null: unsetting the prop throws on Android. */
function useSubtitleProp(fileUri: string | null): string | undefined {
  const [loaded, setLoaded] = useState<{ fileUri: string | null; prop?: string }>({
    fileUri: null,
  });
  if (fileUri !== loaded.fileUri)
    setLoaded({ fileUri, prop: fileUri ? formatSubtitleProp(fileUri, loaded.prop) : loaded.prop });
  return loaded.prop;
}

/** Reports the tracks of one stream, and selects them once `hasStarted` is true. */
export function useVlcTracks(
  { audioTrackId, subtitleTrackId, subtitleUri, onEvent }: PlayerEngineProps,
  hasStarted: boolean
): TrackProps {
  const subtitleProp = useSubtitleProp(hasStarted ? subtitleUri : null);
  const embeddedSubtitlesRef = useRef<MediaTrack[]>([]);
  // Unsetting the prop would select track 0.
  const [lastAudioTrackId, setLastAudioTrackId] = useState(audioTrackId);
  if (audioTrackId !== null && audioTrackId !== lastAudioTrackId) setLastAudioTrackId(audioTrackId);

  function handleLoad(info: Partial<VideoInfo>): void {
    // Each loaded file adds a text track.
    if (subtitleProp === undefined) embeddedSubtitlesRef.current = toMediaTracks(info.textTracks);
    const audioTracks = toMediaTracks(info.audioTracks);
    onEvent({
      type: 'tracks-changed',
      audioTracks,
      subtitleTracks: embeddedSubtitlesRef.current,
      // The library does not report the selected track.
      defaultAudioTrackId: audioTracks[0]?.id ?? null,
    });
  }

  if (!hasStarted) return { onLoad: handleLoad };
  return {
    onLoad: handleLoad,
    audioTrack: lastAudioTrackId === null ? undefined : Number(lastAudioTrackId),
    textTrack: subtitleUri ? UNUSED_TRACK_ID : Number(subtitleTrackId ?? DISABLED_TRACK_ID),
    subtitleUri: subtitleProp,
  };
}
