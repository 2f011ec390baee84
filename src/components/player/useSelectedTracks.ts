import { useValue } from '@legendapp/state/react';

import { useOnlineSubtitle } from '~/data/query.subtitles';
import { usePlayback } from '~/data/usePlayback';
import { hasEngineCapability, type TrackKind } from '~/playback/playbackState';
import { selectTrack } from '~/playback/tracks';
import type { PlayerEngineProps } from '~/services/player';
import { playerStore$ } from '~/store/store-player';

import { usePlayerHost } from './usePlayerHost';

type SelectedTracks = Pick<PlayerEngineProps, 'audioTrackId' | 'subtitleTrackId' | 'subtitleUri'>;

function useSelectedTrackId(kind: TrackKind): string | null {
  const languageName = useValue(playerStore$.languageNames[kind]);
  return usePlayback(
    ({ tracks, chosenTracks }) =>
      selectTrack(tracks[kind], { chosenTrack: chosenTracks[kind], languageName })?.id ?? null
  );
}

export function useSelectedTracks(): SelectedTracks {
  const { itemType, itemId } = usePlayerHost().request;
  const supportsFiles = usePlayback((state) => hasEngineCapability(state, 'subtitleFiles'));
  const onlineSubtitle = useOnlineSubtitle({ itemType, itemId });
  const audioTrackId = useSelectedTrackId('audio');
  const subtitleTrackId = useSelectedTrackId('subtitle');
  const subtitleUri = supportsFiles ? onlineSubtitle.subtitleUri : null;
  return { audioTrackId, subtitleTrackId: subtitleUri ? null : subtitleTrackId, subtitleUri };
}
