import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';

import { useMarkEpisodesWatched, type WatchedChange } from '~/data/actions.episodes';
import type { Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';

import { showToast } from '../common/showToast';

/** Returns a stable function that saves a change, after passing its season to `onChangeStart`. */
export function useWatchedToggle(
  series: Series,
  onChangeStart: (season: number) => void
): (change: WatchedChange) => void {
  const { t } = useTranslator();
  const markEpisodesWatched = useMarkEpisodesWatched(series).mutateAsync;
  return useCallback(
    (change) => {
      void selectionAsync();
      onChangeStart(change.season);
      markEpisodesWatched(change).catch(() => showToast(t('details.markFailed')));
    },
    [markEpisodesWatched, onChangeStart, t]
  );
}
