import { listContinueWatching, type ContinueWatchingItem } from '~/playback/continueWatching';

import { useWatchQuery } from './useWatchQuery';

export function useContinueWatching(kind: 'movie' | 'series'): ContinueWatchingItem[] {
  const { data } = useWatchQuery(['continueWatching', kind], (context) =>
    listContinueWatching(context, kind)
  );
  return data ?? [];
}
