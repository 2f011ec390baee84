import { selectionAsync } from 'expo-haptics';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef } from 'react';

import { useSaveWatchedMarks } from '~/data/actions.history';
import type { EpisodeOutline } from '~/db/catalog/episodeOutlines';
import type { Series } from '~/db/catalog/items';
import { describeEpisode, type ItemTarget } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';
import type { UndoState } from '../common/UndoBar';

export type SetWatched = (
  episodes: (EpisodeOutline & { isWatched: boolean })[],
  isWatched: boolean
) => Promise<void>;

/** `targets` are those of `episodeIds` whose mark it changed. */
type Change = { episodeIds: string[]; isWatched: boolean; targets: ItemTarget[] };

/**
 * Returns a stable function that saves marks and offers Undo. The opposite of the last change undoes
 * it too, so a season that is toggled twice keeps the marks that it had.
 */
export function useWatchedMarks(series: Series, setOffer: UndoState['setOffer']): SetWatched {
  const { t } = useTranslator();
  const saveMarks = useSaveWatchedMarks();
  const lastChangeRef = useRef<Change>(null);

  return useCallback(
    async (episodes, isWatched) => {
      function undoChange(change: Change): Promise<void> {
        lastChangeRef.current = null;
        setOffer(null);
        return saveMarks(change.targets, !change.isWatched);
      }

      async function applyChange(change: Change): Promise<void> {
        await saveMarks(change.targets, change.isWatched);
        lastChangeRef.current = change;
        setOffer({
          message: t(change.isWatched ? 'details.markedWatched' : 'details.markedUnwatched'),
          undo: () => undoChange(change),
        });
      }

      const lastChange = lastChangeRef.current;
      const episodeIds = episodes.map(({ id }) => id);
      const targets = episodes
        .filter((episode) => episode.isWatched !== isWatched)
        .map((episode) => describeEpisode(series, episode));
      void selectionAsync();
      try {
        if (lastChange?.isWatched === !isWatched && isEqual(lastChange.episodeIds, episodeIds))
          await undoChange(lastChange);
        else await applyChange({ episodeIds, isWatched, targets });
      } catch (error) {
        logError('saveWatchedMarks', error);
        showToast(t('details.markFailed'));
      }
    },
    [series, saveMarks, setOffer, t]
  );
}
