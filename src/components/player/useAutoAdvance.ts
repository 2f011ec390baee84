import { useEffect } from 'react';

import { getNextEpisode } from '~/playback/playbackState';

import { usePlayback, usePlayer } from './usePlayback';

export function useAutoAdvance(): void {
  const { playRequest } = usePlayer();
  const dueEpisode = usePlayback((state) =>
    state.countdown?.remainingSec === 0 ? getNextEpisode(state) : null
  );
  useEffect(() => {
    if (dueEpisode) playRequest({ itemType: 'episode', itemId: dueEpisode.id });
  }, [dueEpisode, playRequest]);
}
