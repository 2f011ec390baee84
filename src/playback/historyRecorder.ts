import type { Progress } from '~/db/user/history';
import { logError } from '~/utils/diagnostics';

import type { PlaybackItem } from './playbackItem';
import type { PlaybackStore } from './playbackStore';

/** A channel has no `progress`. */
export type SaveHistory = (item: PlaybackItem, progress?: Progress) => Promise<void>;

type HistoryRecorder = { waitForWrites(): Promise<void> };

/** Writes each checkpoint and each started channel to the history, in order. */
export function createHistoryRecorder(
  store: PlaybackStore,
  saveHistory: SaveHistory
): HistoryRecorder {
  let lastWrite = Promise.resolve();

  function enqueueWrite(item: PlaybackItem, progress?: Progress): void {
    lastWrite = lastWrite
      .then(() => saveHistory(item, progress))
      .catch((error) => {
        logError('saveHistory', error);
        store.dispatch({ type: 'save-failed' });
      });
  }

  store.subscribe(({ checkpoint, item, status }, previousState) => {
    if (checkpoint && checkpoint !== previousState.checkpoint)
      enqueueWrite(checkpoint.item, checkpoint.progress);
    if (item?.kind === 'live' && status === 'started' && previousState.status !== 'started')
      enqueueWrite(item);
  });

  return { waitForWrites: () => lastWrite };
}
