import type { SubtitleTarget } from '~/data/query.subtitles';
import { usePlayback } from '~/data/usePlayback';
import type { PlaybackContent } from '~/playback/playbackItem';

import { usePlayerHost } from '../usePlayerHost';

export function getSubtitleTarget(content: PlaybackContent): SubtitleTarget {
  if (content.kind === 'movie') return { itemType: 'movie', itemId: content.movie.id };
  if (content.kind === 'episode') return { itemType: 'episode', itemId: content.episode.id };
  return { itemType: 'live', itemId: content.channel.id };
}

/** Offline, the playing item can be a saved version of the requested one. */
export function useSubtitleTarget(): SubtitleTarget {
  const { itemType, itemId } = usePlayerHost().request;
  const item = usePlayback((state) => state.item);
  return item ? getSubtitleTarget(item) : { itemType, itemId };
}
