import { getArchiveOffsetSec, getArchiveTimeline } from '~/playback/archiveTimeline';

import { usePlayer } from './usePlayback';

export const SKIP_SEC = 15;

type Seeking = { seekTo: (positionSec: number) => void; skipTime: (direction: 1 | -1) => void };

/** An archive in which the engine cannot seek is requested again from the target position. */
export function useSeeking(): Seeking {
  const { store, request, playRequest } = usePlayer();

  function seekTo(positionSec: number): void {
    const timeline = getArchiveTimeline(store.getState());
    if (!timeline) return store.dispatch({ type: 'seek', positionSec });
    const archiveOffsetSec = getArchiveOffsetSec(timeline, positionSec);
    playRequest({ ...request, startSec: 0, archiveOffsetSec });
  }

  function skipTime(direction: 1 | -1): void {
    const state = store.getState();
    seekTo((getArchiveTimeline(state) ?? state).positionSec + direction * SKIP_SEC);
  }

  return { seekTo, skipTime };
}
