import { useValue } from '@legendapp/state/react';

import { useOnlineSubtitle } from '~/data/query.subtitles';
import { usePlayback } from '~/data/usePlayback';
import { hasEngineCapability, type TrackKind } from '~/playback/playbackState';
import { selectTrack } from '~/playback/tracks';
import type { PlayerEngineProps } from '~/services/player';
import { playerStore$ } from '~/store/store-player';

import { useSubtitleTarget } from './subtitles/useSubtitleTarget';

type SelectedTracks = Pick<PlayerEngineProps, 'audioTrackId' | 'subtitleTrackId' | 'subtitleUri'>;

function useSelectedTrackId(kind: TrackKind): string | null {
  const languageName = useValue(playerStore$.languageNames[kind]);
  const trackName = useValue(playerStore$.trackNames[kind]);
  const tracks = usePlayback((state) => state.tracks[kind]);
  const chosenTrack = usePlayback((state) => state.chosenTracks[kind]);
  return selectTrack(tracks, { chosenTrack, languageName, trackName })?.id ?? null;
}

export function useSelectedTracks(): SelectedTracks {
  const supportsFiles = usePlayback((state) => hasEngineCapability(state, 'subtitleFiles'));
  const onlineSubtitle = useOnlineSubtitle(useSubtitleTarget());
  const audioTrackId = useSelectedTrackId('audio');
  const subtitleTrackId = useSelectedTrackId('subtitle');
  const subtitleUri = supportsFiles ? onlineSubtitle.subtitleUri : null;
  return { audioTrackId, subtitleTrackId: subtitleUri ? null : subtitleTrackId, subtitleUri };
}
