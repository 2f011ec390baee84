import type { Track } from 'react-native-vlc-media-player';

import type { MediaTrack } from '~/services/player';

export const DISABLED_TRACK_ID = -1;

// libVLC names a track "Commentary - [English]", "Track 1 - [English]" or "Track 1".
const LANGUAGE_SUFFIX_PATTERN = / - \[([^\]]+)\]$/;
const GENERIC_NAME_PATTERN = /^Track \d+$/;

export function toMediaTracks(tracks: Track[] = []): MediaTrack[] {
  return tracks
    .filter(({ id }) => id !== DISABLED_TRACK_ID)
    .map(({ id, name }) => {
      const language = LANGUAGE_SUFFIX_PATTERN.exec(name)?.[1] ?? null;
      const label = name.replace(LANGUAGE_SUFFIX_PATTERN, '').replace(GENERIC_NAME_PATTERN, '');
      return { id: String(id), label: label || (language ?? ''), language };
    });
}
